import type { Unsubscribe } from '../../platform/device';
import type { KeyValueStore } from '../../platform/storage';
import { readStoredValue, updateStoredValue } from '../storage/storedValue';
import { STORED_GROUP_RECORD, type GroupRecord } from './groupRecord';
import type { PointSnapshot } from './pointSnapshot';

export interface GroupState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  sessionState: 'idle' | 'joining' | 'joined' | 'error';
  record: GroupRecord;
  /** Null until the server has answered a poll or a share of the current session. */
  snapshot: PointSnapshot | null;
}

export interface GroupStateStore {
  getState(): GroupState;
  subscribe(listener: () => void): Unsubscribe;
  updateState(changes: Partial<Pick<GroupState, 'sessionState' | 'snapshot'>>): void;
  loadRecord(): Promise<void>;
  /** Applies the change at once and resolves when the attempt to store it has ended. */
  updateRecord(getNextRecord: (record: GroupRecord) => GroupRecord): Promise<void>;
}

/** A failed write only calls `onWriteError`: a full disk must not keep a point from being removed. */
export function createGroupStateStore(
  keyValueStore: KeyValueStore,
  onWriteError: () => void,
): GroupStateStore {
  const listeners = new Set<() => void>();
  let state: GroupState = {
    loadStatus: 'loading',
    sessionState: 'idle',
    record: STORED_GROUP_RECORD.defaultValue,
    snapshot: null,
  };

  function updateState(changes: Partial<GroupState>): void {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  return {
    getState: () => state,
    updateState,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    loadRecord: () =>
      readStoredValue(keyValueStore, STORED_GROUP_RECORD).then(
        record =>
          updateState({
            loadStatus: 'loaded',
            sessionState: record.session ? 'joined' : 'idle',
            record,
          }),
        () => updateState({ loadStatus: 'failed' }),
      ),
    async updateRecord(getNextRecord) {
      updateState({ record: getNextRecord(state.record) });
      await updateStoredValue(keyValueStore, STORED_GROUP_RECORD, () => state.record).catch(
        onWriteError,
      );
    },
  };
}
