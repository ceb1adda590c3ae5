import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WeatherLocation } from '../../hooks/weather/useWeatherLocation';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { RadioRow } from '../common/RadioRow';
import { SearchField } from '../common/SearchField';
import { SectionTitle } from '../common/SectionTitle';
import { Sheet } from '../common/Sheet';
import { EntryList } from '../entries/EntryList';
import { LocationFailureDialog } from '../location/LocationFailureDialog';

interface LocationSheetProps {
  location: WeatherLocation;
  onClose(): void;
}

export function LocationSheet({ location, onClose }: LocationSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isDenied, setIsDenied] = useState(false);
  const query = useDeferredValue(text.trim());
  const header = (
    <View style={styles.header}>
      {!query && (
        <View>
          <RadioRow
            icon="crosshairs-gps"
            title={t('weather.location.sources.position')}
            isSelected={!!location.point && ['position', 'lastPosition'].includes(location.source)}
            onPress={async () =>
              (await location.selectPosition()) ? onClose() : setIsDenied(true)
            }
          />
          <RadioRow
            icon="map-outline"
            title={t('weather.location.sources.mapCenter')}
            isSelected={location.source === 'mapCenter'}
            onPress={() => location.selectMapCenter().then(onClose)}
          />
        </View>
      )}
      <SectionTitle title={t('weather.location.entries')} />
    </View>
  );
  return (
    <Sheet title={t('weather.location.title')} hasOwnScroll onClose={onClose}>
      <SearchField value={text} onChangeText={setText} placeholder={t('entries.search')} />
      <EntryList
        filter={{ query }}
        onEntryPress={entry => location.selectEntry(entry.id).then(onClose)}
        header={header}
        emptyState={
          <AppText color="hintText">
            {t(query ? 'weather.location.noMatch' : 'weather.location.noEntries')}
          </AppText>
        }
      />
      {isDenied && (
        <LocationFailureDialog failure="permissionDenied" onClose={() => setIsDenied(false)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
