import type { ReportProgress } from '../exchange/progress';

/** A fraction of 1 ends the chance to cancel, so only the caller reports it. */
const MAX_FRACTION = 0.99;

export type AdvanceProgress = (byteCount: number) => Promise<void>;

export function createProgressCounter(
  totalBytes: number,
  reportProgress: ReportProgress,
): AdvanceProgress {
  let processedBytes = 0;
  return async byteCount => {
    processedBytes += byteCount;
    await reportProgress(Math.min(processedBytes / (totalBytes || 1), MAX_FRACTION));
  };
}
