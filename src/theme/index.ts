import type { TextStyle } from 'react-native';

export const colors = {
  screenBackground: '#171C15',
  cardBackground: '#252C20',
  inputBackground: '#313929',
  noticeBackground: '#1C3628',
  translucentBackground: 'rgba(23, 28, 21, 0.88)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
  divider: '#3F3A2C',
  outline: '#7F8670',
  bodyText: '#EFE8DA',
  secondaryText: '#D3CDBE',
  headingText: '#D2B78E',
  hintText: '#B0AA99',
  accent: '#F2C94C',
  primary: '#47703E',
  textOnPrimary: '#FFFFFF',
  textOnBright: '#12200E',
  statusOpen: '#8FD07A',
  statusWarning: '#E8A94F',
  statusError: '#F29187',
  statusInfo: '#93C2DE',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { badge: 6, control: 10, card: 12, sheet: 18, round: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  header: { fontSize: 19, lineHeight: 24, fontWeight: '700', letterSpacing: 0.3 },
  title: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;
