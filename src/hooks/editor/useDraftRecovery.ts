// PENDING(editor)
export function useDraftRecovery(): void {}
