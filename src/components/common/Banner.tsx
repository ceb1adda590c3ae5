import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

const TONES = {
  info: { color: 'statusInfo', icon: 'information-outline' },
  warning: { color: 'statusWarning', icon: 'alert-outline' },
  error: { color: 'statusError', icon: 'alert-circle-outline' },
} as const;

interface BannerProps {
  title?: string;
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon,
  action,
  style,
}: BannerProps): ReactElement {
  const { color, icon: toneIcon } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { borderColor: colors[color] }, style]}>
      <Row>
        <Icon name={icon ?? toneIcon} size={20} color={color} />
        <View style={styles.text}>
          {!!title && (
            <AppText variant="title" color={color}>
              {title}
            </AppText>
          )}
          <AppText variant="label" color={title ? 'secondaryText' : color}>
            {message}
          </AppText>
        </View>
      </Row>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: colors.cardBackground,
  },
  text: { flex: 1 },
  action: { alignSelf: 'flex-end', marginBottom: -spacing.sm },
});
