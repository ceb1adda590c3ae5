import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../platform/map';
import { colors, radii } from '../../theme';
import { mapShapeStyles, markerZIndexes, ownPositionColors } from '../../theme/mapStyles';
import type { LocationFix } from '../../types/geo';

export function buildOwnPosition(
  fix: LocationFix | null,
  label: string,
): Pick<MapViewProps, 'circles' | 'markers'> {
  if (!fix) {
    return { circles: [], markers: [] };
  }
  const position = { lat: fix.lat, lon: fix.lon };
  const radiusMeters = fix.accuracyMeters;
  const content = (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
  return {
    circles: [{ id: 'accuracy', center: position, radiusMeters, ...mapShapeStyles.accuracy }],
    markers: [{ id: 'ownPosition', position, label, content, zIndex: markerZIndexes.ownPosition }],
  };
}

const styles = StyleSheet.create({
  // Wider than an entry marker, which may cover the dot.
  halo: { padding: 15, borderRadius: radii.round, backgroundColor: ownPositionColors.halo },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.textOnPrimary,
    backgroundColor: ownPositionColors.dot,
  },
});
