/** The room screen: its week, its slots and its state. */
export const roomWeek = {
  week: { previous: 'Previous week', next: 'Next week', dayOfMonth: '{{day}}' },
  grid: {
    hour: '{{time}}',
    openDay: '{{day}}: see who is busy',
    densityHint: 'The stronger the shade, the more are busy. Tap a time or hold a name to see who.',
    highlighted: 'When {{name}} is busy',
    clearHighlight: 'Show everyone again',
  },
  day: {
    wholeDay: 'Who is busy',
    otherTimes: 'At other times',
    nobodyBusy: 'Nobody is busy.',
    passed: 'This day has passed.',
    unknown: 'Not known',
  },
  plans: {
    title: 'Plans this week',
    empty: 'No plans are shared for this week.',
    more: '{{planCount}} more',
  },
  filters: {
    length: 'Minimum length',
    lengths: { '30': '30 min', '60': '1 h', '120': '2 h' },
    hours: 'Hours to look in',
    presets: { anyTime: 'Any time', lunch: 'Lunch', afternoon: 'Afternoon', evening: 'Evening' },
    custom: 'Or set your own',
  },
  range: {
    start: { label: 'From', earlier: 'Start 30 minutes earlier', later: 'Start 30 minutes later' },
    end: { label: 'Until', earlier: 'End 30 minutes earlier', later: 'End 30 minutes later' },
  },
  slots: {
    everyone: 'Everyone is free',
    everyoneBut: 'Everyone but {{names}}',
    onlyYou: 'You are free',
    noneOn: 'None on {{days}}',
    none: 'No common free time this week',
    noneAdvice: 'Try another week, other hours or a shorter length.',
    nobodyCounted: 'Nobody is counted. Tap a name to count them in.',
    conflict: 'Overlaps an entry that only you see',
    add: 'Add as an entry',
    copy: 'Copy for a chat',
    chatText: 'How about {{day}}, {{time}}?',
  },
  missing: {
    after:
      '{{name}}’s schedule is missing after {{day}}, {{time}}. Hatched time is never suggested.',
    allWeek: {
      shared: '{{name}}’s schedule is missing for this week. It returns when they open Galpi.',
      withdrawn: '{{name}} isn’t sharing right now, so their time is unknown.',
      unreadable: 'One member’s schedule can’t be read, so their time is unknown.',
    },
    several: 'Schedules are missing for the hatched time: {{names}}.',
    stale: 'No update from {{names}} for three days or more. Newer plans may be missing.',
    skip: 'Go on without {{name}}',
    skipThem: 'Go on without them',
  },
  notices: {
    retrying: 'Galpi keeps trying.',
    changeWaiting: 'Your change is saved, and waiting to be sent.',
    tooLarge:
      'Your schedule is more than a room can hold, so none of it is shared and the others see your time as unknown.',
    tooLargeAction: 'Switch off some entries',
    alone: 'It’s only you so far. Others appear here as they join.',
    aloneAction: 'Show the invite',
  },
  status: {
    lastUpdated: 'Last updated {{when}}',
    neverUpdated: 'Not updated yet',
    refresh: '{{lastUpdated}}. Refresh',
    refreshing: 'Updating…',
    waiting: 'Waiting to send a change',
    tooLarge: 'Too much to share',
    nothingToShare: 'No busy times to share',
    sharing: {
      friend_one: 'Sharing {{count}} busy time',
      friend_other: 'Sharing {{count}} busy times',
      partner_one: 'Sharing {{count}} time with its title',
      partner_other: 'Sharing {{count}} times with titles',
    },
  },
};
