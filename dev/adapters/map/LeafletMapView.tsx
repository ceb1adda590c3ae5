// PENDING(map)
export function LeafletMapView(): null {
  return null;
}
