/** Temporary databases on the PostgreSQL server that `TEST_DATABASE_URL` names. */
import { randomBytes } from 'node:crypto';
import type { QueryResultRow } from 'pg';
import { connectToDatabase } from '../src/database/client';

const SERVER_URL =
  process.env.TEST_DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

export async function queryDatabase<Row extends QueryResultRow>(
  url: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = await connectToDatabase(url);
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function assertServerReachable(): Promise<void> {
  try {
    await queryDatabase(SERVER_URL, 'select 1');
  } catch (error) {
    const { host, username } = new URL(SERVER_URL);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as "${username}" (${String(error)}). ` +
        'Start a PostgreSQL server there, or set TEST_DATABASE_URL to one whose user may ' +
        'create databases. The tests create and drop databases of their own.',
    );
  }
}

export async function createTestDatabase(): Promise<TestDatabase> {
  await assertServerReachable();
  const name = `galpi_test_${randomBytes(8).toString('hex')}`;
  await queryDatabase(SERVER_URL, `create database ${name}`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: async () => {
      await queryDatabase(SERVER_URL, `drop database if exists ${name} with (force)`);
    },
  };
}
