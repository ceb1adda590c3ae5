import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface FlashToggleProps {
  isEnabled: boolean;
  onChange(isEnabled: boolean): void;
}

export function FlashToggle({ isEnabled, onChange }: FlashToggleProps): ReactElement {
  const { t } = useTranslation();
  const color = isEnabled ? 'accent' : 'bodyText';
  return (
    <Touchable
      role="switch"
      aria-label={t('media.flash')}
      aria-checked={isEnabled}
      onPress={() => onChange(!isEnabled)}
      style={styles.toggle}
    >
      <Icon name={isEnabled ? 'flash' : 'flash-off'} size={28} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
        {t('media.flash')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { position: 'absolute', left: 0, alignItems: 'center', minWidth: 96 },
});
