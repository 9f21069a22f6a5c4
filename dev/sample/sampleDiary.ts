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
import { drawPicture, PICTURE_NAMES, type PictureName } from './pictures';

const FILE_VARIANTS = [
  { pathName: 'photoPath', width: 1200 },
  { pathName: 'thumbnailPath', width: 512 },
] as const;

function buildMemoryDays(today: DayKey, language: Language): SampleDay[] {
  return MEMORY_KINDS.map((kind) => {
    const date = getMemoryDate(today, kind);
    const { picture, [language]: text } = MEMORIES[kind];
    const photo = buildSamplePhoto(crypto.randomUUID(), date, picture);
    const photos = [{ ...photo, caption: CAPTIONS[picture][language] }];
    return { date, entries: [], photos, summaries: [], memos: [{ date, text }] };
  });
}

/** The benchmark sizes use one file for each picture, which avoids 20,000 writes in the browser. */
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

/** Writes the thumbnails too, as an import does. */
async function writePictureFiles(
  { context }: Services,
  picture: PictureName,
  days: SampleDay[],
): Promise<void> {
  const { database, platform } = context;
  const photos = days.flatMap((day) => day.photos).filter((photo) => photo.picture === picture);
  const fileNames = new Set(photos.map((photo) => photo.fileName));
  for (const { pathName, width } of FILE_VARIANTS) {
    const svgUri = `data:image/svg+xml,${encodeURIComponent(drawPicture(picture, width))}`;
    await withTemporaryJpeg(platform, svgUri, { maxEdge: width, quality: 0.9 }, async (jpegUri) => {
      for (const fileName of fileNames) {
        const paths = await database.read((session) => getPhotoPaths(session, fileName));
        await platform.files.copyFile(jpegUri, paths[pathName]);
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
  await Promise.all(PICTURE_NAMES.map((picture) => writePictureFiles(services, picture, days)));
  await insertDiary(database, days);
}
