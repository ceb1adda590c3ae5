import { launchDevServers } from './launchDevServers';

export default async function startServers() {
  const { previewUrl, stopServers } = await launchDevServers();
  process.env.PREVIEW_URL = previewUrl;
  globalThis.stopServers = stopServers;
}
