import { projectBounds, projectPoint } from '../radarProjection';

test('the marker of 46.06, 14.51 lies on pixel 361.05, 296.73 of an 800×600 frame', () => {
  const viewSize = { width: 324, height: 240 };
  const marker = projectPoint({ lat: 46.06, lon: 14.51 }, viewSize);
  const frame = projectBounds({ south: 44.67, west: 12.1, north: 47.42, east: 17.44 }, viewSize);
  expect(((marker.x - frame.left) / frame.width) * 800).toBeCloseTo(361.05);
  expect(((marker.y - frame.top) / frame.height) * 600).toBeCloseTo(296.73);
});
