import { measurePath } from '../../coordinates/measurePath';
import { isWithinBounds } from '../../coordinates/coordinateRanges';
import { buildDownwindRing, getDownwind } from '../downwindArea';
import { findStepAt, getHourIndex } from '../windTimeline';

const HIDE = { lat: 46, lon: 15 };
const MAP_BOUNDS = { south: 45.998, west: 14.99, north: 46.002, east: 15.01 };

test.each([
  [0, 180],
  [360, 180],
  [90, 270],
  [190, 10],
  [315, 135],
])(
  'a wind from %d° gives a sector towards %d° that fits the map',
  (windFromDegrees, expectedBearing) => {
    const downwind = getDownwind({ windFromDegrees, windSpeedMps: 3 });
    const [apex, ...arc] = buildDownwindRing(HIDE, downwind, MAP_BOUNDS);
    const { bearingDegrees } = measurePath(HIDE, arc[(arc.length - 1) / 2]);
    expect(apex).toEqual(HIDE);
    expect((bearingDegrees + 360) % 360).toBeCloseTo(expectedBearing, 1);
    expect(arc.filter(point => !isWithinBounds(point, MAP_BOUNDS))).toEqual([]);
  },
);

test.each([
  [0, null, 'calm'],
  [0.9, 90, 'calm'],
  [1, 90, 'sector'],
  [null, 90, 'missing'],
  [3, null, 'missing'],
])(
  'a speed of %s m/s from %s° is classified as %s',
  (windSpeedMps, windFromDegrees, expectedKind) => {
    expect(getDownwind({ windSpeedMps, windFromDegrees }).kind).toBe(expectedKind);
  },
);

test('only the step that contains a time is used for it', () => {
  const steps = [{ time: '2027-01-16T06:00:00Z', durationHours: 6 }];
  const foundSteps = ['05', '06', '11', '12'].map(hour =>
    findStepAt(steps, new Date(`2027-01-16T${hour}:00:00Z`)),
  );
  expect(foundSteps).toEqual([undefined, steps[0], steps[0], undefined]);
});

test.each([
  ['2027-01-15T08:00Z', 0],
  ['2027-01-15T11:30Z', 2],
  ['2027-01-17T09:00Z', 48],
  ['2027-01-17T10:00Z', 0],
])('%s selects the hour with index %d', (time, expectedIndex) => {
  expect(getHourIndex(new Date('2027-01-15T09:00Z'), new Date(time))).toBe(expectedIndex);
});
