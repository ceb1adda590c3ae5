import { z } from 'zod';
import { radarFrameSchema, type RadarFrame, type RadarLayer } from '../../../contracts/radar';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { FileSystem } from '../../platform/storage';
import { readStoredValue, type StoredValueDefinition } from '../storage/storedValue';

const loopIndexSchema = z.object({ isSample: z.boolean(), frames: z.array(radarFrameSchema) });

export interface LoopFrame extends RadarFrame {
  uri: string;
}

export interface RadarLoop {
  isSample: boolean;
  /** Oldest first. */
  frames: LoopFrame[];
}

export function getLoopIndexDefinition(
  layer: RadarLayer,
): StoredValueDefinition<z.infer<typeof loopIndexSchema>> {
  return {
    key: `radarLoop.${layer}`,
    schema: loopIndexSchema,
    defaultValue: { isSample: false, frames: [] },
  };
}

export function getRadarDirectory(fileSystem: FileSystem, layer: RadarLayer): string {
  return `${fileSystem.cacheDirectory}/radar/${layer}`;
}

/** Omits the frames whose image the OS has deleted, which would look like dry weather. */
export async function readRadarLoop(
  { fileSystem, keyValueStore }: Pick<PlatformServices, 'fileSystem' | 'keyValueStore'>,
  layer: RadarLayer,
): Promise<RadarLoop> {
  const directory = getRadarDirectory(fileSystem, layer);
  const { isSample, frames } = await readStoredValue(keyValueStore, getLoopIndexDefinition(layer));
  const fileNames = (await fileSystem.listDirectory(directory)).map(file => file.name);
  return {
    isSample,
    frames: await Promise.all(
      frames
        .filter(frame => fileNames.includes(frame.imageName))
        .map(async frame => ({
          ...frame,
          uri: await fileSystem.getFileUri(`${directory}/${frame.imageName}`),
        })),
    ),
  };
}
