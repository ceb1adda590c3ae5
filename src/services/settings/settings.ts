import { z } from 'zod';
import { COORDINATE_FORMATS } from '../../types/geo';
import { LANGUAGES, type Language } from '../../types/language';
import type { StoredValueDefinition } from '../storage/storedValue';

export const LANGUAGE_PREFERENCES = ['device', ...LANGUAGES] as const;

// Each field has its own fallback, so that one unknown value does not reset the others.
const settingsSchema = z.object({
  onboardingStep: z.enum(['disclaimer', 'location', 'complete']).catch('disclaimer'),
  language: z.enum(LANGUAGE_PREFERENCES).catch('device'),
  coordinateFormat: z.enum(COORDINATE_FORMATS).catch('wgs'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const STORED_SETTINGS: StoredValueDefinition<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultValue: settingsSchema.parse({}),
};

export function resolveLanguage(
  preference: Settings['language'],
  deviceLanguageCodes: readonly string[],
): Language {
  if (preference !== 'device') {
    return preference;
  }
  return (
    deviceLanguageCodes.find((code): code is Language =>
      LANGUAGES.some(language => language === code),
    ) ?? 'en'
  );
}
