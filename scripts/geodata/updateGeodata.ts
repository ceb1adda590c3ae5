import { existsSync } from 'node:fs';
import { isOutputCurrent, writeManifest } from './buildManifest';
import { cleanGrounds } from './cleanGrounds';
import { encodeGrounds } from './encodeGrounds';
import type { GeodataConfig } from './geodataConfig';
import { parseSource } from './parseSource';
import { isUrl, readSource } from './readSource';
import { writeFileAtomically } from './writeFileAtomically';

export const MISSING_SOURCE_MESSAGE =
  'No source of hunting-ground boundaries was found. Run `npm run build:geodata -- --download`, ' +
  'or set GEODATA_SOURCE to a GeoJSON file or URL and run `npm run build:geodata`.';

interface UpdateOptions {
  /** Uses the official source, and keeps its reply as the source of later builds. */
  download?: boolean;
  /** Fetches a URL source even if the output was built from the same URL. */
  refetch?: boolean;
}

/**
 * Rebuilds `config.outputPath` if it is missing or outdated. Resolves to false when there is neither
 * a source nor a current output. A failure leaves the previous output untouched.
 */
export async function updateGeodata(
  config: GeodataConfig,
  { download = false, refetch = false }: UpdateOptions = {},
): Promise<boolean> {
  const source = download
    ? config.officialUrl
    : (config.configuredSource ?? [config.downloadPath, config.defaultSourcePath].find(existsSync));
  const isCurrent = isOutputCurrent(config, source);
  if (source === undefined || (isCurrent && !download && !(refetch && isUrl(source)))) {
    return isCurrent;
  }
  try {
    const sourceText = await readSource(source);
    const data = encodeGrounds(cleanGrounds(parseSource(sourceText)));
    if (download) {
      writeFileAtomically(config.downloadPath, sourceText);
    }
    writeFileAtomically(config.outputPath, JSON.stringify(data));
    writeManifest(config, download ? config.downloadPath : source);
    return true;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot build the boundaries from ${source}: ${message || code}`, {
      cause: error,
    });
  }
}
