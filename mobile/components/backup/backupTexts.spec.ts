import { createI18n } from '@/locales';
import { describeProblem, formatByteCount } from './backupTexts';

it.each([
  [1, '1 KB'],
  [152_400_000, '152.4 MB'],
  [5_000_000_000, '5 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

describe.each(['en', 'ko'])('the %s message', (language) => {
  it.each([
    ['../x', { reason: 'unsafeName', fileName: '../x' }],
    ['photos/p1.jpg', { reason: 'corruptFile', fileName: 'photos/p1.jpg' }],
    ['p2.jpg', { reason: 'missingPhoto', fileName: 'p2.jpg' }],
    ['entries[2].date', { reason: 'invalidField', fieldPath: 'entries[2].date' }],
    ['entries[2].id', { reason: 'duplicateField', fieldPath: 'entries[2].id' }],
    ['400,000', { reason: 'tooManyItems', maxCount: 400_000 }],
    ['64 MB', { reason: 'tooLarge', maxBytes: 64_000_000 }],
  ])('names %s', (expected, problem) => {
    expect(describeProblem(problem, createI18n(language).t)).toContain(expected);
  });
});
