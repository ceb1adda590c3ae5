import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../app.json';
import { RELEASE_SETTINGS } from '../prepare-release/releaseSettings';
import {
  APPLICATION_ID,
  assertFileContains,
  assertValue,
  LINK_SCHEME,
  readProjectFile,
  readXmlElements,
  resolveProjectPath,
} from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/res`;
const MANIFEST_PATH = `${SOURCE_DIRECTORY}/AndroidManifest.xml`;

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
];

const EXPECTED_ATTRIBUTES = [
  // The React Native Gradle plugin sets this placeholder to false for release builds.
  ['application', 'android:usesCleartextTraffic', '${usesCleartextTraffic}'],
  ['application', 'android:dataExtractionRules', '@xml/data_extraction_rules'],
  ['application', 'android:fullBackupContent', '@xml/backup_rules'],
  ['meta-data', 'android:value', '${mapsApiKey}'],
  ['data', 'android:scheme', LINK_SCHEME],
];

function listPermissions(mergeRule: 'remove' | null): (string | undefined)[] {
  return readXmlElements(MANIFEST_PATH, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') === mergeRule)
    .map(element => element.getAttribute('android:name')?.replace('android.permission.', ''));
}

function checkManifest(): void {
  assertValue('Android permissions', listPermissions(null), EXPECTED_PERMISSIONS);
  for (const name of ['SCHEDULE_EXACT_ALARM', 'WRITE_EXTERNAL_STORAGE']) {
    assert(listPermissions('remove').includes(name), `${MANIFEST_PATH} must remove ${name}`);
  }
  for (const [tagName, attributeName, expectedValue] of EXPECTED_ATTRIBUTES) {
    const value = readXmlElements(MANIFEST_PATH, tagName)[0]?.getAttribute(attributeName);
    assertValue(`<${tagName} ${attributeName}>`, value, expectedValue);
  }
}

function checkBackupRules(): void {
  for (const fileName of ['backup_rules.xml', 'data_extraction_rules.xml']) {
    const includedDirectories = readXmlElements(`${RESOURCE_DIRECTORY}/xml/${fileName}`, 'include')
      .filter(element => element.getAttribute('domain') !== 'database')
      .map(element => element.getAttribute('path'));
    assertValue(`Directories in ${fileName}`, includedDirectories, ['documents']);
  }
}

function listDefinedResources(filePath: string): string[] {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  const elements = readXmlElements(filePath, '*');
  return resourceType === 'values'
    ? elements.map(element => `@${element.tagName}/${element.getAttribute('name')}`)
    : [`@${resourceType}/${path.parse(filePath).name}`];
}

function checkResources(): void {
  const filePaths = readdirSync(resolveProjectPath(RESOURCE_DIRECTORY), { recursive: true })
    .map(relativePath => `${RESOURCE_DIRECTORY}/${relativePath}`)
    .filter(filePath => filePath.endsWith('.xml'));
  const definedResources = filePaths.flatMap(listDefinedResources);
  const undefinedResources = [MANIFEST_PATH, ...filePaths]
    // AppCompat defines the abc_ resources, and the notifier names its icon in JavaScript.
    .flatMap(filePath => readProjectFile(filePath).match(/(?<=[">])@\w+\/(?!abc_)\w+/g) ?? [])
    .concat('@drawable/ic_notification')
    .filter(reference => !definedResources.includes(reference));
  assertValue('Undefined Android resources', undefinedResources, []);
}

export function checkAndroidProject(): string {
  checkManifest();
  checkBackupRules();
  checkResources();
  assertFileContains('android/build.gradle', ['playServicesLocationVersion']);
  assertFileContains('android/app/build.gradle', [
    'signingConfig signingConfigs.release',
    'scripts/prepare-release/main.ts',
    ...Object.keys(RELEASE_SETTINGS.android.shape).map(name => `System.getenv("${name}")`),
  ]);
  const packageDirectory = `${SOURCE_DIRECTORY}/java/${APPLICATION_ID.replaceAll('.', '/')}`;
  assertFileContains(`${packageDirectory}/MainActivity.kt`, [`"${appName}"`]);
  return 'manifest, backup rules, resources and release settings';
}
