import { useMemo } from 'react';
import type { MapPolygon, MapViewport } from '../../platform/map';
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

/** The highlighted ground is drawn even without `showsBoundaries`. */
export function useBoundaryPolygons(
  viewport: MapViewport | null,
  showsBoundaries: boolean,
  highlightedGroundCode: string | undefined,
): MapPolygon[] {
  const shapes = useGroundShapes(showsBoundaries || highlightedGroundCode ? viewport : null);
  return useMemo(
    () =>
      shapes.flatMap(shape => {
        if (shape.kind === 'ground' && shape.code === highlightedGroundCode) {
          return shape.polygons.map(polygon => ({
            ...polygon,
            ...mapShapeStyles.highlightedGround,
            id: `highlighted:${polygon.id}`,
            isRaised: true,
          }));
        }
        return showsBoundaries ? getPolygons(shape) : [];
      }),
    [shapes, showsBoundaries, highlightedGroundCode],
  );
}
