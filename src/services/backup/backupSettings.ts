import { z } from 'zod';
import type { KeyValueStore } from '../../platform/storage';
import { STORED_MAP_LAYERS } from '../map/mapLayers';
import { STORED_NOTIFICATION_PREF, type NotificationPref } from '../notifications/notificationPref';
import { STORED_SETTINGS } from '../settings/settings';
import { readStoredValue, updateStoredValue } from '../storage/storedValue';

export const backupSettingsSchema = z.object({
  settings: STORED_SETTINGS.schema,
  notificationPref: STORED_NOTIFICATION_PREF.schema,
  mapLayers: STORED_MAP_LAYERS.schema,
});

export type BackupSettings = z.infer<typeof backupSettingsSchema>;

const STORAGE_KEYS = [STORED_SETTINGS.key, STORED_NOTIFICATION_PREF.key, STORED_MAP_LAYERS.key];

export async function readBackupSettings(store: KeyValueStore): Promise<BackupSettings> {
  return {
    settings: await readStoredValue(store, STORED_SETTINGS),
    notificationPref: await readStoredValue(store, STORED_NOTIFICATION_PREF),
    mapLayers: await readStoredValue(store, STORED_MAP_LAYERS),
  };
}

/** A species that this phone follows stays followed. */
function mergeNotificationPrefs(
  current: NotificationPref,
  restored: NotificationPref,
): NotificationPref {
  const enabled = current.enabled || restored.enabled;
  const speciesIds = [current, restored]
    .filter(pref => pref.enabled === enabled)
    .flatMap(pref => pref.speciesIds);
  return { ...current, enabled, speciesIds: [...new Set(speciesIds)] };
}

/** Stores the settings, then calls `commitRows`. When either fails, the previous values return. */
export async function applyBackupSettings(
  store: KeyValueStore,
  { settings, notificationPref, mapLayers }: BackupSettings,
  commitRows: () => Promise<void>,
): Promise<void> {
  const previousValues = await Promise.all(STORAGE_KEYS.map(key => store.getItem(key)));
  try {
    await updateStoredValue(store, STORED_SETTINGS, ({ onboardingStep }) => ({
      ...settings,
      onboardingStep,
    }));
    await updateStoredValue(store, STORED_NOTIFICATION_PREF, current =>
      mergeNotificationPrefs(current, notificationPref),
    );
    await updateStoredValue(store, STORED_MAP_LAYERS, () => mapLayers);
    await commitRows();
  } catch (error) {
    await Promise.allSettled(
      STORAGE_KEYS.map((key, index) => {
        const value = previousValues[index];
        return value === null ? store.removeItem(key) : store.setItem(key, value);
      }),
    );
    throw error;
  }
}
