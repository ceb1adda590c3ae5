import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMapController } from '../../hooks/map/useMapController';
import { GROUND_ZOOM } from '../../services/map/mapCamera';
import { colors, spacing } from '../../theme';
import type { GeoPoint } from '../../types/geo';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { GroundMap } from '../map/GroundMap';

const INITIAL_ZOOM = 16;

interface PositionPickerSheetProps {
  /** Without it, the map starts from the camera of the Map tab. */
  initialPoint: GeoPoint | null;
  onSelect(point: GeoPoint): void;
  onClose(): void;
}

export function PositionPickerSheet({
  initialPoint,
  onSelect,
  onClose,
}: PositionPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const controller = useMapController();
  const { viewport, camera } = controller;
  const point = viewport && viewport.zoom >= GROUND_ZOOM ? viewport.center : null;

  return (
    <Sheet
      title={t('editor.fields.location')}
      subtitle={t('editor.location.pickHint')}
      hasOwnScroll
      onClose={onClose}
      footer={
        <Button
          label={t(viewport && !point ? 'editor.location.zoomIn' : 'editor.location.usePoint')}
          isDisabled={!point}
          onPress={() => point && onSelect(point)}
        />
      }
    >
      <View style={styles.map}>
        <GroundMap
          controller={controller}
          initialCamera={initialPoint ? { center: initialPoint, zoom: INITIAL_ZOOM } : undefined}
          hasCrosshair
          onPress={camera.showPoint}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    marginHorizontal: -spacing.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
});
