import { parseArgs } from 'node:util';
import { runCommand } from '../runCommand';
import { prepareBundledGeodata } from './prepareBundledGeodata';
import { readGroundData } from './readGroundData';

runCommand(async () => {
  const { values: flags } = parseArgs({
    options: { download: { type: 'boolean' }, 'allow-empty': { type: 'boolean' } },
  });
  if (flags.download && process.env.GEODATA_SOURCE) {
    throw new Error('--download and GEODATA_SOURCE each select a source: use only one');
  }
  await prepareBundledGeodata({ download: flags.download, allowEmpty: flags['allow-empty'] });
  const data = await readGroundData();
  if (data) {
    console.log(`Boundaries: ${data.grounds.length} grounds in ${data.districts.length} districts`);
  }
});
