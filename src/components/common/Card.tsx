import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Colours the left edge. */
  edgeColor?: ColorName;
  /** Makes the whole card one control; it must then contain no other control. */
  onPress?(): void;
  pressRole?: 'button' | 'link';
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  edgeColor,
  onPress,
  pressRole = 'button',
  style,
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    edgeColor && [styles.edge, { borderLeftColor: colors[edgeColor] }],
    style,
  ];
  return onPress ? (
    <Touchable role={pressRole} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  edge: { borderLeftWidth: 3 },
});
