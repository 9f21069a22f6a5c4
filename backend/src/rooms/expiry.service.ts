/** Deletes expired blobs and leave markers, at start and every ten minutes. */
import { Injectable, Logger, type OnApplicationBootstrap } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { getErrorCode } from '../common/logging';
import { DatabaseService } from '../database/database.service';
import { getStatements } from './rooms.statements';

/** Small enough that a batch of the largest blobs is deleted within the operation timeout. */
const BATCH_SIZE = 200;

@Injectable()
export class ExpiryService implements OnApplicationBootstrap {
  private readonly logger = new Logger(ExpiryService.name);

  constructor(private readonly database: DatabaseService) {}

  onApplicationBootstrap(): void {
    void this.deleteExpiredRows();
  }

  /** Every instance runs this. A batch skips locked rows, so none waits for another. */
  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  async deleteExpiredRows(): Promise<void> {
    let deletedCount = 0;
    try {
      let batchCount: number;
      do {
        batchCount = await this.deleteBatch();
        deletedCount += batchCount;
      } while (batchCount >= BATCH_SIZE);
    } catch (error) {
      this.logger.warn(`Expired rows remain until the next run (${getErrorCode(error)})`);
    }
    if (deletedCount > 0) this.logger.log(`Deleted ${deletedCount} expired rows`);
  }

  private async deleteBatch(): Promise<number> {
    const { rowCount } = await this.database.runOperation((connection) =>
      getStatements(connection).deleteExpiredBatch.execute({ batchSize: BATCH_SIZE }),
    );
    return rowCount ?? 0;
  }
}
