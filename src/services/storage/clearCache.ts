import { RADAR_LAYERS } from '../../../contracts/radar';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { FileSystem } from '../../platform/storage';
import { getOfflineServices } from '../offline/offlineServices';
import { getTileDirectory } from '../offline/tileFiles';
import { getLoopIndexDefinition } from '../radar/radarStorage';
import { STORED_WEATHER_CACHE } from '../weather/weatherCache';

async function measureDirectoryBytes(fileSystem: FileSystem, directory: string): Promise<number> {
  let totalBytes = 0;
  for (const { isDirectory, path, sizeBytes } of await fileSystem.listDirectory(directory)) {
    totalBytes += isDirectory ? await measureDirectoryBytes(fileSystem, path) : sizeBytes;
  }
  return totalBytes;
}

/** The size of the files that `clearCache` deletes. */
export async function measureCacheBytes(fileSystem: FileSystem): Promise<number> {
  return (
    (await measureDirectoryBytes(fileSystem, getTileDirectory(fileSystem, 'viewed'))) +
    (await measureDirectoryBytes(fileSystem, fileSystem.cacheDirectory))
  );
}

/** Deletes viewed tiles, forecasts, radar loops and temporary files. Offline areas and user data remain. */
export async function clearCache(platform: PlatformServices): Promise<void> {
  const { fileSystem } = platform;
  // cacheDirectory itself remains, because native libraries expect it to exist.
  const temporaryFiles = await fileSystem.listDirectory(fileSystem.cacheDirectory);
  await Promise.all([
    getOfflineServices(platform).viewedTiles.clearTiles(),
    ...[STORED_WEATHER_CACHE, ...RADAR_LAYERS.map(getLoopIndexDefinition)].map(({ key }) =>
      platform.keyValueStore.removeItem(key),
    ),
    ...temporaryFiles.map(({ path }) => fileSystem.deletePath(path)),
  ]);
}
