import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLists } from '../../hooks/lists/useLists';
import { formatEntryType, joinTextParts } from '../../services/entries/formatEntry';
import type { Entry } from '../../types/entry';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { EntryTypeBadge } from './EntryTypeBadge';

export function EntryHeading({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const list = useLists().data?.find(({ id }) => id === entry.listId);
  return (
    <Row gap="md">
      <EntryTypeBadge type={entry.type} facilityKind={entry.facilityKind} size={56} />
      <View style={styles.text}>
        <AppText role="heading" variant="header">
          {entry.title}
        </AppText>
        <AppText variant="caption" color="hintText">
          {joinTextParts([formatEntryType(entry, t), list?.name])}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
