import type { FileSystem } from '../../platform/storage';
import { createTaskQueue } from '../common/taskQueue';
import { getTileDirectory, getTileFileName, writeTileFile } from './tileFiles';
import type { Tile } from './tileGrid';

export const MAX_VIEWED_TILE_BYTES = 100_000_000;

export interface ViewedTileCache {
  /** Marks `tile` as recently used. Resolves to false when the cache lacks it. */
  touchTile(tile: Tile): Promise<boolean>;
  addTile(tile: Tile, bytes: Uint8Array): Promise<void>;
  clearTiles(): Promise<void>;
}

/** Evicts the least recently used tiles. After a restart, the order is that of the file times. */
export function createViewedTileCache(
  fileSystem: FileSystem,
  maxBytes = MAX_VIEWED_TILE_BYTES,
): ViewedTileCache {
  const directory = getTileDirectory(fileSystem, 'viewed');
  const enqueueTask = createTaskQueue();
  /** In eviction order. */
  const sizesByName = new Map<string, number>();
  let totalBytes = 0;
  let isIndexLoaded = false;

  function removeFromIndex(name: string): void {
    totalBytes -= sizesByName.get(name) ?? 0;
    sizesByName.delete(name);
  }

  function appendToIndex(name: string, sizeBytes: number): void {
    removeFromIndex(name);
    sizesByName.set(name, sizeBytes);
    totalBytes += sizeBytes;
  }

  async function loadIndex(): Promise<void> {
    if (!isIndexLoaded) {
      const files = await fileSystem.listDirectory(directory);
      files.sort((a, b) => a.modifiedAtMs - b.modifiedAtMs);
      files.forEach(file => appendToIndex(file.name, file.sizeBytes));
      isIndexLoaded = true;
    }
  }

  async function touchFile(name: string): Promise<boolean> {
    await loadIndex();
    const sizeBytes = sizesByName.get(name);
    if (sizeBytes) {
      appendToIndex(name, sizeBytes);
    }
    return !!sizeBytes;
  }

  async function addFile(name: string, bytes: Uint8Array): Promise<void> {
    await loadIndex();
    await writeTileFile(fileSystem, `${directory}/${name}`, bytes);
    appendToIndex(name, bytes.length);
    for (const oldestName of sizesByName.keys()) {
      if (totalBytes <= maxBytes) {
        break;
      }
      await fileSystem.deletePath(`${directory}/${oldestName}`);
      removeFromIndex(oldestName);
    }
  }

  function deleteFiles(): Promise<void> {
    sizesByName.clear();
    totalBytes = 0;
    isIndexLoaded = false;
    return fileSystem.deletePath(directory);
  }

  return {
    touchTile: tile => enqueueTask(() => touchFile(getTileFileName(tile))),
    addTile: (tile, bytes) => enqueueTask(() => addFile(getTileFileName(tile), bytes)),
    clearTiles: () => enqueueTask(deleteFiles),
  };
}
