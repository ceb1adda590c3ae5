import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useGroundAtPoint } from '../../hooks/grounds/useGroundAtPoint';
import type { Position } from '../../services/editor/entryForm';
import { AppText } from '../common/AppText';

const POOR_ACCURACY_METERS = 50;

/** "Veliki Gaber · GPS ±6 m" */
export function PositionSummary({ position }: { position: Position }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const ground = useGroundAtPoint(position);
  const { accuracyMeters } = position;
  const accuracyText =
    accuracyMeters !== undefined &&
    t('entries.accuracy', { distance: formatDistance(accuracyMeters) }).replace(/ /g, '\u00a0');
  const isPoor = (accuracyMeters ?? 0) > POOR_ACCURACY_METERS;
  return (
    <AppText variant="label" color={isPoor ? 'statusWarning' : 'statusOpen'}>
      {[ground?.name, accuracyText].filter(Boolean).join(' · ') || t('editor.location.selected')}
    </AppText>
  );
}
