import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and resolves to the exit status. */
  stopServer(): Promise<number | null>;
}

/** Runs a Fastify entry point on a free loopback port, which the process must log. */
export async function startServerProcess(
  entryPath: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const server = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitStatus = once(server, 'exit').then(([status]): number | null => status);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(server.stdout).on('line', line => {
      const match = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
      if (match) {
        resolve(match[0]);
      }
    });
    void exitStatus.then(status => reject(new Error(`${entryPath} exited with status ${status}`)));
  });
  return {
    url,
    stopServer() {
      server.kill('SIGTERM');
      return exitStatus;
    },
  };
}
