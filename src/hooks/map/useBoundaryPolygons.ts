import { useMemo } from 'react';
import type { MapPolygon, MapViewport } from '../../platform/map';
import type { MapLayers } from '../../services/map/mapLayers';
import { boundaryStyles } from '../../theme/mapStyles';
import type { BoundaryPolygon, BoundaryShape } from '../../types/ground';
import { useGroundShapes } from '../grounds/useGroundShapes';

/** Memoizes by shape: a polygon that keeps its identity is not rendered again after a pan. */
function createPolygonBuilder(
  style: Omit<MapPolygon, keyof BoundaryPolygon>,
  idPrefix: string,
): (shape: BoundaryShape) => MapPolygon[] {
  const polygonsByShape = new WeakMap<BoundaryShape, MapPolygon[]>();
  return shape => {
    const polygons =
      polygonsByShape.get(shape) ??
      shape.polygons.map(polygon => ({ ...polygon, ...style, id: `${idPrefix}:${polygon.id}` }));
    polygonsByShape.set(shape, polygons);
    return polygons;
  };
}

/** The highlighted ground is drawn even without `showsBoundaries`. */
export function useBoundaryPolygons(
  viewport: MapViewport | null,
  { showsBoundaries, tileLayerIds }: MapLayers,
  highlightedGroundCode: string | undefined,
): MapPolygon[] {
  const shapes = useGroundShapes(showsBoundaries || highlightedGroundCode ? viewport : null);
  const styles = tileLayerIds.length > 0 ? boundaryStyles.overTiles : boundaryStyles.overBaseMap;
  const [buildRegularPolygons, buildHighlightedPolygons] = useMemo(
    () => [
      createPolygonBuilder(styles.regular, 'boundary'),
      createPolygonBuilder({ ...styles.highlighted, isRaised: true }, 'highlighted'),
    ],
    [styles],
  );
  return shapes.flatMap(shape => {
    if (shape.kind === 'ground' && shape.code === highlightedGroundCode) {
      return buildHighlightedPolygons(shape);
    }
    return showsBoundaries ? buildRegularPolygons(shape) : [];
  });
}
