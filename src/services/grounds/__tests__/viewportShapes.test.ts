import { generateSampleGrounds } from '../../../../dev/samples/generateSampleGrounds';
import { encodeGrounds } from '../../../../scripts/geodata/encodeGrounds';
import type { BoundaryShape } from '../../../types/ground';
import { SLOVENIA_BOUNDS } from '../../coordinates/coordinateRanges';
import { createGroundIndex } from '../groundIndex';
import { createContainmentTest, getShapeRings } from '../shapeGeometry';

const index = createGroundIndex(encodeGrounds(generateSampleGrounds()));
const bounds = { south: 45.9, west: 14.5, north: 46.1, east: 14.7 };

const countVertices = (shapes: readonly BoundaryShape[]) =>
  shapes.flatMap(getShapeRings).flat().length;

test.each([
  [8.99, 'district'],
  [9, 'ground'],
  [12, 'ground'],
  [15, 'ground'],
])('at zoom %d each visible point is in exactly one %s', (zoom, expectedKind) => {
  const shapes = index.getViewportShapes({ bounds, zoom });
  const containmentTests = shapes.map(shape => createContainmentTest(getShapeRings(shape)));
  const shapeCounts = new Set();
  for (let lat = bounds.south; lat <= bounds.north; lat += 0.002) {
    for (let lon = bounds.west; lon <= bounds.east; lon += 0.002) {
      shapeCounts.add(containmentTests.filter(containsPoint => containsPoint({ lat, lon })).length);
    }
  }
  expect(shapeCounts).toEqual(new Set([1]));
  expect(new Set(shapes.map(shape => shape.kind))).toEqual(new Set([expectedKind]));
  expect(shapes.length).toBeLessThan(20);
  expect(
    shapes.filter((shape, shapeIndex) => !containmentTests[shapeIndex](shape.labelPoint)),
  ).toEqual([]);
});

test('detail increases with the zoom level', () => {
  expect(countVertices(index.getViewportShapes({ bounds, zoom: 15 }))).toBeGreaterThan(
    2 * countVertices(index.getViewportShapes({ bounds, zoom: 9 })),
  );
});

test('a viewport over the vertex limit loses detail, but no ground', () => {
  const shapes = index.getViewportShapes({ bounds: SLOVENIA_BOUNDS, zoom: 15 });
  expect(shapes).toHaveLength(index.grounds.length);
  expect(countVertices(shapes)).toBeLessThanOrEqual(12_000);
});

test('shapes and their array keep their identity while panning', () => {
  const getShapes = (east: number) =>
    index.getViewportShapes({ bounds: { ...bounds, east }, zoom: 12 });
  const shapes = getShapes(14.7);
  expect(getShapes(14.700001)).toBe(shapes);
  expect(getShapes(14.9).filter(shape => shapes.includes(shape))).toHaveLength(shapes.length);
  expect(getShapes(14.9).length).toBeGreaterThan(shapes.length);
});
