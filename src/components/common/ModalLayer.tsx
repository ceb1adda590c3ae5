import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../theme';

interface ModalLayerProps {
  label: string;
  isScrimInert?: boolean;
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrim behind a sheet or dialog. Pressing it, or Android's back button, calls `onClose`. */
export function ModalLayer({
  label,
  isScrimInert,
  onClose,
  style,
  children,
}: ModalLayerProps): ReactElement {
  return (
    // No animation: iOS refuses to present a view controller while another is being dismissed.
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, style]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={isScrimInert ? undefined : onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, backgroundColor: colors.scrim },
});
