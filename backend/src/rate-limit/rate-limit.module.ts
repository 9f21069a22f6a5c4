/** Limits requests for each client address: an IPv4 address or an IPv6 /64 prefix. */
import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { APP_GUARD } from '@nestjs/core';
import { minutes, ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import type { SettingsService } from '../config/settings';
import { FixedWindowStorage } from './fixed-window.storage';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [ConfigService],
      useFactory: (settings: SettingsService) => ({
        throttlers: [
          { ttl: minutes(1), limit: settings.get('RATE_LIMIT_PER_MINUTE', { infer: true }) },
        ],
        // The default key includes the handler, which would give each route its own budget.
        generateKey: (_context, clientAddress) => clientAddress,
        storage: new FixedWindowStorage(),
        errorMessage: 'Too many requests from this address',
      }),
    }),
  ],
  providers: [{ provide: APP_GUARD, useClass: ThrottlerGuard }],
})
export class RateLimitModule {}
