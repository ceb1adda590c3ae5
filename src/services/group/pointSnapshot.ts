import type { GroupPoint } from '../../../contracts/groups';
import type { Clock } from '../../platform/device';

declare const performance: { now(): number };

/** The last known points, with the readings of each clock at the time of the server's reply. */
export interface PointSnapshot {
  points: readonly GroupPoint[];
  serverTimeMs: number;
  deviceTimeMs: number;
  monotonicTimeMs: number;
}

export function createSnapshot(
  points: readonly GroupPoint[],
  serverTime: string,
  clock: Clock,
): PointSnapshot {
  return {
    points,
    serverTimeMs: Date.parse(serverTime),
    deviceTimeMs: clock.now().getTime(),
    monotonicTimeMs: performance.now(),
  };
}

/** The device clock can be set back, and the monotonic clock stops while the phone sleeps. */
export function getSnapshotAgeMs(snapshot: PointSnapshot, deviceTime: Date): number {
  return Math.max(
    deviceTime.getTime() - snapshot.deviceTimeMs,
    performance.now() - snapshot.monotonicTimeMs,
  );
}

/** Returns `points` with the point `pointId` as it is in `sourcePoints`, or without it. */
export function replacePoint(
  points: readonly GroupPoint[],
  pointId: string,
  sourcePoints: readonly GroupPoint[],
): GroupPoint[] {
  return [
    ...points.filter(point => point.id !== pointId),
    ...sourcePoints.filter(point => point.id === pointId),
  ];
}
