// PENDING(editor)
export function FakeVideoPlayer() {
  return null;
}
