import { v4 as generateUuid } from 'uuid';
import type { SharedFile } from '../../../platform/exchange';
import type { PlatformServices } from '../../../platform/PlatformServices';
import { scaleProgress } from '../progress';
import { DAY_MS } from '../wallTime';
import { buildExportedEntries } from './buildExportedEntries';
import type { ExportContext, ExportFormat, ExportSource } from './exportTypes';
import { buildFileName } from './fileNames';
import { writeParts } from './writeParts';

type ExportPlatform = Pick<
  PlatformServices,
  'database' | 'fileSystem' | 'clock' | 'groundDataSource' | 'referenceContent'
>;

const LOOKUP_PROGRESS_SHARE = 0.1;

const MIME_TYPES: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  json: 'application/json',
  gpx: 'application/gpx+xml',
  kml: 'application/vnd.google-earth.kml+xml',
};

/** Earlier exports stay for a day, because a mail app may read its attachment only when sending. */
async function prepareOutputDirectory({ fileSystem, clock }: ExportPlatform): Promise<string> {
  const exportsDirectory = `${fileSystem.cacheDirectory}/exports`;
  const nowMs = clock.now().getTime();
  for (const { name, path } of await fileSystem.listDirectory(exportsDirectory)) {
    if (parseInt(name, 10) < nowMs - DAY_MS) {
      await fileSystem.deletePath(path);
    }
  }
  return `${exportsDirectory}/${nowMs}-${generateUuid()}`;
}

/** Writes `source` into the cache directory as files that each import again. */
export async function exportEntries(
  platform: ExportPlatform,
  source: ExportSource,
  {
    format,
    language,
    reportProgress,
  }: Omit<ExportContext, 'referenceContent'> & { format: ExportFormat },
): Promise<SharedFile[]> {
  const entries = await buildExportedEntries(
    platform,
    source.entries,
    scaleProgress(reportProgress, 0, LOOKUP_PROGRESS_SHARE),
  );
  const parts = await writeParts({ ...source, entries }, format, {
    referenceContent: platform.referenceContent,
    language,
    reportProgress: scaleProgress(reportProgress, LOOKUP_PROGRESS_SHARE, 1),
  });
  const outputDirectory = await prepareOutputDirectory(platform);
  const files: SharedFile[] = [];
  for (const bytes of parts) {
    const partSuffix = parts.length > 1 ? ` (${files.length + 1}-${parts.length})` : '';
    const path = `${outputDirectory}/${buildFileName(source.list.name + partSuffix, format)}`;
    await platform.fileSystem.writeBytes(path, bytes);
    files.push({ path, mimeType: MIME_TYPES[format] });
  }
  await reportProgress(1);
  return files;
}
