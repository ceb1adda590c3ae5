import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';

/** The thin amber line above the tab bar or below a map. */
export function LegalNotice({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      variant="small"
      color="statusWarning"
      isCentered
      maxFontSizeMultiplier={1.3}
      style={styles.notice}
    >
      {message ?? t('common.legalNotice')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 5,
    backgroundColor: colors.noticeBackground,
  },
});
