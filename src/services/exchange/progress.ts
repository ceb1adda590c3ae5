/** Receives a fraction from 0 to 1. Awaiting it lets the UI render; a rejection cancels the task. */
export type ReportProgress = (fraction: number) => Promise<void> | void;

const CHUNK_SIZE = 250;

/** Maps the progress of one step onto the range `start`..`end` of the whole task. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return fraction => reportProgress(start + fraction * (end - start));
}

/** Converts `items` a few hundred at a time and reports progress before each chunk. */
export async function flatMapChunks<Item, Result>(
  items: readonly Item[],
  convertChunk: (chunk: Item[]) => Result[],
  reportProgress: ReportProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    await reportProgress(startIndex / items.length);
    results.push(...convertChunk(items.slice(startIndex, startIndex + CHUNK_SIZE)));
  }
  return results;
}

export function mapInChunks<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item) => Result,
  reportProgress: ReportProgress,
): Promise<Result[]> {
  return flatMapChunks(items, chunk => chunk.map(item => convertItem(item)), reportProgress);
}
