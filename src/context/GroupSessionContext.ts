import { createContext, useSyncExternalStore } from 'react';
import type { GroupClient } from '../services/group/groupClient';
import type { GroupState } from '../services/group/groupStateStore';
import { useRequiredContext } from './useRequiredContext';

export const GroupSessionContext = createContext<GroupClient | null>(null);

export function useGroupClient(): GroupClient {
  return useRequiredContext(GroupSessionContext, 'GroupSessionProvider');
}

export function useGroupState(): GroupState {
  const { subscribe, getState } = useGroupClient();
  return useSyncExternalStore(subscribe, getState);
}
