import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { usePolling } from '../hooks/group/usePolling';
import { createGroupClient } from '../services/group/groupClient';
import { GroupSessionContext } from './GroupSessionContext';
import { usePlatform } from './PlatformContext';
import { useSnackbar } from './SnackbarContext';

/** Restores the session, and retries pending removals on every screen and in the background. */
export function GroupSessionProvider({ children }: { children: ReactNode }): ReactElement {
  const { i18n } = useTranslation();
  const platform = usePlatform();
  const showSnackbar = useSnackbar();
  const [client] = useState(() =>
    createGroupClient(platform, () =>
      showSnackbar({ message: i18n.t('common.saveFailed'), isError: true }),
    ),
  );
  const hasRemovals = useSyncExternalStore(
    client.subscribe,
    () => client.getState().record.removals.length > 0,
  );

  useEffect(() => void client.loadRecord(), [client]);
  usePolling(['groupRemovals'], client.sendRemovals, hasRemovals);

  return <GroupSessionContext value={client}>{children}</GroupSessionContext>;
}
