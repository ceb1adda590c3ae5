import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <Row gap="xs" style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="statusError" />
      <AppText
        role="alert"
        aria-live="polite"
        variant="caption"
        color="statusError"
        style={styles.message}
      >
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  message: { flex: 1 },
});
