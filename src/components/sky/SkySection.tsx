import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSeasonDate } from '../../hooks/seasons/useSeasonDate';
import type { GeoPoint } from '../../types/geo';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { SeasonDateChip } from '../seasons/SeasonDateChip';
import { SunAndMoon } from './SunAndMoon';

export function SkySection({ point }: { point: GeoPoint }): ReactElement {
  const { t } = useTranslation();
  const dateSelection = useSeasonDate();
  const { date, isToday, selectDate } = dateSelection;
  return (
    <Section title={t('sky.title')}>
      <Card>
        <Row style={styles.dateRow}>
          <IconButton
            icon="chevron-left"
            label={t('sky.previousDay')}
            onPress={() => selectDate(addDays(date, -1))}
          />
          <SeasonDateChip {...dateSelection} />
          <IconButton
            icon="chevron-right"
            label={t('sky.nextDay')}
            onPress={() => selectDate(addDays(date, 1))}
          />
        </Row>
        <SunAndMoon date={date} point={point} />
        {!isToday && (
          <Button variant="text" label={t('sky.backToToday')} onPress={() => selectDate(null)} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  dateRow: { justifyContent: 'space-between' },
});
