import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GroupPoints } from '../../hooks/group/useGroupPoints';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { LoadingState } from '../common/LoadingState';

interface MemberListFooterProps {
  points: GroupPoints;
  hasFix: boolean;
  onInvite(): void;
}

/** Explains what the list above it lacks. */
export function MemberListFooter({
  points,
  hasFix,
  onInvite,
}: MemberListFooterProps): ReactElement {
  const { t } = useTranslation();
  const hasOtherMembers = points.members.some(member => !member.isOwn);
  if (points.isUnavailable) {
    return (
      <AppText variant="caption" color="hintText" style={styles.footer}>
        {t('group.members.reconnecting')}
      </AppText>
    );
  }
  if (points.isStale) {
    return <LoadingState />;
  }
  return (
    <View style={styles.footer}>
      {!hasOtherMembers && (
        <View>
          <AppText variant="title">{t('group.members.emptyTitle')}</AppText>
          <AppText variant="caption" color="hintText">
            {t('group.members.emptyMessage')}
          </AppText>
        </View>
      )}
      {hasOtherMembers && !hasFix && (
        <AppText variant="caption" color="hintText">
          {t('group.members.noFix')}
        </AppText>
      )}
      <Button
        variant="secondary"
        icon="account-plus-outline"
        label={t('group.invite.others')}
        onPress={onInvite}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
