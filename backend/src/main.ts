/** Entry point of `npm start`: serves the relay until SIGTERM or SIGINT. */
import { Logger, ShutdownSignal } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { AddressInfo } from 'node:net';
import { AppModule } from './app.module';
import { runCommand, STARTUP_OPTIONS } from './common/command';
import { configureHttp } from './common/http';
import { HttpAdapter } from './common/http.adapter';
import { createLogger } from './common/logging';
import { serveOpenApi } from './common/openapi';
import type { SettingsService } from './config/settings';

async function startRelay(): Promise<void> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule, new HttpAdapter(), {
    ...STARTUP_OPTIONS,
    // A body parser is middleware, so it would buffer the body before the guards have run.
    bodyParser: false,
  });
  const settings = app.get<SettingsService>(ConfigService);
  app.useLogger(createLogger());
  app.enableShutdownHooks([ShutdownSignal.SIGTERM, ShutdownSignal.SIGINT], {
    useProcessExit: true,
  });
  configureHttp(app, settings);
  serveOpenApi(app);

  await app.listen(settings.get('PORT', { infer: true }), settings.get('HOST', { infer: true }));
  const { port } = app.getHttpServer().address() as AddressInfo;
  new Logger('Relay').log(`Listening on port ${port}`);
}

runCommand('The relay did not start', startRelay);
