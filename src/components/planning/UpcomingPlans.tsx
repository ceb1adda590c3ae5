import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpcomingPlans } from '../../hooks/planning/useUpcomingPlans';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { UpcomingPlanCard } from './UpcomingPlanCard';

/** The next planned activities of all lists. Empty when there are none. */
export function UpcomingPlans(): ReactElement | null {
  const { t } = useTranslation();
  const { plans, hasMorePlans, showMorePlans } = useUpcomingPlans();
  if (plans.length === 0) {
    return null;
  }
  return (
    <Section title={t('planning.upcoming')}>
      {plans.map(plan => (
        <UpcomingPlanCard key={plan.id} plan={plan} />
      ))}
      {hasMorePlans && (
        <Button variant="text" label={t('planning.showMore')} onPress={showMorePlans} />
      )}
    </Section>
  );
}
