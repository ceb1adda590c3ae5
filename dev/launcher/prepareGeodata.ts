import path from 'node:path';
import { encodeGrounds } from '../../scripts/geodata/encodeGrounds';
import { getGeodataConfig } from '../../scripts/geodata/geodataConfig';
import { MISSING_SOURCE_MESSAGE, updateGeodata } from '../../scripts/geodata/updateGeodata';
import { writeFileAtomically } from '../../scripts/geodata/writeFileAtomically';
import { generateSampleGrounds } from '../samples/generateSampleGrounds';

/** Outside `generated/`, so that a phone bundle cannot include the samples. */
const SAMPLE_OUTPUT_PATH = path.join(__dirname, '../../.cache/sample-geodata/grounds.json');

/** Resolves to the directory whose files the preview serves at its root. */
export async function prepareGeodata({ isLive }: { isLive: boolean }): Promise<string> {
  const config = getGeodataConfig();
  const hasRealBoundaries =
    (await updateGeodata(config)) || (isLive && (await updateGeodata(config, { download: true })));
  if (hasRealBoundaries) {
    return path.dirname(config.outputPath);
  }
  console.log(`${MISSING_SOURCE_MESSAGE} The preview shows sample grounds.`);
  const sampleData = { ...encodeGrounds(generateSampleGrounds()), isSample: true };
  writeFileAtomically(SAMPLE_OUTPUT_PATH, JSON.stringify(sampleData));
  return path.dirname(SAMPLE_OUTPUT_PATH);
}
