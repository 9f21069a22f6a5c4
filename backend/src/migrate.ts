/** Entry point of `npm run migrate`: applies pending migrations to `DATABASE_URL`. */
import { ConfigService } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import { runCommand, STARTUP_OPTIONS } from './common/command';
import type { SettingsService } from './config/settings';
import { SettingsModule } from './config/settings.module';
import { applyMigrations } from './database/migrations';

async function migrateDatabase(): Promise<void> {
  const context = await NestFactory.createApplicationContext(SettingsModule, STARTUP_OPTIONS);
  const settings = context.get<SettingsService>(ConfigService);
  await applyMigrations(settings.get('DATABASE_URL', { infer: true }));
  console.log('The database is up to date.');
}

runCommand('The database at DATABASE_URL was not migrated', migrateDatabase);
