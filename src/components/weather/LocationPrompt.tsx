import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeatherLocation } from '../../hooks/weather/useWeatherLocation';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { LoadingState } from '../common/LoadingState';
import { LocationFailureDialog } from '../location/LocationFailureDialog';

interface LocationPromptProps {
  location: WeatherLocation;
  onPickEntry(): void;
}

/** Takes the place of the forecast while there is no point to show it for. */
export function LocationPrompt({ location, onPickEntry }: LocationPromptProps): ReactElement {
  const { t } = useTranslation();
  const [isDenied, setIsDenied] = useState(false);
  const { failure } = location;
  if (location.isLoading) {
    return <LoadingState />;
  }
  return (
    <Card>
      <AppText role="heading" variant="header">
        {t('weather.location.title')}
      </AppText>
      <AppText color="secondaryText">{t('weather.location.prompt')}</AppText>
      {!failure && (
        <Banner tone="info" icon="crosshairs-gps" message={t('weather.location.searching')} />
      )}
      {failure && failure !== 'permissionDenied' && (
        <Banner
          title={t(`location.failures.${failure}.title`)}
          message={t(`location.failures.${failure}.message`)}
        />
      )}
      {failure === 'permissionDenied' && (
        <Button
          icon="crosshairs-gps"
          label={t('weather.location.usePosition')}
          onPress={async () => setIsDenied(!(await location.selectPosition()))}
        />
      )}
      <Button
        variant="secondary"
        icon="map-marker-outline"
        label={t('weather.location.pickEntry')}
        onPress={onPickEntry}
      />
      <Button
        variant="secondary"
        icon="map-outline"
        label={t('weather.location.useMapCenter')}
        onPress={location.selectMapCenter}
      />
      {isDenied && (
        <LocationFailureDialog failure="permissionDenied" onClose={() => setIsDenied(false)} />
      )}
    </Card>
  );
}
