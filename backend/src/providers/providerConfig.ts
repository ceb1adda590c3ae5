export interface ProviderConfig {
  /** The operator's email address or website, sent in the User-Agent header. */
  contact: string;
  forecastBaseUrl: string;
  radarBaseUrl: string;
  /** The base URLs serve generated data, which the app then labels. */
  isSample?: boolean;
  requestTimeoutMs?: number;
}

export function createLiveProviderConfig(contact: string): ProviderConfig {
  return {
    contact,
    forecastBaseUrl: 'https://api.met.no',
    radarBaseUrl: 'https://meteo.arso.gov.si',
  };
}
