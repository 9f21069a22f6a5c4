/** The Settings tab and About. */
export const settings = {
  paperTone: 'Paper tone',
  tones: { cream: 'Cream', sepia: 'Sepia', grey: 'Grey', night: 'Night' },
  typeface: 'Typeface',
  typefaces: { serifA: 'Gowun Batang', serifB: 'Nanum Myeongjo', sans: 'Pretendard' },
  typefaceSample: 'Quiet day',
  summaryTime: 'Summary time',
  summaryTimeHint: 'From this time, Today shows the “Close the day” card.',
  yourData: 'Your data',
  about: {
    title: 'About',
    version: 'Version {{version}}',
    onPhone: {
      title: 'It stays on this phone',
      body: 'Entries, photos, summaries and memos are kept only here. There is no account, no cloud copy, no advertising and no tracking. Not even the developer can see them.',
    },
    disclosuresLabel: 'What leaves it, only if you choose',
    disclosures: {
      rooms: {
        title: 'View Together',
        body: 'Your name and the busy times you were shown, encrypted on this phone. Titles go only to partner rooms.',
      },
      ai: {
        title: 'Your own AI key',
        body: 'Titles and times of done entries, and counts, go to the provider you chose. Photos and memos never do.',
      },
      backup: {
        title: 'A backup you export',
        body: 'It goes only where you save it, and it is the only way to a new phone.',
      },
    },
  },
  licenses: {
    title: 'Licences',
    libraries: 'Open source',
    holidayData: 'Holiday data',
    holidayCredit:
      'Holidays outside Korea are adapted from date-holidays (github.com/commenthol/date-holidays) and are shared under the same licence, CC BY-SA 4.0.',
  },
};
