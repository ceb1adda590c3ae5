import closeWithGrace from 'close-with-grace';
import { parseArgs } from 'node:util';
import { GURS_SERVICE_URL } from '../../src/data/gursServiceUrl';
import { buildFixtureServer } from '../fixtures/buildFixtureServer';
import { getProviderConfig } from './getProviderConfig';
import { prepareGeodata } from './prepareGeodata';
import { listenOnLoopback } from './runningServer';
import { startBackend } from './startBackend';
import { startPreviewServer } from './startPreviewServer';
import { runCommand } from '../../scripts/runCommand';

runCommand(async () => {
  const { values: flags } = parseArgs({
    options: {
      'live-providers': { type: 'boolean', default: false },
      production: { type: 'boolean', default: false },
    },
  });
  const isLive = flags['live-providers'];
  const fixtureServer = isLive ? null : await listenOnLoopback(buildFixtureServer(), 0);
  const backend = await startBackend(getProviderConfig(fixtureServer?.url ?? null));
  const preview = await startPreviewServer({
    backendUrl: backend.url,
    tileServiceUrl: fixtureServer?.url ?? GURS_SERVICE_URL,
    publicDirectory: await prepareGeodata({ isLive }),
    isProduction: flags.production,
  });

  console.log(
    `Weather, radar and tiles: ${fixtureServer ? `sample data from ${fixtureServer.url}` : 'live providers'}`,
  );
  console.log(`Backend: ${backend.url}`);
  console.log(`Zalaz preview: ${preview.url}`);
  closeWithGrace({ delay: 3_000 }, async ({ err }) => {
    if (err) {
      console.error(err);
    }
    await Promise.all([preview.close(), backend.close(), fixtureServer?.close()]);
  });
});
