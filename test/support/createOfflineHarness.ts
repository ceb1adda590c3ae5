import { loadGroundIndex } from '../../src/services/grounds/loadGroundIndex';
import { listAreaTiles, planArea } from '../../src/services/offline/areaPlan';
import { startAreaScheduler } from '../../src/services/offline/areaScheduler';
import { getOfflineServices } from '../../src/services/offline/offlineServices';
import { getTileDirectory, getTileFileName } from '../../src/services/offline/tileFiles';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFakeGroundDataSource } from '../fakes/fakeGroundDataSource';
import { createFakeHttpClient } from '../fakes/fakeHttpClient';
import { installFakeTileService } from '../fakes/fakeTileService';
import { createMemoryFileSystem } from '../fakes/memoryFileSystem';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';

/** The offline services with a running scheduler, on fakes and without React. */
export function createOfflineHarness() {
  const device = createFakeDevice({}, () => {});
  const requestHandlers = [];
  const platform = {
    ...device.services,
    keyValueStore: createMemoryKeyValueStore(),
    fileSystem: createMemoryFileSystem(),
    httpClient: createFakeHttpClient(requestHandlers, device.services.connectivity),
    tileServiceUrl: 'https://tiles.test',
    groundDataSource: createFakeGroundDataSource(),
  };
  const services = getOfflineServices(platform);
  const onError = jest.fn();

  return {
    device,
    platform,
    services,
    onError,
    tileService: installFakeTileService(requestHandlers),
    stopScheduler: startAreaScheduler(services, onError),
    /** Resolves to the sorted file names of the ground's tiles. */
    async saveGround(groundCode: string) {
      const groundIndex = await loadGroundIndex(platform.groundDataSource);
      const ground = groundIndex.grounds.find(candidate => candidate.groundCode === groundCode);
      const plan = planArea(groundIndex.getGroundShape(groundCode), ground.bounds);
      await services.areas.addArea(ground, plan);
      return listAreaTiles(plan.tileRanges).map(getTileFileName).sort();
    },
    /** Advances Jest's fake timers, by default past every timeout and retry, and reads the areas. */
    async getAreasAfter(durationMs = 3_600_000) {
      await jest.advanceTimersByTimeAsync(durationMs);
      return services.areas.listAreas();
    },
    async listFileNames(store: 'saved' | 'viewed') {
      const directory = getTileDirectory(platform.fileSystem, store);
      return (await platform.fileSystem.listDirectory(directory)).map(({ name }) => name).sort();
    },
  };
}
