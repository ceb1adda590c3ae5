import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { parse, type PlistObject } from 'plist';
import { name as appName } from '../../app.json';
import { LANGUAGES } from '../../src/types/language';
import {
  APPLICATION_ID,
  assertValue,
  LINK_SCHEME,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

function listPodfilePermissions(): string[] {
  const argumentList = /^setup_permissions\((.*?)\)/ms.exec(readProjectFile('ios/Podfile'))?.[1];
  return argumentList?.match(/\w+/g) ?? [];
}

function checkUsageDescriptions(infoPlist: PlistObject): void {
  const permissionNames = ['Camera', 'LocationWhenInUse', 'Microphone'];
  assertValue('setup_permissions', listPodfilePermissions(), [...permissionNames, 'Notifications']);
  for (const name of permissionNames) {
    assert(infoPlist[`NS${name}UsageDescription`], `Info.plist must describe the use of ${name}`);
  }

  const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
  for (const language of LANGUAGES) {
    const stringsPath = `ios/Zalaz/${language}.lproj/InfoPlist.strings`;
    const translatedKeys = readProjectFile(stringsPath).match(/(?<=^")\w+(?=" = "[^"]+";$)/gm);
    assertValue(`Keys of ${stringsPath}`, translatedKeys, usageKeys);
  }
}

export function checkIosInfoPlist(): string {
  const infoPlist = parse(readProjectFile('ios/Zalaz/Info.plist')) as PlistObject;
  const expectedValues = {
    CFBundleDisplayName: appName,
    CFBundleURLTypes: [{ CFBundleURLName: APPLICATION_ID, CFBundleURLSchemes: [LINK_SCHEME] }],
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    UIAppFonts: readdirSync(resolveProjectPath(FONT_DIRECTORY)),
    UIBackgroundModes: undefined,
    UIUserInterfaceStyle: 'Dark',
  };
  for (const [key, expectedValue] of Object.entries(expectedValues)) {
    assertValue(key, infoPlist[key], expectedValue);
  }
  assert(
    JSON.stringify(infoPlist.UIApplicationSceneManifest ?? {}).includes('.SceneDelegate'),
    'UIApplicationSceneManifest must name SceneDelegate',
  );
  checkUsageDescriptions(infoPlist);
  return 'link scheme, icon font, transport security and usage strings';
}
