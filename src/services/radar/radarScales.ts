/** The colours of ARSO's images by level. Those of precipitation run from 15 dBZ in steps of 3. */
export const RADAR_SCALES = {
  precipitation: [
    { level: 'light', colors: ['#0846FE', '#0078FE', '#00AEFD', '#00DCFE'] },
    { level: 'moderate', colors: ['#04D883', '#42EB42', '#6CF900', '#B8FA00'] },
    { level: 'heavy', colors: ['#F9FA01', '#FEC600', '#FE8400', '#FF3E01'] },
    { level: 'extreme', colors: ['#D30000', '#B50303', '#CB00CC'] },
  ],
  hail: [
    { level: 'low', colors: ['#FAE100'] },
    { level: 'medium', colors: ['#FA7D00'] },
    { level: 'high', colors: ['#FA0000'] },
  ],
} as const;
