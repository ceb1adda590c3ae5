import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useOpenUrl } from '../../hooks/common/useOpenUrl';
import { getLinkHost, isGazetteLink } from '../../services/regulations/regulationSearch';
import type { RegulationLink } from '../../types/reference';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

export function RegulationCard({ link }: { link: RegulationLink }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  return (
    <Card pressRole="link" onPress={() => openUrl(link.url)}>
      <AppText variant="title">{link.title[language]}</AppText>
      <AppText color="secondaryText">{link.summary[language]}</AppText>
      {isGazetteLink(link) && (
        <AppText variant="caption" color="statusWarning">
          {t('regulations.gazetteNote')}
        </AppText>
      )}
      <Row>
        <AppText variant="caption" color="hintText" style={styles.host}>
          {getLinkHost(link)}
        </AppText>
        <Icon name="open-in-new" size={20} color="accent" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
