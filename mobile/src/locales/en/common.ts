/** Words shared by every screen. */
export const common = {
  appName: 'Galpi',
  tabs: { today: 'Today', calendar: 'Calendar', records: 'Records', settings: 'Settings' },
  today: 'Today',
  allDay: 'All day',
  nextDayTime: '{{time}} (+1)',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save',
  edit: 'Edit',
  delete: 'Delete',
  undo: 'Undo',
  retry: 'Try again',
  loading: 'Loading',
  openSettings: 'Open settings',
  saveFailed:
    'That couldn’t be saved. Nothing was lost. Check the phone’s free space and try again.',
  loadFailed: {
    title: 'This page didn’t open',
    body: 'Galpi couldn’t read it just now. Nothing was lost.',
  },
  discard: {
    title: 'Discard your changes?',
    body: 'What you changed here hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    body: 'Galpi hit a problem and had to stop. Everything you saved is still on this phone.',
  },
  newerDatabase: {
    title: 'Update Galpi to open this diary',
    body: 'This diary was last written by a newer version of Galpi. Nothing has been changed or lost. Install the latest version and it will open.',
  },
  notFound: {
    title: 'There’s no such page',
    body: 'The link may be old or incomplete. Your diary is unchanged.',
    action: 'Go to Today',
  },
};
