import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../platform/map';
import type { EntryCluster } from '../../services/map/entryClusters';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { markerZIndexes } from '../../theme/mapStyles';
import type { Entry } from '../../types/entry';
import { AppText } from '../common/AppText';
import { EntryTypeBadge } from '../entries/EntryTypeBadge';

const MARKER_SIZE = 36;

export function buildClusterMarker(
  cluster: EntryCluster,
  onPress: (cluster: EntryCluster) => void,
  t: TFunction,
): MapMarker {
  const { entryId, entryCount, type, facilityKind, lat, lon } = cluster;
  const isSingleEntry = entryCount === 1;
  return {
    id: ['entries', entryId, entryCount, type, facilityKind].join(':'),
    position: { lat, lon },
    label: isSingleEntry ? cluster.title : t('map.cluster', { count: entryCount }),
    zIndex: markerZIndexes.entry,
    onPress: () => onPress(cluster),
    content: (
      <View style={styles.touchTarget}>
        {isSingleEntry ? (
          <EntryTypeBadge type={type} facilityKind={facilityKind ?? undefined} size={MARKER_SIZE} />
        ) : (
          <View style={styles.cluster}>
            <AppText variant="badge" color="textOnBright" allowFontScaling={false} aria-hidden>
              {entryCount}
            </AppText>
          </View>
        )}
      </View>
    ),
  };
}

/** Drawn even when the entry is part of a cluster or of a hidden list. */
export function buildSelectedMarker({ id, type, facilityKind, title, lat, lon }: Entry): MapMarker {
  return {
    id: ['selected', id, type, facilityKind].join(':'),
    position: { lat, lon },
    label: title,
    zIndex: markerZIndexes.selectedEntry,
    content: (
      <View style={styles.selection}>
        <EntryTypeBadge type={type} facilityKind={facilityKind} size={MIN_TOUCH_SIZE} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  touchTarget: { padding: (MIN_TOUCH_SIZE - MARKER_SIZE) / 2 },
  cluster: {
    minWidth: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.screenBackground,
    backgroundColor: colors.headingText,
  },
  selection: { borderRadius: radii.round, borderWidth: 2, borderColor: colors.textOnPrimary },
});
