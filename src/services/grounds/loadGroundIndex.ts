import type { GroundDataSource } from '../../platform/groundData';
import { createGroundIndex, type GroundIndex } from './groundIndex';

const indexesBySource = new WeakMap<GroundDataSource, Promise<GroundIndex>>();

/** Loads `source` once. After a failure, the next call tries again. */
export function loadGroundIndex(source: GroundDataSource): Promise<GroundIndex> {
  let index = indexesBySource.get(source);
  if (!index) {
    index = source.loadGroundData().then(createGroundIndex);
    indexesBySource.set(source, index);
    index.catch(() => indexesBySource.delete(source));
  }
  return index;
}
