import { isAxiosError } from 'axios';
import type { GroupPoint } from '../../../contracts/groups';
import type { PlatformServices } from '../../platform/PlatformServices';
import { createGroupApi } from './groupApi';
import {
  acknowledgeWrite,
  addRemoval,
  beginShare,
  endShare,
  updateSession,
  type PendingRemoval,
} from './groupRecord';
import type { GroupState, GroupStateStore } from './groupStateStore';
import { createSnapshot, replacePoint } from './pointSnapshot';

const GROUP_FULL_STATUS = 409;

export type PointContent = Pick<GroupPoint, 'lat' | 'lon' | 'note'>;
/** `offline`: nothing was sent. `unconfirmed`: the request may have reached the server. */
export type ShareResult = 'shared' | 'offline' | 'groupFull' | 'unconfirmed';

export type PointSyncServices = Pick<
  PlatformServices,
  'httpClient' | 'backendUrl' | 'clock' | 'connectivity'
>;

/** No method rejects: a failed request moves the session to `error`. */
export interface PointSync {
  refreshPoints(): Promise<void>;
  /** Sends the point once. It is never queued, because it would be out of date on arrival. */
  sharePoint(content: PointContent): Promise<ShareResult>;
  sendRemovals(): Promise<void>;
}

export function createPointSync(services: PointSyncServices, store: GroupStateStore): PointSync {
  const { clock, connectivity } = services;
  const { getState, updateRecord } = store;
  const api = createGroupApi(services);
  const removalRequests = new Map<PendingRemoval, Promise<void>>();

  /** Ignores the outcome of a request whose session has ended. */
  function applyOutcome(memberId: string, changes: Partial<GroupState>): void {
    if (getState().record.session?.memberId === memberId) {
      store.updateState(changes);
    }
  }

  async function refreshPoints(): Promise<void> {
    const initialRecord = getState().record;
    const { session, removals } = initialRecord;
    if (!session) {
      return;
    }
    const { code, memberId, pointId } = session;
    const pointList = await api.getPoints(code).catch(() => null);
    if (!pointList) {
      return applyOutcome(memberId, { sessionState: 'error' });
    }
    const { record, snapshot } = getState();
    // The record changes when a write starts or ends. The reply may then predate that write.
    const isOwnPointOutdated =
      record !== initialRecord ||
      removals.some(removal => removal.memberId === memberId && !removal.isAcknowledged);
    const points =
      isOwnPointOutdated || !session.mayHavePoint
        ? replacePoint(pointList.points, pointId, snapshot?.points ?? [])
        : pointList.points;
    applyOutcome(memberId, {
      sessionState: 'joined',
      snapshot: createSnapshot(points, pointList.serverTime, clock),
    });

    const hasPoint = pointList.points.some(point => point.id === pointId);
    if (isOwnPointOutdated || hasPoint === session.mayHavePoint) {
      return;
    }
    if (hasPoint) {
      // A delayed share has arrived after its removal.
      await updateRecord(current => addRemoval(current, session));
    } else if (session.unansweredShareCount === 0) {
      await updateRecord(current =>
        updateSession(current, memberId, () => ({ mayHavePoint: false })),
      );
    }
  }

  async function sharePoint({ lat, lon, note }: PointContent): Promise<ShareResult> {
    const { session } = getState().record;
    if (!session || !connectivity.isOnline()) {
      return 'offline';
    }
    const { memberId, displayName } = session;
    const sequenceNumber = session.sequenceNumber + 1;
    await updateRecord(record => beginShare(record, memberId, sequenceNumber));
    try {
      const point = await api.putPoint(session, { displayName, lat, lon, note, sequenceNumber });
      const { record, snapshot } = getState();
      if (record.session?.sequenceNumber === sequenceNumber) {
        applyOutcome(memberId, {
          snapshot: snapshot
            ? { ...snapshot, points: replacePoint(snapshot.points, point.id, [point]) }
            : createSnapshot([point], point.createdAt, clock),
        });
      }
      await updateRecord(current =>
        acknowledgeWrite(endShare(current, memberId), { memberId, sequenceNumber }),
      );
      return 'shared';
    } catch (error) {
      if (isAxiosError(error) && error.response?.status === GROUP_FULL_STATUS) {
        await updateRecord(record => endShare(record, memberId));
        return 'groupFull';
      }
      applyOutcome(memberId, { sessionState: 'error' });
      return 'unconfirmed';
    }
  }

  async function sendRemoval(removal: PendingRemoval): Promise<void> {
    try {
      await api.deletePoint(removal, removal.sequenceNumber);
      await updateRecord(record => acknowledgeWrite(record, removal));
    } catch {
      applyOutcome(removal.memberId, { sessionState: 'error' });
    }
    removalRequests.delete(removal);
  }

  async function sendRemovals(): Promise<void> {
    for (const removal of getState().record.removals) {
      removalRequests.set(removal, removalRequests.get(removal) ?? sendRemoval(removal));
    }
    await Promise.all([...removalRequests.values()]);
  }

  return { refreshPoints, sharePoint, sendRemovals };
}
