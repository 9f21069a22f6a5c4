/** Serves the OpenAPI document, generated from the controllers, at `/openapi.json`. */
import type { INestApplication } from '@nestjs/common';
import { ApiTooManyRequestsResponse, DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

export function ApiRateLimitResponse(): MethodDecorator & ClassDecorator {
  return ApiTooManyRequestsResponse({
    description: 'The client address is over its rate limit',
    headers: { 'Retry-After': { description: 'Seconds to wait', schema: { type: 'integer' } } },
  });
}

export function serveOpenApi(app: INestApplication): void {
  const config = new DocumentBuilder()
    .setTitle('Galpi relay')
    .setDescription('Stores one encrypted blob for each member of a View Together room.')
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'member secret, 64 lower-case hex digits' })
    .build();
  SwaggerModule.setup('openapi', app, SwaggerModule.createDocument(app, config), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
