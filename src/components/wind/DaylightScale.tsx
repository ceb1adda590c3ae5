import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { getDaylightSpans } from '../../services/wind/windTimeline';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import type { GeoPoint } from '../../types/geo';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const MARK_WIDTH = 72;
/** The width of a step button of `Slider`, plus the radius of its thumb. */
const TRACK_INSET = MIN_TOUCH_SIZE + 14;
const EVENT_ICONS = { civilDawn: 'weather-sunset-up', civilDusk: 'weather-night' } as const;

function formatPercentage(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

/** A bar of day and night for the slider, with dawn above it and dusk below. */
export const DaylightScale = memo(
  ({ startTime, point }: { startTime: Date; point: GeoPoint }): ReactElement => {
    const { t } = useTranslation();
    const { formatDatePattern, formatTime } = useFormatters();
    const spans = getDaylightSpans(startTime, point);
    const marks = spans.flat().filter(({ fraction }) => fraction >= 0 && fraction <= 1);
    return (
      <View style={styles.scale}>
        <View style={styles.bar}>
          {spans.map(([dawn, dusk]) => (
            <View
              key={dawn.fraction}
              style={[
                styles.daylight,
                {
                  left: formatPercentage(dawn.fraction),
                  right: formatPercentage(1 - dusk.fraction),
                },
              ]}
            />
          ))}
        </View>
        {marks.map(({ event, time, fraction }) => (
          <View
            key={fraction}
            accessible
            role="img"
            aria-label={`${t(`sky.events.${event}`)}: ${formatDatePattern(time, 'EEEE HH:mm')}`}
            style={[styles.mark, styles[event], { left: formatPercentage(fraction) }]}
          >
            <Icon name={EVENT_ICONS[event]} size={16} color="headingText" />
            <AppText variant="small" color="secondaryText" isTabular maxFontSizeMultiplier={1.3}>
              {formatTime(time)}
            </AppText>
          </View>
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  scale: {
    justifyContent: 'center',
    height: 46,
    marginTop: -spacing.sm,
    marginHorizontal: TRACK_INSET,
    pointerEvents: 'none',
  },
  bar: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.screenBackground,
  },
  daylight: { position: 'absolute', height: '100%', backgroundColor: colors.headingText },
  mark: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    width: MARK_WIDTH,
    marginLeft: -MARK_WIDTH / 2,
  },
  civilDawn: { top: 0 },
  civilDusk: { bottom: 0 },
});
