import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useEntryFormatContext } from '../../hooks/entries/useEntryFormatContext';
import type { EntryFilter } from '../../services/entries/entryFilter';
import { joinTextParts } from '../../services/entries/formatEntry';
import { formatHarvestWeight } from '../../services/summary/formatHarvest';
import { buildScopeFilter } from '../../services/summary/summaryScope';
import { COUNTED_CATEGORIES, type YearSummary } from '../../services/summary/yearSummary';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { EntryTypeBadge } from '../entries/EntryTypeBadge';
import { CountRow } from './CountRow';
import { MonthChart } from './MonthChart';
import { SpeciesHarvestCard } from './SpeciesHarvestCard';

interface SummarySectionsProps {
  summary: YearSummary;
  listName: string | undefined;
}

export function SummarySections({ summary, listName }: SummarySectionsProps): ReactElement {
  const context = useEntryFormatContext();
  const navigation = useNavigation();
  const { t } = context;
  const { scope, harvest, speciesHarvests, monthlyCounts, categoryCounts } = summary;
  const hasHarvest = harvest.animalCount > 0;

  function openEntries(title: string, filter: EntryFilter): void {
    navigation.navigate('SummaryEntries', {
      title,
      scopeLabel: joinTextParts([String(scope.year), listName ?? t('summary.allLists')]),
      filter: { ...buildScopeFilter(scope), ...filter },
    });
  }

  return (
    <>
      <RowGroup>
        <CountRow
          isTotal
          leading={<EntryTypeBadge type="harvest" />}
          title={t('summary.totalHarvest')}
          subtitle={hasHarvest ? formatHarvestWeight(harvest, context) : undefined}
          count={harvest.animalCount}
          onPress={() => openEntries(t('entries.types.harvest'), { types: ['harvest'] })}
        />
        {hasHarvest && <MonthChart year={scope.year} monthlyCounts={monthlyCounts} />}
      </RowGroup>
      {hasHarvest && (
        <Section title={t('summary.bySpecies')}>
          {speciesHarvests.map(speciesHarvest => (
            <SpeciesHarvestCard
              key={String(speciesHarvest.speciesId)}
              harvest={speciesHarvest}
              onOpenEntries={openEntries}
            />
          ))}
        </Section>
      )}
      <Section title={t('summary.otherRecords')}>
        <RowGroup>
          {COUNTED_CATEGORIES.map(({ name, unit, filter }, categoryIndex) => (
            <CountRow
              key={name}
              leading={<EntryTypeBadge type={filter.types[0]} />}
              title={t(`summary.categories.${name}`)}
              subtitle={t(`summary.units.${unit}`)}
              count={categoryCounts[categoryIndex]}
              onPress={() => openEntries(t(`summary.categories.${name}`), filter)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
