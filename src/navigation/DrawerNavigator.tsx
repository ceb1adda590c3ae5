import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
  type DrawerNavigationOptions,
} from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../theme';
import { DrawerMenu } from './DrawerMenu';
import type { DrawerParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Drawer = createDrawerNavigator<DrawerParamList>();

const SCREEN_OPTIONS: DrawerNavigationOptions = {
  headerShown: false,
  drawerType: 'front',
  overlayColor: colors.scrim,
  drawerStyle: { width: 290, backgroundColor: colors.cardBackground },
};

function renderDrawerMenu(props: DrawerContentComponentProps): ReactElement {
  return <DrawerMenu {...props} />;
}

export function DrawerNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerMenu}
      screenOptions={{ ...SCREEN_OPTIONS, overlayAccessibilityLabel: t('common.closeMenu') }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
