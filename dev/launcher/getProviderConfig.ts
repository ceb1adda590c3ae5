import {
  createLiveProviderConfig,
  type ProviderConfig,
} from '../../backend/src/providers/providerConfig';

/** Selects the live providers when `fixtureUrl` is null. */
export function getProviderConfig(fixtureUrl: string | null): ProviderConfig {
  if (fixtureUrl !== null) {
    return {
      contact: 'local preview',
      forecastBaseUrl: fixtureUrl,
      radarBaseUrl: fixtureUrl,
      isSample: true,
    };
  }
  if (!process.env.PROVIDER_CONTACT) {
    throw new Error('--live-providers requires PROVIDER_CONTACT: your email address or website');
  }
  return createLiveProviderConfig(process.env.PROVIDER_CONTACT);
}
