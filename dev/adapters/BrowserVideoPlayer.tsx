// PENDING(editor)
export function BrowserVideoPlayer(): null {
  return null;
}
