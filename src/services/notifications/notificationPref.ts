import { z } from 'zod';
import type { StoredValueDefinition } from '../storage/storedValue';

const notificationPrefSchema = z.object({
  enabled: z.boolean(),
  speciesIds: z.array(z.string()),
  lastSentDate: z.iso.date().nullable(),
});

export type NotificationPref = z.infer<typeof notificationPrefSchema>;

export const STORED_NOTIFICATION_PREF: StoredValueDefinition<NotificationPref> = {
  key: 'notificationPref',
  schema: notificationPrefSchema,
  defaultValue: { enabled: false, speciesIds: [], lastSentDate: null },
};

const scheduleStateSchema = z.object({
  triggers: z.array(z.object({ date: z.iso.date(), timeMs: z.number() })),
  /** True from the moment a missing permission switches notifications off until it is granted. */
  isPermissionMissing: z.boolean(),
});

export type ScheduleState = z.infer<typeof scheduleStateSchema>;

/** What this device has handed to the notifier. */
export const STORED_SCHEDULE_STATE: StoredValueDefinition<ScheduleState> = {
  key: 'notificationSchedule',
  schema: scheduleStateSchema,
  defaultValue: { triggers: [], isPermissionMissing: false },
};
