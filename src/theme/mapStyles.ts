import { colors } from '.';

export const baseMapColors = {
  land: '#212A1E',
  forest: '#1F2E1D',
  settlement: '#2E3328',
  road: '#565A48',
  highway: '#77715A',
  water: '#1B3440',
} as const;

export const boundaryStyles = {
  overBaseMap: {
    regular: { strokeColor: colors.headingText, strokeWidth: 1.5, fillColor: colors.transparent },
    highlighted: {
      strokeColor: colors.accent,
      strokeWidth: 3,
      fillColor: 'rgba(110, 180, 90, 0.16)',
    },
  },
  // On imagery, a tan line looks like a road and a fill hides detail.
  overTiles: {
    regular: { strokeColor: '#FF6B35', strokeWidth: 2, fillColor: colors.transparent },
    highlighted: { strokeColor: colors.accent, strokeWidth: 4, fillColor: colors.transparent },
  },
} as const;

export const mapShapeStyles = {
  accuracy: {
    strokeColor: colors.statusInfo,
    strokeWidth: 1,
    fillColor: 'rgba(66, 153, 245, 0.18)',
  },
  downwind: {
    strokeColor: colors.statusInfo,
    strokeWidth: 3,
    fillColor: 'rgba(147, 194, 222, 0.35)',
  },
  calmAir: {
    strokeColor: colors.statusWarning,
    strokeWidth: 2,
    fillColor: 'rgba(232, 169, 79, 0.2)',
  },
  measurement: {
    strokeColor: colors.textOnPrimary,
    strokeWidth: 3,
    fillColor: 'rgba(255, 255, 255, 0.2)',
  },
} as const;

export const ownPositionColors = { dot: '#4299F5', halo: 'rgba(66, 153, 245, 0.28)' } as const;

/** The own position is lowest, so that an entry recorded there can still be pressed. */
export const markerZIndexes = { ownPosition: 1, entry: 2, selectedEntry: 3, overlay: 4 } as const;
