import { rmSync } from 'node:fs';
import { encodeGrounds } from './encodeGrounds';
import { getGeodataConfig } from './geodataConfig';
import { MISSING_SOURCE_MESSAGE, updateGeodata } from './updateGeodata';
import { writeFileAtomically } from './writeFileAtomically';

interface BundleOptions {
  /** For builds that are not released: without a source, writes a data set with no grounds. */
  allowEmpty?: boolean;
  download?: boolean;
}

/** Writes the file that the phone bundle requires. */
export async function prepareBundledGeodata(
  { allowEmpty = false, download = false }: BundleOptions,
  config = getGeodataConfig(),
): Promise<void> {
  if (await updateGeodata(config, { download, refetch: !allowEmpty })) {
    return;
  }
  if (!allowEmpty) {
    throw new Error(MISSING_SOURCE_MESSAGE);
  }
  // Output without a manifest is never current, so a store build cannot accept this file.
  rmSync(config.manifestPath, { force: true });
  writeFileAtomically(config.outputPath, JSON.stringify(encodeGrounds([])));
  console.warn(`${MISSING_SOURCE_MESSAGE} This build has no boundaries.`);
}
