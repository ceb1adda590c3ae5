import type { Database } from '../../platform/storage';
import type { EntryType, FacilityKind } from '../../types/entry';
import type { GeoBounds, GeoPoint } from '../../types/geo';
import type { ClusterGrid } from './clusterGrid';

/** Leaves room for the selected entry and the own position within a budget of 150 markers. */
export const MAX_CLUSTER_COUNT = 140;
const SPACING_GROWTH_FACTOR = 1.3;

/** One or more entries drawn as one marker, with their bounds. */
export interface EntryCluster extends GeoPoint, GeoBounds {
  entryCount: number;
  /** This and the following fields describe one of the entries. */
  entryId: string;
  title: string;
  type: EntryType;
  facilityKind: FacilityKind | null;
}

const SELECT_CELLS_SQL = `
  SELECT entryCount, cells.lat AS lat, cells.lon AS lon, south, west, north, east,
    id AS entryId, title, type, facilityKind
  FROM (
    SELECT COUNT(*) AS entryCount, AVG(lat) AS lat, AVG(lon) AS lon, MIN(rowid) AS firstRowId,
      MIN(lat) AS south, MIN(lon) AS west, MAX(lat) AS north, MAX(lon) AS east
    FROM entries
    WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ? AND instr(?, listId) = 0
    GROUP BY CAST((entries.lat - ?) / ? AS INTEGER) << 16 | CAST((entries.lon - ?) / ? AS INTEGER)
  ) AS cells
  CROSS JOIN entries ON entries.rowid = firstRowId
  ORDER BY entryCount DESC, firstRowId`;

/** Adds each cell to the first cluster within `spacing` cell sizes, so that no markers overlap. */
function mergeCells(
  cells: readonly EntryCluster[],
  cellSize: GeoPoint,
  spacing: number,
): EntryCluster[] {
  const clusters: EntryCluster[] = [];
  for (const cell of cells) {
    const cluster = clusters.find(
      ({ lat, lon }) =>
        Math.hypot((lat - cell.lat) / cellSize.lat, (lon - cell.lon) / cellSize.lon) < spacing,
    );
    if (cluster) {
      cluster.entryCount += cell.entryCount;
      cluster.south = Math.min(cluster.south, cell.south);
      cluster.west = Math.min(cluster.west, cell.west);
      cluster.north = Math.max(cluster.north, cell.north);
      cluster.east = Math.max(cluster.east, cell.east);
    } else if (clusters.length < MAX_CLUSTER_COUNT) {
      clusters.push({ ...cell });
    } else {
      return mergeCells(cells, cellSize, spacing * SPACING_GROWTH_FACTOR);
    }
  }
  return clusters;
}

/** SQLite aggregates the entries, so one row per occupied cell crosses the native bridge. */
export async function getEntryClusters(
  database: Database,
  { bounds, cellSize }: ClusterGrid,
  hiddenListIds: readonly string[],
): Promise<EntryCluster[]> {
  const { south, west, north, east } = bounds;
  const filterParameters = [south, north, west, east, hiddenListIds.join()];
  const cellParameters = [south, cellSize.lat, west, cellSize.lon];
  const cells = await database.executeQuery<EntryCluster>(SELECT_CELLS_SQL, [
    ...filterParameters,
    ...cellParameters,
  ]);
  return mergeCells(cells, cellSize, 1);
}
