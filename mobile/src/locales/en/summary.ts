/** Closing the day, Day Summary, and the editor that the retrospective shares. */
export const summary = {
  title: 'Day summary',
  template: {
    quiet: 'A quiet day with no records.',
    done: 'Did: {{items}}.',
    photos_one: 'Kept {{count}} photo.',
    photos_other: 'Kept {{count}} photos.',
  },
  close: {
    today: {
      title: 'Close the day',
      invitation: '{{counts}}.\nGather them into a few lines for today’s page.',
      action: 'Write today’s summary',
    },
    yesterday: {
      title: 'Close yesterday',
      invitation: '{{counts}}.\nGather them into a few lines for yesterday’s page.',
      action: 'Write yesterday’s summary',
    },
    doneCount_one: '{{count}} thing done',
    doneCount_other: '{{count}} things done',
    photoCount_one: '{{count}} photo kept',
    photoCount_other: '{{count}} photos kept',
    countSeparator: ' and ',
    quiet: 'Nothing ticked off, and no photos.\nA quiet day gets its line too.',
  },
  openSaved: 'Day summary: {{text}}',
  itemsUsed: 'Items used',
  photos: 'Photos',
  noSources: 'A summary is made only from entries you ticked off and photos you kept.',
  saved: 'Summary saved.',
  future: {
    title: 'This day hasn’t come yet',
    body: 'A summary tells what happened. Come back on the day to write it.',
  },
  text: 'Summary text',
  regenerate: 'Regenerate',
  upToDate: 'This already matches your records.',
  status: {
    generating: 'Rewriting with your AI key…',
    editing: 'Editing',
    draft: {
      template: 'Draft, written on this phone',
      ai: 'Draft, rewritten by AI',
    },
    saved: {
      template: 'Saved, written on this phone',
      ai: 'Saved, rewritten by AI',
    },
    edited: 'Saved, edited by you',
  },
  sourceChange: {
    added: 'More was done or kept after this was written.',
    retracted: 'An entry or photo has changed since this was written. The text is as you left it.',
  },
  replace: {
    title: 'Replace your own words?',
    body: 'You edited this text by hand. Regenerating writes a new one from your records.',
    confirm: 'Replace',
    cancel: 'Keep mine',
  },
  delete: {
    action: 'Delete summary',
    title: 'Delete this text?',
    body: 'Your entries and photos stay as they are.',
  },
  errors: {
    textRequired: 'Write something, or cancel to keep the text as it was.',
    textTooLong: 'Keep it to {{limit}} characters.',
  },
};
