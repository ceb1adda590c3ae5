/** The three peaks of Triglav, as a stroked SVG path. */
export const BRAND_MARK = {
  width: 32,
  height: 24,
  strokeWidth: 2,
  path: 'M2 21.5 8.2 9.5 11.4 14.6 16 2.5 20.6 14.6 23.8 9.5 30 21.5Z',
} as const;
