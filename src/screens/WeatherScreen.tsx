import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import type { RadarLayer } from '../../contracts/radar';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { RadarSection } from '../components/radar/RadarSection';
import { SkySection } from '../components/sky/SkySection';
import { CurrentCard } from '../components/weather/CurrentCard';
import { ForecastBanner } from '../components/weather/ForecastBanner';
import { ForecastSection } from '../components/weather/ForecastSection';
import { LocationPrompt } from '../components/weather/LocationPrompt';
import { LocationSheet } from '../components/weather/LocationSheet';
import { WeatherCredits } from '../components/weather/WeatherCredits';
import { useRadarLoop } from '../hooks/radar/useRadarLoop';
import { useViewportPresence } from '../hooks/radar/useViewportPresence';
import { useWeather } from '../hooks/weather/useWeather';
import { useWeatherLocation } from '../hooks/weather/useWeatherLocation';
import { colors, spacing } from '../theme';

export default function WeatherScreen(): ReactElement {
  const { t } = useTranslation();
  const [layer, setLayer] = useState<RadarLayer>('precipitation');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const location = useWeatherLocation();
  const { point } = location;
  const weather = useWeather(point);
  // Both layers are downloaded, so that either is available once the signal is lost.
  const radars = { precipitation: useRadarLoop('precipitation'), hail: useRadarLoop('hail') };
  const radar = radars[layer];
  const { isInViewport, onLayout, onScroll } = useViewportPresence();

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([weather.refreshWeather(), radar.refreshRadar()]);
    setIsRefreshing(false);
  }

  return (
    <Screen title={t('navigation.Weather')} navigationButton="menu">
      <ScrollContent
        onScroll={onScroll}
        scrollEventThrottle={100}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshData}
            tintColor={colors.headingText}
            colors={[colors.primary]}
          />
        }
      >
        <ForecastBanner weather={weather} />
        {point ? (
          <CurrentCard
            location={location}
            weather={weather}
            onLocationPress={() => setIsPickerOpen(true)}
            onRefresh={refreshData}
          />
        ) : (
          <LocationPrompt location={location} onPickEntry={() => setIsPickerOpen(true)} />
        )}
        {weather.forecast && <ForecastSection forecast={weather.forecast} />}
        {point && <SkySection point={point} />}
        <View onLayout={onLayout} style={styles.radarAndCredits}>
          <RadarSection
            layer={layer}
            onLayerChange={setLayer}
            radar={radar}
            point={point}
            isInViewport={isInViewport}
          />
          <WeatherCredits />
        </View>
      </ScrollContent>
      {isPickerOpen && <LocationSheet location={location} onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  radarAndCredits: { gap: spacing.lg },
});
