/** The root module of the relay. */
import { Module } from '@nestjs/common';
import { APP_FILTER } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { ConnectionDrainService } from './common/connection-drain.service';
import { ErrorFilter } from './common/error.filter';
import { SettingsModule } from './config/settings.module';
import { HealthModule } from './health/health.module';
import { RateLimitModule } from './rate-limit/rate-limit.module';
import { RoomsModule } from './rooms/rooms.module';

@Module({
  imports: [SettingsModule, ScheduleModule.forRoot(), RateLimitModule, RoomsModule, HealthModule],
  providers: [{ provide: APP_FILTER, useClass: ErrorFilter }, ConnectionDrainService],
})
export class AppModule {}
