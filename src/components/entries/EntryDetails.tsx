import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useGroundAtPoint } from '../../hooks/grounds/useGroundAtPoint';
import { formatEntryTime, joinTextParts } from '../../services/entries/formatEntry';
import { spacing } from '../../theme';
import type { Entry } from '../../types/entry';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { CoordinateReadout } from '../location/CoordinateReadout';
import { EntryMediaStrip } from '../media/EntryMediaStrip';
import { EntryFacts } from './EntryFacts';

/** The body of the entry screen and the marker sheet. The container shows the title and type. */
export function EntryDetails({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const ground = useGroundAtPoint(entry);
  const locationText = joinTextParts([
    ground?.name,
    ground?.groundCode,
    entry.accuracyMeters !== undefined &&
      t('entries.accuracy', { distance: formatters.formatDistance(entry.accuracyMeters) }),
  ]);
  return (
    <View style={styles.details}>
      <View>
        <Row isWrapping gap="xs" style={styles.heading}>
          <AppText variant="label" isTabular style={styles.headingText}>
            {formatEntryTime(entry, formatters)}
          </AppText>
          {!!locationText && (
            <AppText variant="caption" color="statusOpen" style={styles.headingText}>
              {locationText}
            </AppText>
          )}
        </Row>
        <CoordinateReadout point={entry} />
      </View>
      <EntryFacts entry={entry} />
      <EntryMediaStrip entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  heading: { justifyContent: 'space-between' },
  headingText: { flexShrink: 1 },
});
