/** Keeps a row's `search_text` column in step with its text. */
import { toSearchText } from '@/lib/domain/text';

export function addSearchText<Row extends { text: string }>(
  row: Row,
): Row & { searchText: string } {
  return { ...row, searchText: toSearchText(row.text) };
}
