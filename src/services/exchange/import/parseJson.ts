import { z } from 'zod';
import { EXCHANGED_DETAILS, JSON_FORMAT_VERSION } from '../fileFormat';
import { convertRows, type EntryCandidate } from './convertRows';
import { ImportRefusal, RowRejection, runFileParser } from './importErrors';
import type { ImportContext, ParsedImport } from './importTypes';
import { createSpeciesResolver, type ResolveSpecies } from './speciesResolver';

const versionSchema = z.object({ version: z.number() });
const documentSchema = z.object({
  version: z.literal(JSON_FORMAT_VERSION),
  list: z.object({ name: z.string() }),
  entries: z.custom<unknown[]>(Array.isArray),
});

function readOptionalText(item: EntryCandidate, field: keyof EntryCandidate): string {
  const value = item[field] ?? '';
  if (typeof value !== 'string') {
    throw new RowRejection('invalidValue', field, value);
  }
  return value;
}

function readItem(item: EntryCandidate, resolveSpecies: ResolveSpecies): EntryCandidate {
  const { type, title, lat, lon, occurredAt } = item;
  const candidate: EntryCandidate = {
    type,
    title,
    lat,
    lon,
    occurredAt,
    ...resolveSpecies(readOptionalText(item, 'speciesId'), readOptionalText(item, 'description')),
  };
  EXCHANGED_DETAILS.forEach(field => {
    if ((item[field] ?? '') !== '') {
      candidate[field] = item[field];
    }
  });
  return candidate;
}

export async function parseJson(text: string, context: ImportContext): Promise<ParsedImport> {
  const json: unknown = runFileParser(() => JSON.parse(text));
  const version = versionSchema.safeParse(json).data?.version ?? 0;
  if (version > JSON_FORMAT_VERSION) {
    throw new ImportRefusal('newerVersion', String(version));
  }
  const document = documentSchema.safeParse(json).data;
  if (!document) {
    throw new ImportRefusal('foreignJson');
  }
  const resolveSpecies = createSpeciesResolver(context);
  const rows = document.entries.map((item, index) => ({ item, rowNumber: index + 1 }));
  return {
    ...(await convertRows(rows, row => readItem(row.item ?? {}, resolveSpecies), context)),
    listName: document.list.name,
  };
}
