/** Whole diaries on test phones, and the steps of an export and an import. */
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';
import { DATABASE_TOPICS } from '@/lib/db/changes';
import { getPhotoDirectory } from '@/lib/db/photoStore';
import { readDiary, replaceDiary } from '@/lib/db/wholeDiaryStore';
import type { Diary } from '@/lib/domain/backup/diary';
import type { PickedFile } from '@/lib/ports/backup';
import type { JobOptions } from '@/lib/services/backup/job';
import { buildEntry } from './builders';
import type { TestPhone } from './testPhone';

export type RunningPhone = Pick<TestPhone, 'directory' | 'platform' | 'services'>;

interface DiaryWithFiles extends Diary {
  /** Content by file name. A photo whose file is missing has no key. */
  files: Record<string, Buffer>;
}

export const EMPTY_DIARY: DiaryWithFiles = {
  entries: [],
  photos: [],
  summaries: [],
  memos: [],
  retrospectives: [],
  busyHours: null,
  files: {},
};

const CREATED_AT = Date.parse('2027-01-10T09:00:00+09:00');

/** One of everything, with `marker` in each text and file. Ids and file names are always the same. */
export function buildDiary(marker: string): DiaryWithFiles {
  const date = '2027-01-10';
  const times = { createdAt: CREATED_AT, updatedAt: CREATED_AT + 1 };
  const generated = { source: 'ai', editedByUser: true, createdAt: CREATED_AT } as const;
  return {
    entries: [
      buildEntry({
        ...times,
        id: 'e1',
        date,
        text: `${marker} 장보기`,
        done: true,
        doneAt: CREATED_AT + 1,
      }),
      buildEntry({
        ...times,
        id: 'e2',
        date: '2027-01-12',
        text: `${marker} clinic`,
        startMin: 900,
        alarmOffsetMin: 30,
      }),
      buildEntry({
        ...times,
        id: 'e3',
        date: '2027-01-13',
        text: `${marker} 🎂`,
        startMin: 1320,
        endMin: 1560,
        alarmOffsetMin: null,
        excludedFromShare: true,
      }),
    ],
    photos: [
      { id: 'p1', date, fileName: 'p1.jpg', takenAt: CREATED_AT, caption: `${marker} 바다` },
      { id: 'p2', date, fileName: 'p2.jpg', takenAt: CREATED_AT + 1, caption: null },
    ],
    summaries: [
      {
        ...generated,
        date,
        text: `${marker} summary`,
        usedEntryIds: ['e1'],
        usedPhotoIds: ['p1', 'p2'],
      },
    ],
    memos: [{ date, text: `${marker} memo\n"둘째 줄"` }],
    retrospectives: [
      {
        ...generated,
        id: 'r1',
        month: '2026-12',
        text: `${marker} retrospective`,
        stats: { entries: 9, done: 7, photos: 2, busiestWeekday: 3 },
      },
    ],
    busyHours: { weekdays: [1, 2], startMin: 540, endMin: 1080, skippedDates: ['2027-01-18'] },
    files: {
      'p1.jpg': Buffer.from(`${marker} first photo`),
      'p2.jpg': Buffer.from(`${marker} second photo`),
    },
  };
}

export async function getPhotoDirectoryPath(phone: RunningPhone): Promise<string> {
  return join(phone.directory, await phone.services.context.database.read(getPhotoDirectory));
}

export async function storeDiary(phone: RunningPhone, diary: DiaryWithFiles): Promise<void> {
  const directory = await getPhotoDirectoryPath(phone);
  mkdirSync(directory, { recursive: true });
  for (const [fileName, content] of Object.entries(diary.files)) {
    writeFileSync(join(directory, fileName), content);
  }
  await phone.services.context.database.write(DATABASE_TOPICS, (session) =>
    replaceDiary(session, diary),
  );
}

export async function loadDiary(phone: RunningPhone): Promise<DiaryWithFiles> {
  const diary = await phone.services.context.database.read(readDiary);
  const directory = await getPhotoDirectoryPath(phone);
  const files = diary.photos
    .filter(({ fileName }) => existsSync(join(directory, fileName)))
    .map(({ fileName }) => [fileName, readFileSync(join(directory, fileName))] as const);
  return { ...diary, files: Object.fromEntries(files) };
}

/** The relative path of every file on `phone`, the database included. */
export function listStoredFiles({ directory }: RunningPhone): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .sort();
}

/** Returns the absolute path of the zip, which the next export or launch removes. */
export async function exportZip(phone: RunningPhone): Promise<string> {
  const exported = await phone.services.backup.exportBackup();
  if (!exported) throw new Error('The export was cancelled');
  return join(phone.directory, exported.path);
}

export function stageZip(phone: RunningPhone, zipPath: string, options?: JobOptions) {
  const pickedFile: PickedFile = {
    copyTo: (destination) =>
      phone.platform.files.copyFile(pathToFileURL(zipPath).href, destination),
  };
  return phone.services.backup.stageImport(pickedFile, options);
}

export async function importZip(phone: RunningPhone, zipPath: string): Promise<void> {
  await stageZip(phone, zipPath);
  await phone.services.backup.commitImport();
}

export async function waitUntilIdle({ services }: RunningPhone): Promise<void> {
  const { alarms, backup, diary, rooms, summaries, widgets } = services;
  for (const service of [backup, diary, summaries, alarms, rooms, widgets]) {
    await service.waitUntilIdle();
  }
}
