import { Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useBoundaryPolygons } from '../../hooks/map/useBoundaryPolygons';
import { useInitialCamera } from '../../hooks/map/useInitialCamera';
import { useMapLayers } from '../../hooks/map/useMapLayers';
import { useTileLayers } from '../../hooks/offline/useTileLayers';
import type { MapCamera, MapViewProps } from '../../platform/map';
import { LoadingState } from '../common/LoadingState';
import { buildOwnPosition } from './buildOwnPosition';
import { Crosshair } from './Crosshair';
import { MapNotices } from './MapNotices';
import { MapOverlay, type MapOverlayProps } from './MapOverlay';

type MapContent = Pick<
  MapViewProps,
  'markers' | 'polygons' | 'polylines' | 'onPress' | 'onLongPress'
>;

interface GroundMapProps extends MapOverlayProps, Partial<MapContent> {
  /** Defaults to the last camera of the Map tab. */
  initialCamera?: MapCamera;
  highlightedGroundCode?: string;
  hasCrosshair?: boolean;
}

/** A map with the boundaries, tile layers, own position, controls and notices. It fills its parent. */
export function GroundMap({
  initialCamera: requestedCamera,
  highlightedGroundCode,
  hasCrosshair,
  markers = [],
  polygons = [],
  polylines = [],
  onPress,
  onLongPress,
  ...overlayProps
}: GroundMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { viewport, location, mapRef, onViewportChange } = overlayProps.controller;
  const storedCamera = useInitialCamera();
  const initialCamera = requestedCamera ?? storedCamera;
  const { layers, isLoaded } = useMapLayers();
  const boundaries = useBoundaryPolygons(viewport, layers, highlightedGroundCode);
  const tileLayers = useTileLayers(layers.tileLayerIds, viewport);
  const ownPosition = buildOwnPosition(location.fix, t('map.position.marker'));

  if (!initialCamera || !isLoaded) {
    return <LoadingState />;
  }
  return (
    <Suspense fallback={<LoadingState />}>
      <MapNotices />
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          label={t('map.label')}
          initialCamera={initialCamera}
          tileLayers={tileLayers}
          polygons={[...boundaries, ...polygons]}
          polylines={polylines}
          circles={ownPosition.circles}
          markers={[...ownPosition.markers, ...markers]}
          onViewportChange={onViewportChange}
          onPress={point => onPress?.(point)}
          onLongPress={point => onLongPress?.(point)}
        />
        {hasCrosshair && <Crosshair />}
        <MapOverlay {...overlayProps} />
      </View>
    </Suspense>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
