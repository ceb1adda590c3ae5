import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/common/Banner';
import { EmptyState } from '../components/common/EmptyState';
import { LegalNotice } from '../components/common/LegalNotice';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { SearchField } from '../components/common/SearchField';
import { Section } from '../components/common/Section';
import { EmergencyCard } from '../components/regulations/EmergencyCard';
import { RegulationCard } from '../components/regulations/RegulationCard';
import { usePlatform } from '../context/PlatformContext';
import { useIsOnline } from '../hooks/common/useIsOnline';
import { matchesQuery } from '../services/common/searchText';
import { searchRegulationLinks } from '../services/regulations/regulationSearch';

export default function RegulationsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [query, setQuery] = useState('');
  const links = searchRegulationLinks(usePlatform().referenceContent.regulationLinks, query);
  const hasEmergencyCard = matchesQuery(
    `${t('regulations.emergencyTitle')} ${t('regulations.emergencyMessage')}`,
    query,
  );
  return (
    <Screen title={t('navigation.Regulations')} navigationButton="menu">
      <ScrollContent>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('regulations.search')} />
        {!isOnline && <Banner icon="cloud-off-outline" message={t('regulations.offline')} />}
        {hasEmergencyCard && <EmergencyCard />}
        {[...new Set(links.map(link => link.kind))].map(kind => (
          <Section key={kind} title={t(`regulations.kinds.${kind}`)}>
            {links
              .filter(link => link.kind === kind)
              .map(link => (
                <RegulationCard key={link.id} link={link} />
              ))}
          </Section>
        ))}
        {links.length === 0 && !hasEmergencyCard && (
          <EmptyState
            icon="magnify"
            title={t('regulations.noMatch')}
            action={{
              label: t('regulations.showAll'),
              variant: 'secondary',
              onPress: () => setQuery(''),
            }}
          />
        )}
      </ScrollContent>
      <LegalNotice />
    </Screen>
  );
}
