import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/common/useNow';
import { useWeather } from '../../hooks/weather/useWeather';
import { getPlanSteps, isWithinForecastRange } from '../../services/planning/planForecast';
import type { Entry } from '../../types/entry';
import { AppText } from '../common/AppText';
import { DataAge } from '../weather/DataAge';
import { ForecastBanner } from '../weather/ForecastBanner';
import { ForecastHours } from '../weather/ForecastHours';
import { ForecastFallback } from './ForecastFallback';

export function PlanForecast({ plan }: { plan: Entry }): ReactElement {
  const { t } = useTranslation();
  const isInRange = isWithinForecastRange(plan, useToday());
  const weather = useWeather(isInRange ? plan : null);
  const { forecast } = weather;
  if (isInRange && !forecast) {
    return <ForecastFallback weather={weather} />;
  }
  const steps = getPlanSteps(forecast?.steps ?? [], plan);
  return (
    <>
      <ForecastBanner weather={weather} />
      {steps.length > 0 ? (
        <>
          <ForecastHours steps={steps} />
          <AppText variant="caption" color="hintText">
            {`${t('weather.windLegend')} ${t('weather.credits.forecast')}.`}
          </AppText>
        </>
      ) : (
        <AppText color="secondaryText">{t('planning.forecastOutOfRange')}</AppText>
      )}
      {forecast && <DataAge forecast={forecast} />}
    </>
  );
}
