/** Notifications and the permission banner. */
export const alarms = {
  channelName: 'Alarms',
  startsNow: 'Now · {{time}}',
  startsSoon: 'In {{minutes}} min · {{time}}',
  refillTitle: 'Open Galpi to keep your alarms coming',
  refillBody: 'The phone holds 60 alarms at a time. Opening Galpi sets the next ones.',
  blocked: 'Notifications are off, so alarms won’t ring. Your entries are still saved.',
};
