import path from 'node:path';

const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** React Native ships only the compiler; the virtual machine comes from an older release. */
const PACKAGE_MANIFEST_PATHS = {
  hermesc: require.resolve('hermes-compiler/package.json'),
  hermes: require.resolve('hermes-engine-cli/package.json'),
};

export function getHermesExecutable(name: keyof typeof PACKAGE_MANIFEST_PATHS): string {
  return path.join(
    path.dirname(PACKAGE_MANIFEST_PATHS[name]),
    BINARY_DIRECTORIES[process.platform] ?? 'linux64-bin',
    name,
  );
}
