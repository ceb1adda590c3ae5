// PENDING(lists)
export function useFileCleanup(): void {}
