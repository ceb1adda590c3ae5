import { z, type ZodType } from 'zod';
import {
  AGE_CLASSES,
  ENTRY_TYPES,
  EVENT_KINDS,
  FACILITY_KINDS,
  SEXES,
  type EntryContent,
} from '../../types/entry';
import { groupCodeSchema } from '../../../contracts/groups';

export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** Stored instants are compared as text, so every spelling is normalized to UTC with milliseconds. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text).toISOString());

/** The rules for editor input, imported rows and restored backups. */
export const entryContentSchema = z.object({
  type: z.enum(ENTRY_TYPES),
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  description: z.string().max(MAX_DESCRIPTION_LENGTH),
  speciesId: z.string().nullable(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  occurredAt: instantSchema,
  sex: z.enum(SEXES).optional(),
  ageClass: z.enum(AGE_CLASSES).optional(),
  animalCount: z.int().min(1).max(9999).optional(),
  weightKg: z.number().positive().max(9999).optional(),
  tagNumber: z.string().trim().min(1).max(40).optional(),
  facilityKind: z.enum(FACILITY_KINDS).optional(),
  eventKind: z.enum(EVENT_KINDS).optional(),
  cropName: z.string().trim().min(1).max(60).optional(),
  areaSquareMeters: z.number().positive().max(1e9).optional(),
  accuracyMeters: z.number().nonnegative().optional(),
  endsAt: instantSchema.optional(),
  groupCode: groupCodeSchema.optional(),
}) satisfies ZodType<EntryContent>;

/** Only a planned activity may be in the future. */
export function isOccurrenceAllowed(
  { type, occurredAt }: Pick<EntryContent, 'type' | 'occurredAt'>,
  now: Date,
): boolean {
  return type === 'plannedActivity' || Date.parse(occurredAt) <= now.getTime() + MAX_CLOCK_SKEW_MS;
}
