import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runReactNativeCli } from '../reactNativeCli';
import { PROJECT_DIRECTORY, runProcess } from '../runProcess';
import { getHermesExecutable } from './getHermesExecutable';

const OUTCOME_PREFIX = 'HERMES_OUTCOME ';
// Metro resolves only files below the project directory.
const WORKING_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/hermes');

const bundlesByEntryPath = new Map<string, Promise<string>>();

async function runWithScript(
  source: string,
  processScript: (scriptPath: string) => Promise<string>,
): Promise<string> {
  await mkdir(WORKING_DIRECTORY, { recursive: true });
  const scriptDirectory = await mkdtemp(path.join(WORKING_DIRECTORY, 'run-'));
  try {
    const scriptPath = path.join(scriptDirectory, 'script.js');
    await writeFile(scriptPath, source);
    return await processScript(scriptPath);
  } finally {
    await rm(scriptDirectory, { recursive: true });
  }
}

function buildBundle(entryPath: string): Promise<string> {
  const source = `
    require(${JSON.stringify(require.resolve('./installGlobals.js'))});
    require(${JSON.stringify(require.resolve('./runEntry.js'))})
      .runEntry(() => require(${JSON.stringify(entryPath)}));`;
  return runWithScript(source, async scriptPath => {
    const bundlePath = `${scriptPath}.bundle`;
    await runReactNativeCli('bundle', {
      config: require.resolve('./metro.config.js'),
      'entry-file': scriptPath,
      'bundle-output': bundlePath,
      platform: 'android',
      dev: 'false',
      minify: 'false',
      // The command-line release predates classes, which the Hermes profiles leave untransformed.
      'unstable-transform-profile': 'default',
    });
    return readFile(bundlePath, 'utf8');
  });
}

/**
 * Calls the default export of the module at `entryPath` (absolute, or relative to the project
 * directory) on Hermes. `input` and the awaited result cross as JSON. Each call starts a new
 * virtual machine; a module is bundled once per process.
 */
export async function runOnHermes<Result>(entryPath: string, input?: unknown): Promise<Result> {
  const absoluteEntryPath = path.resolve(PROJECT_DIRECTORY, entryPath);
  const bundle = bundlesByEntryPath.get(absoluteEntryPath) ?? buildBundle(absoluteEntryPath);
  bundlesByEntryPath.set(absoluteEntryPath, bundle);

  const request = { inputJson: JSON.stringify({ input }), outcomePrefix: OUTCOME_PREFIX };
  const output = await runWithScript(
    `globalThis.hermesRequest = ${JSON.stringify(request)};\n${await bundle}`,
    scriptPath => runProcess(getHermesExecutable('hermes'), ['-O', '-w', scriptPath]),
  );

  const outcomeLine = output.split('\n').find(line => line.startsWith(OUTCOME_PREFIX));
  if (!outcomeLine) {
    throw new Error(`The promise returned by ${entryPath} never settled on Hermes:\n${output}`);
  }
  const outcome: { result: Result; errorStack?: string } = JSON.parse(
    outcomeLine.slice(OUTCOME_PREFIX.length),
  );
  if (outcome.errorStack) {
    throw new Error(`${entryPath} threw on Hermes: ${outcome.errorStack}`);
  }
  return outcome.result;
}
