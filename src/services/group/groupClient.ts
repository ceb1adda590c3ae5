import type { PlatformServices } from '../../platform/PlatformServices';
import { createGroupApi } from './groupApi';
import { addRemoval } from './groupRecord';
import { createGroupStateStore, type GroupStateStore } from './groupStateStore';
import { replacePoint } from './pointSnapshot';
import { createPointSync, type PointSync, type PointSyncServices } from './pointSync';

/** `pending`: the server has not confirmed the removal, which `sendRemovals` retries. */
type RemovalResult = 'removed' | 'pending';

export interface JoinRequest {
  code: string;
  displayName: string;
}

export interface GroupClient
  extends PointSync, Pick<GroupStateStore, 'getState' | 'subscribe' | 'loadRecord'> {
  joinGroup(request: JoinRequest): Promise<void>;
  removePoint(): Promise<RemovalResult>;
  /** Ends the session at once and removes its point. It also cancels a join. */
  leaveGroup(): Promise<RemovalResult>;
}

export function createGroupClient(
  services: PointSyncServices & Pick<PlatformServices, 'keyValueStore'>,
  onWriteError: () => void,
): GroupClient {
  const store = createGroupStateStore(services.keyValueStore, onWriteError);
  const { getState, subscribe, loadRecord, updateState, updateRecord } = store;
  const pointSync = createPointSync(services, store);
  const api = createGroupApi(services);
  let currentJoin: Promise<unknown> | null = null;

  async function joinGroup({ code, displayName }: JoinRequest): Promise<void> {
    if (getState().record.session) {
      return;
    }
    updateState({ sessionState: 'joining' });
    const join = api.joinGroup(code, displayName).catch(() => null);
    currentJoin = join;
    const response = await join;
    if (join !== currentJoin) {
      return;
    }
    updateState({ sessionState: response ? 'joined' : 'error' });
    if (response) {
      const session = {
        ...response,
        code,
        displayName,
        joinedAt: services.clock.now().toISOString(),
        sequenceNumber: 0,
        mayHavePoint: false,
        unansweredShareCount: 0,
      };
      await updateRecord(record => ({ ...record, session, lastDisplayName: displayName }));
    }
  }

  async function removePoint(): Promise<RemovalResult> {
    const { snapshot, record } = getState();
    const { session } = record;
    if (session?.mayHavePoint) {
      updateState({
        snapshot: snapshot && {
          ...snapshot,
          points: replacePoint(snapshot.points, session.pointId, []),
        },
      });
      await updateRecord(current => addRemoval(current, session));
      await pointSync.sendRemovals();
    }
    const isPending = getState().record.removals.some(
      removal => removal.memberId === session?.memberId && !removal.isAcknowledged,
    );
    return isPending ? 'pending' : 'removed';
  }

  async function leaveGroup(): Promise<RemovalResult> {
    const removal = removePoint();
    currentJoin = null;
    updateState({ sessionState: 'idle', snapshot: null });
    await updateRecord(record => ({ ...record, session: null }));
    return removal;
  }

  return { ...pointSync, getState, subscribe, loadRecord, joinGroup, removePoint, leaveGroup };
}
