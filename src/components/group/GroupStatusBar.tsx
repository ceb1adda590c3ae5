import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useGroupActions } from '../../hooks/group/useGroupActions';
import type { GroupPoints } from '../../hooks/group/useGroupPoints';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

/** Above a map with group points: says that the group is unavailable, or offers the renewal. */
export function GroupStatusBar({ points }: { points: GroupPoints }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const renewal = useMutation({ mutationFn: useGroupActions().renewPoint });
  const ownMember = points.members.find(member => member.isRenewable);

  if (points.isUnavailable) {
    return (
      <Row aria-live="polite" style={styles.bar}>
        <Icon name="cloud-off-outline" size={20} color="statusError" />
        <Row isWrapping style={styles.text}>
          <AppText variant="label" color="statusError">
            {t('group.unavailable')}
          </AppText>
          {points.snapshotAgeMs !== null && (
            <AppText variant="caption" color="hintText">
              {t('group.lastUpdate', { age: formatAge(points.snapshotAgeMs) })}
            </AppText>
          )}
        </Row>
      </Row>
    );
  }
  if (!ownMember) {
    return null;
  }
  return (
    <Row aria-live="polite" style={styles.bar}>
      <Icon name="timer-sand" size={20} color="statusWarning" />
      <AppText variant="label" color="statusWarning" style={styles.text}>
        {t('group.renewal.message', { minutes: ownMember.remainingMinutes })}
      </AppText>
      <Button
        variant="text"
        label={t('group.renewal.label')}
        isBusy={renewal.isPending}
        onPress={() => renewal.mutate(ownMember.point)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.md, backgroundColor: colors.cardBackground },
  text: { flex: 1, rowGap: 0, paddingVertical: spacing.xs },
});
