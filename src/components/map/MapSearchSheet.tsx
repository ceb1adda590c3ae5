import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEntryPages } from '../../hooks/entries/useEntryPages';
import { useGroundIndex } from '../../hooks/grounds/useGroundIndex';
import { searchGrounds } from '../../services/grounds/groundSearch';
import { spacing } from '../../theme';
import type { Entry } from '../../types/entry';
import type { HuntingGround } from '../../types/ground';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';
import { SectionTitle } from '../common/SectionTitle';
import { Sheet } from '../common/Sheet';
import { EntryList } from '../entries/EntryList';
import { GroundResults } from './GroundResults';

interface MapSearchSheetProps {
  onGroundPress(ground: HuntingGround): void;
  onEntryPress(entry: Entry): void;
  onClose(): void;
}

export function MapSearchSheet({
  onGroundPress,
  onEntryPress,
  onClose,
}: MapSearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const { data: groundIndex } = useGroundIndex();
  const grounds = useMemo(
    () => searchGrounds(groundIndex?.grounds ?? [], query),
    [groundIndex, query],
  );
  const hasEntries = !!useEntryPages({ query }).data?.length;
  const noResults = (
    <EmptyState
      icon="map-search-outline"
      title={t(query ? 'map.search.noMatch' : 'map.search.prompt')}
      message={t('map.search.hint')}
    />
  );
  return (
    <Sheet title={t('map.search.title')} hasOwnScroll onClose={onClose}>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('map.search.placeholder')}
        autoFocus
      />
      <EntryList
        filter={{ query }}
        onEntryPress={onEntryPress}
        header={
          <View style={styles.header}>
            {grounds.length > 0 && (
              <GroundResults key={query} grounds={grounds} onGroundPress={onGroundPress} />
            )}
            {hasEntries && <SectionTitle title={t('map.search.entries')} />}
          </View>
        }
        emptyState={grounds.length === 0 ? noResults : <View />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
