import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

function requireText(description: string): z.ZodString {
  const error = `must be ${description}`;
  return z.string({ error }).trim().min(1, { error, abort: true });
}

const commonSettings = {
  ZALAZ_BACKEND_URL: z.url({ protocol: /^https$/, error: 'must be the https URL of the backend' }),
  ZALAZ_BUILD_NUMBER: requireText('a positive integer').regex(/^[1-9]\d{0,8}$/),
};

export const RELEASE_SETTINGS = {
  android: z.object({
    ...commonSettings,
    ZALAZ_ANDROID_MAPS_KEY: requireText('a key for the Maps SDK for Android'),
    ZALAZ_KEYSTORE_PATH: requireText('the absolute path of the upload keystore').refine(
      keystorePath => path.isAbsolute(keystorePath) && existsSync(keystorePath),
      'must be the absolute path of an existing file',
    ),
    ZALAZ_KEYSTORE_PASSWORD: requireText('the password of the keystore'),
    ZALAZ_KEY_ALIAS: requireText('the alias of the upload key'),
    ZALAZ_KEY_PASSWORD: requireText('the password of the upload key'),
  }),
  ios: z.object({
    ...commonSettings,
    ZALAZ_IOS_MAPS_KEY: requireText('a key for the Maps SDK for iOS'),
    ZALAZ_APPLE_TEAM_ID: requireText('the 10-character id of the Apple team').length(10),
  }),
};

export type PhonePlatform = keyof typeof RELEASE_SETTINGS;

/** Throws one error that names every invalid variable. It omits the values, as some are secrets. */
export function validateReleaseSettings(
  platform: PhonePlatform,
  environment: Record<string, string | undefined>,
): void {
  const { error } = RELEASE_SETTINGS[platform].safeParse(environment);
  if (error) {
    // Xcode shows lines with this prefix as build errors.
    const lines = error.issues.map(issue => `error: ${issue.path.join('.')} ${issue.message}`);
    throw new Error([...lines, 'docs/building.md lists the release settings.'].join('\n'));
  }
}
