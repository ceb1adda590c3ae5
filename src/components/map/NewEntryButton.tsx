import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';
import type { GeoPoint, LocationFix } from '../../types/geo';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';

interface NewEntryButtonProps {
  center: GeoPoint;
  fix: LocationFix | null;
  isFixVisible: boolean;
}

/** Starts an entry at the fix or, without one, at the map centre. Asks when the fix is off screen. */
export function NewEntryButton({ center, fix, isFixVisible }: NewEntryButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  function openEditor(sourceFix: LocationFix | null): void {
    setIsAsking(false);
    navigation.navigate('EntryEditor', {
      preset: sourceFix
        ? { lat: sourceFix.lat, lon: sourceFix.lon, accuracyMeters: sourceFix.accuracyMeters }
        : center,
    });
  }

  return (
    <>
      <IconButton
        icon="plus"
        iconSize={32}
        color="textOnBright"
        label={t('map.newEntry.label')}
        onPress={() => (fix && !isFixVisible ? setIsAsking(true) : openEditor(fix))}
        style={styles.button}
      />
      {isAsking && (
        <Sheet
          title={t('map.newEntry.question')}
          subtitle={t('map.newEntry.message')}
          onClose={() => setIsAsking(false)}
        >
          <Button
            icon="crosshairs-gps"
            label={t('map.newEntry.atUser')}
            isDisabled={!fix}
            onPress={() => openEditor(fix)}
          />
          <Button
            variant="secondary"
            icon="image-filter-center-focus"
            label={t('map.newEntry.atCenter')}
            onPress={() => openEditor(null)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 64,
    height: 64,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.screenBackground,
    backgroundColor: colors.accent,
  },
});
