import type { IncomingLinks } from '../../src/platform/exchange';

export function createFakeIncomingLinks(
  initialUrl: string | null,
): IncomingLinks & { receiveUrl(url: string): void } {
  const listeners = new Set<(url: string) => void>();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    receiveUrl: url => listeners.forEach(listener => listener(url)),
  };
}
