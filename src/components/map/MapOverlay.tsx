import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapController } from '../../hooks/map/useMapController';
import { spacing } from '../../theme';
import { SnackbarOutlet } from '../common/SnackbarOutlet';
import { LayerSheet } from './LayerSheet';
import { LocateButton } from './LocateButton';
import { MapButton } from './MapButton';
import { MapCredits } from './MapCredits';
import { PositionLabel } from './PositionLabel';

/** Google's logo is in the bottom left corner, and its terms forbid covering it. */
const LOGO_SIZE = { width: 80, height: 30 };
/** A map that a panel has shortened keeps only the controls that fit. */
const MIN_MAP_HEIGHTS = {
  topButtons: 160,
  positionLabel: 190,
  mainAction: 240,
  zoomButtons: 310,
  labelBesideMarkers: 340,
};

export interface MapOverlayProps {
  controller: MapController;
  /** On a short map, the position label may then cover markers only to warn of a boundary. */
  hasMarkerPriority?: boolean;
  /** Further sections of the layer sheet. */
  layerSections?: ReactNode;
  /** A button in the bottom right corner. The snackbar is displayed above it. */
  mainAction?: ReactNode;
}

export function MapOverlay({
  controller,
  hasMarkerPriority = false,
  layerSections,
  mainAction,
}: MapOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { changeZoom } = controller.camera;
  const [isLayerSheetOpen, setIsLayerSheetOpen] = useState(false);
  const [mapHeight, setMapHeight] = useState(Infinity);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.overlay]}
      onLayout={event => setMapHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.row, styles.topRow]}>
        <View style={styles.label}>
          {mapHeight >= MIN_MAP_HEIGHTS.positionLabel && (
            <PositionLabel
              {...controller.location}
              showsOnlyBoundaryWarning={
                hasMarkerPriority && mapHeight < MIN_MAP_HEIGHTS.labelBesideMarkers
              }
            />
          )}
        </View>
        {mapHeight >= MIN_MAP_HEIGHTS.topButtons && (
          <View style={styles.buttons}>
            <MapButton
              icon="layers-outline"
              label={t('map.layers.title')}
              onPress={() => setIsLayerSheetOpen(true)}
            />
            <LocateButton controller={controller} />
          </View>
        )}
      </View>
      <View style={[styles.row, styles.bottomRow]}>
        <View style={styles.buttons}>
          {mapHeight >= MIN_MAP_HEIGHTS.zoomButtons && (
            <>
              <MapButton
                icon="magnify-plus-outline"
                label={t('map.zoomIn')}
                onPress={() => changeZoom(1)}
              />
              <MapButton
                icon="magnify-minus-outline"
                label={t('map.zoomOut')}
                onPress={() => changeZoom(-1)}
              />
            </>
          )}
        </View>
        {mapHeight >= MIN_MAP_HEIGHTS.mainAction && mainAction && (
          <View style={styles.mainColumn}>
            <SnackbarOutlet />
            {mainAction}
          </View>
        )}
      </View>
      <View style={styles.credits}>
        <MapCredits />
      </View>
      {isLayerSheetOpen && (
        <LayerSheet viewport={controller.viewport} onClose={() => setIsLayerSheetOpen(false)}>
          {layerSections}
        </LayerSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  topRow: { flex: 1, alignItems: 'flex-start', paddingTop: spacing.md },
  bottomRow: { alignItems: 'flex-end', paddingBottom: spacing.xs },
  label: { flex: 1, pointerEvents: 'box-none' },
  mainColumn: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  buttons: { gap: spacing.sm },
  credits: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    minHeight: LOGO_SIZE.height,
    marginLeft: LOGO_SIZE.width,
    pointerEvents: 'none',
  },
});
