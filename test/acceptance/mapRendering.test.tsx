import { createFakePlatform } from '../fakes/createFakePlatform';
import { countGpsRenders } from '../support/countGpsRenders';
import { seedList } from '../support/factories';

test('GPS updates, also across a boundary, render no polygon and no entry marker', async () => {
  const platform = await createFakePlatform();
  await seedList(platform.database, 'Log', [{}, {}, { lat: 46 }]);
  const counts = await countGpsRenders(platform, 3);
  expect(counts.circleRenderCount).toBeGreaterThanOrEqual(3);
  expect(counts).toMatchObject({
    polygonCount: 3,
    markerCount: 3,
    polygonRenderCount: 0,
    entryMarkerRenderCount: 0,
  });
});
