import { clear, createStore, del, entries, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Clock } from '../../src/platform/device';
import type { Database, FileSystem, KeyValueStore } from '../../src/platform/storage';
import { createMemoryFileSystem, type MemoryFile } from '../../test/fakes/memoryFileSystem';
import { createSqlJsDatabase } from '../../test/fakes/sqlJsDatabase';

const databaseStore = createStore('zalaz-database', 'snapshots');
const fileStore = createStore('zalaz-files', 'files');

export const browserKeyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export async function openBrowserDatabase(): Promise<Database> {
  const [sqlJs, snapshot] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    get<Uint8Array>('current', databaseStore),
  ]);
  const connection = new sqlJs.Database(snapshot);
  return createSqlJsDatabase(connection, () => set('current', connection.export(), databaseStore));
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
  await Promise.all([clear(databaseStore), clear(fileStore)]);
  localStorage.clear();
}
