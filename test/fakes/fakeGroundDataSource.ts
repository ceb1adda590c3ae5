import { encodeGrounds } from '../../scripts/geodata/encodeGrounds';
import type { Ring, SourceGround } from '../../scripts/geodata/sourceGround';
import type { GroundDataSource } from '../../src/platform/groundData';

export function createRectangleRing(
  west: number,
  south: number,
  east: number,
  north: number,
): Ring {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

const EAST_DISTRICT = { districtCode: '90', districtName: 'Vzhodno' };
const ENCLAVE_RING = createRectangleRing(14.935, 45.92, 14.945, 45.93);

/** Invented. 9001 contains 45.92483, 14.9012 and borders 9002, whose hole is 9003. */
const FAKE_GROUNDS: SourceGround[] = [
  {
    ...EAST_DISTRICT,
    code: '9001',
    name: 'Bukov Gaj',
    areaHectares: 1034.5,
    polygons: [[createRectangleRing(14.88, 45.91, 14.92, 45.94)]],
  },
  {
    ...EAST_DISTRICT,
    code: '9002',
    name: 'Črni Vrh',
    areaHectares: 948.3,
    polygons: [[createRectangleRing(14.92, 45.91, 14.96, 45.94), ENCLAVE_RING.toReversed()]],
  },
  {
    ...EAST_DISTRICT,
    code: '9003',
    name: 'LPN Jelenov Log',
    areaHectares: 86.2,
    polygons: [[ENCLAVE_RING]],
  },
  {
    districtCode: '91',
    districtName: 'Zahodno',
    code: '9004',
    name: 'Šumberk pri Potoku',
    areaHectares: 2580,
    polygons: [[createRectangleRing(14.48, 46.03, 14.54, 46.08)]],
  },
];

export function createFakeGroundDataSource(): GroundDataSource {
  return { loadGroundData: async () => encodeGrounds(FAKE_GROUNDS) };
}
