import type { MapStyleElement } from 'react-native-maps';
import { colors } from '../../../theme';
import { baseMapColors } from '../../../theme/mapStyles';

const GEOMETRY_COLORS = {
  all: baseMapColors.land,
  'landscape.natural.landcover': baseMapColors.forest,
  'landscape.man_made': baseMapColors.settlement,
  'poi.park': baseMapColors.forest,
  'administrative.country': colors.outline,
  road: baseMapColors.road,
  'road.highway': baseMapColors.highway,
  'transit.line': baseMapColors.road,
  water: baseMapColors.water,
};

export const DARK_MAP_STYLE: MapStyleElement[] = [
  ...Object.entries(GEOMETRY_COLORS).map(([featureType, color]) => ({
    featureType,
    elementType: featureType === 'administrative.country' ? 'geometry.stroke' : 'geometry',
    stylers: [{ color }],
  })),
  { elementType: 'labels.text.fill', stylers: [{ color: colors.secondaryText }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.screenBackground }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
];
