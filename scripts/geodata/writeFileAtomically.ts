import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** An interrupted or concurrent build never leaves a partial file at `filePath`. */
export function writeFileAtomically(filePath: string, content: string): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
}
