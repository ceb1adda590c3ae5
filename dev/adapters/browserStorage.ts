import { wrap } from 'comlink';
import { clear, createStore, del, entries, set } from 'idb-keyval';
import type { Clock } from '../../src/platform/device';
import type { Database, FileSystem, KeyValueStore } from '../../src/platform/storage';
import { createMemoryFileSystem, type MemoryFile } from '../../test/fakes/memoryFileSystem';

const fileStore = createStore('zalaz-files', 'files');

export const browserKeyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** SQLite runs in a worker, as it runs on a thread of its own on a phone. */
export function openBrowserDatabase(): Promise<Database> {
  const worker = new Worker(new URL('./databaseWorker.ts', import.meta.url), { type: 'module' });
  const remoteDatabase = wrap<Database>(worker) as Database;
  return new Promise((resolve, reject) => {
    worker.onerror = reject;
    worker.onmessage = () =>
      resolve({
        executeQuery: (sql, parameters) => remoteDatabase.executeQuery(sql, parameters),
        executeBatch: statements => remoteDatabase.executeBatch(statements),
      });
  });
}

export async function openBrowserFileSystem(clock: Clock): Promise<FileSystem> {
  const objectUrls = new Map<string, string>();
  const fileSystem = createMemoryFileSystem({
    clock,
    files: new Map(await entries<string, MemoryFile>(fileStore)),
    onChange(path, file) {
      URL.revokeObjectURL(objectUrls.get(path) ?? '');
      objectUrls.delete(path);
      return file ? set(path, file, fileStore) : del(path, fileStore);
    },
  });
  return {
    ...fileSystem,
    async getFileUri(path) {
      // As on a phone, a missing file gets a URI that fails to load.
      const objectUrl =
        objectUrls.get(path) ??
        URL.createObjectURL(new Blob([fileSystem.files.get(path)?.bytes ?? '']));
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
  };
}

export async function clearBrowserStorage(): Promise<void> {
  await Promise.all([clear(), clear(fileStore)]);
  localStorage.clear();
}
