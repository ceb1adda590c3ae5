import { z } from 'zod';

export const RADAR_LAYERS = ['precipitation', 'hail'] as const;

/** A hash of the content, so that identical frames are downloaded once. */
const imageNameSchema = z.string().regex(/^[0-9a-f]{32}\.png$/);

export const radarImageParamsSchema = z.object({
  layer: z.enum(RADAR_LAYERS),
  imageName: imageNameSchema,
});

export const radarFrameSchema = z.object({
  time: z.iso.datetime(),
  imageName: imageNameSchema.describe('Served at /radar/frames/{layer}/{imageName}.'),
  bounds: z
    .object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() })
    .describe('The image is linear in latitude and longitude.'),
});

const frameListSchema = z
  .array(radarFrameSchema)
  .describe('Oldest first. Empty when the layer is unavailable.');

export const radarResponseSchema = z.object({
  fetchedAt: z.iso.datetime(),
  isSample: z.boolean().describe('True when the provider serves generated data.'),
  precipitation: frameListSchema,
  hail: frameListSchema,
});

export type RadarLayer = (typeof RADAR_LAYERS)[number];
export type RadarFrame = z.infer<typeof radarFrameSchema>;
export type RadarResponse = z.infer<typeof radarResponseSchema>;
