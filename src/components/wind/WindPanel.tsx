import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWeatherFormatters } from '../../hooks/weather/useWeatherFormatters';
import type { WindForecast } from '../../hooks/wind/useWindForecast';
import { capitalizeFirstLetter } from '../../services/common/formatters';
import { joinTextParts } from '../../services/entries/formatEntry';
import { getDownwind } from '../../services/wind/downwindArea';
import { TIMELINE_HOUR_COUNT } from '../../services/wind/windTimeline';
import { SheetPanel } from '../common/SheetPanel';
import { Slider } from '../common/Slider';
import { DaylightScale } from './DaylightScale';
import { WindNotes } from './WindNotes';

export function WindPanel({
  wind,
  onClose,
}: {
  wind: WindForecast;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatCompassPoint, formatDatePattern, formatQuantity } = useWeatherFormatters();
  const { entry, weather, startTime, hourIndex, selectedTime, step, selectHour } = wind;
  const downwind = getDownwind(step);
  const origin =
    downwind.kind === 'sector' ? formatCompassPoint(downwind.bearingDegrees - 180) : '';
  const title = joinTextParts([
    capitalizeFirstLetter(formatDatePattern(selectedTime, 'EEE HH:mm')),
    step && `${origin} ${formatQuantity(step.windSpeedMps, 'm/s')}`.trim(),
  ]);
  return (
    <SheetPanel
      title={title}
      subtitle={t('planning.wind.subtitle', { title: entry.title })}
      onClose={onClose}
      footer={
        weather.forecast && (
          <View>
            <Slider
              label={t('planning.wind.slider')}
              decrementLabel={t('planning.wind.previousHour')}
              incrementLabel={t('planning.wind.nextHour')}
              value={hourIndex}
              maxValue={TIMELINE_HOUR_COUNT}
              valueText={title}
              onChange={selectHour}
            />
            <DaylightScale startTime={startTime} point={entry} />
          </View>
        )
      }
    >
      <WindNotes {...wind} />
    </SheetPanel>
  );
}
