import { readFileSync } from 'node:fs';
import type { GroundData } from '../../src/platform/groundData';
import { getGeodataConfig } from './geodataConfig';
import { updateGeodata } from './updateGeodata';

/** The real boundaries for Node tools, built first if necessary. Null without a source. */
export async function readGroundData(config = getGeodataConfig()): Promise<GroundData | null> {
  return (await updateGeodata(config)) ? JSON.parse(readFileSync(config.outputPath, 'utf8')) : null;
}
