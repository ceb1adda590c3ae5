import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { IconButton } from './IconButton';

const NAVIGATION_ICONS = { menu: 'menu', back: 'arrow-left', close: 'close' } as const;

export interface HeaderProps {
  title: string;
  /** `menu` opens the drawer; `back` and `close` leave the screen. */
  navigationButton?: keyof typeof NAVIGATION_ICONS;
  /** Icon buttons before the brand mark. */
  actions?: ReactNode;
}

export function Header({ title, navigationButton = 'back', actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={NAVIGATION_ICONS[navigationButton]}
        label={t(`common.${navigationButton}`)}
        onPress={() =>
          navigationButton === 'menu'
            ? navigation.dispatch(DrawerActions.openDrawer())
            : navigation.goBack()
        }
      />
      <AppText
        role="heading"
        variant="header"
        color="headingText"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
      <View style={styles.mark}>
        <BrandMark />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { flex: 1, marginLeft: spacing.xs, marginVertical: spacing.xs },
  mark: { marginLeft: spacing.xs, marginRight: spacing.lg },
});
