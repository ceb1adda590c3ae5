import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useSettings } from '../../context/SettingsContext';
import { useSnackbar } from '../../context/SnackbarContext';
import {
  formatCoordinates,
  formatDisplayedCoordinates,
} from '../../services/coordinates/formatCoordinates';
import { spacing } from '../../theme';
import { COORDINATE_FORMATS, type CoordinateFormat, type GeoPoint } from '../../types/geo';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface CoordinateRowProps {
  point: GeoPoint;
  format: CoordinateFormat;
}

function CoordinateRow({ point, format }: CoordinateRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const showSnackbar = useSnackbar();
  const text = formatCoordinates(point, format);
  if (text === null) {
    return null;
  }
  const formatName = t(`location.formats.${format}`);
  const displayedText = formatDisplayedCoordinates(point, format);
  return (
    <Touchable
      aria-label={t('location.copy', { formatName, text: displayedText })}
      onPress={() => {
        clipboard.setText(text);
        showSnackbar({ message: t('common.copied') });
      }}
      style={styles.row}
    >
      <AppText variant="caption" color="hintText" style={styles.formatName}>
        {formatName}
      </AppText>
      <AppText
        variant="label"
        isTabular
        numberOfLines={format === 'mapLink' ? 1 : undefined}
        style={styles.value}
      >
        {displayedText}
      </AppText>
      <Icon name="content-copy" size={20} color="accent" />
    </Touchable>
  );
}

/** The WGS84, D48/GK and map-link forms, the preferred one first. Pressing a row copies it. */
export function CoordinateReadout({ point }: { point: GeoPoint }): ReactElement {
  const { coordinateFormat } = useSettings().settings;
  return (
    <View>
      {[...new Set([coordinateFormat, ...COORDINATE_FORMATS])].map(format => (
        <CoordinateRow key={format} point={point} format={format} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  formatName: { minWidth: 62 },
  value: { flex: 1 },
});
