import { createI18n } from '.';
import { formatDayAndTime } from './dayLabels';
import { en } from './en';

function listTexts(section) {
  return Object.values(section).flatMap((value) =>
    typeof value === 'string' ? [value] : listTexts(value),
  );
}

test('the English text holds no Hangul', () => {
  expect(listTexts(en).filter((text) => /\p{Script=Hangul}/u.test(text))).toEqual([]);
});

test.each(['<b>&</b>', '$t(common.save)', '{{text}}', "$& $' $1"])(
  'the text "%s" is interpolated as typed',
  (text) => {
    expect(createI18n('en').t('entries.row.toggleDone', { text })).toBe(`Done: ${text}`);
  },
);

test.each([
  ['en', '2027-01-10', 'Yesterday 15:00'],
  ['en', '2027-01-11', 'Today 15:00'],
  ['en', '2027-01-12', 'Tue 15:00'],
  ['en', '2027-01-17', 'Sun 15:00'],
  ['en', '2027-01-18', 'Mon, Jan 18 15:00'],
  ['en', '2028-01-03', 'Mon, Jan 3, 2028 15:00'],
  ['ko', '2027-01-12', '내일 (화) 15:00'],
  ['ko', '2027-01-15', '1월 15일 (금) 15:00'],
])('in %s, 15:00 on %s is named "%s"', (language, date, expected) => {
  expect(
    formatDayAndTime({ date, startMin: 900, endMin: null }, '2027-01-11', createI18n(language)),
  ).toBe(expected);
});
