const DISPLAY_DURATION_MS = 6_000;

/** Stands in for system UI: the share sheet, the settings app and notifications. */
export function showSystemMessage(text: string, onPress?: () => void): void {
  document.querySelector('.system-message')?.remove();
  const element = document.createElement('div');
  element.className = 'system-message';
  element.role = onPress ? 'button' : 'note';
  element.textContent = text;
  element.onclick = () => {
    element.remove();
    onPress?.();
  };
  document.body.append(element);
  setTimeout(() => element.remove(), DISPLAY_DURATION_MS);
}
