import initSqlJs, { type Database, type SqlValue } from 'sql.js';

type Callback = (result: unknown) => void;

interface Statement {
  sql: string;
  params: SqlValue[];
}

/**
 * The native half of react-native-sqlite-storage on sql.js, so that tests run the library's own
 * JavaScript. Like the native code, it continues a batch after a failed statement.
 */
export function createFakeSqliteModule() {
  let connection: Database;

  function executeStatement({ sql, params }: Statement) {
    try {
      const [{ columns = [], values = [] } = {}] = connection.exec(sql, params);
      const rows = values.map(row =>
        Object.fromEntries(columns.map((column, index) => [column, row[index]])),
      );
      return { type: 'success', result: { rows } };
    } catch (error) {
      return { type: 'error', result: { message: (error as Error).message } };
    }
  }

  return {
    open: jest.fn(async (_options: object, onSuccess: Callback, _onError: Callback) => {
      connection = new (await initSqlJs()).Database();
      onSuccess('Database opened');
    }),
    async backgroundExecuteSqlBatch({ executes }: { executes: Statement[] }, onSuccess: Callback) {
      onSuccess(await Promise.resolve(executes.map(executeStatement)));
    },
  };
}
