import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { GroupPoints } from '../../hooks/group/useGroupPoints';
import type { MapMarker } from '../../platform/map';
import type { GroupMember } from '../../services/group/groupMembers';
import { colors, radii, spacing } from '../../theme';
import { markerZIndexes } from '../../theme/mapStyles';
import { AppText } from '../common/AppText';
import { MemberAvatar } from './MemberAvatar';

const LABEL_HEIGHT = 20;

export function buildMemberMarkers(
  { members, isStale }: GroupPoints,
  t: TFunction,
  onPress?: (member: GroupMember) => void,
  selectedPointId?: string,
): MapMarker[] {
  return members.map(member => {
    const { point, name, remainingMinutes: minutes } = member;
    const isSelected = point.id === selectedPointId;
    return {
      id: ['member', point.id, name, minutes, isStale, isSelected].join(':'),
      position: { lat: point.lat, lon: point.lon },
      label: t(isStale ? 'group.marker.staleLabel' : 'group.marker.label', { name, minutes }),
      zIndex: isSelected ? markerZIndexes.overlay : markerZIndexes.selectedEntry,
      onPress: onPress && (() => onPress(member)),
      content: (
        <View aria-hidden style={styles.marker}>
          <MemberAvatar member={member} size={30} isStale={isStale} />
          <View style={[styles.label, isSelected && styles.selected]}>
            <AppText
              variant="small"
              color={isStale ? 'hintText' : 'bodyText'}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {t('group.marker.text', { name, minutes })}
            </AppText>
          </View>
        </View>
      ),
    };
  });
}

const styles = StyleSheet.create({
  // The padding mirrors the label, which keeps the avatar centred on the position.
  marker: { alignItems: 'center', paddingTop: LABEL_HEIGHT },
  label: {
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.translucentBackground,
  },
  selected: { borderColor: colors.accent },
});
