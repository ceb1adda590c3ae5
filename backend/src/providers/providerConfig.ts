export interface ProviderConfig {
  /** The operator's email address or website, sent in the User-Agent header. */
  contact: string;
  forecastBaseUrl: string;
  radarBaseUrl: string;
}

export function createLiveProviderConfig(contact: string): ProviderConfig {
  return {
    contact,
    forecastBaseUrl: 'https://api.met.no',
    radarBaseUrl: 'https://meteo.arso.gov.si',
  };
}
