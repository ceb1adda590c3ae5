import path from 'node:path';
import { LOOPBACK_HOST, type RunningServer } from './runningServer';

interface PreviewServerOptions {
  backendUrl: string;
  tileServiceUrl: string;
  publicDirectory: string | false;
  /** Serves an optimized build instead of the sources. */
  isProduction: boolean;
}

export async function startPreviewServer({
  backendUrl,
  tileServiceUrl,
  publicDirectory,
  isProduction,
}: PreviewServerOptions): Promise<RunningServer> {
  const vite = await import('vite');
  const proxyTargets = { '/backend-proxy': backendUrl, '/tile-proxy': tileServiceUrl };
  const serverOptions = {
    host: LOOPBACK_HOST,
    port: Number(process.env.DEV_PORT ?? 5173),
    strictPort: true,
    open: process.stdout.isTTY,
    proxy: Object.fromEntries(
      Object.entries(proxyTargets).map(([prefix, target]) => [
        prefix,
        { target, changeOrigin: true, rewrite: (url: string) => url.slice(prefix.length) },
      ]),
    ),
  };
  const config = {
    configFile: path.join(__dirname, '../vite.config.mts'),
    publicDir: publicDirectory,
    server: serverOptions,
    preview: serverOptions,
  };
  const server = isProduction
    ? await vite.build(config).then(() => vite.preview(config))
    : await (await vite.createServer(config)).listen();
  return { url: server.resolvedUrls!.local[0], close: () => server.close() };
}
