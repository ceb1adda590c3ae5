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
  /** While notifications are off, following switches them on for `speciesIds` alone. */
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
    getSpeciesIds: (current: NotificationPref) => string[],
  ): Promise<void> {
    const isGranted = (await seasonNotifier.permission({ request: true })) === 'granted';
    await updateScheduleState(state => ({ ...state, isPermissionMissing: !isGranted }));
    if (isGranted) {
      await updatePref(current => ({
        ...current,
        enabled: true,
        speciesIds: getSpeciesIds(current),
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
        ? enableNotifications(({ speciesIds }) =>
            speciesIds.length > 0 ? speciesIds : gameSpeciesIds,
          )
        : updatePref(current => ({ ...current, enabled: false })),
    setFollowed: (speciesIds, isFollowed) =>
      isFollowed
        ? enableNotifications(current => [
            ...new Set([...(current.enabled ? current.speciesIds : []), ...speciesIds]),
          ])
        : updatePref(current => ({
            ...current,
            speciesIds: current.speciesIds.filter(id => !speciesIds.includes(id)),
          })),
  };
}
