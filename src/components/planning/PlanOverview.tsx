import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useGroundAtPoint } from '../../hooks/grounds/useGroundAtPoint';
import { capitalizeFirstLetter } from '../../services/common/formatters';
import { formatEntryTime } from '../../services/entries/formatEntry';
import { formatGround } from '../../services/planning/invitation';
import type { Entry } from '../../types/entry';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { EntryFacts } from '../entries/EntryFacts';
import { CountdownBadge } from './CountdownBadge';

export function PlanOverview({ plan }: { plan: Entry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const ground = useGroundAtPoint(plan);
  return (
    <Card>
      <View style={styles.heading}>
        <Row isWrapping style={styles.weekday}>
          <AppText variant="header" color="headingText">
            {capitalizeFirstLetter(formatters.formatDatePattern(plan.occurredAt, 'EEEE'))}
          </AppText>
          <CountdownBadge plan={plan} />
        </Row>
        <AppText variant="title" isTabular>
          {formatEntryTime(plan, formatters)}
        </AppText>
        {ground !== undefined && (
          <AppText variant="caption" color={ground ? 'statusOpen' : 'statusWarning'}>
            {ground ? formatGround(ground, t) : t('planning.noGround')}
          </AppText>
        )}
      </View>
      <EntryFacts entry={plan} />
      {!!plan.groupCode && (
        <Button
          variant="secondary"
          icon="account-group-outline"
          label={t('planning.openGroup')}
          onPress={() => navigation.navigate('Group', { code: plan.groupCode })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  weekday: { justifyContent: 'space-between' },
});
