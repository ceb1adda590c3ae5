import { useMemo, type ReactElement } from 'react';
import { useNow } from '../../hooks/common/useNow';
import { useEntryFormatContext } from '../../hooks/entries/useEntryFormatContext';
import { getPlanPhase } from '../../services/planning/planSchedule';
import { getPlanSeasons } from '../../services/planning/planSeasons';
import { getSpeciesName } from '../../services/species/speciesLookup';
import type { Entry } from '../../types/entry';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { CoordinateReadout } from '../location/CoordinateReadout';
import { EntryMediaStrip } from '../media/EntryMediaStrip';
import { SunAndMoon } from '../sky/SunAndMoon';
import { PlanForecast } from './PlanForecast';
import { PlanOverview } from './PlanOverview';
import { PlanSeasonCards } from './PlanSeasonCards';

/** The ground, light, forecast and seasons for the day and position of `plan`. */
export function PlanBriefing({ plan }: { plan: Entry }): ReactElement {
  const { t, language, formatters, referenceContent } = useEntryFormatContext();
  const phase = getPlanPhase(plan, useNow());
  const seasons = useMemo(() => getPlanSeasons(referenceContent, plan), [referenceContent, plan]);
  const { date, selectedStatus, warning } = seasons;
  return (
    <>
      {selectedStatus && warning && (
        <Banner
          tone={warning === 'endingSeason' ? 'warning' : 'error'}
          message={t(`planning.seasons.warnings.${warning}`, {
            species: getSpeciesName(selectedStatus.species, language),
            date: formatters.formatDate(date),
          })}
        />
      )}
      <PlanOverview plan={plan} />
      <Section title={t('sky.title')}>
        <Card>
          <SunAndMoon date={date} point={plan} />
        </Card>
      </Section>
      {phase !== 'ended' && (
        <Section title={t('weather.forecast')}>
          <Card>
            <PlanForecast plan={plan} />
          </Card>
        </Section>
      )}
      <Section title={t('editor.fields.location')}>
        <Card>
          <CoordinateReadout point={plan} />
          <EntryMediaStrip entry={plan} />
        </Card>
      </Section>
      <PlanSeasonCards {...seasons} />
    </>
  );
}
