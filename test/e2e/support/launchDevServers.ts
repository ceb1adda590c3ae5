import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** Runs the launcher of `npm run dev` on free ports, with no database unless `environment` has one. */
export async function launchDevServers(
  launcherArguments: string[] = [],
  environment: Record<string, string> = {},
) {
  const launcher = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/launcher/main.ts', ...launcherArguments],
    {
      cwd: path.join(__dirname, '../../..'),
      env: {
        ...process.env,
        NODE_ENV: undefined,
        DATABASE_URL: undefined,
        DEV_PORT: '0',
        PORT: '0',
        ...environment,
      } as unknown as NodeJS.ProcessEnv,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(launcher, 'exit');
  const previewUrl = await new Promise<string>((resolve, reject) => {
    createInterface(launcher.stdout).on('line', line => {
      const url = /^Zalaz preview: (\S+)/.exec(line)?.[1];
      if (url) {
        resolve(url);
      }
    });
    void exit.then(([status]) => reject(new Error(`launcher exited with status ${status}`)));
  });
  return {
    previewUrl,
    async stopServers() {
      launcher.kill('SIGINT');
      await exit;
    },
  };
}
