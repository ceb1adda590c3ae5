import { useMemo } from 'react';
import type { MapPolygon, MapViewport } from '../../platform/map';
import type { MapLayers } from '../../services/map/mapLayers';
import { mapShapeStyles } from '../../theme/mapStyles';
import type { BoundaryShape } from '../../types/ground';
import { useGroundShapes } from '../grounds/useGroundShapes';

// A polygon that keeps its identity is not sent to the native map again after a pan.
const polygonsByShape = new WeakMap<BoundaryShape, MapPolygon[]>();

function getPolygons(shape: BoundaryShape): MapPolygon[] {
  const polygons =
    polygonsByShape.get(shape) ??
    shape.polygons.map(polygon => ({ ...polygon, ...mapShapeStyles.boundary }));
  polygonsByShape.set(shape, polygons);
  return polygons;
}

/** The highlighted ground is drawn even without `showsBoundaries`, and does not tint tile layers. */
export function useBoundaryPolygons(
  viewport: MapViewport | null,
  { showsBoundaries, tileLayerIds }: MapLayers,
  highlightedGroundCode: string | undefined,
): MapPolygon[] {
  const shapes = useGroundShapes(showsBoundaries || highlightedGroundCode ? viewport : null);
  const hasTiles = tileLayerIds.length > 0;
  return useMemo(
    () =>
      shapes.flatMap(shape => {
        if (shape.kind === 'ground' && shape.code === highlightedGroundCode) {
          return shape.polygons.map(polygon => ({
            ...polygon,
            ...mapShapeStyles.highlightedGround,
            ...(hasTiles && { fillColor: mapShapeStyles.boundary.fillColor }),
            id: `highlighted:${polygon.id}`,
            isRaised: true,
          }));
        }
        return showsBoundaries ? getPolygons(shape) : [];
      }),
    [shapes, showsBoundaries, hasTiles, highlightedGroundCode],
  );
}
