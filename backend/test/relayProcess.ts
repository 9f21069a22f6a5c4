/** Starts the built relay on a free loopback port. Imports no Nest code, so any runner loads it. */
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { applyMigrations } from '../src/database/migrations';
import { type Environment, type ServerProcess, startServerProcess } from './serverProcess';
import { createTestDatabase } from './testDatabase';

const MAIN_SCRIPT = join(__dirname, '../dist/main.js');

/** A blank value selects the default and overrides a developer's `.env`. */
const BASE_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  RATE_LIMIT_PER_MINUTE: '100000000',
  TRUST_PROXY: '',
  CORS_ORIGINS: '',
};

export interface RelayProcess extends ServerProcess {
  databaseUrl: string;
  /** Terminates the relay and drops its database. */
  stop: () => Promise<void>;
}

/** Starts an instance on a database that the caller manages. */
export function startRelayInstance(
  databaseUrl: string,
  env: Environment = {},
): Promise<ServerProcess> {
  if (!existsSync(MAIN_SCRIPT)) {
    throw new Error('The relay is not built: run `npm run build -w backend`');
  }
  return startServerProcess(MAIN_SCRIPT, {
    ...BASE_ENVIRONMENT,
    ...env,
    DATABASE_URL: databaseUrl,
  });
}

/** Starts an instance on a new, migrated database. */
export async function startRelayProcess(env: Environment = {}): Promise<RelayProcess> {
  const database = await createTestDatabase();
  try {
    await applyMigrations(database.url);
    const instance = await startRelayInstance(database.url, env);
    const stop = async () => {
      await instance.terminate();
      await database.drop();
    };
    return { ...instance, databaseUrl: database.url, stop };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
