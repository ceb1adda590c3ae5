import { z } from 'zod';
import type { StoredValueDefinition } from '../storage/storedValue';

const mapLayersSchema = z.object({
  showsBoundaries: z.boolean().catch(true),
  // Hidden rather than visible ids are stored, so that a new list shows by default.
  hiddenListIds: z.array(z.string()).catch([]),
});

export type MapLayers = z.infer<typeof mapLayersSchema>;

export const STORED_MAP_LAYERS: StoredValueDefinition<MapLayers> = {
  key: 'mapLayers',
  schema: mapLayersSchema,
  defaultValue: mapLayersSchema.parse({}),
};

export function setMembership<Item>(items: readonly Item[], item: Item, isMember: boolean): Item[] {
  const otherItems = items.filter(otherItem => otherItem !== item);
  return isMember ? [...otherItems, item] : otherItems;
}
