/** What holds for every line, on seeded random input. */
import fc from 'fast-check';
import { entryDraftSchema } from '@/schemas/entry';
import { readJsonLines } from '@/test/readFixture';
import { parseLine } from '.';

const SETTINGS = { seed: 2027, numRuns: 2000 };

const FRAGMENTS =
  `내일 낼 모레 금요일 다음주 12일 31일 3월 2/29 12/31 2199-12-31 1900-01-01 (화) 99년 후
  뒤 3시 12시 24시 0시 세시 반 30분 2시간 0분 밤 새벽 오후 저녁 자정 정오 부터 까지 에서 에 사이 tomorrow
  tonight fri next may the 5th at from to until for in and between 3 12 24 0 07:00 23:59 12am 3pm
  noon midnight morning night quarter hours min - ~ , . ( ) @ / :`.split(/\s+/);
const TITLE_WORDS = [
  '병원',
  '민수랑',
  '에어컨',
  '반찬',
  '후배',
  '시장',
  'Vet',
  'salmon',
  'ATM',
  '🎂',
];

const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
const wordLists = fc.array(fc.constantFrom(...FRAGMENTS, ...TITLE_WORDS), {
  minLength: 1,
  maxLength: 8,
});
const generatedLines = fc
  .tuple(wordLists, fc.constantFrom(' ', ''))
  .map(([words, separator]) => words.join(separator));
const fixtureLines = fc.constantFrom(...readJsonLines('lines.jsonl').map((row) => row.line));
const typedLines = fc.oneof(generatedLines, fixtureLines);
const anyLines = fc.oneof(
  typedLines,
  fc.tuple(fc.string({ unit: 'binary' }), typedLines, fc.string()).map((parts) => parts.join('')),
);

function expectForEveryLine(lines, check) {
  fc.assert(fc.property(lines, instants, check), SETTINGS);
}

function toFullWidth(text) {
  return text.replace(/[!-~]/g, (ascii) => String.fromCharCode(ascii.charCodeAt(0) + 0xfee0));
}

describe('parseLine', () => {
  it.each([false, true])('returns a valid entry when flipMeridiem is %s', (flipMeridiem) => {
    expectForEveryLine(anyLines, (line, now) => {
      const { title, date, startMin, endMin } = parseLine(line, now, { flipMeridiem });
      const defaults = { alarmOffsetMin: null, done: false, excludedFromShare: false };
      const draft = { ...defaults, text: title, date, startMin, endMin };

      expect(entryDraftSchema.parse(draft)).toEqual(draft);
    });
  });

  it('keeps every word that is not a date or a time, in order', () => {
    const titleWord = new RegExp(TITLE_WORDS.join('|'), 'g');

    expectForEveryLine(wordLists, (words, now) => {
      const { title } = parseLine(words.join(' '), now);

      expect(title.match(titleWord) ?? []).toEqual(
        words.filter((word) => TITLE_WORDS.includes(word)),
      );
    });
  });

  it('flips a guessed start by twelve hours, and no other start', () => {
    expectForEveryLine(typedLines, (line, now) => {
      const parsed = parseLine(line, now);
      const flipped = parseLine(line, now, { flipMeridiem: true });

      expect(Math.abs(flipped.startMin - parsed.startMin)).toBe(parsed.isMeridiemGuessed ? 720 : 0);
      expect(flipped).toMatchObject({ date: parsed.date, title: parsed.title });
    });
  });

  it.each([
    ['decomposed Hangul', (line) => line.normalize('NFD')],
    ['repeated spaces, tabs and line breaks', (line) => ` ${line.replaceAll(' ', ' \t ')}\r\n`],
    ['no-break spaces', (line) => line.replaceAll(' ', '\u00a0')],
    ['narrow and ideographic spaces', (line) => line.replaceAll(' ', '\u202f\u3000')],
    ['zero-width spaces', (line) => `\ufeff${[...line].join('\u200b')}`],
    ['direction marks and joiners', (line) => `\u200e${line.replace(/\d/g, '$&\u200d')}\u202c`],
  ])('gives the same result with %s', (_, transform) => {
    expectForEveryLine(typedLines, (line, now) => {
      expect(parseLine(transform(line), now)).toEqual(parseLine(line, now));
    });
  });

  it.each([
    ['upper case', (text) => text.toUpperCase()],
    ['full-width characters', toFullWidth],
    ['en dashes', (text) => text.replaceAll('-', '–')],
    ['minus signs', (text) => text.replaceAll('-', '−')],
    ['wave dashes', (text) => text.replaceAll('~', '〜')],
    ['curly apostrophes', (text) => text.replaceAll("'", '’')],
  ])('reads %s the same and keeps that form in the title', (_, transform) => {
    expectForEveryLine(typedLines, (line, now) => {
      const parsed = parseLine(line, now);

      expect(parseLine(transform(line), now)).toEqual({
        ...parsed,
        title: transform(parsed.title),
      });
    });
  });
});
