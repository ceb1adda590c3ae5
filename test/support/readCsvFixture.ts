import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A relative `filePath` is resolved against `test/fixtures/`. */
export function readCsvFixture(filePath: string): Record<string, string>[] {
  return parse(readFileSync(path.resolve(__dirname, '../fixtures', filePath)), { columns: true });
}
