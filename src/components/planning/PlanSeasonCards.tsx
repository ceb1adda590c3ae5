import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { PlanSeasons } from '../../services/planning/planSeasons';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { SeasonCard } from '../seasons/SeasonCard';
import { SeasonSource } from '../seasons/SeasonSource';

/** Every subgroup of the selected species, then the open subgroups of the others. */
export function PlanSeasonCards({
  date,
  selectedStatus,
  otherOpenStatuses,
}: PlanSeasons): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section title={t('planning.seasons.title', { date: formatDate(date) })}>
      {selectedStatus && (
        <>
          <SeasonCard status={selectedStatus} date={date} hasSpeciesLink />
          <Button
            variant="text"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t('planning.seasons.showOpen', { speciesCount: otherOpenStatuses.length })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
      {(isExpanded || !selectedStatus) &&
        otherOpenStatuses.map(status => (
          <SeasonCard
            key={status.species.id}
            status={status}
            date={date}
            isOpenOnly
            hasSpeciesLink
          />
        ))}
      <SeasonSource />
    </Section>
  );
}
