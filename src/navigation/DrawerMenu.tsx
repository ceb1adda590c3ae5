import {
  DrawerContentScrollView,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandHeading } from '../components/about/BrandHeading';
import { ListRow } from '../components/common/ListRow';
import { colors, spacing } from '../theme';

const DESTINATIONS = [
  { name: 'Lists', icon: 'format-list-bulleted' },
  { name: 'Group', icon: 'account-group' },
  { name: 'Settings', icon: 'cog' },
  { name: 'About', icon: 'information' },
] as const;

export function DrawerMenu({ navigation }: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DrawerContentScrollView>
      <BrandHeading />
      <View style={styles.destinations}>
        {DESTINATIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`navigation.${name}`)}
            onPress={() => {
              navigation.closeDrawer();
              navigation.navigate(name);
            }}
          />
        ))}
      </View>
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  destinations: {
    gap: spacing.sm,
    marginTop: spacing.md,
    padding: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
