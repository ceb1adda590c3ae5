import { Semaphore } from 'async-mutex';
import { radarResponseSchema, type RadarLayer } from '../../../contracts/radar';
import type { PlatformServices } from '../../platform/PlatformServices';
import { isCompleteImage } from '../offline/isCompleteImage';
import { readStoredValue, updateStoredValue } from '../storage/storedValue';
import { getLoopIndexDefinition, getRadarDirectory } from './radarStorage';

const REQUEST_TIMEOUT_MS = 20_000;
const MAX_CONCURRENT_REQUESTS = 4;

type RadarPlatform = Pick<
  PlatformServices,
  'httpClient' | 'backendUrl' | 'fileSystem' | 'keyValueStore'
>;

/** Resolves to false when the backend does not have the image. */
async function downloadImage(
  { httpClient, backendUrl, fileSystem }: RadarPlatform,
  layer: RadarLayer,
  imageName: string,
): Promise<boolean> {
  const { data, status } = await httpClient.get<ArrayBuffer>(
    `${backendUrl}/radar/frames/${layer}/${imageName}`,
    {
      responseType: 'arraybuffer',
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: code => code === 200 || code === 404,
    },
  );
  const bytes = new Uint8Array(data);
  if (status === 404 || !isCompleteImage(bytes)) {
    return false;
  }
  const path = `${getRadarDirectory(fileSystem, layer)}/${imageName}`;
  await fileSystem.writeBytes(`${path}.partial`, bytes);
  await fileSystem.moveFile(`${path}.partial`, path);
  return true;
}

/** Downloads the missing images, newest first. Rejects, and keeps the stored loop, if no frame is usable. */
export async function downloadRadarLoop(platform: RadarPlatform, layer: RadarLayer): Promise<void> {
  const { httpClient, backendUrl, fileSystem, keyValueStore } = platform;
  const response = await httpClient.get(`${backendUrl}/radar/frames`, {
    timeout: REQUEST_TIMEOUT_MS,
  });
  const { isSample, [layer]: listedFrames } = radarResponseSchema.parse(response.data);
  const previousFiles = await fileSystem.listDirectory(getRadarDirectory(fileSystem, layer));
  const storedNames = new Set(previousFiles.map(file => file.name));
  const missingNames = new Set(
    listedFrames
      .map(frame => frame.imageName)
      .filter(name => !storedNames.has(name))
      .reverse(),
  );

  const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);
  await Promise.all(
    Array.from(missingNames, name =>
      semaphore
        .runExclusive(() => downloadImage(platform, layer, name))
        // After a lost connection, each queued request would wait for its own timeout.
        .then(
          isStored => isStored && storedNames.add(name),
          () => semaphore.cancel(),
        ),
    ),
  );

  const frames = listedFrames.filter(frame => storedNames.has(frame.imageName));
  if (frames.length === 0) {
    throw new Error(`layer ${layer} has no available frame`);
  }
  const definition = getLoopIndexDefinition(layer);
  const previousIndex = await readStoredValue(keyValueStore, definition);
  await updateStoredValue(keyValueStore, definition, () => ({ isSample, frames }));
  // The previous loop may still be on screen, so its images remain until the next download.
  const usedNames = new Set([...previousIndex.frames, ...frames].map(frame => frame.imageName));
  await Promise.all(
    previousFiles
      .filter(file => !usedNames.has(file.name))
      .map(file => fileSystem.deletePath(file.path)),
  );
}
