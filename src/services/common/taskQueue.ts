import { Mutex } from 'async-mutex';

type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time in submission order. A rejected task does not stop the queue. */
export function createTaskQueue(): EnqueueTask {
  const mutex = new Mutex();
  return task => mutex.runExclusive(task);
}
