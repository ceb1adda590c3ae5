import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandHeading } from '../components/about/BrandHeading';
import { Disclaimer } from '../components/about/Disclaimer';
import { Icon } from '../components/common/Icon';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { usePlatform } from '../context/PlatformContext';
import { SOURCE_LINKS } from '../data/sourceLinks';
import { useFormatters } from '../hooks/common/useFormatters';
import { useOpenUrl } from '../hooks/common/useOpenUrl';

const PRIVACY_TOPICS = ['entries', 'group', 'weather', 'map'] as const;

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion, referenceContent } = usePlatform();
  const { formatDate } = useFormatters();
  const openUrl = useOpenUrl();
  return (
    <Screen title={t('navigation.About')}>
      <ScrollContent>
        <BrandHeading
          caption={t('about.version', {
            version: appVersion,
            date: formatDate(parseISO(referenceContent.version)),
          })}
        />
        <Disclaimer />
        <Section title={t('about.privacyTitle')}>
          <RowGroup>
            {PRIVACY_TOPICS.map(topic => (
              <ListRow
                key={topic}
                title={t(`about.privacy.${topic}.title`)}
                subtitle={t(`about.privacy.${topic}.message`)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('about.sourcesTitle')}>
          <RowGroup>
            {SOURCE_LINKS.map(({ id, url }) => (
              <ListRow
                key={id}
                role="link"
                title={t(`about.sources.${id}.title`)}
                subtitle={t(`about.sources.${id}.credit`)}
                trailing={<Icon name="open-in-new" size={20} color="accent" />}
                onPress={() => openUrl(url)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
