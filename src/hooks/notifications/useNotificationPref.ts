import { usePlatform } from '../../context/PlatformContext';
import {
  STORED_NOTIFICATION_PREF,
  STORED_SCHEDULE_STATE,
  type NotificationPref,
} from '../../services/notifications/notificationPref';
import { useStoredValue } from '../common/useStoredValue';

interface NotificationPrefState {
  pref: NotificationPref;
  gameSpeciesIds: string[];
  isPermissionMissing: boolean;
  isFollowed(speciesId: string): boolean;
  setEnabled(isEnabled: boolean): void;
  /** Following a species also switches notifications on. */
  setFollowed(speciesIds: readonly string[], isFollowed: boolean): void;
}

export function useNotificationPref(): NotificationPrefState {
  const { seasonNotifier, referenceContent } = usePlatform();
  const { value: pref, updateValue: updatePref } = useStoredValue(STORED_NOTIFICATION_PREF);
  const { value: scheduleState, updateValue: updateScheduleState } =
    useStoredValue(STORED_SCHEDULE_STATE);
  const gameSpeciesIds = referenceContent.species
    .filter(species => !species.protected)
    .map(species => species.id);

  async function enableNotifications(
    getSpeciesIds: (currentIds: string[]) => string[],
  ): Promise<void> {
    const isGranted = (await seasonNotifier.permission({ request: true })) === 'granted';
    await updateScheduleState(state => ({ ...state, isPermissionMissing: !isGranted }));
    if (isGranted) {
      await updatePref(current => ({
        ...current,
        enabled: true,
        speciesIds: getSpeciesIds(current.speciesIds),
      }));
    }
  }

  return {
    pref: pref ?? STORED_NOTIFICATION_PREF.defaultValue,
    gameSpeciesIds,
    isPermissionMissing: scheduleState?.isPermissionMissing ?? false,
    isFollowed: speciesId => !!pref?.enabled && pref.speciesIds.includes(speciesId),
    setEnabled: isEnabled =>
      isEnabled
        ? enableNotifications(currentIds => (currentIds.length > 0 ? currentIds : gameSpeciesIds))
        : updatePref(current => ({ ...current, enabled: false })),
    setFollowed: (speciesIds, isFollowed) =>
      isFollowed
        ? enableNotifications(currentIds => [...new Set([...currentIds, ...speciesIds])])
        : updatePref(current => ({
            ...current,
            speciesIds: current.speciesIds.filter(id => !speciesIds.includes(id)),
          })),
  };
}
