/** View Together: the words that its screens share, and each screen's own. */
import { roomInvites } from './roomInvites';
import { roomSharing } from './roomSharing';
import { roomWeek } from './roomWeek';

export const rooms = {
  ...roomInvites,
  ...roomSharing,
  ...roomWeek,
  noRelay:
    'This build of Galpi has no relay address, so rooms can’t be created or joined. Everything else works as usual.',
  list: {
    title: 'View Together',
    overline: 'With friends or a partner',
    count_one: '{{count}} room',
    count_other: '{{count}} rooms',
    introduction: 'Lay your weeks over one another and see when everyone is free.',
    updated: 'Updated {{age}}',
    privacy: 'You see exactly what will be sent before you share.',
    create: 'Create a room',
    join: 'Join with a code',
    steps: {
      create: { title: 'Create a room', body: 'Friends see when you’re busy, never why.' },
      invite: { title: 'Pass on its code', body: 'By QR code or in a chat. Nobody signs up.' },
      choose: { title: 'Pick a time', body: 'Galpi lists the hours that suit you all.' },
    },
  },
  members: {
    title: 'In this room',
    count_one: '{{count}} person',
    count_other: '{{count}} people',
    self: '{{name}} (you)',
    unnamed: 'Unknown member',
    withdrawn: 'not sharing',
    unreadable: 'unreadable',
    waiting: 'waiting',
    stale: 'may be out of date',
    chips: 'Who is counted',
    counted: 'Counted',
    notCounted: 'Not counted',
  },
  age: {
    justNow: 'just now',
    minutes: '{{minutes}} min ago',
    hours: '{{hours}} h ago',
    yesterday: 'yesterday',
    days: '{{days}} days ago',
  },
  failures: {
    offline: 'You’re offline.',
    unreachable: 'The server can’t be reached.',
    timeout: 'The server isn’t answering.',
    rateLimited: 'The server is busy.',
    serverError: 'The server is having trouble.',
  },
  states: {
    draft: {
      status: 'You aren’t sharing yet',
      title: 'You aren’t sharing yet',
      body: 'Nothing has been sent. The room opens once you have seen what it will get and confirmed it.',
      action: 'See what will be shared',
    },
    paused: {
      status: 'Sharing is paused',
      title: 'Sharing is paused',
      body: 'Restoring a backup pauses every room, so that no entry is sent unseen. Until you confirm again, the others see your time as unknown.',
      action: 'See what will be shared',
    },
    retired: {
      status: 'Its code was retired',
      title: '{{name}} retired this code',
      body: 'The room has started over with a new code, and you no longer share anything here. Ask for the new code to join again. Your own entries are unchanged.',
      action: 'Join with the new code',
    },
    full: {
      status: 'The room is full',
      title: 'This room is full',
      body: 'It already has {{limit}} people, so your schedule wasn’t added. Once someone leaves, you can join again.',
      action: 'Join again',
    },
    removed: {
      status: 'You’re no longer in it',
      title: 'You’re no longer in this room',
      body: 'The server has you down as having left, so nothing of yours is shared here. Your own entries are unchanged.',
      action: 'Join again',
    },
    keyMissing: {
      status: 'Needs its code again',
      title: 'This room needs its code again',
      body: 'Its key is no longer on this phone. Ask a member for the invite code to join afresh. The copy you shared before stays until it expires, within {{dayCount}} days. Your own entries are unchanged.',
      action: 'Enter the code',
    },
  },
  gone: {
    title: 'This room isn’t on this phone',
    body: 'You may have left it. Your own entries are unchanged.',
    action: 'See your rooms',
  },
  details: {
    open: 'Members and settings',
    members: 'Members · {{memberCount}} of {{limit}}',
    sharing: 'Your part',
    preview: 'What you share',
  },
  leave: {
    action: 'Leave room',
    title: 'Leave “{{name}}”?',
    confirm: 'Leave',
    body: {
      shared:
        'What you shared is deleted from the room, as soon as you’re online. Your own entries stay. To come back, you’ll need the invite code.',
      draft: 'Nothing was sent to this room. Your own entries stay.',
      keyMissing:
        'Without the room’s key, the copy you shared may stay until it expires. Your own entries stay.',
    },
  },
  startOver: {
    action: 'Start over with a new code',
    hint: 'If the code leaked, or someone should go',
    title: 'Start over with a new code?',
    body: 'You get a new room of the same name, and invite only those who should stay. Your schedule is withdrawn from the old room, and the others’ follow as their phones find out.',
    confirm: 'Start over',
  },
  transfer: {
    copied: 'Copied. Paste it into your chat.',
    copyFailed: 'That couldn’t be copied. Try again.',
    shareFailed: 'Sharing didn’t open. Copy the code instead.',
    nothingToPaste: 'Nothing to paste. Copy the invite first, and allow pasting if asked.',
  },
  errors: {
    nameRequired: 'Give the room a name.',
    nameTooLong: 'A room’s name holds up to {{limit}} characters.',
    labelRequired: 'Write the name that others will see.',
    labelTooLong: 'Your name holds up to {{limit}} characters.',
    weekdayRequired: 'Choose at least one day.',
  },
};
