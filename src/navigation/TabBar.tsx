import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { colors, radii, spacing } from '../theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Game: 'paw',
  Seasons: 'calendar-check',
  Map: 'map',
  Weather: 'weather-partly-cloudy',
  Regulations: 'scale-balance',
};

/** Tabs take the width of their labels, so that enlarged text still fits a narrow phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, routeIndex) => {
        const name = route.name as keyof TabParamList;
        const isActive = routeIndex === state.index;
        const color = isActive ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`navigation.${name}`)}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {isActive && <View style={styles.indicator} />}
            <Icon name={TAB_ICONS[name]} color={color} />
            <AppText variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t(`navigation.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, minWidth: 56, paddingVertical: spacing.sm },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 32,
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
