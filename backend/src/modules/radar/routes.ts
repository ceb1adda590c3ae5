import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import {
  radarImageParamsSchema,
  radarResponseSchema,
  type RadarLayer,
} from '../../../../contracts/radar';
import { errorResponseSchema } from '../../http/errorHandler';
import { HttpError } from '../../http/httpError';
import { createProviderClient } from '../../providers/providerClient';
import type { ProviderConfig } from '../../providers/providerConfig';
import { createLayerService, type LayerService } from './service';

export function registerRadarRoutes(app: FastifyInstance, config: ProviderConfig): void {
  const typedApp = app.withTypeProvider<ZodTypeProvider>();
  const client = createProviderClient(config.radarBaseUrl, config);
  const services: Record<RadarLayer, LayerService> = {
    precipitation: createLayerService(client, 'precipitation', app.log),
    hail: createLayerService(client, 'hail', app.log),
  };

  typedApp.get('/radar/frames', {
    schema: {
      summary: 'List the precipitation and hail frames of the last two hours',
      response: { 200: radarResponseSchema, '4xx': errorResponseSchema, 503: errorResponseSchema },
    },
    async handler() {
      const [precipitation, hail] = await Promise.all([
        services.precipitation.getSnapshot(),
        services.hail.getSnapshot(),
      ]);
      if (precipitation.frames.length + hail.frames.length === 0) {
        throw new HttpError(503, 'radar provider is unavailable');
      }
      return {
        fetchedAt: new Date(Math.max(precipitation.fetchedAtMs, hail.fetchedAtMs)).toISOString(),
        isSample: config.isSample ?? false,
        precipitation: precipitation.frames,
        hail: hail.frames,
      };
    },
  });

  typedApp.get('/radar/frames/:layer/:imageName', {
    schema: { summary: 'Get the PNG image of a frame', params: radarImageParamsSchema },
    async handler({ params }, reply) {
      const image = await services[params.layer].getImage(params.imageName);
      if (!image) {
        throw new HttpError(404, 'imageName: no current frame has this image');
      }
      return reply
        .type('image/png')
        .header('cache-control', 'public, max-age=86400, immutable')
        .send(image);
    },
  });
}
