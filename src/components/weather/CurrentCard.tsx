import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { WeatherState } from '../../hooks/weather/useWeather';
import type { WeatherLocation } from '../../hooks/weather/useWeatherLocation';
import { spacing } from '../../theme';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { LoadingState } from '../common/LoadingState';
import { Row } from '../common/Row';
import { CurrentConditions } from './CurrentConditions';
import { DataAge } from './DataAge';
import { LocationButton } from './LocationButton';

interface CurrentCardProps {
  location: WeatherLocation;
  weather: WeatherState;
  onLocationPress(): void;
  onRefresh(): void;
}

export function CurrentCard({
  location,
  weather: { forecast, isLoading, failure },
  onLocationPress,
  onRefresh,
}: CurrentCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row style={styles.heading}>
        <LocationButton location={location} onPress={onLocationPress} />
        <IconButton
          icon="refresh"
          color="hintText"
          label={t('weather.refresh')}
          isDisabled={isLoading}
          onPress={onRefresh}
        />
      </Row>
      {forecast && <CurrentConditions step={forecast.steps[0]} />}
      {forecast && <DataAge forecast={forecast} />}
      {!forecast && isLoading && <LoadingState />}
      {!forecast && !isLoading && (
        <EmptyState
          icon="cloud-off-outline"
          title={t('weather.unavailable')}
          message={t(`weather.unavailableHints.${failure ?? 'requestFailed'}`)}
          action={{ label: t('common.retry'), variant: 'secondary', onPress: onRefresh }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
});
