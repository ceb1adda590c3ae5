import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';

export function BrandHeading({ caption }: { caption?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <BrandMark width={72} color="accent" />
      <AppText role="heading" variant="display" color="headingText">
        {t('common.appName')}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {t('common.appSubtitle')}
      </AppText>
      {!!caption && (
        <AppText variant="caption" color="hintText" isCentered>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
