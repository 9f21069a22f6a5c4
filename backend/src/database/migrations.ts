/** Applies the SQL files in `migrations/`. Any number of processes may do so at once. */
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { join } from 'node:path';
import { connectToDatabase } from './client';

/** A two-integer advisory key never collides with the single-bigint keys that lock rooms. */
const MIGRATION_LOCK_KEY = [1, 1];

export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = await connectToDatabase(databaseUrl);
  try {
    // Drizzle's migrator takes no lock of its own. This one is released with the connection.
    await client.query('select pg_advisory_lock($1, $2)', MIGRATION_LOCK_KEY);
    await migrate(drizzle(client), { migrationsFolder: join(__dirname, '../../migrations') });
  } finally {
    await client.end();
  }
}
