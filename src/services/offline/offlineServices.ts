import type { PlatformServices } from '../../platform/PlatformServices';
import { createAreaRepository, type AreaRepository } from './areaRepository';
import { createTileClient, type FetchTile } from './tileClient';
import { createViewedTileCache, type ViewedTileCache } from './viewedTileCache';

export interface OfflineServices extends Pick<
  PlatformServices,
  'fileSystem' | 'connectivity' | 'lifecycle' | 'groundDataSource'
> {
  areas: AreaRepository;
  fetchTile: FetchTile;
  viewedTiles: ViewedTileCache;
}

const servicesByPlatform = new WeakMap<PlatformServices, OfflineServices>();

/** One instance per `platform`, because the request limit and the cache size apply to the whole app. */
export function getOfflineServices(platform: PlatformServices): OfflineServices {
  const services = servicesByPlatform.get(platform) ?? {
    ...platform,
    areas: createAreaRepository(platform),
    fetchTile: createTileClient(platform),
    viewedTiles: createViewedTileCache(platform.fileSystem),
  };
  servicesByPlatform.set(platform, services);
  return services;
}
