import { parse } from '@bacons/xcode/json';
import { existsSync } from 'node:fs';
import { name as appName } from '../../app.json';
import {
  APPLICATION_ID,
  assertFileContains,
  assertValue,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const PROJECT_PATH = 'ios/Zalaz.xcodeproj/project.pbxproj';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  fileRef?: string;
  files?: string[];
  buildPhases?: string[];
  shellScript?: string;
  buildSettings?: Record<string, unknown>;
}

type ObjectsById = Record<string, ProjectObject>;

function checkBuildPhases(objectsById: ObjectsById): void {
  const phases = Object.values(objectsById)
    .flatMap(object => object.buildPhases ?? [])
    .map(id => objectsById[id]);
  function listFileNames(phaseType: string): (string | undefined)[] {
    const buildFileIds = phases.find(phase => phase.isa === phaseType)?.files ?? [];
    return buildFileIds.map(id => objectsById[objectsById[id].fileRef ?? id].name).sort();
  }

  assertValue('Compiled sources', listFileNames('PBXSourcesBuildPhase'), [
    'AppDelegate.swift',
    'SceneDelegate.swift',
  ]);
  assertValue('Copied resources', listFileNames('PBXResourcesBuildPhase'), [
    'Images.xcassets',
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
  ]);
  const expectedScripts = [
    'prepare-release.sh',
    'react-native-xcode.sh',
    'write-build-settings.sh',
  ];
  const scripts = phases.flatMap(({ shellScript }) =>
    expectedScripts.filter(name => shellScript?.includes(name)),
  );
  assertValue('Order of script phases', scripts, expectedScripts);
}

export function checkXcodeProject(): string {
  const projectText = readProjectFile(PROJECT_PATH);
  const objectsById = parse(projectText).objects as ObjectsById;
  const objects = Object.values(objectsById);

  const undefinedIds = projectText.match(/\b[0-9A-F]{24}\b/g)?.filter(id => !objectsById[id]);
  assertValue('Undefined object ids', undefinedIds, []);
  const missingPaths = objects
    .map(object => `ios/${object.path}`)
    .filter(
      filePath => filePath.startsWith('ios/Zalaz/') && !existsSync(resolveProjectPath(filePath)),
    );
  assertValue('Missing files', missingPaths, []);
  const bundleIds = objects.flatMap(
    object => object.buildSettings?.PRODUCT_BUNDLE_IDENTIFIER ?? [],
  );
  assertValue('Debug and release bundle ids', bundleIds, [APPLICATION_ID, APPLICATION_ID]);
  checkBuildPhases(objectsById);

  assertFileContains('ios/Podfile', ["pod 'react-native-maps/Google'"]);
  assertFileContains('ios/Zalaz/AppDelegate.swift', ['GMSServices.provideAPIKey']);
  assertFileContains('ios/Zalaz/SceneDelegate.swift', [`withModuleName: "${appName}"`]);
  return 'references, bundle id, build phases and Google Maps';
}
