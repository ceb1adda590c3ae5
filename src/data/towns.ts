import type { GeoPoint } from '../types/geo';

/** Reference points of the radar map, far enough apart for their labels. */
export const TOWNS: readonly (GeoPoint & { name: string; isLabelAbove?: boolean })[] = [
  { name: 'Ljubljana', lat: 46.051, lon: 14.506, isLabelAbove: true },
  { name: 'Maribor', lat: 46.558, lon: 15.646 },
  { name: 'Celje', lat: 46.231, lon: 15.26 },
  { name: 'Koper', lat: 45.548, lon: 13.73 },
  { name: 'Novo mesto', lat: 45.804, lon: 15.169 },
  { name: 'N. Gorica', lat: 45.956, lon: 13.648 },
  { name: 'M. Sobota', lat: 46.662, lon: 16.166, isLabelAbove: true },
  { name: 'Jesenice', lat: 46.436, lon: 14.053 },
];
