import { z } from 'zod';
import type { StoredValueDefinition } from '../storage/storedValue';

const lastBackupSchema = z.object({
  createdAt: z.iso.datetime(),
  sizeBytes: z.number(),
  missingFileCount: z.number(),
});

export type BackupInfo = z.infer<typeof lastBackupSchema>;

/** The latest backup that left the app through the share sheet. */
export const STORED_LAST_BACKUP: StoredValueDefinition<BackupInfo | null> = {
  key: 'lastBackup',
  schema: lastBackupSchema,
  defaultValue: null,
};
