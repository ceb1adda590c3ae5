import { HttpError } from '../../backend/src/http/httpError';
import type { GroupStore } from '../../backend/src/modules/groups/groupStore';
import { MAX_POINTS_PER_GROUP, POINT_LIFETIME_MS, type GroupPoint } from '../../contracts/groups';

/** `refusal` rejects each call. `timeout` holds each call, which takes effect when it ends. */
type StoreFailure = 'refusal' | 'timeout' | null;

interface StoredPoint {
  point: GroupPoint;
  sequenceNumber: number;
}

export function createMemoryGroupStore(clock = { now: () => new Date() }) {
  const groupsByCode = new Map<string, Map<string, StoredPoint>>();
  const heldCalls: (() => void)[] = [];
  let failure: StoreFailure = null;

  async function checkAvailability() {
    if (failure === 'timeout') {
      await new Promise<void>(resolve => heldCalls.push(resolve));
    }
    if (failure === 'refusal') {
      throw new HttpError(503, 'database is unavailable');
    }
  }

  function isExpired(point: GroupPoint) {
    return Date.parse(point.expiresAt) <= clock.now().getTime();
  }

  function isSuperseded(code: string, id: string, sequenceNumber = Infinity) {
    return (groupsByCode.get(code)?.get(id)?.sequenceNumber ?? 0) > sequenceNumber;
  }

  function getLivePoints(code: string) {
    return Array.from(groupsByCode.get(code)?.values() ?? [], ({ point }) => point)
      .filter(point => !isExpired(point))
      .sort((left, right) => (left.id < right.id ? -1 : 1));
  }

  const store: GroupStore = {
    checkAvailability,
    async savePoint({ id, code, displayName, lat, lon, note, sequenceNumber }) {
      await checkAvailability();
      if (getLivePoints(code).filter(point => point.id !== id).length >= MAX_POINTS_PER_GROUP) {
        return 'groupFull';
      }
      if (isSuperseded(code, id, sequenceNumber)) {
        return 'superseded';
      }
      const createdAt = clock.now().toISOString();
      const expiresAt = new Date(Date.parse(createdAt) + POINT_LIFETIME_MS).toISOString();
      const point = { id, code, displayName, lat, lon, note, createdAt, expiresAt };
      const group = groupsByCode.get(code) ?? new Map<string, StoredPoint>();
      groupsByCode.set(code, group.set(id, { point, sequenceNumber: sequenceNumber ?? 0 }));
      return point;
    },
    async deletePoint({ code, id, sequenceNumber }) {
      await checkAvailability();
      if (!isSuperseded(code, id, sequenceNumber)) {
        groupsByCode.get(code)?.delete(id);
      }
    },
    async getPointListJson(code) {
      await checkAvailability();
      return JSON.stringify({ serverTime: clock.now(), points: getLivePoints(code) });
    },
    async deleteExpiredPoints() {
      await checkAvailability();
      for (const group of groupsByCode.values()) {
        group.forEach(({ point }) => isExpired(point) && group.delete(point.id));
      }
    },
    async close() {},
  };

  return {
    ...store,
    getLivePoints,
    /** Includes expired points that have not been deleted yet. */
    getRowCount: () => [...groupsByCode.values()].reduce((sum, group) => sum + group.size, 0),
    setFailure(nextFailure: StoreFailure) {
      failure = nextFailure;
      heldCalls.splice(0).forEach(resumeCall => resumeCall());
    },
  };
}
