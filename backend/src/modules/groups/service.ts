import { v4 as generateUuid, v5 as hashToUuid } from 'uuid';
import {
  MAX_POINTS_PER_GROUP,
  type GroupPoint,
  type JoinResponse,
  type MemberParams,
  type ShareRequest,
} from '../../../../contracts/groups';
import { HttpError } from '../../http/httpError';
import type { GroupStore } from './groupStore';

/** One-way, because every member sees the result and `memberId` is the write credential. */
function derivePointId({ code, memberId }: MemberParams): string {
  return hashToUuid(code, memberId);
}

/** Stores nothing, but fails while the store is unavailable, as the member's next call would. */
export async function joinGroup(store: GroupStore, code: string): Promise<JoinResponse> {
  await store.checkAvailability();
  const memberId = generateUuid();
  return { memberId, pointId: derivePointId({ code, memberId }) };
}

export async function sharePoint(
  store: GroupStore,
  member: MemberParams,
  request: ShareRequest,
): Promise<GroupPoint> {
  const result = await store.savePoint({ ...request, ...member, id: derivePointId(member) });
  if (result === 'groupFull') {
    throw new HttpError(409, `code: group already has ${MAX_POINTS_PER_GROUP} points`);
  }
  if (result === 'superseded') {
    throw new HttpError(412, 'sequenceNumber: stored point has a higher sequence number');
  }
  return result;
}

export function removePoint(
  store: GroupStore,
  member: MemberParams,
  sequenceNumber: number | undefined,
): Promise<void> {
  return store.deletePoint({ code: member.code, id: derivePointId(member), sequenceNumber });
}
