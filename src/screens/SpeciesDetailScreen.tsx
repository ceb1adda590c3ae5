import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { FollowSwitch } from '../components/notifications/FollowSwitch';
import { SeasonCard } from '../components/seasons/SeasonCard';
import { SeasonSource } from '../components/seasons/SeasonSource';
import { LookAlikes } from '../components/species/LookAlikes';
import { SpeciesFacts } from '../components/species/SpeciesFacts';
import { SpeciesSummary } from '../components/species/SpeciesSummary';
import { useFormatters } from '../hooks/common/useFormatters';
import { useLanguage } from '../hooks/common/useLanguage';
import { useToday } from '../hooks/common/useNow';
import { useSpeciesStatuses } from '../hooks/seasons/useSpeciesStatuses';
import type { StackScreenProps } from '../navigation/routes';
import { getSpeciesName } from '../services/species/speciesLookup';

export default function SpeciesDetailScreen({
  route,
  navigation,
}: StackScreenProps<'SpeciesDetail'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDayMonth } = useFormatters();
  const today = useToday();
  const { speciesId } = route.params;
  const statuses = useSpeciesStatuses(today, '');
  const status = statuses.find(({ species }) => species.id === speciesId);
  if (!status) {
    throw new Error(`speciesId must refer to a bundled species, received ${speciesId}`);
  }
  const { species } = status;

  function addObservation(): void {
    navigation.navigate('EntryEditor', { preset: { type: 'observation', speciesId } });
  }

  return (
    <Screen
      title={getSpeciesName(species, language)}
      footer={
        <Button icon="binoculars" label={t('game.addObservation')} onPress={addObservation} />
      }
    >
      <ScrollContent tabIndex={0}>
        <SpeciesSummary status={status} isLarge />
        {species.protected ? (
          <Banner tone="error" icon="shield-outline" message={t('game.protectedNotice')} />
        ) : (
          <Section title={t('game.seasonToday', { date: formatDayMonth(today) })}>
            <SeasonCard status={status} date={today} />
            <FollowSwitch species={species} />
          </Section>
        )}
        <LookAlikes species={species} statuses={statuses} />
        <SpeciesFacts species={species} />
        {!species.protected && <SeasonSource />}
      </ScrollContent>
    </Screen>
  );
}
