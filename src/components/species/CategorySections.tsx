import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpeciesStatus } from '../../services/seasons/speciesStatus';
import { SPECIES_CATEGORIES } from '../../types/reference';
import { EmptyState } from '../common/EmptyState';
import { Section } from '../common/Section';

interface CategorySectionsProps {
  statuses: readonly SpeciesStatus[];
  renderStatus(status: SpeciesStatus): ReactElement;
  onClearFilters(): void;
}

/** Species under their category titles, or the empty search result. */
export function CategorySections({
  statuses,
  renderStatus,
  onClearFilters,
}: CategorySectionsProps): ReactElement {
  const { t } = useTranslation();
  if (statuses.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t('game.noMatch')}
        message={t('game.noMatchHint')}
        action={{ label: t('game.showAll'), variant: 'secondary', onPress: onClearFilters }}
      />
    );
  }
  return (
    <>
      {SPECIES_CATEGORIES.map(category => {
        const categoryStatuses = statuses.filter(status => status.species.category === category);
        return (
          categoryStatuses.length > 0 && (
            <Section key={category} title={t(`game.categories.${category}`)}>
              {categoryStatuses.map(status => (
                <Fragment key={status.species.id}>{renderStatus(status)}</Fragment>
              ))}
            </Section>
          )
        );
      })}
    </>
  );
}
