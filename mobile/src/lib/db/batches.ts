/** Splits bulk inserts so that a statement stays below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export async function insertInBatches<Row>(
  rows: readonly Row[],
  insertBatch: (batch: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    await insertBatch(rows.slice(index, index + ROWS_PER_STATEMENT));
  }
}
