/** The migrations and the `migrate` command, on an empty database. */
import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import request from 'supertest';
import { listStoredMemberIds } from '../../test/databaseState';
import { startRelayInstance } from '../../test/relayProcess';
import { createTestDatabase, queryDatabase } from '../../test/testDatabase';
import { applyMigrations } from './migrations';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.drop());

function runMigrateCommand(databaseUrl) {
  return promisify(execFile)(process.execPath, [join(__dirname, '../../dist/migrate.js')], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

it('applies each migration once when several connections migrate at once', async () => {
  await Promise.all(Array.from({ length: 4 }, () => applyMigrations(database.url)));

  const fileNames = readdirSync(join(__dirname, '../../migrations'));
  const applied = await queryDatabase(database.url, 'select id from drizzle.__drizzle_migrations');
  expect(applied).toHaveLength(fileNames.filter((name) => name.endsWith('.sql')).length);
});

it('keeps stored rows when run again', async () => {
  await applyMigrations(database.url);
  await queryDatabase(
    database.url,
    `insert into room_members (room_id, member_id, expires_at) values ('room', 'member', now())`,
  );
  await applyMigrations(database.url);
  expect(await listStoredMemberIds(database.url)).toHaveLength(1);
});

it('exits with code 1 and the cause when the database does not exist', async () => {
  await expect(
    runMigrateCommand(database.url.replace('galpi_test', 'galpi_missing')),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/not migrated:\ndatabase "galpi_missing\w+" does not exist\n$/),
  });
});

describe('a relay on a database that is not migrated', () => {
  let relay;
  beforeEach(async () => {
    relay = await startRelayInstance(database.url);
  });
  afterEach(() => relay.terminate());

  it('is not ready until the command has run', async () => {
    await request(relay.url).get('/health/ready').expect(503);
    await runMigrateCommand(database.url);
    await request(relay.url).get('/health/ready').expect(200, { status: 'ok' });
  });

  it('logs the command to run', async () => {
    await request(relay.url).get('/health/ready');
    await relay.terminate();
    expect(relay.getOutput()).toContain('npm run migrate -w backend');
  });
});
