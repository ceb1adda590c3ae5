import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSeasonDate } from '../../hooks/seasons/useSeasonDate';
import { useSpeciesStatuses } from '../../hooks/seasons/useSpeciesStatuses';
import { FilterBar } from '../common/FilterBar';
import { Row } from '../common/Row';
import { ScrollContent } from '../common/ScrollContent';
import { SearchField } from '../common/SearchField';
import { SwitchRow } from '../common/SwitchRow';
import { CategorySections } from '../species/CategorySections';
import { OtherDayBar } from './OtherDayBar';
import { SeasonCard } from './SeasonCard';
import { SeasonDateChip } from './SeasonDateChip';
import { SeasonSource } from './SeasonSource';

export function SeasonBrowser(): ReactElement {
  const { t } = useTranslation();
  const seasonDate = useSeasonDate();
  const [query, setQuery] = useState('');
  const [isOpenOnly, setIsOpenOnly] = useState(false);
  // A search also finds protected species, so that "wolf" answers "Protected" instead of nothing.
  const statuses = useSpeciesStatuses(seasonDate.date, query).filter(status =>
    isOpenOnly ? status.openSeasonCount > 0 : !status.species.protected || query.trim() !== '',
  );

  function clearFilters(): void {
    setQuery('');
    setIsOpenOnly(false);
  }

  return (
    <>
      {!seasonDate.isToday && <OtherDayBar {...seasonDate} />}
      <ScrollContent>
        <FilterBar>
          <SearchField value={query} onChangeText={setQuery} placeholder={t('game.search')} />
          <Row isWrapping gap="xs" style={styles.filters}>
            <SeasonDateChip {...seasonDate} />
            <SwitchRow
              isInline
              title={seasonDate.isToday ? t('seasons.openNowOnly') : t('seasons.openOnly')}
              value={isOpenOnly}
              onValueChange={setIsOpenOnly}
            />
          </Row>
        </FilterBar>
        <CategorySections
          statuses={statuses}
          renderStatus={status => (
            <SeasonCard
              status={status}
              date={seasonDate.date}
              isOpenOnly={isOpenOnly}
              hasSpeciesLink
            />
          )}
          onClearFilters={clearFilters}
        />
        <SeasonSource />
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { justifyContent: 'space-between' },
});
