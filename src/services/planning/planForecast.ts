import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getRemainingSteps, type ForecastStep } from '../../../contracts/weather';
import { getPlanEnd, type PlanSchedule } from './planSchedule';

const MAX_FORECAST_DAY_COUNT = 10;

/** False when no forecast can include the start of `plan`, so that none needs to be requested. */
export function isWithinForecastRange(plan: PlanSchedule, now: Date): boolean {
  return differenceInCalendarDays(plan.occurredAt, now) <= MAX_FORECAST_DAY_COUNT;
}

/** The steps from the one that contains the start of `plan` to the one that contains its end. */
export function getPlanSteps(steps: readonly ForecastStep[], plan: PlanSchedule): ForecastStep[] {
  const endTimeMs = getPlanEnd(plan).getTime();
  return getRemainingSteps(steps, Date.parse(plan.occurredAt)).filter(
    step => Date.parse(step.time) <= endTimeMs,
  );
}
