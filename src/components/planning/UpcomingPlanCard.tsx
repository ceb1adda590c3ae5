import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { capitalizeFirstLetter } from '../../services/common/formatters';
import { formatSchedule } from '../../services/planning/planSchedule';
import { spacing } from '../../theme';
import type { Entry } from '../../types/entry';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { CountdownBadge } from './CountdownBadge';

export function UpcomingPlanCard({ plan }: { plan: Entry }): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  return (
    <Card
      edgeColor="accent"
      onPress={() => navigation.navigate('EntryDetail', { entryId: plan.id })}
      style={styles.card}
    >
      <Row>
        <AppText variant="title" numberOfLines={2} style={styles.title}>
          {plan.title}
        </AppText>
        <CountdownBadge plan={plan} />
      </Row>
      <AppText variant="caption" color="headingText" isTabular>
        {capitalizeFirstLetter(formatSchedule(plan, formatters))}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  title: { flex: 1 },
});
