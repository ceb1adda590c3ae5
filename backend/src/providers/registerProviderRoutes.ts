import type { FastifyInstance } from 'fastify';
import { registerRadarRoutes } from '../modules/radar/routes';
import { registerWeatherRoutes } from '../modules/weather/routes';
import type { ProviderConfig } from './providerConfig';

export async function registerProviderRoutes(
  app: FastifyInstance,
  { config }: { config: ProviderConfig },
): Promise<void> {
  registerWeatherRoutes(app, config);
  registerRadarRoutes(app, config);
}
