import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../components/common/Chip';
import { ChipScroller } from '../components/common/ChipScroller';
import { FilterBar } from '../components/common/FilterBar';
import { LegalNotice } from '../components/common/LegalNotice';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { SearchField } from '../components/common/SearchField';
import { CategorySections } from '../components/species/CategorySections';
import { SpeciesCard } from '../components/species/SpeciesCard';
import { useToday } from '../hooks/common/useNow';
import { useSpeciesStatuses } from '../hooks/seasons/useSpeciesStatuses';
import { SPECIES_CATEGORIES, type SpeciesCategory } from '../types/reference';

export default function GameScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<SpeciesCategory | null>(null);
  const [isProtected, setIsProtected] = useState<boolean | null>(null);
  const statuses = useSpeciesStatuses(useToday(), query).filter(
    ({ species }) =>
      (category === null || species.category === category) &&
      (isProtected === null || species.protected === isProtected),
  );

  function clearFilters(): void {
    setQuery('');
    setCategory(null);
    setIsProtected(null);
  }

  return (
    <Screen title={t('navigation.Game')} navigationButton="menu">
      <ScrollContent>
        <FilterBar>
          <SearchField value={query} onChangeText={setQuery} placeholder={t('game.search')} />
          <ChipScroller>
            {SPECIES_CATEGORIES.map(value => (
              <Chip
                key={value}
                role="checkbox"
                label={t(`game.categories.${value}`)}
                isSelected={value === category}
                onPress={() => setCategory(value === category ? null : value)}
              />
            ))}
          </ChipScroller>
          <ChipScroller>
            {[false, true].map(value => (
              <Chip
                key={String(value)}
                role="checkbox"
                label={value ? t('game.protectedSpecies') : t('game.gameSpecies')}
                isSelected={value === isProtected}
                onPress={() => setIsProtected(value === isProtected ? null : value)}
              />
            ))}
          </ChipScroller>
        </FilterBar>
        <CategorySections
          statuses={statuses}
          renderStatus={status => <SpeciesCard status={status} />}
          onClearFilters={clearFilters}
        />
      </ScrollContent>
      <LegalNotice />
    </Screen>
  );
}
