import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RadarLayer } from '../../../contracts/radar';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNow } from '../../hooks/common/useNow';
import { useRadarPlayback } from '../../hooks/radar/useRadarPlayback';
import type { RadarLoop } from '../../services/radar/radarStorage';
import { colors, radii, spacing } from '../../theme';
import type { GeoPoint } from '../../types/geo';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Slider } from '../common/Slider';
import { RadarLegend } from './RadarLegend';
import { RadarMap } from './RadarMap';

const MAX_CURRENT_AGE_MS = 20 * 60_000;
/** A loop spans about two hours, in which whole hours would understate the age by up to a half. */
const MAX_AGE_IN_MINUTES = 180;

interface RadarPlayerProps {
  layer: RadarLayer;
  loop: RadarLoop;
  point: GeoPoint | null;
  isInViewport: boolean;
}

export function RadarPlayer({
  layer,
  loop: { frames, isSample },
  point,
  isInViewport,
}: RadarPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDateTime, formatTime } = useFormatters();
  const now = useNow();
  const { frameIndex, isPlaying, setIsPlaying, selectFrame } = useRadarPlayback(
    frames,
    isInViewport,
  );
  const lastIndex = frames.length - 1;
  const [frameAgeMs, loopAgeMs] = [frameIndex, lastIndex].map(
    index => now.getTime() - Date.parse(frames[index].time),
  );
  const { time } = frames[frameIndex];
  const timeText = isSameDay(time, now) ? formatTime(time) : formatDateTime(time);

  function formatFrameAge(ageMs: number): string {
    const count = Math.floor(ageMs / 60_000);
    return count >= 60 && count < MAX_AGE_IN_MINUTES
      ? t('common.minutesAgo', { count })
      : formatAge(ageMs);
  }

  return (
    <>
      {loopAgeMs > MAX_CURRENT_AGE_MS && (
        <Banner
          icon="clock-alert-outline"
          message={t('radar.outdated', { age: formatFrameAge(loopAgeMs) })}
        />
      )}
      <Card style={styles.card}>
        <Row style={styles.heading}>
          <AppText variant="title" isTabular>
            {timeText}
          </AppText>
          <AppText
            variant="caption"
            color={frameAgeMs > MAX_CURRENT_AGE_MS ? 'statusWarning' : 'hintText'}
            style={styles.age}
          >
            {formatFrameAge(frameAgeMs)}
          </AppText>
          {isSample && <Badge label={t('radar.sample')} color="statusWarning" />}
        </Row>
        <RadarMap
          label={t(`radar.images.${layer}`, { time: timeText })}
          frames={frames}
          frameIndex={frameIndex}
          point={point}
        />
        <Row gap="xs" style={styles.controls}>
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'radar.pause' : 'radar.play')}
            color="accent"
            iconSize={32}
            onPress={() => setIsPlaying(!isPlaying)}
            style={styles.playButton}
          />
          <Slider
            label={t('radar.time')}
            decrementLabel={t('radar.previousFrame')}
            incrementLabel={t('radar.nextFrame')}
            value={frameIndex}
            maxValue={lastIndex}
            valueText={timeText}
            onChange={selectFrame}
            onSlidingStart={() => setIsPlaying(false)}
          />
        </Row>
        <RadarLegend layer={layer} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  heading: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  age: { flex: 1 },
  controls: { padding: spacing.sm, paddingRight: 0 },
  playButton: { borderRadius: radii.round, backgroundColor: colors.inputBackground },
});
