import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { runReactNativeCli } from '../reactNativeCli';
import { APPLICATION_ID, assertValue, resolveProjectPath } from './projectFiles';

interface AutolinkingConfig {
  project: { android?: { applicationId: string } };
  dependencies: Partial<Record<string, { platforms: Record<string, object | null> }>>;
}

function hasNativeCode(packageName: string): boolean {
  const fileNames = readdirSync(resolveProjectPath(`node_modules/${packageName}`));
  return packageName !== 'react-native' && fileNames.some(name => name.endsWith('.podspec'));
}

export async function checkAutolinking(): Promise<string> {
  const config: AutolinkingConfig = JSON.parse(await runReactNativeCli('config'));
  assertValue('applicationId', config.project.android?.applicationId, APPLICATION_ID);

  const packageNames = Object.keys(dependencies).filter(hasNativeCode);
  for (const packageName of packageNames) {
    for (const platform of ['android', 'ios']) {
      const isLinked = config.dependencies[packageName]?.platforms[platform];
      assert(isLinked, `${packageName} must be autolinked on ${platform}`);
    }
  }
  return `${packageNames.length} native libraries on both platforms`;
}
