import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../context/SettingsContext';
import { useEntryFormatContext } from '../../hooks/entries/useEntryFormatContext';
import { formatDisplayedCoordinates } from '../../services/coordinates/formatCoordinates';
import { formatEntrySummary, formatEntryTime } from '../../services/entries/formatEntry';
import type { Entry } from '../../types/entry';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { EntryTypeBadge } from './EntryTypeBadge';

interface EntryCardProps {
  entry: Entry;
  onPress(entry: Entry): void;
}

export function EntryCard({ entry, onPress }: EntryCardProps): ReactElement {
  const formatContext = useEntryFormatContext();
  const { coordinateFormat } = useSettings().settings;
  return (
    <Card onPress={() => onPress(entry)}>
      <Row gap="md">
        <EntryTypeBadge type={entry.type} facilityKind={entry.facilityKind} size={44} />
        <View style={styles.text}>
          <AppText variant="title" numberOfLines={2}>
            {entry.title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatEntrySummary(entry, formatContext)}
          </AppText>
          <AppText variant="caption" color="headingText" isTabular>
            {formatEntryTime(entry, formatContext.formatters)}
          </AppText>
          <AppText variant="caption" color="hintText" isTabular>
            {formatDisplayedCoordinates(entry, coordinateFormat)}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
