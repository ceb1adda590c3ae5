import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/common/useNow';
import { formatCountdown, getPlanPhase } from '../../services/planning/planSchedule';
import type { Entry } from '../../types/entry';
import { Badge } from '../common/Badge';

/** Never green, which could be read as an open season. */
export function CountdownBadge({ plan }: { plan: Entry }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const phase = getPlanPhase(plan, now);
  return (
    <Badge
      label={formatCountdown(plan, now, t)}
      color={phase === 'ended' ? 'hintText' : 'accent'}
      isFilled={phase === 'started'}
    />
  );
}
