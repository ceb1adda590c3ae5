import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE } from '../../theme';
import { ModalLayer } from './ModalLayer';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet(props: Omit<SheetPanelProps, 'style'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={props.title} onClose={props.onClose} style={styles.layer}>
      <SheetPanel
        {...props}
        style={{ marginTop: insets.top + MIN_TOUCH_SIZE, paddingBottom: insets.bottom }}
      />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end' },
});
