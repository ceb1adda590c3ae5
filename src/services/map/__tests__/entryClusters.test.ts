import fc from 'fast-check';
import { generateEntryContents } from '../../../../dev/samples/generateEntryContents';
import { buildViewport } from '../../../../test/support/buildViewport';
import { seedList } from '../../../../test/support/factories';
import { createEmptyDatabase } from '../../../../test/support/testDatabase';
import { isWithinBounds } from '../../coordinates/coordinateRanges';
import { canSplitCluster, getClusterGrid } from '../clusterGrid';
import { getEntryClusters, MAX_CLUSTER_COUNT } from '../entryClusters';

const CENTER = { lat: 45.92, lon: 14.9 };

function getGrid(zoom, center = CENTER) {
  return getClusterGrid(buildViewport({ center, zoom }));
}

test('counts each entry around any viewport once, within the marker limit', async () => {
  const database = await createEmptyDatabase();
  const bounds = { south: 45.8, west: 14.75, north: 46.05, east: 15.05 };
  const contents = generateEntryContents({ entryCount: 2000, bounds, now: new Date('2027-01-01') });
  const { entries } = await seedList(database, 'Log', contents);
  const viewports = fc.record({
    zoom: fc.integer({ min: 50, max: 190 }).map(tenths => tenths / 10),
    width: fc.integer({ min: 320, max: 1400 }),
    height: fc.integer({ min: 150, max: 1400 }),
  });
  await fc.assert(
    fc.asyncProperty(viewports, async ({ zoom, ...size }) => {
      const viewport = buildViewport({ center: CENTER, zoom }, size);
      const grid = getClusterGrid(viewport);
      const clusters = await getEntryClusters(database, grid, []);
      const missingEntries = entries.filter(
        entry =>
          isWithinBounds(entry, viewport.bounds) &&
          !clusters.some(cluster => isWithinBounds(entry, cluster)),
      );
      expect(missingEntries).toEqual([]);
      expect(clusters.length).toBeLessThanOrEqual(MAX_CLUSTER_COUNT);
      expect(clusters.reduce((sum, cluster) => sum + cluster.entryCount, 0)).toBe(
        entries.filter(entry => isWithinBounds(entry, grid.bounds)).length,
      );
    }),
    { seed: 5, numRuns: 60 },
  );
});

test.each([CENTER, { lat: -33.45, lon: -70.66 }])(
  'entries 100 m apart at %j are one cluster at zoom 12 and separate at zoom 17',
  async center => {
    const database = await createEmptyDatabase();
    const hide = { ...center, title: 'Hide', type: 'facility', facilityKind: 'hide' };
    const tracks = { ...center, lat: center.lat + 0.0009, title: 'Tracks' };
    await seedList(database, 'Log', [hide, tracks]);
    const [cluster] = await getEntryClusters(database, getGrid(12, center), []);
    expect(cluster.entryCount).toBe(2);
    expect(canSplitCluster(cluster, 12)).toBe(true);
    expect(await getEntryClusters(database, getGrid(17, center), [])).toMatchObject([
      { ...hide, entryCount: 1 },
      { title: 'Tracks', entryCount: 1 },
    ]);
  },
);

test('merges close entries on both sides of a cell edge', async () => {
  const database = await createEmptyDatabase();
  const grid = getGrid(15);
  const edgeLon = grid.bounds.west + 6 * grid.cellSize.lon;
  await seedList(database, 'Log', [{ lon: edgeLon - 0.00001 }, { lon: edgeLon + 0.00001 }]);
  const clusters = await getEntryClusters(database, grid, []);
  expect(clusters).toMatchObject([{ entryCount: 2 }]);
  expect(canSplitCluster(clusters[0], 15)).toBe(false);
});
