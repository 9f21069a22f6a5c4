/** The deletion job's schedule. The relay runs in this process, so that the job can be fired. */
import { NestFactory } from '@nestjs/core';
import { SchedulerRegistry } from '@nestjs/schedule';
import { countRelayConnections, listStoredMemberIds } from '../../test/databaseState';
import { createTestDatabase, queryDatabase } from '../../test/testDatabase';
import { waitUntil } from '../../test/waitUntil';
import { applyMigrations } from '../database/migrations';

let database;
let app;
let job;
beforeAll(async () => {
  database = await createTestDatabase();
  await applyMigrations(database.url);
  // The settings are read when the module is loaded.
  process.env.DATABASE_URL = database.url;
  const { AppModule } = require('../app.module');
  app = await NestFactory.create(AppModule, { logger: false, abortOnError: false });
  await app.init();
  [job] = app.get(SchedulerRegistry).getCronJobs().values();
  const isInitialRunDone = `state = 'idle' and query like 'delete%'`;
  await waitUntil(async () => (await countRelayConnections(database.url, isInitialRunDone)) > 0);
});
afterAll(async () => {
  await app.close();
  await database.drop();
});

it('is scheduled every ten minutes', () => {
  const [nextRun, followingRun] = job.nextDates(2);
  expect(job.isActive).toBe(true);
  expect(followingRun.diff(nextRun).as('minutes')).toBe(10);
});

it('deletes a row that expired after the start', async () => {
  await queryDatabase(
    database.url,
    `insert into room_members (room_id, member_id, expires_at) values ('room', 'member', now())`,
  );
  await job.fireOnTick();
  expect(await listStoredMemberIds(database.url)).toEqual([]);
});
