/** The home-screen widgets. */
export const widgets = {
  empty: 'Nothing planned today.',
  doneEntry: '{{text}} (done)',
  moreEntries: '{{count}} more',
  notice: 'Open Galpi to see today’s page.',
};
