/** The Records tab and its search. */
export const records = {
  retrospective: 'Monthly retrospective',
  chooseMonth: 'Look back on a month',
  previewFailed: 'No preview just now. Nothing was lost. Tap to open.',
  empty: {
    title: 'No records yet',
    body: 'Each day with a line, a photo or a memo gathers here, newest first.',
    action: 'Write a line for today',
  },
  search: {
    label: 'Search records',
    placeholder: 'Search your days…',
    clear: 'Clear search',
    hitCount_one: '{{count}} result',
    hitCount_other: '{{count, number}} results',
    nothingFound: "Nothing found for '{{query}}'",
    nothingFoundHint:
      'Galpi looked in your entries, summaries, memos and photo captions. Try a shorter word.',
    kinds: { summary: 'Day summary', memo: 'Memo', caption: 'Photo caption' },
  },
};
