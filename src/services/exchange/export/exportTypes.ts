import type { Entry, List } from '../../../types/entry';
import type { Language } from '../../../types/language';
import type { ReferenceContent } from '../../../types/reference';
import type { ReportProgress } from '../progress';

/** Each format's name is also its file extension. */
export const EXPORT_FORMATS = ['xlsx', 'json', 'gpx', 'kml'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportSource {
  /** A stored list, or only a name for entries that come from several lists. */
  list: List | Pick<List, 'name'>;
  entries: readonly Entry[];
  /** A second sheet of the workbook. The other formats leave it out. */
  extraSheet?: { name: string; rows: (string | number | null)[][] };
}

export interface ExportedEntry extends Omit<Entry, 'groupCode'> {
  /** File names, without their directory. */
  media: string[];
  ground: string | null;
  groundCode: string | null;
}

/** The content of one exported file. */
export interface ExportDocument extends Omit<ExportSource, 'entries'> {
  entries: readonly ExportedEntry[];
}

export interface ExportContext {
  referenceContent: ReferenceContent;
  language: Language;
  reportProgress: ReportProgress;
}

export type WriteDocument = (
  document: ExportDocument,
  context: ExportContext,
) => Promise<Uint8Array>;
