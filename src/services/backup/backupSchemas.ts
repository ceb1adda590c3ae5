import { z, type ZodType } from 'zod';
import type { Entry, List, Media } from '../../types/entry';
import { entryContentSchema, instantSchema } from '../entries/entrySchema';
import { listNameSchema } from '../lists/listRepository';
import { TABLE_NAMES } from './archivePaths';

export const BACKUP_FORMAT_VERSION = 1;

/** The only part of the manifest that no format version may change. */
export const versionSchema = z.object({ version: z.int().min(1) });

export const manifestSchema = versionSchema.extend({
  createdAt: instantSchema,
  pageCounts: z.record(z.enum(TABLE_NAMES), z.int().min(0)),
  /** Media files that rows refer to and that the phone no longer had. */
  missingFileCount: z.int().min(0),
});

export type Manifest = z.infer<typeof manifestSchema>;

const idSchema = z.string().min(1).max(200);
const identityShape = { id: idSchema, createdAt: instantSchema, updatedAt: instantSchema };

export const listRowSchema = z.object({
  ...identityShape,
  name: listNameSchema,
}) satisfies ZodType<List>;

export const entryRowSchema = entryContentSchema.extend({
  ...identityShape,
  listId: idSchema,
  gkE: z.number().nullable(),
  gkN: z.number().nullable(),
}) satisfies ZodType<Entry>;

export const mediaRowSchema = z.object({
  id: idSchema,
  entryId: idSchema,
  kind: z.enum(['photo', 'video']),
  localPath: z.string(),
  lat: entryContentSchema.shape.lat.nullable(),
  lon: entryContentSchema.shape.lon.nullable(),
  takenAt: instantSchema,
  durationSec: z.number().nullable(),
}) satisfies ZodType<Media>;
