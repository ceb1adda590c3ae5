import { z, type ZodType } from 'zod';
import { AGE_CLASSES, ENTRY_TYPES, EVENT_KINDS, FACILITY_KINDS, SEXES } from '../../types/entry';
import { COORDINATE_SYSTEMS } from '../coordinates/parseCoordinatePair';
import type { MediaItem } from '../media/mediaFiles';

const positionSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  accuracyMeters: z.number().optional(),
});

const locationInputSchema = z.object({
  /** From the map, the GPS or the saved entry, at full precision. */
  position: positionSchema.nullable(),
  /** True while the editor fills `position` from the GPS by itself. */
  isAutomatic: z.boolean(),
  system: z.enum(COORDINATE_SYSTEMS),
  /** The typed coordinates, which override `position`. Null until the user types. */
  texts: z.tuple([z.string(), z.string()]).nullable(),
});

const mediaItemSchema = z.object({
  id: z.string(),
  kind: z.enum(['photo', 'video']),
  localPath: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  takenAt: z.string(),
  durationSec: z.number().nullable(),
}) satisfies ZodType<MediaItem>;

/** The editor's state as typed, before validation. A draft stores it. */
export const entryFormSchema = z.object({
  type: z.enum(ENTRY_TYPES),
  /** A blank title is saved as the suggested one. */
  title: z.string(),
  description: z.string(),
  speciesId: z.string().nullable(),
  occurredAt: z.string(),
  /** Saving creates the list when no list has this `id`. */
  list: z.object({ id: z.string().nullable(), name: z.string() }),
  location: locationInputSchema,
  sex: z.enum(SEXES).nullable(),
  ageClass: z.enum(AGE_CLASSES).nullable(),
  animalCount: z.string(),
  weightKg: z.string(),
  tagNumber: z.string(),
  facilityKind: z.enum(FACILITY_KINDS).nullable(),
  eventKind: z.enum(EVENT_KINDS).nullable(),
  cropName: z.string(),
  areaSquareMeters: z.string(),
  endsAt: z.string().nullable(),
  groupCode: z.string(),
  capturedMedia: z.array(mediaItemSchema),
  removedMediaIds: z.array(z.string()),
});

export type Position = z.infer<typeof positionSchema>;
export type LocationInput = z.infer<typeof locationInputSchema>;
export type EntryForm = z.infer<typeof entryFormSchema>;

const FIELD_NAMES = entryFormSchema.keyof().options;

/** The position that the user has typed or picked, as comparable text. */
export function serializeManualLocation({ isAutomatic, texts, position }: LocationInput): string {
  return JSON.stringify(isAutomatic ? null : (texts ?? position));
}

function serializeUserInput(form: EntryForm): string {
  const userInput = { ...form, location: serializeManualLocation(form.location) };
  return JSON.stringify(FIELD_NAMES.map(name => userInput[name]));
}

/** An automatic GPS fix and the displayed coordinate system do not count as changes. */
export function hasFormChanges(form: EntryForm, initialForm: EntryForm): boolean {
  return serializeUserInput(form) !== serializeUserInput(initialForm);
}
