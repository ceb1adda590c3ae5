import { useMemo } from 'react';
import type { ShapeViewport } from '../../services/grounds/viewportShapes';
import type { BoundaryShape } from '../../types/ground';
import { useGroundIndex } from './useGroundIndex';

const NO_SHAPES: readonly BoundaryShape[] = [];

/** The array and its shapes keep their identity while `viewport` shows the same ones. */
export function useGroundShapes(viewport: ShapeViewport | null): readonly BoundaryShape[] {
  const { data: groundIndex } = useGroundIndex(viewport !== null);
  return useMemo(
    () => (groundIndex && viewport ? groundIndex.getViewportShapes(viewport) : NO_SHAPES),
    [groundIndex, viewport],
  );
}
