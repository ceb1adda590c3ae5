// PENDING(group)
export function useInviteLinks(): void {}
