import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { measurePath } from '../../services/coordinates/measurePath';
import { joinTextParts } from '../../services/entries/formatEntry';
import type { GroupMember } from '../../services/group/groupMembers';
import { colors, spacing } from '../../theme';
import type { LocationFix } from '../../types/geo';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { MemberAvatar } from './MemberAvatar';

interface MemberRowProps {
  member: GroupMember;
  fix: LocationFix | null;
  isStale: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function MemberRow({
  member,
  fix,
  isStale,
  isSelected,
  onPress,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDistance, formatCompassPoint } = useFormatters();
  const { point, name, remainingMinutes } = member;

  function describePath(origin: LocationFix): string {
    const { distanceMeters, bearingDegrees } = measurePath(origin, point);
    // Within the accuracy of the fix, the point could be in any direction.
    return distanceMeters <= origin.accuracyMeters
      ? t('group.members.nearby', { distance: formatDistance(origin.accuracyMeters) })
      : t('group.members.path', {
          distance: formatDistance(distanceMeters),
          direction: formatCompassPoint(bearingDegrees),
          degrees: Math.round(bearingDegrees + 360) % 360,
        });
  }

  return (
    <Touchable onPress={onPress} style={[styles.row, isSelected && styles.selected]}>
      <MemberAvatar member={member} size={36} isStale={isStale} />
      <View style={styles.text}>
        <Row isWrapping style={styles.heading}>
          <AppText variant="title" color={isStale ? 'hintText' : 'bodyText'} style={styles.name}>
            {member.isOwn ? t('group.members.ownName', { name }) : name}
          </AppText>
          <AppText variant="badge" color={isStale ? 'hintText' : 'headingText'} isTabular>
            {t('group.members.timeLeft', { minutes: remainingMinutes })}
          </AppText>
        </Row>
        {!!point.note && (
          <AppText variant="label" color={isStale ? 'hintText' : 'secondaryText'}>
            {point.note}
          </AppText>
        )}
        <AppText variant="caption" color="hintText">
          {joinTextParts([fix && describePath(fix), formatAge(member.ageMs)])}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  selected: { backgroundColor: colors.inputBackground },
  text: { flex: 1 },
  heading: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
});
