/** The first element of the key of every forecast and radar query. */
export const WEATHER_QUERY_KEY = 'weather';
