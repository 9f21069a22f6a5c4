import fc from 'fast-check';
import { findAnswerFault } from '@/lib/domain/summary/answerCheck';
import { buildDayPrompt } from '@/lib/domain/summary/prompt';
import { createI18n } from '@/locales';
import { readJsonLines } from '@/test/readFixture';
import { buildRecords } from '@/test/summaryPhones';
import { buildDayTemplate, buildMonthTemplate } from './templates';

const I18N = { en: createI18n('en'), ko: createI18n('ko') };
const TODAY = '2027-01-11';
const RUN = { text: 'Run', startMin: 540, done: true };
const MEETING = { text: 'Meeting', startMin: 840, endMin: 960, done: true };

test.each([
  ['en', [], 0, 'A quiet day with no records.'],
  ['en', [{ done: false }], 0, 'A quiet day with no records.'],
  ['en', [], 1, 'Kept 1 photo.'],
  ['en', [{ text: 'Stamps', done: true }], 0, 'Did: Stamps.'],
  ['en', [{ text: 'Passed!', done: true }], 1, 'Did: Passed! Kept 1 photo.'],
  ['en', [RUN, { done: false }, MEETING], 2, 'Did: 9:00 Run, 14:00–16:00 Meeting. Kept 2 photos.'],
  ['ko', [], 0, '기록 없이 조용히 지나간 하루예요.'],
  ['ko', [], 1, '사진 1장을 남겼어요.'],
  ['ko', [{ ...RUN, text: '달리기' }], 2, '한 일: 9:00 달리기. 사진 2장을 남겼어요.'],
])(
  'the day template in %s for %j and %i photos is "%s"',
  (language, entries, photoCount, expected) => {
    const records = buildRecords(entries, Array(photoCount).fill(TODAY));
    expect(buildDayTemplate(records, I18N[language])).toBe(expected);
  },
);

describe('the month template', () => {
  const runs = ['04', '11', '18'].map((day) => ({ ...RUN, date: `2027-01-${day}` }));
  const fullMonth = buildRecords(
    [...runs, { ...MEETING, date: '2027-01-20' }, { date: '2027-01-21' }],
    [TODAY],
  );

  test.each([
    [
      'en',
      'January held 5 entries, and 4 got done. Among them: “Meeting”. Came back 3 times to “Run”. Mondays were the fullest. Kept 1 photo.',
    ],
    [
      'ko',
      '1월에는 일정 5개를 적고 4개를 마쳤어요. ‘Meeting’ 같은 일이 있었어요. 꾸준히 3번 한 ‘Run’도 빼놓을 수 없어요. 가장 바쁜 요일은 월요일이었어요. 사진 1장을 남겼어요.',
    ],
  ])('tells a full month in %s', (language, expected) => {
    expect(buildMonthTemplate('2027-01', fullMonth, I18N[language])).toBe(expected);
  });

  test.each([
    ['no records', [], 'A quiet month with no records.'],
    ['one undone entry', [{}], 'January held 1 entry.'],
    ['one done entry', [RUN], 'January held 1 entry, and it got done. Did: “Run”.'],
    ['two tied weekdays', [{}, { date: '2027-01-12' }], 'January held 2 entries.'],
  ])('has no empty or untrue clause for %s', (_name, entries, expected) => {
    expect(buildMonthTemplate('2027-01', buildRecords(entries), I18N.en)).toBe(expected);
  });
});

test.each(['{{count}}', '{{title}} {{timesDone}}', '$t(common.save)', "$& $' $$", '<b>R&D</b>'])(
  'the title %s stays text in both templates',
  (text) => {
    const records = buildRecords(Array(3).fill({ text, done: true }));
    expect(buildDayTemplate(records, I18N.en)).toBe(`Did: ${text}, ${text}, ${text}.`);
    expect(buildMonthTemplate('2027-01', records, I18N.en)).toContain(`3 times to “${text}”.`);
  },
);

test('the answer check accepts the day template of any day', () => {
  const titles = readJsonLines('lines.jsonl')
    .map((row) => row.line.trim())
    .filter(Boolean);
  const entry = fc
    .tuple(
      fc.constantFrom(...titles),
      fc.option(fc.nat(1439)),
      fc.option(fc.integer({ min: 1, max: 300 })),
    )
    .map(([text, startMin, durationMin]) => ({
      text,
      startMin,
      endMin:
        startMin === null || durationMin === null ? null : Math.min(1440, startMin + durationMin),
      done: true,
    }));
  fc.assert(
    fc.property(
      fc.array(entry, { maxLength: 6 }),
      fc.nat(4),
      fc.constantFrom('en', 'ko'),
      (entries, photoCount, language) => {
        const records = buildRecords(entries, Array(photoCount).fill(TODAY));
        const { evidence } = buildDayPrompt(records, language);
        expect(findAnswerFault(buildDayTemplate(records, I18N[language]), evidence)).toBeNull();
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});
