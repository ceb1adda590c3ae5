import type { GroundDataSource } from '../../platform/groundData';
import { loadGroundIndex } from '../grounds/loadGroundIndex';
import { listAreaTiles } from './areaPlan';
import { downloadTiles } from './downloadTiles';
import type { OfflineArea } from './offlineArea';
import type { OfflineServices } from './offlineServices';
import { getTileDirectory, getTileFileName } from './tileFiles';
import { getTileCorners, type Tile } from './tileGrid';

/** The grounds cover the country, and follow its border more exactly than `SLOVENIA_OUTLINE`. */
async function isTileInSlovenia(source: GroundDataSource, tile: Tile): Promise<boolean> {
  const groundIndex = await loadGroundIndex(source);
  return getTileCorners(tile).every(corner => groundIndex.findGroundAtPoint(corner));
}

export async function downloadArea(
  { areas, fileSystem, fetchTile, groundDataSource }: OfflineServices,
  area: OfflineArea,
  signal: AbortSignal,
): Promise<void> {
  const isComplete = await downloadTiles(listAreaTiles(area.tileRanges), {
    fileSystem,
    fetchTile,
    isTileRequired: tile => isTileInSlovenia(groundDataSource, tile),
    onProgress: progress => areas.updateArea(area, progress),
    signal,
  });
  if (!signal.aborted) {
    await areas.updateArea(area, { status: isComplete ? 'complete' : 'interrupted' });
  }
}

/** Deletes `area` and every saved tile that no other area needs. */
export async function deleteArea(
  { areas, fileSystem }: OfflineServices,
  area: OfflineArea,
): Promise<void> {
  const otherAreas = (await areas.listAreas()).filter(({ id }) => id !== area.id);
  const retainedNames = new Set(
    otherAreas.flatMap(({ tileRanges }) => listAreaTiles(tileRanges).map(getTileFileName)),
  );
  for (const file of await fileSystem.listDirectory(getTileDirectory(fileSystem, 'saved'))) {
    if (!retainedNames.has(file.name)) {
      await fileSystem.deletePath(file.path);
    }
  }
  await areas.removeArea(area.id);
}

/** An OS backup has the areas but not their tiles, so after a restore none may count as saved. */
export async function resetRestoredAreas({ areas, fileSystem }: OfflineServices): Promise<void> {
  const nonEmptyAreas = (await areas.listAreas()).filter(
    area => area.sizeBytes > 0 && area.status !== 'deleting',
  );
  const directory = getTileDirectory(fileSystem, 'saved');
  if (nonEmptyAreas.length > 0 && !(await fileSystem.getFileInfo(directory))) {
    for (const area of nonEmptyAreas) {
      await areas.updateArea(area, { status: 'paused', progressPercent: 0, sizeBytes: 0 });
    }
  }
}
