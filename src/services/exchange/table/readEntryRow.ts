import { hasAmbiguousSeparator, parseDecimal } from '../../common/parseDecimal';
import { END_COLUMNS, START_COLUMNS, type ImportColumn } from '../columns';
import type { EntryCandidate } from '../import/convertRows';
import type { ResolveSpecies } from '../import/speciesResolver';
import {
  lookUpAgeClass,
  lookUpEventKind,
  lookUpFacilityKind,
  lookUpSex,
  lookUpType,
} from '../import/vocabulary';
import { EXCHANGED_DETAILS } from '../fileFormat';
import { readInstant } from './readInstant';
import { readPosition } from './readPosition';
import { readTerm, readText, readValue, rejectCell, type TableRow } from './tableRow';

function readQuantity(row: TableRow, column: ImportColumn, unit: RegExp): number | undefined {
  const value = readValue(row, column);
  if (typeof value !== 'string') {
    return value;
  }
  const text = value.replace(unit, '');
  return hasAmbiguousSeparator(text)
    ? rejectCell(row, column, 'ambiguousNumber')
    : (parseDecimal(text) ?? rejectCell(row, column, 'invalidValue'));
}

const DETAIL_READERS: Record<(typeof EXCHANGED_DETAILS)[number], (row: TableRow) => unknown> = {
  sex: row => readTerm(row, 'sex', lookUpSex),
  ageClass: row => readTerm(row, 'ageClass', lookUpAgeClass),
  animalCount: row => readQuantity(row, 'animalCount', /ko[ms]$/i),
  weightKg: row => readQuantity(row, 'weightKg', /kg$/i),
  tagNumber: row => readText(row, 'tagNumber').trim() || undefined,
  facilityKind: row => readTerm(row, 'facilityKind', lookUpFacilityKind),
  eventKind: row => readTerm(row, 'eventKind', lookUpEventKind),
  cropName: row => readText(row, 'cropName').trim() || undefined,
  areaSquareMeters: row => readQuantity(row, 'areaSquareMeters', /m[2²]$/i),
  accuracyMeters: row => readQuantity(row, 'accuracyMeters', /m$/i),
  endsAt: row => readInstant(row, END_COLUMNS),
};

/** A detail's own column overrides what a term such as "srnjak" or "preža" implies. */
export function readEntryRow(row: TableRow, resolveSpecies: ResolveSpecies): EntryCandidate {
  const candidate: EntryCandidate = {
    title: readText(row, 'title').trim() || rejectCell(row, 'title', 'missingValue'),
    occurredAt: readInstant(row, START_COLUMNS) ?? rejectCell(row, 'date', 'missingValue'),
    ...readPosition(row),
    ...(readTerm(row, 'type', lookUpType) ?? rejectCell(row, 'type', 'missingValue')),
    ...resolveSpecies(String(readValue(row, 'species') ?? ''), readText(row, 'description')),
  };
  EXCHANGED_DETAILS.forEach(field => {
    const value = DETAIL_READERS[field](row);
    if (value !== undefined) {
      candidate[field] = value;
    }
  });
  return candidate;
}
