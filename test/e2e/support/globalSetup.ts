import { createTemporarySchema } from '../../../scripts/createTemporarySchema';
import { launchDevServers } from './launchDevServers';

export default async function startServers() {
  const { databaseUrl, dropSchema } = await createTemporarySchema();
  try {
    const { previewUrl, stopServers } = await launchDevServers([], { DATABASE_URL: databaseUrl });
    process.env.PREVIEW_URL = previewUrl;
    process.env.PREVIEW_DATABASE_URL = databaseUrl;
    globalThis.stopServers = () => stopServers().finally(dropSchema);
  } catch (error) {
    await dropSchema();
    throw error;
  }
}
