import { expose } from 'comlink';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createSqlJsDatabase } from '../../test/fakes/sqlJsDatabase';

const SNAPSHOT_KEY = 'zalaz-database';

async function main(): Promise<void> {
  const [sqlJs, snapshot] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    get<Uint8Array>(SNAPSHOT_KEY),
  ]);
  const connection = new sqlJs.Database(snapshot);
  expose(createSqlJsDatabase(connection, () => set(SNAPSHOT_KEY, connection.export())));
  postMessage('ready');
}

main().catch(reportError);
