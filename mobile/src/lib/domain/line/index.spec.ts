/** The line reader on labelled lines, with its options and at its limits. */
import { readJsonLines } from '@/test/readFixture';
import { isLineTooLong, parseLine } from '.';

const NOW = new Date(2027, 2, 10, 9, 20).getTime(); // Wednesday 10 March

describe.each(['lines.jsonl', 'lines-everyday.jsonl'])(
  'the model-labelled rows of %s',
  (fileName) => {
    it.each(readJsonLines(fileName))(
      'reads $line',
      ({ now, line, date, startMin, endMin, title }) => {
        expect(parseLine(line, Date.parse(now))).toMatchObject({ date, startMin, endMin, title });
      },
    );
  },
);

describe('defaultDate', () => {
  it.each([
    ['is the date of a line that names none', '3시 병원', '2027-06-01'],
    ['is the date of a line with no date or time', '장보기', '2027-06-01'],
    ['is the day that midnight ends', '자정 마감', '2027-06-02'],
    ['does not move relative words', '내일 병원', '2027-03-11'],
    ['does not move a time counted from now', 'tea in 5 min', '2027-03-10'],
  ])('%s', (_, line, expectedDate) => {
    expect(parseLine(line, NOW, { defaultDate: '2027-06-01' }).date).toBe(expectedDate);
  });
});

describe('isMeridiemGuessed', () => {
  it.each(['3시 병원', '9:30 call', '2~4 meeting', 'dinner at 8', '7시 기상'])(
    'is true for %s',
    (line) => {
      expect(parseLine(line, NOW).isMeridiemGuessed).toBe(true);
    },
  );

  it.each([
    '병원',
    '오후 3시',
    '15시',
    '07:00',
    '3pm',
    'noon',
    '8-11pm',
    'tonight at 9',
    '30분 뒤',
  ])('is false for %s', (line) => {
    expect(parseLine(line, NOW).isMeridiemGuessed).toBe(false);
  });
});

describe('flipMeridiem', () => {
  it.each([
    ['3시 병원', 180, null],
    ['12시 약', 0, null],
    ['11-1 shift', 1380, 1500],
    ['9-22 shift', 1260, 1320],
    ['3시부터 2시간 과외', 180, 300],
  ])('turns %s into %s to %s', (line, startMin, endMin) => {
    expect(parseLine(line, NOW, { flipMeridiem: true })).toMatchObject({ startMin, endMin });
  });
});

describe('ranges', () => {
  it.each([
    ['7:30-16:00 shift', '2027-03-10', 450, 960, 'shift'],
    ['10-2am shift', '2027-03-10', 1320, 1560, 'shift'],
    ['9-12 tomorrow morning class', '2027-03-11', 540, 720, 'class'],
    ['fri 10pm to sat 2am shift', '2027-03-12', 1320, 1560, 'shift'],
    ['오늘 9시부터 내일 6시까지 당직', '2027-03-10', 540, 1800, '당직'],
    ['6pm babysitting until 9', '2027-03-10', 1080, 1260, 'babysitting'],
    ['room for 2 hours from 9:30am', '2027-03-10', 570, 690, 'room'],
    ['3/15 10시~3/17 5시 출장', '2027-03-15', 600, null, '3/17 5시 출장'],
    ['9am for 48 hours fast', '2027-03-10', 540, null, 'for 48 hours fast'],
  ])('reads %s', (line, date, startMin, endMin, title) => {
    expect(parseLine(line, NOW)).toMatchObject({ date, startMin, endMin, title });
  });
});

describe('the title', () => {
  it.each([
    ['meeting tomorrow, bring laptop', 'meeting, bring laptop'],
    ['회의(3시, 본관)', '회의(본관)'],
    ['가족 저녁 (7시)', '가족 저녁'],
    ['병원/내일/3시', '병원'],
    ['- 병원 내일.', '병원'],
    ['내일 생일!', '생일!'],
    ['내일 .NET 스터디', '.NET 스터디'],
    ['fly to D.C. tomorrow', 'fly to D.C.'],
    ['every monday 7pm yoga', 'every monday yoga'],
    ['월요일마다 요가', '월요일마다 요가'],
    ['İstanbul trip tomorrow', 'İstanbul trip'],
    ['내일 👨‍👩‍👧 나들이', '👨‍👩‍👧 나들이'],
    ['  ', ''],
  ])('of "%s" is "%s"', (line, expectedTitle) => {
    expect(parseLine(line, NOW).title).toBe(expectedTitle);
  });
});

describe('the calendar', () => {
  afterEach(() => setTimeZone('Asia/Seoul'));

  it('finds the next leap day', () => {
    expect(parseLine('2/29 party', Date.parse('2028-04-01T09:00')).date).toBe('2032-02-29');
  });

  it('counts a month from the 31st to the last day of a shorter month', () => {
    expect(parseLine('한 달 뒤 재검', Date.parse('2027-01-31T09:00')).date).toBe('2027-02-28');
  });

  it('counts elapsed hours across the start of daylight saving time', () => {
    setTimeZone('America/New_York');

    expect(parseLine('meds in 2 hours', Date.parse('2027-03-14T01:30')).startMin).toBe(270);
  });

  it('does not read a start after the last supported day', () => {
    expect(parseLine('2199-12-31 자정', NOW)).toMatchObject({ date: '2027-03-10', startMin: null });
  });
});

describe('a word that starts with a shorter date word', () => {
  it('is read by its own rule', () => {
    expect(parseLine('담달 23일 월세', NOW)).toMatchObject({ date: '2027-04-23', title: '월세' });
  });

  it('stays in the title when it is a look-alike', () => {
    expect(parseLine('낼름 먹기', NOW)).toMatchObject({ date: '2027-03-10', title: '낼름 먹기' });
  });
});

describe('the length limit', () => {
  describe.each(['a', '🎂', '각'.normalize('NFD')])('with %s', (character) => {
    it('allows 500 characters', () => {
      expect(isLineTooLong(character.repeat(500))).toBe(false);
    });

    it('refuses 501 characters', () => {
      expect(isLineTooLong(character.repeat(501))).toBe(true);
    });
  });

  it.each([501, 5_000_000])('leaves a line of %i characters unread', (length) => {
    const line = '내일 3시 '.padEnd(length, '가');

    expect(parseLine(line, NOW)).toMatchObject({ date: '2027-03-10', startMin: null, title: line });
  });
});
