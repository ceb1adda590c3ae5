import { z } from 'zod';
import type { StoredValueDefinition } from '../storage/storedValue';

const pointSchema = z.object({ lat: z.number(), lon: z.number() });

const selectionSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('position') }),
  z.object({ source: z.literal('entry'), entryId: z.string() }),
  z.object({ source: z.literal('mapCenter'), point: pointSchema }),
]);

type LocationSelection = z.infer<typeof selectionSchema>;

export const STORED_WEATHER_SELECTION: StoredValueDefinition<LocationSelection> = {
  key: 'weatherSelection',
  schema: selectionSchema,
  defaultValue: { source: 'position' },
};

/** The last GPS position on the Weather tab. It is used while there is no fix. */
export const STORED_WEATHER_POSITION: StoredValueDefinition<z.infer<typeof pointSchema> | null> = {
  key: 'weatherPosition',
  schema: pointSchema.nullable(),
  defaultValue: null,
};
