import fc from 'fast-check';
import { formatClockTime } from '@/lib/domain/days';
import { buildEntry } from '@/test/builders';
import { findAnswerFault } from '.';

function buildEvidence(entries, photoCount = 0) {
  return { doneEntries: entries.map(buildEntry), photoCount };
}

const ENGLISH_DAY = buildEvidence(
  [
    { text: 'Buy stamps' },
    { text: 'Run 5k', startMin: 545 },
    { text: 'Team meeting', startMin: 840, endMin: 960 },
    { text: 'Client meeting', startMin: 1050, endMin: 1140 },
  ],
  3,
);
const KOREAN_DAY = buildEvidence(
  [
    { text: '반찬 사기' },
    { text: '5km 달리기', startMin: 545 },
    { text: '팀회의', startMin: 840, endMin: 960 },
    { text: '고객회의', startMin: 1050, endMin: 1140 },
  ],
  3,
);

describe('an English answer', () => {
  test.each([
    'I ran 5k at 9:05 and met the team from 14:00 to 16:00.',
    'I ran at 09:05, and the meeting began at 2 p.m. and ended at 4 P.M.',
    'The team met 2–4 pm.',
    'The team met 2-4.',
    'The team met from two to four.',
    'The team met from 2 pm to 4.',
    'The team met between two and four in the afternoon.',
    'At two o’clock I met the team, and at half past five the client.',
    'I met the client at five thirty, until seven in the evening.',
    'I met the client at 5.30pm.',
    'I met the client at 17.30.',
    'I ran at five past nine.',
    'I ran at nine-oh-five.',
    'I ran five kilometres in the morning, well before noon.',
    'After a two-hour meeting came one of an hour and a half.',
    'Ninety minutes later I met the client for 1.5 hours.',
    'I had two meetings and kept three photos.',
    'I got four things done and took 3 lovely pictures.',
    'I ran, then did three more things.',
    'I finished all four.',
    'One by one, I got through my list. At one point I bought stamps.',
    'Three moments were kept in photos.',
    'It was one of those days, one thing after another.',
    'I sat in meetings twice and kept a few photos.',
    'First I ran at ９：０５.',
  ])('is accepted when true: %s', (answer) => {
    expect(findAnswerFault(answer, ENGLISH_DAY)).toBeNull();
  });

  test.each([
    'I ran at 9:00.',
    'I ran at 9:05 pm.',
    'I ran at 21:05.',
    'The team met at 02:00.',
    'The team met at 2 am.',
    'The team met at 3pm.',
    'The team met at three.',
    'At five, I met the client.',
    'I had lunch at one and went on.',
    'The team met at two in the morning.',
    'The team met at 14:00 in the morning.',
    'The team met 1–4 pm.',
    'The team met from two to five.',
    'The team met from 2 pm to 5.',
    'The team met at half past two.',
    'The team met at a quarter to two.',
    'The team met at two fifteen.',
    'The team met at eleven o’clock.',
    'I bought stamps at noon.',
    'I worked until midnight.',
    'The meeting took three hours.',
    'I ran for half an hour.',
    'I ran for 5 minutes.',
  ])('is rejected for a time: %s', (answer) => {
    expect(findAnswerFault(answer, ENGLISH_DAY)).toBe('unsupportedTime');
  });

  test.each([
    'I kept 2 photos.',
    'I kept four photos.',
    'I kept five little snapshots.',
    'I kept a photo.',
    'I kept a couple of pictures.',
    'I kept no photos.',
    'I kept twenty-three photos.',
    'I kept a hundred and three photos.',
    'I got three things done.',
    'I got one thing done.',
    'I had three meetings.',
    'I drank four coffees.',
    'I ran 10k.',
    'It was my third run this week.',
    'I kept 3 photos and bought 3 stamps.',
    'I bought a dozen stamps.',
    'On January 11 I ran.',
  ])('is rejected for a count: %s', (answer) => {
    expect(findAnswerFault(answer, ENGLISH_DAY)).toBe('unsupportedCount');
  });
});

