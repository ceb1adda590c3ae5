import type { Unsubscribe } from '../../platform/device';
import { createTaskQueue } from '../common/taskQueue';
import { deleteArea, downloadArea, resetRestoredAreas } from './areaJobs';
import type { OfflineArea } from './offlineArea';
import type { OfflineServices } from './offlineServices';

/**
 * Runs the job that each area's stored status calls for, one at a time and deletions first. The
 * statuses are the whole state, so the jobs continue after a restart. `onError` is called when the
 * storage fails.
 */
export function startAreaScheduler(services: OfflineServices, onError: () => void): Unsubscribe {
  const { areas, connectivity, lifecycle } = services;
  const enqueueTask = createTaskQueue();
  let activeJob: { area: OfflineArea; controller: AbortController } | undefined;
  let isStopped = false;

  function selectArea(allAreas: readonly OfflineArea[]): OfflineArea | undefined {
    return (
      allAreas.find(({ status }) => status === 'deleting') ??
      allAreas.find(({ status }) => status === 'downloading' && connectivity.isOnline())
    );
  }

  async function runJob(area: OfflineArea, signal: AbortSignal): Promise<void> {
    try {
      await (area.status === 'deleting'
        ? deleteArea(services, area)
        : downloadArea(services, area, signal));
    } catch (error) {
      await areas.updateArea(area, { status: 'storageFailed' });
      throw error;
    }
  }

  function scheduleJob(allAreas: readonly OfflineArea[]): void {
    const area = isStopped ? undefined : selectArea(allAreas);
    if (area?.id === activeJob?.area.id && area?.status === activeJob?.area.status) {
      return;
    }
    activeJob?.controller.abort();
    const job = area && { area, controller: new AbortController() };
    activeJob = job;
    if (job) {
      enqueueTask(() => runJob(job.area, job.controller.signal)).catch(() => {
        activeJob = activeJob === job ? undefined : activeJob;
        onError();
      });
    }
  }

  async function resumeJobs(): Promise<void> {
    await initialization;
    for (const area of await areas.listAreas()) {
      if (area.status === 'interrupted' && lifecycle.isForeground()) {
        await areas.updateArea(area, { status: 'downloading' });
      }
    }
    scheduleJob(await areas.listAreas());
  }

  const handleDeviceChange = (): void => void resumeJobs().catch(onError);
  const initialization = enqueueTask(() => resetRestoredAreas(services)).catch(onError);
  const subscriptions = [
    areas.subscribe(scheduleJob),
    connectivity.subscribe(handleDeviceChange),
    lifecycle.subscribe(handleDeviceChange),
  ];
  handleDeviceChange();
  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
    activeJob?.controller.abort();
  };
}
