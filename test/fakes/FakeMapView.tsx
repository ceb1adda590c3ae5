// PENDING(map)
export function FakeMapView() {
  return null;
}
