/** Checks that this instance can serve rooms. */
import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import { roomMembers } from '../database/schema';

@Injectable()
export class HealthService {
  constructor(private readonly database: DatabaseService) {}

  /** Selects every column and no row, so it also fails on a database that is not migrated. */
  async assertReady(): Promise<void> {
    await this.database.runOperation((connection) =>
      connection.select().from(roomMembers).limit(0).execute(),
    );
  }
}
