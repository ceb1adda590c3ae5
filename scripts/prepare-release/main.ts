import { prepareBundledGeodata } from '../geodata/prepareBundledGeodata';
import { runCommand } from '../runCommand';
import { validateReleaseSettings } from './releaseSettings';

// Gradle and Xcode run this before they bundle a release build.
runCommand(async () => {
  const platform = process.argv[2];
  if (platform !== 'android' && platform !== 'ios') {
    throw new Error(`platform must be android or ios, received ${platform}`);
  }
  validateReleaseSettings(platform, process.env);
  await prepareBundledGeodata({});
});
