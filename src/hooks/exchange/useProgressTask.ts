import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import type { ReportProgress } from '../../services/exchange/progress';

/** Each render costs a frame, so smaller steps of progress are not displayed. */
const MIN_PROGRESS_STEP = 0.02;

export interface TaskProgress {
  /** From 0 to 1. */
  fraction: number;
  /** Has no effect once `fraction` is 1. */
  cancelTask(): void;
}

interface ProgressTask {
  /** Null while no task runs. */
  progress: TaskProgress | null;
  /** Resolves to null when the task is cancelled, or when another one is still running. */
  runTask<Result>(
    task: (reportProgress: ReportProgress) => Promise<Result>,
  ): Promise<Result | null>;
}

function waitForRender(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Runs long work on the JS thread, after its progress has been rendered. Unmounting cancels it. */
export function useProgressTask(): ProgressTask {
  const [fraction, setFraction] = useState<number | null>(null);
  const activeTaskId = useRef<symbol | null>(null);
  const { keepScreenAwake } = usePlatform();
  const isRunning = fraction !== null;

  // A locked phone suspends the app, and with it the task.
  useEffect(() => (isRunning ? keepScreenAwake() : undefined), [isRunning, keepScreenAwake]);

  useEffect(
    () => () => {
      activeTaskId.current = null;
    },
    [],
  );

  function endTask(): void {
    activeTaskId.current = null;
    setFraction(null);
  }

  const runTask: ProgressTask['runTask'] = async task => {
    if (activeTaskId.current) {
      return null;
    }
    const taskId = Symbol();
    activeTaskId.current = taskId;
    let displayedFraction = -1;

    async function reportProgress(nextFraction: number): Promise<void> {
      const isVisibleStep =
        nextFraction === 1 || nextFraction - displayedFraction >= MIN_PROGRESS_STEP;
      if (activeTaskId.current === taskId && isVisibleStep) {
        displayedFraction = nextFraction;
        setFraction(nextFraction);
        await waitForRender();
      }
      if (activeTaskId.current !== taskId) {
        throw new Error('task was cancelled');
      }
    }

    try {
      await reportProgress(0);
      return await task(reportProgress);
    } catch (error) {
      if (activeTaskId.current !== taskId) {
        return null;
      }
      throw error;
    } finally {
      if (activeTaskId.current === taskId) {
        endTask();
        // iOS cannot present the next modal or the share sheet over a progress dialog that is closing.
        await waitForRender();
      }
    }
  };

  return {
    progress: fraction === null ? null : { fraction, cancelTask: () => fraction < 1 && endTask() },
    runTask,
  };
}
