import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type MarkerPressEvent } from 'react-native-maps';
import {
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  type MapTileLayer,
  type MapViewport,
  type MapViewProps,
} from '../../map';
import { DARK_MAP_STYLE } from './darkMapStyle';
import { convertToGeoPoint, convertToNativeCamera } from './nativeGeometry';
import { NativeMarker } from './NativeMarker';
import { NativeCircle, NativePolygon, NativePolyline } from './NativeShapes';
import { NativeTileLayer } from './NativeTileLayer';

const CAMERA_ANIMATION = { duration: 300 };

/** Resolves to null until the native map is ready and laid out. */
async function readViewport(map: MapView): Promise<MapViewport | null> {
  // Before that, Android rejects getCamera but crashes in getMapBoundaries, so the order matters.
  const camera = await map.getCamera().catch(() => null);
  const corners = camera && (await map.getMapBoundaries().catch(() => null));
  if (!camera?.zoom || !corners || corners.northEast.latitude <= corners.southWest.latitude) {
    return null;
  }
  const { latitude: south, longitude: west } = corners.southWest;
  const { latitude: north, longitude: east } = corners.northEast;
  return {
    center: convertToGeoPoint(camera.center),
    zoom: camera.zoom,
    bounds: { south, west, north, east },
  };
}

/** iOS cannot enlarge tiles, so there the camera stops where the tile layers would disappear. */
function getMaxZoom(tileLayers: readonly MapTileLayer[]): number {
  return Platform.OS === 'ios' && tileLayers.length > 0
    ? Math.max(...tileLayers.map(layer => layer.maxNativeZoom))
    : MAX_MAP_ZOOM;
}

export function NativeMapView({ ref, ...props }: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => convertToNativeCamera(props.initialCamera));

  useImperativeHandle(ref, () => ({
    moveCamera: camera =>
      mapRef.current?.animateCamera(convertToNativeCamera(camera), CAMERA_ANIMATION),
  }));

  async function reportViewport(): Promise<void> {
    const viewport = mapRef.current && (await readViewport(mapRef.current));
    if (viewport) {
      props.onViewportChange(viewport);
    }
  }

  function handleMarkerPress({ nativeEvent }: MarkerPressEvent): void {
    const marker = props.markers.find(({ id }) => id === nativeEvent.id);
    if (marker?.onPress) {
      marker.onPress();
    } else if (marker) {
      props.onPress(marker.position);
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={props.label}
      style={StyleSheet.absoluteFill}
      customMapStyle={DARK_MAP_STYLE}
      initialCamera={initialCamera}
      minZoomLevel={MIN_MAP_ZOOM}
      maxZoomLevel={getMaxZoom(props.tileLayers)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={reportViewport}
      onLayout={reportViewport}
      onRegionChangeComplete={reportViewport}
      onPress={event => props.onPress(convertToGeoPoint(event.nativeEvent.coordinate))}
      onPoiClick={event => props.onPress(convertToGeoPoint(event.nativeEvent.coordinate))}
      onLongPress={event => props.onLongPress(convertToGeoPoint(event.nativeEvent.coordinate))}
      onMarkerPress={handleMarkerPress}
    >
      {props.tileLayers.map((layer, layerIndex) => (
        <NativeTileLayer key={layer.id} layer={layer} layerIndex={layerIndex} />
      ))}
      {props.polygons.map(polygon => (
        <NativePolygon key={polygon.id} polygon={polygon} />
      ))}
      {props.circles.map(circle => (
        <NativeCircle key={circle.id} circle={circle} />
      ))}
      {props.polylines.map(polyline => (
        <NativePolyline key={polyline.id} polyline={polyline} />
      ))}
      {props.markers.map(marker => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
