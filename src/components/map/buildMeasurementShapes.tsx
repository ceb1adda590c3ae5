import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../platform/map';
import type { Measurement } from '../../services/map/measurement';
import { colors, radii } from '../../theme';
import { mapShapeStyles, markerZIndexes } from '../../theme/mapStyles';

export function buildMeasurementShapes(
  measurement: Measurement | null,
  t: TFunction,
): Pick<MapViewProps, 'polygons' | 'polylines' | 'markers'> {
  const points = measurement?.points ?? [];
  const shape = { id: 'measurement', ...mapShapeStyles.measurement };
  const isPolygon = measurement?.mode === 'area' && points.length > 2;
  return {
    polygons: isPolygon ? [{ ...shape, outerRing: points, holes: [], isRaised: true }] : [],
    polylines: !isPolygon && points.length > 1 ? [{ ...shape, points }] : [],
    markers: points.map((position, index) => ({
      id: `vertex:${index}`,
      position,
      label: t('map.measure.point', { number: index + 1 }),
      zIndex: markerZIndexes.overlay,
      content: <View style={styles.vertex} />,
    })),
  };
}

const styles = StyleSheet.create({
  vertex: {
    width: 16,
    height: 16,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.textOnPrimary,
    backgroundColor: colors.screenBackground,
  },
});
