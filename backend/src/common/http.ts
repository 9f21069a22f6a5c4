/** Express options and middleware: proxy trust, security headers and CORS. */
import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';
import type { SettingsService } from '../config/settings';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function configureHttp(app: NestExpressApplication, settings: SettingsService): void {
  app.set('trust proxy', settings.get('TRUST_PROXY', { infer: true }));
  // Rooms have their own ETag; Express would hash each response body.
  app.set('etag', false);
  // The relay serves no page, so its content policy allows nothing.
  const directives = { defaultSrc: ["'none'"] };
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives } }));

  const origins = settings.get('CORS_ORIGINS', { infer: true });
  if (origins.length > 0) {
    app.enableCors({
      origin: origins,
      methods: ['GET', 'PUT', 'DELETE'],
      exposedHeaders: ['ETag', 'Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
  }
}
