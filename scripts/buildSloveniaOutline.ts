import type { Polygon } from 'geojson';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format } from 'prettier';
import { feature } from 'topojson-client';
import { runCommand } from './runCommand';

const SLOVENIA_ISO_CODE = '705';
const OUTPUT_PATH = path.join(__dirname, '../src/data/sloveniaOutlineCoordinates.json');

/** Writes the ring of Natural Earth's 1:10m outline (public domain) as two coordinate arrays. */
runCommand(async () => {
  const topology = require('world-atlas/countries-10m.json');
  const geometry = topology.objects.countries.geometries.find(
    ({ id }: { id: string }) => id === SLOVENIA_ISO_CODE,
  );
  const [ring] = (feature(topology, geometry).geometry as unknown as Polygon).coordinates;
  const outline = {
    latitudes: ring.map(([, lat]) => Number(lat.toFixed(3))),
    longitudes: ring.map(([lon]) => Number(lon.toFixed(3))),
  };
  await writeFile(
    OUTPUT_PATH,
    await format(JSON.stringify(outline), { parser: 'json', printWidth: 100 }),
  );
});
