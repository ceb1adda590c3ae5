import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  SnackbarContext,
  SnackbarOutletContext,
  type SnackbarRequest,
} from '../../context/SnackbarContext';
import { spacing } from '../../theme';
import { Snackbar } from './Snackbar';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 10_000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

/** Provides `useSnackbar` and displays one message at a time; a new one replaces the current. */
export function SnackbarHost({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [request, setRequest] = useState<SnackbarRequest | null>(null);
  const [outletCount, setOutletCount] = useState(0);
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

  const registerOutlet = useCallback(() => {
    setOutletCount(count => count + 1);
    return () => setOutletCount(count => count - 1);
  }, []);

  const snackbar = request && <Snackbar request={request} onActionPress={runAction} />;
  return (
    <SnackbarContext value={replaceRequest}>
      <SnackbarOutletContext value={{ snackbar, registerOutlet }}>{children}</SnackbarOutletContext>
      {snackbar && outletCount === 0 && (
        <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          {snackbar}
        </View>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
});
