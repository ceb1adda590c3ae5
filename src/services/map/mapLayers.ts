import { z } from 'zod';
import { TILE_LAYER_IDS, TILE_LAYERS, type TileLayerId } from '../../data/tileLayers';
import type { StoredValueDefinition } from '../storage/storedValue';

const mapLayersSchema = z.object({
  showsBoundaries: z.boolean().catch(true),
  tileLayerIds: z.array(z.enum(TILE_LAYER_IDS)).catch([]),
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

/** Returns the enabled ids in drawing order. An opaque layer replaces the one that it would hide. */
export function getNextTileLayerIds(
  enabledIds: readonly TileLayerId[],
  layerId: TileLayerId,
  isEnabled: boolean,
): TileLayerId[] {
  const replacesOpaqueLayers = isEnabled && TILE_LAYERS[layerId].isOpaque;
  return TILE_LAYER_IDS.filter(id =>
    id === layerId
      ? isEnabled
      : enabledIds.includes(id) && !(replacesOpaqueLayers && TILE_LAYERS[id].isOpaque),
  );
}
