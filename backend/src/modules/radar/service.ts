import type { AxiosInstance } from 'axios';
import type { FastifyBaseLogger } from 'fastify';
import { createHash } from 'node:crypto';
import type { RadarFrame, RadarLayer } from '../../../../contracts/radar';
import { logProviderFailure } from '../../providers/providerClient';
import { fetchImage, fetchTimeline } from './arsoClient';

/** The provider bans addresses that ask more often. */
const REFRESH_INTERVAL_MS = 5 * 60_000;
const MAX_BACKOFF_MS = 40 * 60_000;
/** Clients wait for a refresh. Older frames that do not fit into this time follow in the next one. */
const MAX_DOWNLOAD_DURATION_MS = 8_000;
const MAX_UNUSABLE_FRAME_COUNT = 3;

interface StoredFrame extends RadarFrame {
  path: string;
  image: Buffer;
}

interface LayerSnapshot {
  /** Oldest first. */
  frames: StoredFrame[];
  fetchedAtMs: number;
}

export interface LayerService {
  getSnapshot(): Promise<LayerSnapshot>;
  getImage(imageName: string): Promise<Buffer | undefined>;
}

function getImageName(image: Buffer): string {
  return `${createHash('sha256').update(image).digest('hex').slice(0, 32)}.png`;
}

/** Refreshes only on demand, once for all clients. After a failure it keeps the last frames. */
export function createLayerService(
  client: AxiosInstance,
  layer: RadarLayer,
  log: FastifyBaseLogger,
): LayerService {
  let snapshot: LayerSnapshot = { frames: [], fetchedAtMs: 0 };
  let lastRefresh = Promise.resolve();
  let refreshAtMs = 0;
  let failureCount = 0;

  async function downloadFrames(): Promise<void> {
    const startTimeMs = Date.now();
    const items = await fetchTimeline(client, layer);
    const framesByPath = new Map(snapshot.frames.map(frame => [frame.path, frame]));
    let unusableFrameCount = 0;
    try {
      for (const item of items.filter(({ path }) => !framesByPath.has(path)).reverse()) {
        const image = await fetchImage(client, item.path);
        if (image) {
          framesByPath.set(item.path, { ...item, image, imageName: getImageName(image) });
        } else if (++unusableFrameCount > MAX_UNUSABLE_FRAME_COUNT) {
          throw new Error(
            `layer ${layer} has more than ${MAX_UNUSABLE_FRAME_COUNT} unusable frames`,
          );
        }
        if (Date.now() - startTimeMs > MAX_DOWNLOAD_DURATION_MS) {
          break;
        }
      }
    } finally {
      const frames = items.flatMap(item => framesByPath.get(item.path) ?? []);
      snapshot = frames.length > 0 ? { frames, fetchedAtMs: startTimeMs } : snapshot;
    }
  }

  async function refreshFrames(): Promise<void> {
    refreshAtMs = Infinity;
    try {
      await downloadFrames();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      logProviderFailure(log, layer, error);
    }
    refreshAtMs =
      Date.now() +
      Math.min(REFRESH_INTERVAL_MS * 2 ** Math.max(failureCount - 1, 0), MAX_BACKOFF_MS);
  }

  async function getSnapshot(): Promise<LayerSnapshot> {
    if (Date.now() >= refreshAtMs) {
      lastRefresh = refreshFrames();
    }
    await lastRefresh;
    return snapshot;
  }

  return {
    getSnapshot,
    async getImage(imageName) {
      const findImage = ({ frames }: LayerSnapshot): Buffer | undefined =>
        frames.find(frame => frame.imageName === imageName)?.image;
      // The frame list may have come from another backend process.
      return findImage(snapshot) ?? findImage(await getSnapshot());
    },
  };
}
