/** Reads the JSON Lines files in `test/fixtures`. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readJsonLines<Row = unknown>(fileName: string): Row[] {
  return readFileSync(join(__dirname, 'fixtures', fileName), 'utf8')
    .split('\n')
    .filter((json) => json.trim() !== '')
    .map((json) => JSON.parse(json) as Row);
}
