import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SnackbarContext, type SnackbarRequest } from '../../context/SnackbarContext';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 10_000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

/** Provides `useSnackbar` and displays one message at a time; a new one replaces the current. */
export function SnackbarHost({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [request, setRequest] = useState<SnackbarRequest | null>(null);
  const onExpireRef = useRef<SnackbarRequest['onExpire']>(undefined);

  const replaceRequest = useCallback((nextRequest: SnackbarRequest | null) => {
    onExpireRef.current?.();
    onExpireRef.current = nextRequest?.onExpire;
    setRequest(nextRequest);
  }, []);

  useEffect(() => {
    if (!request) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(request.message);
    const durationMs = request.action || request.isError ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => replaceRequest(null), durationMs);
    return () => clearTimeout(timer);
  }, [request, replaceRequest]);

  function runAction(): void {
    onExpireRef.current = undefined;
    setRequest(null);
    request?.action?.onPress();
  }

  return (
    <SnackbarContext value={replaceRequest}>
      {children}
      {request && (
        <Row
          role="status"
          style={[
            styles.snackbar,
            request.isError && styles.error,
            !request.action && styles.inert,
            { bottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <AppText variant="label" style={styles.message}>
            {request.message}
          </AppText>
          {request.action && (
            <Button variant="text" label={request.action.label} onPress={runAction} />
          )}
        </Row>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inputBackground,
  },
  error: { borderColor: colors.statusError },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm },
});
