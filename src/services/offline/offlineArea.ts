import { z } from 'zod';
import type { StoredValueDefinition } from '../storage/storedValue';

const offlineAreaSchema = z.object({
  id: z.string(),
  groundCode: z.string(),
  groundName: z.string(),
  /** Numbers the saved parts of one ground from 1. Null for a whole ground. */
  partNumber: z.number().nullable(),
  /** Stored, so that an update of the boundaries does not change which tiles the area owns. */
  tileRanges: z.array(z.tuple([z.number(), z.number(), z.number()])),
  /**
   * `downloading` includes waiting for a connection or for another area. `interrupted` resumes
   * automatically; `paused` and `storageFailed` wait for the user.
   */
  status: z.enum(['downloading', 'paused', 'interrupted', 'storageFailed', 'complete', 'deleting']),
  progressPercent: z.number(),
  sizeBytes: z.number(),
  updatedAt: z.string(),
});

export type OfflineArea = z.infer<typeof offlineAreaSchema>;
export type DownloadProgress = Pick<OfflineArea, 'progressPercent' | 'sizeBytes'>;

export const STORED_OFFLINE_AREAS: StoredValueDefinition<OfflineArea[]> = {
  key: 'offlineAreas',
  schema: z.array(offlineAreaSchema),
  defaultValue: [],
};
