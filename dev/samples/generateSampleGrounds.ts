import type { Feature, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { roundCoordinate, ruler } from '../../scripts/geodata/planarGeometry';
import type { Position, Ring, SourceGround } from '../../scripts/geodata/sourceGround';
import { SLOVENIA_BOUNDS } from '../../src/services/coordinates/coordinateRanges';
import {
  createContainmentTest,
  type ContainmentTest,
} from '../../src/services/grounds/shapeGeometry';

const COLUMN_COUNT = 36;
const ROW_COUNT = 26;
const CELLS_PER_DISTRICT_SIDE = 7;
const VERTICES_PER_SIDE = 32;
const SLOVENIA_COUNTRY_ID = '705';

function createCountryTest(): ContainmentTest {
  const atlas: Topology<{
    countries: GeometryCollection;
  }> = require('world-atlas/countries-50m.json');
  const country = atlas.objects.countries.geometries.find(({ id }) => id === SLOVENIA_COUNTRY_ID)!;
  const { coordinates } = (feature(atlas, country) as Feature<Polygon>).geometry;
  return createContainmentTest(coordinates.map(ring => ring.map(([lon, lat]) => ({ lat, lon }))));
}

/** Distorts the grid as a function of the position alone, so that adjacent cells share vertices. */
function getGridPosition(column: number, row: number): Position {
  const { south, west, north, east } = SLOVENIA_BOUNDS;
  const x = column + 0.22 * Math.sin(2.3 * row + 0.9 * column) + 0.04 * Math.sin(13 * row + column);
  const y = row + 0.22 * Math.sin(1.9 * x - 0.7 * row) + 0.04 * Math.sin(11 * x + row);
  return [
    roundCoordinate(west + ((east - west) * x) / COLUMN_COUNT),
    roundCoordinate(south + ((north - south) * y) / ROW_COUNT),
  ];
}

function createCellRing(column: number, row: number): Ring {
  const offsets = Array.from(
    { length: VERTICES_PER_SIDE },
    (_, index) => index / VERTICES_PER_SIDE,
  );
  return [
    ...offsets.map(offset => getGridPosition(column + offset, row)),
    ...offsets.map(offset => getGridPosition(column + 1, row + offset)),
    ...offsets.map(offset => getGridPosition(column + 1 - offset, row + 1)),
    ...offsets.map(offset => getGridPosition(column, row + 1 - offset)),
    getGridPosition(column, row),
  ];
}

/** Invented grounds that cover Slovenia, for a preview without the real boundaries. */
export function generateSampleGrounds(): SourceGround[] {
  const isInCountry = createCountryTest();
  const districtNumbers = new Map<string, number>();
  const grounds: SourceGround[] = [];
  for (let row = 0; row < ROW_COUNT; row += 1) {
    for (let column = 0; column < COLUMN_COUNT; column += 1) {
      const ring = createCellRing(column, row);
      if (!ring.some(([lon, lat]) => isInCountry({ lat, lon }))) {
        continue;
      }
      const districtKey = [column, row]
        .map(index => Math.floor(index / CELLS_PER_DISTRICT_SIDE))
        .join();
      const districtNumber = districtNumbers.get(districtKey) ?? districtNumbers.size + 1;
      districtNumbers.set(districtKey, districtNumber);
      const groundNumber = grounds.length + 1;
      grounds.push({
        // No real code starts with 9.
        code: String(9_000 + groundNumber),
        name: `Vzorec / Sample ${groundNumber}`,
        districtCode: String(districtNumber),
        districtName: `Vzorčno / Sample ${districtNumber}`,
        areaHectares: Math.round(ruler.area([ring]) / 10_000),
        polygons: [[ring]],
      });
    }
  }
  return grounds;
}
