import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTabNavigation } from '../../hooks/common/useTabNavigation';
import type { Entry } from '../../types/entry';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { FollowUpButton } from '../planning/FollowUpButton';

/** The buttons below the heading of the entry screen. */
export function EntryShortcuts({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const openTab = useTabNavigation();
  return (
    <Row isWrapping>
      <Button
        variant="secondary"
        icon="map-marker-outline"
        label={t('entries.showOnMap')}
        onPress={() => openTab('Map', { entryId: entry.id })}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon="weather-windy"
        label={t('weather.wind')}
        onPress={() => openTab('Map', { entryId: entry.id, panelKind: 'wind' })}
        style={styles.button}
      />
      <FollowUpButton entry={entry} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
