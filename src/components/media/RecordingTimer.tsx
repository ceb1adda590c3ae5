import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/common/useNow';
import { formatDuration } from '../../services/media/formatDuration';
import { MAX_VIDEO_DURATION_SEC } from '../../services/media/mediaFiles';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

const TICK_INTERVAL_MS = 250;

export function RecordingTimer({ startedAt }: { startedAt: Date | undefined }): ReactElement {
  const now = useNow(TICK_INTERVAL_MS);
  const elapsedSec = Math.floor((now.getTime() - (startedAt ?? now).getTime()) / 1000);
  const displayedSec = Math.min(Math.max(elapsedSec, 0), MAX_VIDEO_DURATION_SEC);
  return (
    <Row style={styles.timer}>
      <Icon name="circle" size={14} color={startedAt ? 'statusError' : 'outline'} />
      <AppText role="timer" variant="header" isTabular>
        {`${formatDuration(displayedSec)} / ${formatDuration(MAX_VIDEO_DURATION_SEC)}`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  timer: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.translucentBackground,
  },
});
