import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('about.disclaimerTitle')}>
      <RowGroup>
        <ListRow icon="scale-balance" title={t('about.disclaimer.sources')} />
        <ListRow icon="calendar-check" title={t('about.disclaimer.seasons')} />
        <ListRow icon="map-marker-radius" title={t('about.disclaimer.boundaries')} />
      </RowGroup>
    </Section>
  );
}
