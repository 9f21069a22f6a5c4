import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { NewerDatabaseError } from '@/lib/domain/errors';
import { buildEntry } from '@/test/builders';
import { createNodeDatabaseFile } from '@/test/doubles/sqlite';
import { createChangeBus } from './changes';
import { openDatabase } from './database';
import { isDiaryEmpty } from './diaryPresence';
import { deleteEntries, insertEntries } from './entryStore';

let directory;
let file;
let changes;
let database;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'galpi-database-'));
  file = createNodeDatabaseFile(join(directory, 'galpi.db'));
  changes = createChangeBus();
  database = await openDatabase(file, changes);
});

afterEach(async () => {
  await database.close();
  rmSync(directory, { recursive: true });
});

function insertEntry(entry = buildEntry()) {
  return database.write(['entries'], (session) => insertEntries(session, [entry]));
}

function insertThenFail() {
  return database.write(['entries'], async (session) => {
    await insertEntries(session, [buildEntry()]);
    await delay(5);
    throw new Error('interrupted');
  });
}

test('a committed write announces its topics', async () => {
  const listener = jest.fn();
  changes.subscribeToAll(listener);

  await insertEntry();

  expect(listener.mock.calls).toEqual([[['entries']]]);
});

test('a failed write announces nothing', async () => {
  const listener = jest.fn();
  changes.subscribeToAll(listener);

  await expect(insertThenFail()).rejects.toThrow('interrupted');

  expect(listener).not.toHaveBeenCalled();
});

test('a read never sees a write that later rolls back', async () => {
  const [, readResult] = await Promise.allSettled([
    insertThenFail(),
    delay(1).then(() => database.read(isDiaryEmpty)),
  ]);

  expect(readResult.value).toBe(true);
});

test('the error of a failed statement does not quote diary text', async () => {
  const entry = buildEntry({ text: 'A private matter' });
  await insertEntry(entry);

  const error = await insertEntry(entry).catch((caught) => caught);

  expect(error.message).toBe('UNIQUE constraint failed: entries.id');
});

test('deleted text is overwritten in the file', async () => {
  const entry = buildEntry({ text: 'A private matter' });
  await insertEntry(entry);

  await database.write(['entries'], (session) => deleteEntries(session, [entry.id]));

  expect(readFileSync(file.path).includes('private matter')).toBe(false);
});

test('a database from a newer version is refused and left byte for byte as it was', async () => {
  await insertEntry();
  await database.write([], (session) => session.run('PRAGMA user_version = 999'));
  const bytesBefore = readFileSync(file.path);

  await expect(openDatabase(file, changes)).rejects.toThrow(NewerDatabaseError);

  expect(readFileSync(file.path).equals(bytesBefore)).toBe(true);
});

test('a migration that fails is rolled back, and succeeds at the next launch', async () => {
  const newFile = createNodeDatabaseFile(join(directory, 'new.db'));
  newFile.beforeStatement = (sql) => {
    if (sql.includes('CREATE TABLE photos')) throw new Error('disk full');
  };
  await expect(openDatabase(newFile, changes)).rejects.toThrow('disk full');
  newFile.beforeStatement = undefined;

  const reopened = await openDatabase(newFile, changes);

  expect(await reopened.read(isDiaryEmpty)).toBe(true);
  await reopened.close();
});
