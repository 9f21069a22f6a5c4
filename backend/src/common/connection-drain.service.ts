/** On shutdown, lets requests under way finish and then closes their keep-alive connections. */
import { type BeforeApplicationShutdown, Injectable, Logger } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { ExpressAdapter } from '@nestjs/platform-express';
import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 250;
const DRAIN_TIMEOUT_MS = 8000;

@Injectable()
export class ConnectionDrainService implements BeforeApplicationShutdown {
  private readonly logger = new Logger(ConnectionDrainService.name);

  constructor(private readonly adapterHost: HttpAdapterHost<ExpressAdapter>) {}

  /** Nest calls `server.close()` next, which alone would wait for every busy connection. */
  beforeApplicationShutdown(): void {
    const server: Server = this.adapterHost.httpAdapter.getHttpServer();
    server.prependListener('request', (_request, response) => {
      response.setHeader('Connection', 'close');
    });
    setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    setTimeout(() => {
      this.logger.warn(`Drain timeout of ${DRAIN_TIMEOUT_MS} ms reached; closing all connections`);
      server.closeAllConnections();
    }, DRAIN_TIMEOUT_MS).unref();
    this.logger.log('Shutting down after the requests under way');
  }
}
