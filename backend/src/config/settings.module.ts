/** Loads the settings from the environment, then from `.env` in the repository root. */
import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { join } from 'node:path';
import { parseSettings } from './settings';

@Module({
  imports: [
    ConfigModule.forRoot({
      isGlobal: true,
      envFilePath: join(__dirname, '../../../.env'),
      validate: parseSettings,
    }),
  ],
})
export class SettingsModule {}
