import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';

interface MapNoticeProps {
  icon: IconName;
  color?: 'statusInfo' | 'statusWarning' | 'statusError';
  message: string;
  detail?: string;
  action?: ButtonProps;
}

/** A strip above a map. It is thinner than a `Banner`, because several can last for a whole hunt. */
export function MapNotice({
  icon,
  color = 'statusWarning',
  message,
  detail,
  action,
}: MapNoticeProps): ReactElement {
  return (
    <Row aria-live="polite" style={styles.notice}>
      <Icon name={icon} size={20} color={color} />
      <Row isWrapping style={styles.text}>
        <AppText variant="badge" color={color}>
          {message}
        </AppText>
        {!!detail && (
          <AppText variant="caption" color="hintText">
            {detail}
          </AppText>
        )}
      </Row>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  text: { flex: 1, rowGap: 0, paddingVertical: spacing.xs },
});