describe('a Korean answer', () => {
  test.each([
    '오전 9시 5분에 5km를 달리고 14:00부터 16:00까지 팀회의를 했다.',
    '아침 아홉 시 오 분에 오 킬로미터를 달렸다.',
    '오후 2~4시에는 팀회의를, 다섯 시 반에는 고객회의를 했다.',
    '두 시부터 네 시까지 회의를 한 뒤 저녁 7시에 일을 마쳤다.',
    '오후 다섯시 삼십분쯤 고객을 만났다.',
    '17시 30분에 고객회의를 했다.',
    '4시 반찬 가게에 들렀다.',
    '두 시간 동안 회의하고, 한 시간 반 뒤에 또 회의했다.',
    '회의를 두 번 하고 사진 세 장을 남겼다.',
    '네 가지 일을 마치고 석 장의 사진을 남겼다.',
    '오늘 한 일을 하나씩 돌아보며 사진도 3장 남겼다.',
    '팀과 함께 한 시간이었다. 열심히 달렸다.',
    '오전에는 한 가지, 오후에는 두 가지 일을 했다.',
    '사진 세 장을 남겼다.'.normalize('NFD'),
  ])('is accepted when true: %s', (answer) => {
    expect(findAnswerFault(answer, KOREAN_DAY)).toBeNull();
  });

  test.each([
    '9시에 달렸다.',
    '밤 9시 5분에 달렸다.',
    '새벽 두 시에 회의했다.',
    '오후 세 시에 회의했다.',
    '열한 시에 반찬을 샀다.',
    '두 시 반에 회의했다.',
    '2시 십오 분에 회의했다.',
    '1~4시에 회의했다.',
    '정오에 반찬을 샀다.',
    '세 시간 동안 회의했다.',
    '삼십 분 달렸다.',
    '반 시간 달렸다.',
    '새벽에 달렸다.',
  ])('is rejected for a time: %s', (answer) => {
    expect(findAnswerFault(answer, KOREAN_DAY)).toBe('unsupportedTime');
  });

  test.each([
    '사진 2장을 남겼다.',
    '사진을 한 장 남겼다.',
    '사진도 다섯 장 남겼다.',
    '열세 장의 사진을 남겼다.',
    '사진 하나를 남겼다.',
    '사진은 없다.',
    '세 가지 일을 마쳤다.',
    '일정 두 개를 마쳤다.',
    '회의를 세 번 했다.',
    '커피를 네 잔 마셨다.',
    '10km를 달렸다.',
    '사흘 만에 달렸다.',
    '사진 백 장을 찍었다.',
  ])('is rejected for a count: %s', (answer) => {
    expect(findAnswerFault(answer, KOREAN_DAY)).toBe('unsupportedCount');
  });
});

test.each([
  ['7-Eleven', 'I stopped by 7-Eleven.'],
  ['Read chapter 3', 'I got through chapter three in the morning.'],
  ['1:1 with Mina', 'I had a one-on-one with Mina.'],
  ['Print 20 photos', 'I printed twenty photos.'],
  ['Passport photo', 'I took a photo for my passport.'],
  ['30min yoga', 'I did half an hour of yoga.'],
  ['Book the 6pm train', 'I booked the train at 18:00.'],
  ['Pay 12,000 won', 'I paid 12000 won.'],
  ['Dinner with Mina', 'In the evening I ate with Mina.'],
  ['2호선 타고 3분기 보고', '3분기 보고를 하러 2호선을 탔다.'],
  ['책 두 권 반납', '책을 2권 반납했다.'],
])('a number or time in the title "%s" may be restated', (text, answer) => {
  expect(findAnswerFault(answer, buildEvidence([{ text, startMin: 600 }]))).toBeNull();
});

test.each([
  ['Read chapter 3', 'I got 3 things done.'],
  ['책 3장 읽기', '사진 3장을 남겼다.'],
])('a number in the title "%s" does not support another count', (text, answer) => {
  expect(findAnswerFault(answer, buildEvidence([{ text }], 1))).toBe('unsupportedCount');
});

test('an entry with no time cannot be placed in a part of the day', () => {
  const evidence = buildEvidence([{ text: 'Buy stamps' }]);
  expect(findAnswerFault('I bought stamps in the morning.', evidence)).toBe('unsupportedTime');
});

test('photos cannot be mentioned on a day that has none', () => {
  expect(findAnswerFault('I took some photos.', buildEvidence([{}]))).toBe('unsupportedCount');
});

test.each(['I kept no photos.', 'I didn’t take a single photo.', '사진은 한 장도 찍지 않았다.'])(
  'a day with no photos may say so: %s',
  (answer) => {
    expect(findAnswerFault(answer, buildEvidence([{}]))).toBeNull();
  },
);

test.each(['until midnight', 'until 24:00', 'until 12 am', '밤 12시까지', '자정까지'])(
  'an entry that ends at 24:00 ends "%s"',
  (answer) => {
    expect(findAnswerFault(answer, buildEvidence([{ startMin: 1320, endMin: 1440 }]))).toBeNull();
  },
);

test.each(['I’m sorry, but I can’t help with that.', '죄송하지만 도와드릴 수 없습니다.'])(
  'a refusal in words is a refusal: %s',
  (answer) => {
    expect(findAnswerFault(answer, ENGLISH_DAY)).toBe('refused');
  },
);

test('an answer above the length limit is rejected', () => {
  expect(findAnswerFault('a'.repeat(10_001), ENGLISH_DAY)).toBe('invalidResponse');
});

test('an unambiguous time is accepted exactly when it is the start of the entry', () => {
  const minute = fc.integer({ min: 0, max: 1439 });
  const listSpellings = (value) => {
    const [hour, minutes] = formatClockTime(value).split(':');
    const hour12 = hour % 12 || 12;
    const isAmbiguous = hour >= 10 && hour <= 12;
    return [
      ...(isAmbiguous ? [] : [`I went at ${hour.padStart(2, '0')}:${minutes}.`]),
      `I went at ${hour12}:${minutes} ${hour < 12 ? 'a.m.' : 'p.m.'}`,
      `${hour < 12 ? '오전' : '오후'} ${hour12}시 ${Number(minutes)}분에 갔다.`,
    ];
  };
  fc.assert(
    fc.property(minute, fc.constantFrom(0, 1, 30, 60, 720), (startMin, errorMin) => {
      for (const answer of listSpellings((startMin + errorMin) % 1440)) {
        expect(findAnswerFault(answer, buildEvidence([{ startMin }]))).toBe(
          errorMin === 0 ? null : 'unsupportedTime',
        );
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});
