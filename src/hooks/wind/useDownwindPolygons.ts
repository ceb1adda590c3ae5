import { useMemo } from 'react';
import type { MapPolygon, MapViewport } from '../../platform/map';
import { buildDownwindRing, getDownwind } from '../../services/wind/downwindArea';
import { mapShapeStyles } from '../../theme/mapStyles';
import type { WindForecast } from './useWindForecast';

export function useDownwindPolygons(
  wind: WindForecast | null,
  viewport: MapViewport | null,
): MapPolygon[] {
  const { entry, step } = wind ?? {};
  return useMemo(() => {
    const downwind = getDownwind(step);
    const outerRing = entry && viewport && buildDownwindRing(entry, downwind, viewport.bounds);
    const id = downwind.kind === 'calm' ? 'calmAir' : 'downwind';
    return outerRing ? [{ id, ...mapShapeStyles[id], outerRing, holes: [], isRaised: true }] : [];
  }, [entry, step, viewport]);
}
