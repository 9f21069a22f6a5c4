/** Crosses every form of date with every form of time, in each position of the line. */
import { parseLine } from '.';

const NOW = new Date(2027, 2, 10, 9, 20).getTime(); // Wednesday 10 March

const KOREAN_DATES = {
  '': '03-10',
  오늘: '03-10',
  내일: '03-11',
  모레: '03-12',
  내일모레: '03-12',
  글피: '03-13',
  어제: '03-09',
  그제: '03-08',
  그저께: '03-08',
  '3일 후': '03-13',
  '이틀 후': '03-12',
  '2주 뒤에': '03-24',
  금요일: '03-12',
  수욜: '03-17',
  일요일에는: '03-14',
  '이번 월요일': '03-08',
  '다음 주 일요일': '03-21',
  '담주 화욜': '03-16',
  '다다음 주 월요일': '03-22',
  '지난주 토요일': '03-06',
  '저번 주 금요일에': '03-05',
  '4월 5일': '04-05',
  '4월 5일 (월)': '04-05',
  '4월 5일 금요일': '04-05',
  '4/5(월)': '04-05',
  '12일': '03-12',
  '9일에': '04-09',
  '다음 달 3일': '04-03',
  '이번 달 2일': '03-02',
  '2027년 1월 5일': '01-05',
};

const NUMERIC_DATES = {
  '4/5': '04-05',
  '2027-01-05': '01-05',
  '2027.1.5': '01-05',
  '2027/1/5': '01-05',
  '1/5/2027': '01-05',
};

const ENGLISH_DATES = {
  '': '03-10',
  today: '03-10',
  tomorrow: '03-11',
  tmr: '03-11',
  'the day after tomorrow': '03-12',
  yesterday: '03-09',
  'in 3 days': '03-13',
  'in 2 weeks': '03-24',
  'on Friday': '03-12',
  wed: '03-17',
  sat: '03-13',
  sun: '03-14',
  'this mon': '03-08',
  'next sunday': '03-21',
  'last fri': '03-05',
  'Apr 5': '04-05',
  '5 May': '05-05',
  'on March 5th': '03-05',
  'the 5th of April': '04-05',
  'Fri, Apr 5, 2027': '04-05',
  'Apr 5 (Mon)': '04-05',
  'on the 12th': '03-12',
};

// Each value is the start and the end, in hours.
const KOREAN_TIMES = {
  '': [],
  '3시': [15],
  '8시에': [8],
  '12시쯤': [12],
  '3시 반': [15.5],
  '3시 반에': [15.5],
  '3시 15분쯤에': [15.25],
  세시: [15],
  '열한 시 반': [11.5],
  '15시': [15],
  '6시까지': [18],
  '오전 7시부터': [7],
  '오후 9:30': [21.5],
  '아침 6시': [6],
  '낮 12시': [12],
  '점심 1시': [13],
  '저녁 여덟시': [20],
  '밤 11시': [23],
  '새벽 2시': [2],
  '2~4시': [14, 16],
  '2시-4시 반': [14, 16.5],
  '3시부터 5시까지': [15, 17],
  '세시부터 다섯시까지': [15, 17],
  '11시에서 1시까지': [11, 13],
  '2시에서 4시 사이에': [14, 16],
  '2시와 4시 사이': [14, 16],
  '오전 9~12시': [9, 12],
  '7시 30분부터 오후 4시까지': [7.5, 16],
  '밤 10시~2시': [22, 26],
  '10시부터 새벽 2시까지': [22, 26],
  '3시부터 2시간': [15, 17],
  '3시 반부터 1시간 반 동안': [15.5, 17],
  '3시부터 1시간 15분': [15, 16.25],
};

const NUMERIC_TIMES = {
  '3:30': [15.5],
  '07:00': [7],
  '15:00': [15],
  '2~4': [14, 16],
  '14-16': [14, 16],
  '9-6': [9, 18],
  '10:30 – 12:00': [10.5, 12],
  '22:00-02:00': [22, 26],
};

