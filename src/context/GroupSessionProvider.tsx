import type { ReactNode } from 'react';

// PENDING(group)
export function GroupSessionProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
