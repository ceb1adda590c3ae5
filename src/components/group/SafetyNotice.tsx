import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';

export function SafetyNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      variant="small"
      color="statusWarning"
      isCentered
      maxFontSizeMultiplier={1.3}
      style={styles.notice}
    >
      {t('group.safetyNotice')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.noticeBackground,
  },
});
