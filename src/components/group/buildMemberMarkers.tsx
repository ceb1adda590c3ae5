import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { GroupPoints } from '../../hooks/group/useGroupPoints';
import type { MapMarker } from '../../platform/map';
import {
  AVATAR_SIZE,
  CAPTION_HEIGHT,
  selectLegibleCaptions,
} from '../../services/group/captionLayout';
import type { GroupMember } from '../../services/group/groupMembers';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { markerZIndexes } from '../../theme/mapStyles';
import { AppText } from '../common/AppText';
import { MemberAvatar } from './MemberAvatar';

interface MemberMarkerOptions {
  t: TFunction;
  zoom: number;
  selectedPointId?: string;
  onPress?(member: GroupMember): void;
}

/** Every point has an avatar. A legible caption is a separate, lower marker that cannot cover one. */
export function buildMemberMarkers(
  { members, isStale }: GroupPoints,
  { t, zoom, selectedPointId, onPress }: MemberMarkerOptions,
): MapMarker[] {
  const captionedPoints = members.map(member => ({
    member,
    position: { lat: member.point.lat, lon: member.point.lon },
    caption: t('group.marker.text', { name: member.name, minutes: member.remainingMinutes }),
    isSelected: member.point.id === selectedPointId,
  }));
  const legiblePoints = selectLegibleCaptions(captionedPoints, zoom);
  return captionedPoints.flatMap(captionedPoint => {
    const { member, position, caption, isSelected } = captionedPoint;
    const { point, name, remainingMinutes: minutes } = member;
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
    return legiblePoints.includes(captionedPoint) ? [avatarMarker, captionMarker] : [avatarMarker];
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
