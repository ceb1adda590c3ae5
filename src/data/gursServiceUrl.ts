/** The map services of Geodetska uprava Republike Slovenije. They need no key. */
export const GURS_SERVICE_URL = 'https://ipi.eprostor.gov.si';
