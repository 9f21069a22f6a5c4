/** Generates a reproducible diary. It runs in Node and in the browser. */
import type { Database } from '@/lib/db/database';
import { insertEntries } from '@/lib/db/entryStore';
import { insertMemos } from '@/lib/db/memoStore';
import { insertPhotos } from '@/lib/db/photoStore';
import { insertSummaries } from '@/lib/db/summaryStore';
import {
  addDays,
  countDaysBetween,
  getWeekday,
  listDays,
  MINUTES_PER_HOUR,
  NOON_MIN,
  toInstant,
  type DayKey,
} from '@/lib/domain/days';
import type { DayMemo, DaySummary, Photo } from '@/lib/domain/diary/records';
import type { Entry } from '@/lib/domain/entries';
import type { Language } from '@/lib/domain/language';
import { CAPTIONS, MEMOS, REFLECTIONS, WEEKDAY_ACTIVITIES, WEEKEND_ACTIVITIES } from './phrases';
import { PICTURE_NAMES, type PictureName } from './pictures';
import { createSeededRandom, type SeededRandom } from './seededRandom';

interface DiaryShape {
  /** The number of days up to and including today. */
  dayCount: number;
  /** Means for a day up to today. */
  entriesPerDay: number;
  photosPerDay: number;
}

interface DiaryOptions extends DiaryShape {
  today: DayKey;
  language: Language;
  seed?: number;
}

export interface SamplePhoto extends Photo {
  picture: PictureName;
}

export interface SampleDay {
  date: DayKey;
  entries: Entry[];
  photos: SamplePhoto[];
  summaries: DaySummary[];
  memos: DayMemo[];
}

/** `month` and `tenYears` have equal density; ten years hold about 40,000 entries and 10,000 photos. */
export const DIARY_SHAPES = {
  small: { dayCount: 75, entriesPerDay: 2.5, photosPerDay: 0.7 },
  month: { dayCount: 31, entriesPerDay: 11, photosPerDay: 2.75 },
  tenYears: { dayCount: 3653, entriesPerDay: 11, photosPerDay: 2.75 },
} satisfies Record<string, DiaryShape>;

export type DiarySize = keyof typeof DIARY_SHAPES;

const FUTURE_DAY_COUNT = 28;
const FUTURE_DENSITY = 0.4;
const CLOSING_MIN = 23 * MINUTES_PER_HOUR;
const ROTATION_STEP = 3;
const WEEKEND_DAYS = [0, 6];

/** An integer near `mean`, whose expected value is `mean`. */
function pickCount(random: SeededRandom, mean: number): number {
  const spread = mean >= 2 ? random.nextInteger(-1, 1) : 0;
  return Math.floor(mean) + Number(random.nextBoolean(mean % 1)) + spread;
}

function getEpochDay(date: DayKey): number {
  return countDaysBetween('1970-01-01', date);
}

/** Starts the list at a different item on each day, so that neighbouring days do not repeat. */
function rotateByDate<Item>(items: readonly Item[], date: DayKey): Item[] {
  const offset = (getEpochDay(date) * ROTATION_STEP) % items.length;
  return [...items.slice(offset), ...items.slice(0, offset)];
}

function generateUuid(random: SeededRandom): string {
  const template = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';
  return template.replace(/x/g, () => random.nextInteger(0, 15).toString(16));
}

function toMinutes(hour: number | undefined): number | null {
  return hour === undefined ? null : hour * MINUTES_PER_HOUR;
}

