import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../limits';
import { scaleProgress } from '../progress';
import type { ExportContext, ExportDocument, ExportFormat, WriteDocument } from './exportTypes';

const SAMPLE_ENTRY_COUNT = 500;
/** Lists up to this length rarely need parts, so sampling them would only cost time. */
const MAX_UNSAMPLED_ENTRY_COUNT = 5000;
const TARGET_PART_BYTES = 0.9 * MAX_FILE_BYTES;

const WRITER_LOADERS: Record<ExportFormat, () => Promise<WriteDocument>> = {
  xlsx: async () => (await import('./writeXlsx')).writeXlsx,
  json: async () => (await import('./writeJson')).writeJson,
  gpx: async () => (await import('./writeWaypoints')).writeGpx,
  kml: async () => (await import('./writeWaypoints')).writeKml,
};

/** Serializes `document` as one file, or as several when one would exceed an import limit. */
export async function writeParts(
  document: ExportDocument,
  format: ExportFormat,
  context: ExportContext,
): Promise<Uint8Array[]> {
  const writeDocument = await WRITER_LOADERS[format]();
  const totalCount = document.entries.length;
  let partEntryCount = Math.min(totalCount, MAX_ROW_COUNT);
  if (totalCount > MAX_UNSAMPLED_ENTRY_COUNT) {
    const stride = Math.floor(totalCount / SAMPLE_ENTRY_COUNT);
    const entries = document.entries.filter((_entry, index) => index % stride === 0);
    const sample = await writeDocument(
      { ...document, entries },
      { ...context, reportProgress: () => {} },
    );
    const bytesPerEntry = sample.length / entries.length;
    // A list near the limit is written whole first, so that it is split only when it has to be.
    if (bytesPerEntry * partEntryCount > 1.25 * MAX_FILE_BYTES) {
      partEntryCount = Math.floor(TARGET_PART_BYTES / bytesPerEntry);
    }
  }

  const parts: Uint8Array[] = [];
  let startIndex = 0;
  do {
    const entries = document.entries.slice(startIndex, startIndex + partEntryCount);
    const reportProgress = scaleProgress(
      context.reportProgress,
      startIndex / (totalCount || 1),
      (startIndex + entries.length) / (totalCount || 1),
    );
    await reportProgress(0);
    const bytes = await writeDocument({ ...document, entries }, { ...context, reportProgress });
    if (bytes.length > MAX_FILE_BYTES && entries.length > 1) {
      partEntryCount = Math.floor((entries.length * TARGET_PART_BYTES) / bytes.length) || 1;
    } else {
      parts.push(bytes);
      startIndex += entries.length;
    }
  } while (startIndex < totalCount);
  return parts;
}
