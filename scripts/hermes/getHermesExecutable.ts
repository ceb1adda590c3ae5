import path from 'node:path';
import { PROJECT_DIRECTORY } from '../runProcess';

const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** React Native ships only the compiler; the virtual machine comes from an older release. */
const PACKAGE_DIRECTORIES = {
  hermesc: path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc'),
  hermes: path.dirname(require.resolve('hermes-engine-cli/package.json')),
};

export function getHermesExecutable(name: keyof typeof PACKAGE_DIRECTORIES): string {
  const binaryDirectory = BINARY_DIRECTORIES[process.platform] ?? 'linux64-bin';
  return path.join(PACKAGE_DIRECTORIES[name], binaryDirectory, name);
}