function generateEntries(random: SeededRandom, date: DayKey, options: DiaryOptions): Entry[] {
  const { today, language, entriesPerDay } = options;
  const isWeekend = WEEKEND_DAYS.includes(getWeekday(date));
  const count = pickCount(random, date > today ? entriesPerDay * FUTURE_DENSITY : entriesPerDay);
  const activities = random.pickItems(isWeekend ? WEEKEND_ACTIVITIES : WEEKDAY_ACTIVITIES, count);
  const createdAt = toInstant(addDays(date < today ? date : today, -1), NOON_MIN);

  return activities.map((activity, index) => {
    const startMin = toMinutes(activity.startHour);
    const done = date < today && random.nextBoolean(0.85);
    const doneAt = done ? toInstant(date, startMin ?? NOON_MIN) : null;
    return {
      id: generateUuid(random),
      text: activity[language],
      date,
      startMin,
      endMin: toMinutes(activity.endHour),
      alarmOffsetMin: startMin === null ? null : 0,
      done,
      doneAt,
      excludedFromShare: random.nextBoolean(0.05),
      createdAt: createdAt + index,
      updatedAt: doneAt ?? createdAt + index,
    };
  });
}

export function buildSamplePhoto(id: string, date: DayKey, picture: PictureName): SamplePhoto {
  const takenAt = toInstant(date, PICTURE_NAMES.indexOf(picture));
  return { id, date, fileName: `${id}.jpg`, takenAt, caption: null, picture };
}

function generatePhotos(random: SeededRandom, date: DayKey, options: DiaryOptions): SamplePhoto[] {
  const pictures = rotateByDate(PICTURE_NAMES, date).slice(
    0,
    pickCount(random, options.photosPerDay),
  );
  return pictures.map((picture) => ({
    ...buildSamplePhoto(generateUuid(random), date, picture),
    caption: random.nextBoolean(0.4) ? CAPTIONS[picture][options.language] : null,
  }));
}

/** A day depends on the seed and its date only, so diaries of different lengths agree on it. */
function generateDay(date: DayKey, options: DiaryOptions): SampleDay {
  const { today, language, seed = 1 } = options;
  const random = createSeededRandom(seed * 100_000 + getEpochDay(date));
  const entries = generateEntries(random, date, options);
  const photos = date <= today ? generatePhotos(random, date, options) : [];
  const doneEntries = entries
    .filter((entry) => entry.done)
    .sort((first, second) => (first.startMin ?? 0) - (second.startMin ?? 0));
  const summaryCount = Number(doneEntries.length > 0 && random.nextBoolean(0.5));
  const memoCount = Number(date < today && random.nextBoolean(0.4));

  return {
    date,
    entries,
    photos,
    memos: rotateByDate(MEMOS, date)
      .slice(0, memoCount)
      .map((memo) => ({ date, text: memo[language] })),
    summaries: random.pickItems(REFLECTIONS, summaryCount).map((reflection) => ({
      date,
      text: `${doneEntries.map((entry) => entry.text).join(', ')}. ${reflection[language]}`,
      source: 'template',
      usedEntryIds: doneEntries.map((entry) => entry.id),
      usedPhotoIds: photos.map((photo) => photo.id),
      editedByUser: true,
      createdAt: toInstant(date, CLOSING_MIN),
    })),
  };
}

/** The `dayCount` days up to `today`, then four weeks of plans. */
export function generateDiary(options: DiaryOptions): SampleDay[] {
  const { today, dayCount } = options;
  const dates = listDays(addDays(today, 1 - dayCount), dayCount + FUTURE_DAY_COUNT);
  return dates.map((date) => generateDay(date, options));
}

/** Inserts the rows in one transaction. It writes no photo files. */
export function insertDiary(database: Database, days: SampleDay[]): Promise<void> {
  const entries = days.flatMap((day) => day.entries);
  const photos = days.flatMap((day) => day.photos).map(({ picture, ...photo }) => photo);
  const summaries = days.flatMap((day) => day.summaries);
  const memos = days.flatMap((day) => day.memos);
  return database.write(['entries', 'photos', 'summaries', 'memos'], async (session) => {
    await insertEntries(session, entries);
    await insertPhotos(session, photos);
    await insertSummaries(session, summaries);
    await insertMemos(session, memos);
  });
}