const ENGLISH_TIMES = {
  '': [],
  'at 3': [15],
  '@ 9': [9],
  'at around 12': [12],
  "3 o'clock": [15],
  'half past 3': [15.5],
  '9pm': [21],
  '3 a.m.': [3],
  'at 3.30pm': [15.5],
  '12am': [0],
  'by 5pm': [17],
  noon: [12],
  'at 6 in the morning': [6],
  'in the evening at 9': [21],
  '8-11pm': [20, 23],
  '11-1pm': [11, 13],
  '5-7am': [5, 7],
  'from 2 to 4': [14, 16],
  'between 10 and 2': [10, 14],
  '6pm until 9': [18, 21],
  '10pm - 2am': [22, 26],
  'at 4 for 90 min': [16, 17.5],
  '9am for an hour and a half': [9, 10.5],
};

const ORDERS = {
  'date, time, title': (date, time, [first, second]) => [date, time, first, second],
  'time, date, title': (date, time, [first, second]) => [time, date, first, second],
  'title, date, time': (date, time, [first, second]) => [first, second, date, time],
  'title, time, date': (date, time, [first, second]) => [first, second, time, date],
  'date, title, time': (date, time, [first, second]) => [date, first, second, time],
  'time, title, date': (date, time, [first, second]) => [time, first, second, date],
  'both inside the title': (date, time, [first, second]) => [first, date, time, second],
};

function toMinutes(hours) {
  return hours === undefined ? null : hours * 60;
}

function listMisreadLines(dates, times, title, buildLine) {
  return Object.entries(dates).flatMap(([dateText, monthDay]) =>
    Object.entries(times).flatMap(([timeText, [startHour, endHour]]) => {
      const line = buildLine(dateText, timeText);
      const parsed = parseLine(line, NOW);
      const actual = [parsed.date, parsed.startMin, parsed.endMin, parsed.title].join();
      const expected = [`2027-${monthDay}`, toMinutes(startHour), toMinutes(endHour), title].join();
      return actual === expected ? [] : [`${line} → ${actual}`];
    }),
  );
}

describe.each([
  ['Korean', KOREAN_DATES, KOREAN_TIMES, ['민수랑', '회의']],
  ['English', ENGLISH_DATES, ENGLISH_TIMES, ['Review', 'with Sam']],
  ['a Korean date with an English time', KOREAN_DATES, ENGLISH_TIMES, ['Zoom', '회의']],
  ['an English date with a Korean time', ENGLISH_DATES, KOREAN_TIMES, ['팀', 'sync']],
])('%s', (_, languageDates, languageTimes, titleWords) => {
  const dates = { ...languageDates, ...NUMERIC_DATES };
  const times = { ...languageTimes, ...NUMERIC_TIMES };

  it.each(Object.entries(ORDERS))('reads every combination in the order %s', (_, arrangeWords) => {
    const buildLine = (date, time) => arrangeWords(date, time, titleWords).join(' ');

    expect(listMisreadLines(dates, times, titleWords.join(' '), buildLine)).toEqual([]);
  });
});

describe('Korean titles that start like a unit or a particle', () => {
  const titles =
    `병원 회의 치과 시험 시장 시청 간식 반납 반찬 경기 경복궁 에어컨 에버랜드 후배 뒤풀이
    장보기 차량점검 전화 분리수거 은행 도서관 서울역 사이클 일정 날씨 로또`.split(/\s+/);
  const removeSpaces = (text) => text.replaceAll(' ', '');

  it.each(titles)('keeps %s whole after a space', (title) => {
    const buildLine = (date, time) => `${date} ${time} ${title}`;

    expect(listMisreadLines(KOREAN_DATES, KOREAN_TIMES, title, buildLine)).toEqual([]);
  });

  it.each(titles)('keeps %s whole at the end of a line with no spaces', (title) => {
    const buildLine = (date, time) => removeSpaces(date + time + title);

    expect(listMisreadLines(KOREAN_DATES, KOREAN_TIMES, title, buildLine)).toEqual([]);
  });
});
