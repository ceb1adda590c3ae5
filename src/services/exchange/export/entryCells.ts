import type { CellObject, ColInfo } from 'xlsx';
import { entries as englishLabels } from '../../../i18n/en/entries';
import { entries as slovenianLabels } from '../../../i18n/sl/entries';
import { getSpeciesName } from '../../species/speciesLookup';
import { NO_GK_TEXT, type ExportColumn } from '../columns';
import { replaceInvalidUnicode } from '../text';
import { convertWallTimeToSerial, getLocalOffsetMs } from '../wallTime';
import type { ExportContext, ExportedEntry } from './exportTypes';

type OptionalCell = CellObject | undefined;

interface ColumnDefinition {
  layout: ColInfo;
  buildCell(entry: ExportedEntry): OptionalCell;
}

const LABELS = { en: englishLabels, sl: slovenianLabels };
const DATE_FORMAT = 'd\\.\\ m\\.\\ yyyy\\ hh:mm';

/** Protects a literal "_x0041_", which a spreadsheet would read as an escaped character. */
export function escapeCellText(text: string): string {
  return replaceInvalidUnicode(text).replace(/_(?=x[\da-f]{4})/gi, '_x005F_');
}

/** A string cell is never evaluated, even when it starts with "=". */
export function buildTextCell(text: string | null | undefined): OptionalCell {
  return text ? { t: 's', v: escapeCellText(text) } : undefined;
}

export function buildNumberCell(value: number | null | undefined, format?: string): OptionalCell {
  return typeof value === 'number' ? { t: 'n', v: value, z: format } : undefined;
}

function buildGkCell(meters: number | null): OptionalCell {
  return meters === null
    ? buildTextCell(NO_GK_TEXT)
    : buildNumberCell(Math.round(meters * 100) / 100, '0.0');
}

function buildDateCell(instantMs: number): OptionalCell {
  return buildNumberCell(
    convertWallTimeToSerial(instantMs + getLocalOffsetMs(instantMs)),
    DATE_FORMAT,
  );
}

function buildOffsetCell(instantMs: number): OptionalCell {
  const offsetMs = getLocalOffsetMs(instantMs);
  const hoursAndMinutes = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return buildTextCell(`UTC${offsetMs < 0 ? '-' : '+'}${hoursAndMinutes}`);
}

function defineColumn(width: number, buildCell: ColumnDefinition['buildCell']): ColumnDefinition {
  return { layout: { wch: width }, buildCell };
}

function defineInstantColumn(
  field: 'occurredAt' | 'endsAt',
  buildCell: (instantMs: number) => OptionalCell,
  hidden = false,
): ColumnDefinition {
  return {
    layout: { wch: 18, hidden },
    buildCell: ({ [field]: instant }) => (instant ? buildCell(Date.parse(instant)) : undefined),
  };
}

/** The columns of the entry sheet, in order. */
export function defineEntryColumns({
  referenceContent,
  language,
}: ExportContext): Record<ExportColumn, ColumnDefinition> {
  const { types, sexes, ageClasses, facilityKinds, eventKinds } = LABELS[language];
  const speciesNames = new Map<string | null, string>(
    referenceContent.species.map(species => [species.id, getSpeciesName(species, language)]),
  );
  return {
    title: defineColumn(32, entry => buildTextCell(entry.title)),
    type: defineColumn(20, entry => buildTextCell(types[entry.type])),
    species: defineColumn(20, ({ speciesId }) =>
      buildTextCell(speciesNames.get(speciesId) ?? speciesId),
    ),
    date: defineInstantColumn('occurredAt', buildDateCell),
    lat: defineColumn(12, entry => buildNumberCell(entry.lat, '0.000000')),
    lon: defineColumn(12, entry => buildNumberCell(entry.lon, '0.000000')),
    gkE: defineColumn(11, entry => buildGkCell(entry.gkE)),
    gkN: defineColumn(11, entry => buildGkCell(entry.gkN)),
    description: defineColumn(48, entry => buildTextCell(entry.description)),
    media: defineColumn(24, entry => buildTextCell(entry.media.join(', '))),
    sex: defineColumn(9, ({ sex }) => buildTextCell(sex && sexes[sex])),
    ageClass: defineColumn(14, ({ ageClass }) => buildTextCell(ageClass && ageClasses[ageClass])),
    animalCount: defineColumn(14, entry => buildNumberCell(entry.animalCount)),
    weightKg: defineColumn(12, entry => buildNumberCell(entry.weightKg)),
    tagNumber: defineColumn(14, entry => buildTextCell(entry.tagNumber)),
    facilityKind: defineColumn(14, ({ facilityKind: kind }) =>
      buildTextCell(kind && facilityKinds[kind]),
    ),
    eventKind: defineColumn(13, ({ eventKind: kind }) => buildTextCell(kind && eventKinds[kind])),
    cropName: defineColumn(16, entry => buildTextCell(entry.cropName)),
    areaSquareMeters: defineColumn(20, entry => buildNumberCell(entry.areaSquareMeters)),
    accuracyMeters: defineColumn(18, entry => buildNumberCell(entry.accuracyMeters, '0')),
    endsAt: defineInstantColumn('endsAt', buildDateCell),
    ground: defineColumn(24, entry => buildTextCell(entry.ground)),
    groundCode: defineColumn(14, entry => buildTextCell(entry.groundCode)),
    utcOffset: defineInstantColumn('occurredAt', buildOffsetCell),
    endsAtUtcOffset: defineInstantColumn('endsAt', buildOffsetCell),
    exportedDate: defineInstantColumn(
      'occurredAt',
      instantMs => buildNumberCell(instantMs, '0'),
      true,
    ),
    exportedEndsAt: defineInstantColumn(
      'endsAt',
      instantMs => buildNumberCell(instantMs, '0'),
      true,
    ),
  };
}
