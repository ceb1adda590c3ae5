import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ModalLayer } from './ModalLayer';
import { Row } from './Row';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Buttons after the one that closes the dialog. */
  actions?: readonly ButtonProps[];
  /** Defaults to "Cancel", or to "Close" when there are no actions. */
  closeLabel?: string;
  /** Ignores presses beside the dialog, where closing would lose lengthy work. */
  isScrimInert?: boolean;
  onClose(): void;
}

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  children,
  actions = [],
  closeLabel,
  isScrimInert,
  onClose,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const defaultCloseLabel = actions.length > 0 ? t('common.cancel') : t('common.close');
  return (
    <ModalLayer label={title} isScrimInert={isScrimInert} onClose={onClose} style={styles.layer}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" variant="header">
            {title}
          </AppText>
          {!!message && <AppText color="secondaryText">{message}</AppText>}
          {children}
        </ScrollView>
        <Row isWrapping>
          <Button
            variant="secondary"
            label={closeLabel ?? defaultCloseLabel}
            onPress={onClose}
            style={styles.action}
          />
          {actions.map(action => (
            <Button key={action.label} {...action} style={styles.action} />
          ))}
        </Row>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    gap: spacing.lg,
    marginHorizontal: spacing.lg,
    marginVertical: MIN_TOUCH_SIZE,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  content: { gap: spacing.md },
  action: { flexGrow: 1, maxWidth: '100%' },
});
