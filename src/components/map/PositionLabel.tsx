import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { usePermission } from '../../hooks/common/usePermission';
import { useGroundPosition } from '../../hooks/grounds/useGroundPosition';
import type { LocationState } from '../../hooks/location/useLocationFix';
import { describePosition } from '../../services/map/describePosition';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';

interface PositionLabelProps extends LocationState {
  showsOnlyBoundaryWarning: boolean;
}

/** The user's ground and distance to its boundary, or the reason why the position is unknown. */
export function PositionLabel({
  fix,
  failure,
  showsOnlyBoundaryWarning,
}: PositionLabelProps): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { status } = usePermission('location');
  const groundPosition = useGroundPosition(fix);
  // A user who has refused the permission for good is not reminded of it.
  const canLocate = status === 'granted' || status === 'requestable';
  if (!canLocate || (showsOnlyBoundaryWarning && !groundPosition?.isNearBoundary)) {
    return null;
  }
  const statusLines =
    status === 'granted'
      ? [t(failure ? `location.failures.${failure}.title` : 'map.position.searching')]
      : [t('map.position.prompt'), t('map.position.promptHint')];
  const [title, ...details] = fix
    ? describePosition(fix, groundPosition, { t, formatters })
    : statusLines;
  const isWarning = status === 'granted' && (failure !== null || groundPosition?.isNearBoundary);
  return (
    <View accessible style={[styles.label, isWarning && styles.warning]}>
      <AppText variant="title" color={isWarning ? 'statusWarning' : 'bodyText'}>
        {title}
      </AppText>
      {details.map((detail, lineIndex) => (
        <AppText
          key={lineIndex}
          variant="caption"
          color="secondaryText"
          numberOfLines={2}
          isTabular
        >
          {detail}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.translucentBackground,
    pointerEvents: 'none',
  },
  warning: { borderColor: colors.statusWarning },
});
