import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { getHermesExecutable } from '../hermes/getHermesExecutable';
import type { PhonePlatform } from '../prepare-release/releaseSettings';
import { runReactNativeCli } from '../reactNativeCli';
import { PROJECT_DIRECTORY, runProcess } from '../runProcess';
import { assertValue, readProjectFile, resolveProjectPath } from './projectFiles';

const DEVELOPMENT_SOURCES = [
  /^(backend|bench|dev|scripts|test)\//,
  /^(src|contracts)\/(.*\/)?__tests__\//,
  /^node_modules\/(core-js|leaflet|react-dom|react-native-web|sql\.js)\//,
];

/** Builds the release bundle and its bytecode in build/, as Gradle and Xcode would. */
export async function checkBundle(platform: PhonePlatform): Promise<string> {
  const bundlePath = resolveProjectPath(`build/${platform}/index.bundle`);
  await mkdir(path.dirname(bundlePath), { recursive: true });
  await runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });

  const { sources }: { sources: string[] } = JSON.parse(readProjectFile(`${bundlePath}.map`));
  const developmentSources = sources
    .map(source => path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'))
    .filter(source => DEVELOPMENT_SOURCES.some(pattern => pattern.test(source)));
  assertValue(`Development sources in the ${platform} bundle`, developmentSources, []);

  const bytecodePath = `${bundlePath}.hbc`;
  const compilerFlags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  await runProcess(getHermesExecutable('hermesc'), [
    ...compilerFlags,
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = await stat(bytecodePath);
  return `${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`;
}
