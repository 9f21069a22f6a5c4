/** Runs operations on pooled connections under a deadline, and maps database failures to 503. */
import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationShutdown,
  ServiceUnavailableException,
} from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import { getErrorCode } from '../common/logging';
import { memoizeByObject } from '../common/memoize';
import { awaitWithTimeout, TimeoutError } from '../common/timeout';
import type { SettingsService } from '../config/settings';

/** Drizzle bound to one client, so every statement inside `transaction()` is part of it. */
export type Connection = NodePgDatabase;

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 3000;
/** Covers the wait for a connection and all statements, so that a 503 takes under 5 seconds. */
const OPERATION_TIMEOUT_MS = 3500;
const FAILURE_LOG_INTERVAL_MS = 10_000;
const UNDEFINED_TABLE_SQLSTATE = '42P01';

const getConnection = memoizeByObject((client: PoolClient): Connection => drizzle(client));

function describeFailure(error: unknown): string {
  const code = getErrorCode(error);
  if (code === UNDEFINED_TABLE_SQLSTATE) return 'not migrated: run `npm run migrate -w backend`';
  // pg's own connection errors have no code. Their messages are fixed text, so safe to log.
  const isConnectionError = error instanceof Error && !(error instanceof DrizzleQueryError);
  return isConnectionError && !('code' in error) ? error.message : code;
}

@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  private readonly logger = new Logger(DatabaseService.name);
  private readonly pool: Pool;
  private readonly loggedAtByReason = new Map<string, number>();

  constructor(@Inject(ConfigService) settings: SettingsService) {
    this.pool = new Pool({
      connectionString: settings.get('DATABASE_URL', { infer: true }),
      application_name: 'galpi-relay',
      max: POOL_SIZE,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      // PostgreSQL enforces these two, so an instance that is cut off cannot keep a room locked.
      statement_timeout: OPERATION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: OPERATION_TIMEOUT_MS,
    });
    // An unhandled `error` event ends the process. The pool emits those of idle clients only.
    this.pool.on('error', (error) => this.logFailure(error));
    this.pool.on('connect', (client) => client.on('error', (error) => this.logFailure(error)));
  }

  async runOperation<Result>(
    operation: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    const deadline = performance.now() + OPERATION_TIMEOUT_MS;
    const client = await this.pool.connect().catch((error) => this.throwUnavailable(error));
    try {
      const result = await awaitWithTimeout(
        operation(getConnection(client)),
        deadline - performance.now(),
      );
      client.release();
      return result;
    } catch (error) {
      // The client may be inside a statement or a transaction, so it is destroyed, not reused.
      client.release(true);
      if (error instanceof DrizzleQueryError || error instanceof TimeoutError) {
        this.throwUnavailable(error);
      }
      throw error;
    }
  }

  /** Nest calls this after the HTTP server has closed. */
  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private throwUnavailable(error: unknown): never {
    this.logFailure(error);
    throw new ServiceUnavailableException('The database is unavailable');
  }

  /** An outage fails every request, so each reason is logged once in an interval. */
  private logFailure(error: unknown): void {
    const reason = describeFailure(error);
    const now = performance.now();
    const loggedAt = this.loggedAtByReason.get(reason) ?? -Infinity;
    if (now - loggedAt < FAILURE_LOG_INTERVAL_MS) return;
    this.loggedAtByReason.set(reason, now);
    this.logger.warn(`Database unavailable (${reason})`);
  }
}
