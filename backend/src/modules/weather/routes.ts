import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { weatherResponseSchema } from '../../../../contracts/weather';
import { errorResponseSchema } from '../../http/errorHandler';
import type { ProviderConfig } from '../../providers/providerConfig';
import { createWeatherService } from './service';

/** Coercion would read an empty parameter as 0. */
const decimalSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'must be a decimal number')
  .transform(Number);

const weatherQuerySchema = z.object({
  lat: decimalSchema.pipe(z.number().min(-90).max(90)),
  lon: decimalSchema.pipe(z.number().min(-180).max(180)),
});

export function registerWeatherRoutes(app: FastifyInstance, config: ProviderConfig): void {
  const getWeather = createWeatherService(config, app.log);
  app.withTypeProvider<ZodTypeProvider>().get('/weather', {
    schema: {
      summary: 'Get the forecast for a position, rounded to 0.01°',
      querystring: weatherQuerySchema,
      response: {
        200: weatherResponseSchema,
        '4xx': errorResponseSchema,
        503: errorResponseSchema,
      },
    },
    handler: ({ query }) => getWeather(query),
  });
}
