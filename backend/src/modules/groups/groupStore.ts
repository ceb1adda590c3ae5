import type { GroupPoint, MemberParams, ShareRequest } from '../../../../contracts/groups';

interface PointWrite extends MemberParams, ShareRequest {
  id: string;
}

/**
 * The store's clock sets and judges every expiry. A write without `sequenceNumber` is
 * unconditional. An unavailable store rejects with an `HttpError` of status 503.
 */
export interface GroupStore {
  checkAvailability(): Promise<void>;
  /** Resolves to `superseded` when the stored point has a higher `sequenceNumber`. */
  savePoint(point: PointWrite): Promise<GroupPoint | 'groupFull' | 'superseded'>;
  /** Keeps a point that has a higher `sequenceNumber`. */
  deletePoint(point: Pick<PointWrite, 'code' | 'id' | 'sequenceNumber'>): Promise<void>;
  /** A serialized `PointList` of the unexpired points in `id` order, read after the call began. */
  getPointListJson(code: string): Promise<string>;
  deleteExpiredPoints(): Promise<void>;
  close(): Promise<void>;
}
