import { isAxiosError, type AxiosInstance } from 'axios';
import { z } from 'zod';
import type { RadarFrame, RadarLayer } from '../../../../contracts/radar';
import { getResponseStatus } from '../../providers/providerClient';

const DIRECTORY_PATH = '/uploads/probase/www/nowcast/inca';
const PRODUCT_NAMES: Record<RadarLayer, string> = { precipitation: 'inca_si0zm', hail: 'inca_hp' };
/** Two hours. */
const MAX_FRAME_COUNT = 25;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_TRAILER = Buffer.from('49454e44ae426082', 'hex');

const boundsSchema = z
  .string()
  .transform(text => text.split(',').map(Number))
  .pipe(z.tuple([z.number(), z.number(), z.number(), z.number()]))
  .transform(([south, west, north, east]) => ({ south, west, north, east }))
  .refine(({ south, west, north, east }) => south < north && west < east);

const itemSchema = z.object({
  path: z.string(),
  valid: z.iso.datetime({ offset: true }),
  bbox: boundsSchema,
});

interface TimelineItem extends Omit<RadarFrame, 'imageName'> {
  path: string;
}

/** Resolves to the newest items, oldest first. Omits malformed items and paths of other files. */
export async function fetchTimeline(
  client: AxiosInstance,
  layer: RadarLayer,
): Promise<TimelineItem[]> {
  const pathPrefix = `${DIRECTORY_PATH}/${PRODUCT_NAMES[layer]}`;
  const pathPattern = new RegExp(`^${pathPrefix}_\\d{8}-\\d{4}\\+\\d{4}\\.png$`);
  const response = await client.get(`${pathPrefix}_data.json`);
  const items = z
    .array(z.unknown())
    .parse(response.data)
    .flatMap(item => itemSchema.safeParse(item).data ?? [])
    .filter(item => pathPattern.test(item.path))
    .map(({ path, valid, bbox }) => ({ path, time: new Date(valid).toISOString(), bounds: bbox }));
  if (items.length === 0) {
    throw new Error(`timeline of layer ${layer} must contain a valid frame`);
  }
  return [...new Map(items.map(item => [item.time, item])).values()]
    .sort((left, right) => left.time.localeCompare(right.time))
    .slice(-MAX_FRAME_COUNT);
}

/**
 * Resolves to null when only this frame is unusable: it is not a complete PNG file, is too large,
 * or is listed but not published yet. Rejects when the provider itself fails.
 */
export async function fetchImage(client: AxiosInstance, path: string): Promise<Buffer | null> {
  try {
    const { data } = await client.get<Buffer>(path, { responseType: 'arraybuffer' });
    return PNG_SIGNATURE.equals(data.subarray(0, 8)) && PNG_TRAILER.equals(data.subarray(-8))
      ? data
      : null;
  } catch (error) {
    const isOversized = isAxiosError(error) && error.message.startsWith('maxContentLength');
    if (isOversized || getResponseStatus(error) === 404) {
      return null;
    }
    throw error;
  }
}
