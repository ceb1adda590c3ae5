// PENDING(editor)
export function FakeCameraView() {
  return null;
}
