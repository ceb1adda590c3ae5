import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polygon, Polyline } from 'react-native-maps';
import type { MapCircle, MapPolygon, MapPolyline } from '../../map';
import { convertToLatLng } from './nativeGeometry';

const Z_INDEXES = { polygon: 1, raisedPolygon: 2, circle: 3, polyline: 4 };

// No shape is tappable: a tappable shape consumes the press, and iOS omits its coordinate.

export const NativePolygon = memo(({ polygon }: { polygon: MapPolygon }) => (
  <Polygon
    coordinates={polygon.outerRing.map(convertToLatLng)}
    holes={polygon.holes.map(hole => hole.map(convertToLatLng))}
    strokeColor={polygon.strokeColor}
    strokeWidth={polygon.strokeWidth}
    fillColor={polygon.fillColor}
    tappable={false}
    zIndex={polygon.isRaised ? Z_INDEXES.raisedPolygon : Z_INDEXES.polygon}
  />
));

export const NativePolyline = memo(({ polyline }: { polyline: MapPolyline }) => (
  <Polyline
    coordinates={polyline.points.map(convertToLatLng)}
    strokeColor={polyline.strokeColor}
    strokeWidth={polyline.strokeWidth}
    tappable={false}
    zIndex={Z_INDEXES.polyline}
  />
));

export const NativeCircle = memo(({ circle }: { circle: MapCircle }) => (
  <Circle
    center={convertToLatLng(circle.center)}
    radius={circle.radiusMeters}
    strokeColor={circle.strokeColor}
    // Android takes this width in pixels, unlike those of the other shapes.
    strokeWidth={circle.strokeWidth * (Platform.OS === 'android' ? PixelRatio.get() : 1)}
    fillColor={circle.fillColor}
    zIndex={Z_INDEXES.circle}
  />
));
