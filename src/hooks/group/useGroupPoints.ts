import { useMemo } from 'react';
import { useGroupClient, useGroupState } from '../../context/GroupSessionContext';
import { POLL_INTERVAL_MS } from '../../services/group/groupApi';
import { listMembers, type GroupMember } from '../../services/group/groupMembers';
import { getSnapshotAgeMs } from '../../services/group/pointSnapshot';
import { useIsOnline } from '../common/useIsOnline';
import { useIsScreenVisible } from '../common/useIsScreenVisible';
import { useNow } from '../common/useNow';
import { usePolling } from './usePolling';

/** Longer than the poll interval plus the request timeout. */
const MAX_FRESH_AGE_MS = 15_000;

export interface GroupPoints {
  members: GroupMember[];
  /** The time since the server last sent the points; null when it has not sent any yet. */
  snapshotAgeMs: number | null;
  isUnavailable: boolean;
  /** Also true after a return to the screen, until the first poll is answered. */
  isStale: boolean;
}

/** The live points of the joined group. Polls while the enclosing screen is visible. */
export function useGroupPoints(): GroupPoints {
  const { refreshPoints } = useGroupClient();
  const { record, sessionState, snapshot } = useGroupState();
  const pointId = record.session?.pointId;
  const isOnline = useIsOnline();
  const isPolling = useIsScreenVisible() && !!pointId;
  const now = useNow(isPolling ? POLL_INTERVAL_MS : undefined);
  const isUnavailable = !!pointId && (sessionState === 'error' || !isOnline);
  usePolling(['groupPoints', pointId], refreshPoints, isPolling);

  return useMemo(() => {
    if (!snapshot || !pointId) {
      return { members: [], snapshotAgeMs: null, isUnavailable, isStale: true };
    }
    const snapshotAgeMs = getSnapshotAgeMs(snapshot, now);
    return {
      members: listMembers(snapshot.points, pointId, snapshot.serverTimeMs + snapshotAgeMs),
      snapshotAgeMs,
      isUnavailable,
      isStale: isUnavailable || snapshotAgeMs > MAX_FRESH_AGE_MS,
    };
  }, [snapshot, pointId, now, isUnavailable]);
}
