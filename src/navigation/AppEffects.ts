import { useDraftRecovery } from '../hooks/editor/useDraftRecovery';
import { useFileCleanup } from '../hooks/entries/useFileCleanup';
import { useInviteLinks } from '../hooks/group/useInviteLinks';
import { useSeasonNotifications } from '../hooks/notifications/useSeasonNotifications';
import { useAreaScheduler } from '../hooks/offline/useAreaScheduler';

/** Work that belongs to no screen. Mounted once, when navigation is ready. */
export function AppEffects(): null {
  useSeasonNotifications();
  useInviteLinks();
  useDraftRecovery();
  useFileCleanup();
  useAreaScheduler();
  return null;
}
