import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Entry } from '../../types/entry';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { FollowUpButton } from '../planning/FollowUpButton';

interface MarkerShortcutsProps {
  entry: Entry;
  onWindPress(): void;
}

export function MarkerShortcuts({ entry, onWindPress }: MarkerShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row isWrapping>
      <Button
        variant="secondary"
        icon="weather-windy"
        label={t('weather.wind')}
        onPress={onWindPress}
        style={styles.button}
      />
      {entry.type === 'plannedActivity' ? (
        <Button
          icon="clipboard-text-clock-outline"
          label={t('planning.briefing')}
          onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
          style={styles.button}
        />
      ) : (
        <FollowUpButton entry={entry} style={styles.button} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
