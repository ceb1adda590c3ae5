import {
  COLUMN_ALIASES,
  INFORMATIVE_COLUMNS,
  REQUIRED_COLUMNS,
  type ImportColumn,
} from '../columns';
import { normalizeTerm } from '../import/vocabulary';
import { MAX_HEADER_ROW_COUNT } from '../limits';
import type { SheetRow } from '../spreadsheet/workbook';

export interface Header {
  rowNumber: number;
  /** The text of each header cell. */
  labels: string[];
  columnIndexes: Partial<Record<ImportColumn, number>>;
  missingColumns: ImportColumn[];
  duplicateLabels: string[];
  ignoredLabels: string[];
}

const MAX_LABEL_LENGTH = 60;
/** Remarks after a header, as in "lat (WGS84)", that do not change how its values are read. */
const NEUTRAL_REMARK = /[([](wgs ?84|d48(\/gk)?|°)[)\]]/i;
const INFORMATIVE_TERMS = INFORMATIVE_COLUMNS.map(normalizeTerm);
const TERMS_BY_COLUMN = Object.entries(COLUMN_ALIASES).map(
  ([column, aliases]) => [column as ImportColumn, [column, ...aliases].map(normalizeTerm)] as const,
);

function matchHeader({ rowNumber, cells }: SheetRow): Header {
  const labels = Array.from(cells, cell =>
    String(cell ?? '')
      .trim()
      .slice(0, MAX_LABEL_LENGTH),
  );
  const terms = labels.map(label => normalizeTerm(label.replace(NEUTRAL_REMARK, '')));
  const columnIndexes: Header['columnIndexes'] = {};
  for (const [column, columnTerms] of TERMS_BY_COLUMN) {
    const matchingTerm = columnTerms.find(term => terms.includes(term));
    if (matchingTerm) {
      columnIndexes[column] = terms.indexOf(matchingTerm);
    }
  }
  // "Vrsta" means both species and type, so it is the one that no other header names.
  const unnamedColumn = (['species', 'type'] as const).find(column => !(column in columnIndexes));
  if (unnamedColumn && terms.includes('vrsta')) {
    columnIndexes[unnamedColumn] = terms.indexOf('vrsta');
  }
  const usedIndexes = Object.values(columnIndexes);
  return {
    rowNumber,
    labels,
    columnIndexes,
    missingColumns: REQUIRED_COLUMNS.filter(column => !(column in columnIndexes)),
    duplicateLabels: usedIndexes
      .filter(index => terms.lastIndexOf(terms[index]) !== index)
      .map(index => labels[index]),
    ignoredLabels: labels.filter(
      (label, index) =>
        label !== '' && !usedIndexes.includes(index) && !INFORMATIVE_TERMS.includes(terms[index]),
    ),
  };
}

/** Returns the leading row that has the most required headers, or null when no row has any. */
export function findHeader(rows: readonly SheetRow[]): Header | null {
  let bestHeader: Header | null = null;
  for (const row of rows.slice(0, MAX_HEADER_ROW_COUNT)) {
    const header = matchHeader(row);
    if (header.missingColumns.length === 0) {
      return header;
    }
    if (header.missingColumns.length < (bestHeader?.missingColumns ?? REQUIRED_COLUMNS).length) {
      bestHeader = header;
    }
  }
  return bestHeader;
}
