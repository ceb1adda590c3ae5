import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LocationState } from '../../hooks/location/useLocationFix';
import { colors, radii } from '../../theme';
import type { GeoPoint } from '../../types/geo';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';

interface NewEntryButtonProps {
  center: GeoPoint;
  location: LocationState;
  isFixVisible: boolean;
}

/** Starts an entry at a visible fix or, without the permission, at the map centre. Otherwise it asks. */
export function NewEntryButton({
  center,
  location: { fix, failure },
  isFixVisible,
}: NewEntryButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  // An editor that receives no position waits for the GPS.
  const fixPreset = fix ? { lat: fix.lat, lon: fix.lon, accuracyMeters: fix.accuracyMeters } : {};
  const isUnambiguous = isFixVisible || failure === 'permissionDenied';

  function openEditor(usesGps: boolean): void {
    setIsAsking(false);
    navigation.navigate('EntryEditor', { preset: usesGps ? fixPreset : center });
  }

  return (
    <>
      <IconButton
        icon="plus"
        iconSize={32}
        color="textOnBright"
        label={t('map.newEntry.label')}
        onPress={() => (isUnambiguous ? openEditor(isFixVisible) : setIsAsking(true))}
        style={styles.button}
      />
      {isAsking && (
        <Sheet
          title={t('map.newEntry.question')}
          subtitle={t(fix ? 'map.newEntry.fixOffScreen' : 'map.newEntry.noFix')}
          onClose={() => setIsAsking(false)}
        >
          <Button
            icon="crosshairs-gps"
            label={t('map.newEntry.atUser')}
            onPress={() => openEditor(true)}
          />
          <Button
            variant="secondary"
            icon="image-filter-center-focus"
            label={t('map.newEntry.atCenter')}
            onPress={() => openEditor(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    width: 64,
    height: 64,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.screenBackground,
    backgroundColor: colors.accent,
  },
});
