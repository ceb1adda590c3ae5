import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SnackbarRequest } from '../../context/SnackbarContext';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';

interface SnackbarProps {
  request: SnackbarRequest;
  onActionPress(): void;
}

export function Snackbar({
  request: { message, isError, action },
  onActionPress,
}: SnackbarProps): ReactElement {
  return (
    <Row
      isWrapping
      role="status"
      style={[styles.snackbar, isError && styles.error, !action && styles.inert]}
    >
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" label={action.label} onPress={onActionPress} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    justifyContent: 'flex-end',
    rowGap: 0,
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inputBackground,
  },
  error: { borderColor: colors.statusError },
  inert: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexBasis: '45%', paddingVertical: spacing.sm },
});
