import type { Unsubscribe } from '../../platform/device';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { HuntingGround } from '../../types/ground';
import { readStoredValue, updateStoredValue } from '../storage/storedValue';
import type { AreaPlan } from './areaPlan';
import { STORED_OFFLINE_AREAS, type OfflineArea } from './offlineArea';

export interface AreaRepository {
  listAreas(): Promise<OfflineArea[]>;
  /** Adds an area in the status `downloading`, unless one with the same tiles exists. */
  addArea(ground: HuntingGround, plan: AreaPlan): Promise<void>;
  /** Has no effect when the stored status differs from `area.status`. */
  updateArea(area: OfflineArea, changes: Partial<OfflineArea>): Promise<void>;
  markForDeletion(areaId: string): Promise<void>;
  removeArea(areaId: string): Promise<void>;
  subscribe(listener: (areas: OfflineArea[]) => void): Unsubscribe;
}

export function createAreaRepository({
  keyValueStore,
  clock,
}: Pick<PlatformServices, 'keyValueStore' | 'clock'>): AreaRepository {
  const listeners = new Set<(areas: OfflineArea[]) => void>();

  async function writeAreas(getNextAreas: (areas: OfflineArea[]) => OfflineArea[]): Promise<void> {
    const areas = await updateStoredValue(keyValueStore, STORED_OFFLINE_AREAS, getNextAreas);
    listeners.forEach(listener => listener(areas));
  }

  function updateMatchingAreas(
    isMatch: (area: OfflineArea) => boolean,
    changes: Partial<OfflineArea>,
  ): Promise<void> {
    const updatedAt = clock.now().toISOString();
    return writeAreas(areas =>
      areas.map(area => (isMatch(area) ? { ...area, ...changes, updatedAt } : area)),
    );
  }

  function addArea({ groundCode, name }: HuntingGround, plan: AreaPlan): Promise<void> {
    return writeAreas(areas => {
      const groundAreas = areas.filter(area => area.groundCode === groundCode);
      const partNumber = Math.max(0, ...groundAreas.map(area => area.partNumber ?? 1)) + 1;
      const newArea: OfflineArea = {
        id: `${groundCode}-${partNumber}`,
        groundCode,
        groundName: name,
        partNumber: plan.isPartial ? partNumber : null,
        tileRanges: plan.tileRanges,
        status: 'downloading',
        progressPercent: 0,
        sizeBytes: 0,
        updatedAt: clock.now().toISOString(),
      };
      const isDuplicate = groundAreas.some(
        area => area.tileRanges.join() === plan.tileRanges.join(),
      );
      return isDuplicate ? areas : [...areas, newArea];
    });
  }

  return {
    listAreas: () => readStoredValue(keyValueStore, STORED_OFFLINE_AREAS),
    addArea,
    updateArea: ({ id, status }, changes) =>
      updateMatchingAreas(area => area.id === id && area.status === status, changes),
    markForDeletion: areaId =>
      updateMatchingAreas(({ id }) => id === areaId, { status: 'deleting' }),
    removeArea: areaId => writeAreas(areas => areas.filter(({ id }) => id !== areaId)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
