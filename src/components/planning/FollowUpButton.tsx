import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/common/useNow';
import { buildPlanPreset, buildResultPreset } from '../../services/planning/planPresets';
import { getPlanPhase } from '../../services/planning/planSchedule';
import type { Entry } from '../../types/entry';
import { Button, type ButtonProps } from '../common/Button';

interface FollowUpButtonProps extends Pick<ButtonProps, 'style'> {
  entry: Entry;
}

/** Starts a plan from a facility, or a harvest from a plan. Empty for the other types. */
export function FollowUpButton({ entry, style }: FollowUpButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  if (entry.type === 'facility') {
    return (
      <Button
        icon="calendar-plus"
        label={t('planning.planHunt')}
        onPress={() =>
          navigation.navigate('EntryEditor', { preset: buildPlanPreset(entry, now, t) })
        }
        style={style}
      />
    );
  }
  return entry.type === 'plannedActivity' ? (
    <Button
      variant={getPlanPhase(entry, now) === 'upcoming' ? 'secondary' : 'primary'}
      icon="target"
      label={t('planning.recordResult')}
      onPress={() => navigation.navigate('EntryEditor', { preset: buildResultPreset(entry, now) })}
      style={style}
    />
  ) : null;
}
