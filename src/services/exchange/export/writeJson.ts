import { strToU8 } from 'fflate';
import { JSON_FORMAT_VERSION } from '../fileFormat';
import type { ExportDocument } from './exportTypes';

export async function writeJson({ list, entries }: ExportDocument): Promise<Uint8Array> {
  return strToU8(JSON.stringify({ version: JSON_FORMAT_VERSION, list, entries }));
}
