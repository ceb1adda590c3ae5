import { buildApp } from '../../backend/src/app';
import type { ProviderConfig } from '../../backend/src/providers/providerConfig';
import { listenOnLoopback, type RunningServer } from './runningServer';

export async function startBackend(providerConfig: ProviderConfig): Promise<RunningServer> {
  return listenOnLoopback(await buildApp({ providerConfig }), Number(process.env.PORT ?? 3000));
}
