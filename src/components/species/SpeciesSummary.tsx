import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/common/useLanguage';
import type { SpeciesStatus } from '../../services/seasons/speciesStatus';
import { getSpeciesName } from '../../services/species/speciesLookup';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { SpeciesStatusBadge } from '../seasons/SpeciesStatusBadge';
import { SpeciesIcon } from './SpeciesIcon';

interface SpeciesSummaryProps {
  status: SpeciesStatus;
  isLarge?: boolean;
  hasBadge?: boolean;
}

/** Icon, name, Latin name and status badge. The badge moves below the names when space is short. */
export function SpeciesSummary({
  status,
  isLarge,
  hasBadge = true,
}: SpeciesSummaryProps): ReactElement {
  const language = useLanguage();
  return (
    <Row gap="md">
      <SpeciesIcon species={status.species} size={isLarge ? 96 : undefined} />
      <Row gap="xs" isWrapping={!isLarge} style={[styles.content, isLarge && styles.stacked]}>
        <View style={styles.names}>
          <AppText variant={isLarge ? 'header' : 'title'}>
            {getSpeciesName(status.species, language)}
          </AppText>
          <AppText variant="caption" color="hintText" style={styles.latin}>
            {status.species.latin}
          </AppText>
        </View>
        {hasBadge && <SpeciesStatusBadge status={status} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-between' },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  names: { flexShrink: 1 },
  latin: { fontStyle: 'italic' },
});
