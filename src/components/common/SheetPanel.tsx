import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose(): void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Set when `children` hold their own virtualized list; they then fill the panel. */
  hasOwnScroll?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The body of a bottom sheet. Used directly where the screen behind it must stay touchable. */
export function SheetPanel({
  title,
  subtitle,
  leading,
  onClose,
  children,
  footer,
  hasOwnScroll,
  style,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.panel, hasOwnScroll && styles.fill, style]}>
      <Row gap="md" style={styles.header}>
        {leading}
        <View style={styles.fill}>
          <AppText role="heading" variant="header" numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" color="hintText">
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      {hasOwnScroll ? (
        <View style={[styles.content, styles.fill]}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.content}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  fill: { flex: 1 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
