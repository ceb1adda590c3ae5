import type { FileSystem } from '../../platform/storage';
import type { Tile } from './tileGrid';

/** `saved` holds the tiles of all offline areas, each once. `viewed` is a cache. */
export const TILE_STORES = ['viewed', 'saved'] as const;
type TileStore = (typeof TILE_STORES)[number];

/** Tiles never use the last of the device's storage, which entries and photos need. */
const RESERVED_FREE_BYTES = 200_000_000;

export function getTileDirectory(fileSystem: FileSystem, store: TileStore): string {
  return `${fileSystem.offlineDirectory}/${store}-tiles`;
}

/** Placeholder strings in `tile` give a path template. */
export function getTilePath(
  fileSystem: FileSystem,
  store: TileStore,
  tile: Record<keyof Tile, number | string>,
): string {
  return `${getTileDirectory(fileSystem, store)}/${getTileFileName(tile)}`;
}

export function getTileFileName({ x, y, z }: Record<keyof Tile, number | string>): string {
  return `${z}-${x}-${y}.jpg`;
}

export async function hasFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<boolean> {
  return (await fileSystem.getFreeBytes()) >= byteCount + RESERVED_FREE_BYTES;
}

/** Writes through a temporary file, so that a file at `path` is always complete. */
export async function writeTileFile(
  fileSystem: FileSystem,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  try {
    await fileSystem.writeBytes(temporaryPath, bytes);
    await fileSystem.moveFile(temporaryPath, path);
  } catch (error) {
    await fileSystem.deletePath(temporaryPath);
    throw error;
  }
}
