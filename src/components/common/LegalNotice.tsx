import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';

/** The thin amber line above the tab bar. */
export function LegalNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      variant="small"
      color="statusWarning"
      isCentered
      maxFontSizeMultiplier={1.3}
      style={styles.notice}
    >
      {t('common.legalNotice')}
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
