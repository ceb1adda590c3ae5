// PENDING(editor)
export function BrowserCameraView(): null {
  return null;
}
