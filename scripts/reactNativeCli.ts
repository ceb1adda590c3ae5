import { runProcess } from './runProcess';

export function runReactNativeCli(
  command: 'bundle' | 'config',
  options: Record<string, string> = {},
): Promise<string> {
  return runProcess(process.execPath, [
    require.resolve('react-native/cli.js'),
    command,
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);
}
