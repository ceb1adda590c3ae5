import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { GroupPoints } from '../../hooks/group/useGroupPoints';
import type { MapMarker } from '../../platform/map';
import type { GroupMember } from '../../services/group/groupMembers';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { markerZIndexes } from '../../theme/mapStyles';
import { AppText } from '../common/AppText';
import { MemberAvatar } from './MemberAvatar';

const AVATAR_SIZE = 30;
const CAPTION_HEIGHT = 20;

/** Each caption is a separate, lower marker, so that it cannot cover another member's point. */
export function buildMemberMarkers(
  { members, isStale }: GroupPoints,
  t: TFunction,
  onPress?: (member: GroupMember) => void,
  selectedPointId?: string,
): MapMarker[] {
  return members.flatMap(member => {
    const { point, name, remainingMinutes: minutes } = member;
    const position = { lat: point.lat, lon: point.lon };
    const isSelected = point.id === selectedPointId;
    const caption = t('group.marker.text', { name, minutes });
    const avatarMarker = {
      id: ['member', point.id, name, isStale].join(':'),
      position,
      label: t(isStale ? 'group.marker.staleLabel' : 'group.marker.label', { name, minutes }),
      zIndex: markerZIndexes.overlay + 1,
      onPress: onPress && (() => onPress(member)),
      content: (
        <View style={styles.touchTarget}>
          <MemberAvatar member={member} size={AVATAR_SIZE} isStale={isStale} />
        </View>
      ),
    };
    const captionMarker = {
      ...avatarMarker,
      id: ['memberCaption', point.id, caption, isStale, isSelected].join(':'),
      label: caption,
      zIndex: isSelected ? markerZIndexes.overlay : markerZIndexes.selectedEntry,
      content: (
        <View aria-hidden style={styles.captionOffset}>
          <View style={[styles.caption, isSelected && styles.selected]}>
            <AppText
              variant="small"
              color={isStale ? 'hintText' : 'bodyText'}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {caption}
            </AppText>
          </View>
        </View>
      ),
    };
    return [avatarMarker, captionMarker];
  });
}

const styles = StyleSheet.create({
  touchTarget: { padding: (MIN_TOUCH_SIZE - AVATAR_SIZE) / 2 },
  // A marker is centred on its position, so this puts the caption just below the avatar.
  captionOffset: { paddingTop: CAPTION_HEIGHT + AVATAR_SIZE },
  caption: {
    height: CAPTION_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.translucentBackground,
  },
  selected: { borderColor: colors.accent },
});
