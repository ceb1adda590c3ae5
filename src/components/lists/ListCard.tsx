import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListSummary } from '../../services/lists/listRepository';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ListOptionsButton } from './ListOptionsButton';

export function ListCard({ list, entryCount }: ListSummary): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
        style={styles.link}
      >
        <View style={styles.iconTile}>
          <Icon name="format-list-bulleted" color="headingText" />
        </View>
        <View style={styles.text}>
          <AppText variant="title">{list.name}</AppText>
          <AppText variant="caption" color="hintText">
            {t('lists.entryCount', { count: entryCount })}
          </AppText>
        </View>
      </Touchable>
      <ListOptionsButton list={list} entryCount={entryCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  iconTile: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.noticeBackground,
  },
  text: { flex: 1, gap: 2 },
});
