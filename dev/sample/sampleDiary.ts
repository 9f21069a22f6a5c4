/** Fills the app with a sample diary, in the browser. */
import { listRecordedDays } from '@/lib/db/recordQueries';
import { MAX_YEAR, toDayKey, type DayKey } from '@/lib/domain/days';
import { getMemoryDate, MEMORY_KINDS } from '@/lib/domain/diary/memories';
import type { Language } from '@/lib/domain/language';
import type { Services } from '@/lib/services';
import { getPhotoPaths, withTemporaryJpeg } from '@/lib/services/diary/photoFiles';
import { getLanguage } from '@/locales';
import {
  buildSamplePhoto,
  DIARY_SHAPES,
  generateDiary,
  insertDiary,
  type DiarySize,
  type SampleDay,
} from './generateDiary';
import { CAPTIONS, MEMORIES } from './phrases';
import { drawPicture, PICTURE_NAMES } from './pictures';

const PICTURE_OPTIONS = { maxEdge: 1200, quality: 0.9 };

function buildMemoryDays(today: DayKey, language: Language): SampleDay[] {
  return MEMORY_KINDS.map((kind) => {
    const date = getMemoryDate(today, kind);
    const { picture, [language]: text } = MEMORIES[kind];
    const photo = buildSamplePhoto(crypto.randomUUID(), date, picture);
    const photos = [{ ...photo, caption: CAPTIONS[picture][language] }];
    return { date, entries: [], photos, summaries: [], memos: [{ date, text }] };
  });
}

/** Writing 10,000 files takes the browser minutes, so the benchmark sizes use one per picture. */
function sharePhotoFiles(day: SampleDay): SampleDay {
  const photos = day.photos.map((photo) => ({ ...photo, fileName: `${photo.picture}.jpg` }));
  return { ...day, photos };
}

function buildDays(size: DiarySize, today: DayKey, language: Language): SampleDay[] {
  const days = generateDiary({ ...DIARY_SHAPES[size], today, language });
  if (size !== 'small') return days.map(sharePhotoFiles);
  const memoryDays = buildMemoryDays(today, language);
  const memoryDates = memoryDays.map((day) => day.date);
  return [...memoryDays, ...days.filter((day) => !memoryDates.includes(day.date))];
}

async function writePhotoFiles({ context }: Services, days: SampleDay[]): Promise<void> {
  const { database, platform } = context;
  const photos = days.flatMap((day) => day.photos);
  for (const picture of PICTURE_NAMES) {
    const copies = photos.filter((photo) => photo.picture === picture);
    const svgUri = `data:image/svg+xml,${encodeURIComponent(drawPicture(picture))}`;
    await withTemporaryJpeg(platform, svgUri, PICTURE_OPTIONS, async (jpegUri) => {
      for (const fileName of new Set(copies.map((photo) => photo.fileName))) {
        const { photoPath } = await database.read((session) => getPhotoPaths(session, fileName));
        await platform.files.copyFile(jpegUri, photoPath);
      }
    });
  }
}

/**
 * Days that already hold a record are left as they are. `month` and `tenYears` are for
 * benchmarks only: their photos share files, so deleting one breaks the others.
 */
export async function loadSampleDiary(
  services: Services,
  size: DiarySize = 'small',
): Promise<void> {
  const { database, i18n, platform } = services.context;
  const recordedDates = new Set(
    await database.read((session) =>
      listRecordedDays(session, `${MAX_YEAR}-12-31`, 2 * DIARY_SHAPES.tenYears.dayCount),
    ),
  );
  const days = buildDays(size, toDayKey(platform.clock.now()), getLanguage(i18n)).filter(
    (day) => !recordedDates.has(day.date),
  );
  await writePhotoFiles(services, days);
  await insertDiary(database, days);
  if (size === 'small') return;
  // A real diary has its thumbnails from each import, so a benchmark must not time building them.
  for (const picture of PICTURE_NAMES) {
    await services.diary.photos.resolveThumbnailUri(`${picture}.jpg`);
  }
}
