import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useNotificationPref } from '../../hooks/notifications/useNotificationPref';
import { isOpenAllYear } from '../../services/seasons/speciesStatus';
import { getSpeciesName } from '../../services/species/speciesLookup';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { SpeciesIcon } from '../species/SpeciesIcon';

export function FollowedSpeciesList(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { referenceContent } = usePlatform();
  const { gameSpeciesIds, isFollowed, setFollowed } = useNotificationPref();
  return (
    <Section title={t('notifications.followedSpecies')}>
      <RowGroup>
        <SwitchRow
          title={t('notifications.allSpecies')}
          value={gameSpeciesIds.every(isFollowed)}
          onValueChange={value => setFollowed(gameSpeciesIds, value)}
        />
        {referenceContent.species
          .filter(species => !species.protected)
          .map(species => (
            <SwitchRow
              key={species.id}
              leading={<SpeciesIcon species={species} size={36} />}
              title={getSpeciesName(species, language)}
              subtitle={
                isOpenAllYear(referenceContent, species)
                  ? t('notifications.allYearHint')
                  : undefined
              }
              value={isFollowed(species.id)}
              onValueChange={value => setFollowed([species.id], value)}
            />
          ))}
      </RowGroup>
    </Section>
  );
}
