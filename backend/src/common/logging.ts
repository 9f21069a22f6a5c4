/** JSON logs on standard output. They never hold an id, a token, a body or a client address. */
import type { LoggerService } from '@nestjs/common';
import { WinstonModule } from 'nest-winston';
import { format, transports } from 'winston';

export function createLogger(): LoggerService {
  return WinstonModule.createLogger({
    format: format.combine(format.timestamp(), format.json()),
    transports: [new transports.Console()],
  });
}

/**
 * The SQLSTATE, system error code or class name of the root cause. Messages are never logged:
 * Drizzle's quote the query parameters, and PostgreSQL's can quote a row.
 */
export function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  if (error.cause) return getErrorCode(error.cause);
  return 'code' in error && typeof error.code === 'string' ? error.code : error.name;
}

/** The stack trace without the message that heads it, which may span several lines. */
export function getStackFrames(error: unknown): string[] {
  if (!(error instanceof Error) || !error.stack) return [];
  const messageLineCount = error.message.split('\n').length;
  return error.stack
    .split('\n')
    .slice(messageLineCount)
    .map((frame) => frame.trim());
}
