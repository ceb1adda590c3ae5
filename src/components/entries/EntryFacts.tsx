import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntryFormatContext } from '../../hooks/entries/useEntryFormatContext';
import { getEntryFacts } from '../../services/entries/formatEntry';
import { colors, spacing } from '../../theme';
import type { Entry } from '../../types/entry';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

/** Species, optional details and description. Empty when the entry has none of them. */
export function EntryFacts({ entry }: { entry: Entry }): ReactElement | null {
  const facts = getEntryFacts(entry, useEntryFormatContext());
  const description = entry.description.trim();
  if (facts.length === 0 && !description) {
    return null;
  }
  return (
    <View style={styles.facts}>
      {facts.map(({ label, value }) => (
        <Row key={label} accessible gap="md">
          <AppText variant="caption" color="hintText" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" style={styles.value}>
            {value}
          </AppText>
        </Row>
      ))}
      {!!description && (
        <AppText selectable color="secondaryText">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
