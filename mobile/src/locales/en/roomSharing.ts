/** Share Preview, the usual busy hours, and the sharing notice beside an entry. */
export const roomSharing = {
  busy: 'Busy',
  preview: {
    friend: {
      title: 'What friends will see',
      content: 'Busy times only',
      titles: 'Titles stay on this phone.',
      confirm_one: 'Share {{count}} busy time',
      confirm_other: 'Share {{count}} busy times',
    },
    partner: {
      title: 'What your partner will see',
      content: 'Times and titles',
      titles: 'Anyone with the code can read them.',
      confirm_one: 'Share {{count}} time with its title',
      confirm_other: 'Share {{count}} times with titles',
    },
    statement:
      ', for the next {{dayCount}} days, with your name “{{label}}”, the room’s name “{{name}}” and the time of sending.',
    confirmEmpty: 'Start sharing',
    empty: 'You have no timed entries in the next {{dayCount}} days, so you will look free.',
    futureEntries: 'Entries you write later are shared too. One tap keeps any of them private.',
    notSent: 'Not sent',
    onlyYouSee: 'only you see: {{text}}',
    pending: 'Sent once you confirm.',
    alsoBusyOnly: 'Also goes to {{rooms}}, without its title.',
    alsoWithTitle: 'Also goes to {{rooms}}, with its title.',
    later: 'Later',
    laterHint: 'Not sent yet. Each goes once it is within {{dayCount}} days.',
    allDayCount_one: '{{count}} all-day entry',
    allDayCount_other: '{{count}} all-day entries',
    excludedCount_one: '{{count}} private entry',
    excludedCount_other: '{{count}} private entries',
    countSeparator: ' and ',
    lookFree_one: '{{entries}} isn’t sent: you will look free then.',
    lookFree_other: '{{entries}} aren’t sent: you will look free then.',
    tooLarge: 'This is more than a room can hold. Switch off some entries to share the rest.',
  },
  busyHours: {
    title: 'Usual busy hours',
    add: 'Add usual busy hours',
    hint: 'Work or school, without typing it every day',
    edit: 'Edit usual busy hours, {{pattern}}',
    share: 'Share usual busy hours',
    introduction:
      'Work, school or anything else that fills the same hours each week. They count as busy, and have no title.',
    days: 'Days',
    notShared: 'No room gets these hours until you confirm them in its preview.',
    sharedWith: 'Saving sends the change to {{rooms}}.',
  },
  notice: {
    notShared: 'Private',
    busyOnly: {
      label: 'Shared',
      now: 'While off, it’s shared as a busy time, with no title',
      later: 'While off, it’s shared as a busy time, with no title, once within {{dayCount}} days',
    },
    withTitle: {
      label: 'Shared with title',
      now: 'While off, it’s shared, with its title in partner rooms',
      later:
        'While off, it’s shared once within {{dayCount}} days, with its title in partner rooms',
    },
  },
};
