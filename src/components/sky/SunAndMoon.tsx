import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { formatIsoDate } from '../../services/common/isoDate';
import { getSkyDay } from '../../services/sky/skyDay';
import { MISSING_VALUE } from '../../services/weather/weatherFormatters';
import { spacing } from '../../theme';
import type { GeoPoint } from '../../types/geo';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { MetricTile } from '../weather/MetricTile';
import { MoonDisc } from './MoonDisc';

const SUN_EVENTS = ['civilDawn', 'sunrise', 'sunset', 'civilDusk'] as const;
const MOON_EVENTS = ['moonrise', 'moonset'] as const;

/** The four sun times above the moon, for the local day of `date`. */
export function SunAndMoon({
  date,
  point: { lat, lon },
}: {
  date: Date;
  point: GeoPoint;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isoDate = formatIsoDate(date);
  const skyDay = useMemo(() => getSkyDay(isoDate, { lat, lon }), [isoDate, lat, lon]);
  const formatEvent = (instant: Date | null): string =>
    instant ? formatTime(instant) : MISSING_VALUE;
  return (
    <View style={styles.container}>
      <Row gap="xs" isWrapping>
        {SUN_EVENTS.map(event => (
          <MetricTile
            key={event}
            label={t(`sky.events.${event}`)}
            value={formatEvent(skyDay[event])}
            isHighlighted={event === 'sunrise' || event === 'sunset'}
          />
        ))}
      </Row>
      <Row gap="md">
        <MoonDisc skyDay={skyDay} />
        <View style={styles.moonText}>
          <View style={styles.line}>
            <AppText variant="title">{t(`sky.phases.${skyDay.moonPhase}`)}</AppText>
            <AppText variant="caption" color="hintText">
              {t('sky.illumination', { percent: Math.round(skyDay.moonIllumination * 100) })}
            </AppText>
          </View>
          <View style={styles.line}>
            {MOON_EVENTS.map(event => (
              <AppText key={event} variant="caption" color="secondaryText" isTabular>
                {`${t(`sky.events.${event}`)} ${formatEvent(skyDay[event])}`}
              </AppText>
            ))}
          </View>
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  moonText: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
});
