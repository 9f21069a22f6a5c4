/** Answers every error as JSON, and logs unexpected ones without their messages. */
import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  InternalServerErrorException,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { finished } from 'node:stream';
import { getErrorCode, getStackFrames } from './logging';

function sendError(response: Response, exception: HttpException): void {
  const statusCode = exception.getStatus();
  const body = JSON.stringify({ statusCode, message: exception.message });
  response.writeHead(statusCode, {
    'Cache-Control': 'no-store',
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(body),
  });
  // The whole answer is sent now, but ended only once the unread request body is discarded:
  // closing a socket that is still receiving resets it, and the client loses the status.
  response.write(body);
  finished(response.req.resume(), () => response.end());
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    if (error instanceof HttpException) {
      sendError(response, error);
      return;
    }
    this.logger.error(`Request failed (${getErrorCode(error)})`, getStackFrames(error).join('\n'));
    sendError(response, new InternalServerErrorException());
  }
}
