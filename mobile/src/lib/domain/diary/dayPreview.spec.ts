import { buildEntry } from '@/test/builders';
import { buildDayPreview } from './dayPreview';

const ENTRIES = [buildEntry({ text: 'Run', done: true }), buildEntry({ text: 'Dentist' })];

function getPreviewText(records) {
  return buildDayPreview('2027-01-11', { entries: [], photos: [], ...records }).text;
}

it('prefers a summary edited by hand to the memo', () => {
  const summary = { text: 'Edited', editedByUser: true };
  expect(getPreviewText({ summary, memo: { text: 'Memo' } })).toBe('Edited');
});

it('prefers the memo to generated text', () => {
  const summary = { text: 'Generated', source: 'ai' };
  expect(getPreviewText({ summary, memo: { text: 'Memo' } })).toBe('Memo');
});

it('leaves undone entries out of a day that has done ones', () => {
  expect(getPreviewText({ entries: ENTRIES })).toBe('Run');
});

it('lists the plans of a day that was closed with nothing done', () => {
  const summary = { text: 'A quiet day with no records.', source: 'template' };
  expect(getPreviewText({ entries: ENTRIES.slice(1), summary })).toBe('Dentist');
});

it('uses the first caption of a day with only photos', () => {
  expect(getPreviewText({ photos: [{ caption: null }, { caption: 'Snow' }] })).toBe('Snow');
});
