import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Runs a program in the project directory and resolves to its standard output. */
export async function runProcess(executablePath: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    // Jest sets NODE_ENV=test, which would select the Babel plugins for tests.
    env: { ...process.env, NODE_ENV: 'production' },
    maxBuffer: Infinity,
  });
  return stdout;
}
