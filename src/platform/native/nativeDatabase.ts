import SQLite, {
  type ResultSet,
  type SQLError,
  type SQLiteDatabase,
  type Transaction,
} from 'react-native-sqlite-storage';
import type { Database, SqlStatement, SqlValue } from '../storage';

/** The published types give `executeSql` on a connection the callbacks of a transaction. */
type Connection = Pick<SQLiteDatabase, 'transaction'> & {
  executeSql(
    sql: string,
    parameters: readonly SqlValue[],
    onSuccess: (result: ResultSet) => void,
    onError: (error: SQLError) => void,
  ): void;
};

/** The library reports some failures as plain objects. */
function runOperation<Result>(
  startOperation: (onSuccess: (result: Result) => void, onError: (error: SQLError) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    startOperation(resolve, error => reject(new Error(`SQLite failed: ${error.message}`))),
  );
}

/**
 * Sends each statement only after the previous one has succeeded. `sqlBatch` continues after a
 * failure, so when a full disk makes SQLite roll back, it commits the remaining statements. Only
 * callbacks keep the transaction open: an `await` would commit it early.
 */
function executeStatements(
  transaction: Transaction,
  statements: readonly SqlStatement[],
  statementIndex = 0,
): void {
  if (statementIndex < statements.length) {
    const { sql, parameters = [] } = statements[statementIndex];
    transaction.executeSql(sql, [...parameters], () =>
      executeStatements(transaction, statements, statementIndex + 1),
    );
  }
}

export function createNativeDatabase(): Database {
  let connectionPromise: Promise<SQLiteDatabase> | undefined;

  async function getConnection(): Promise<Connection> {
    // On iOS, the library excludes its default location from the device backup.
    connectionPromise ??= runOperation((onSuccess, onError) =>
      SQLite.openDatabase({ name: 'zalaz.db', location: 'Library' }, onSuccess, onError),
    );
    try {
      return (await connectionPromise) as unknown as Connection;
    } catch (error) {
      connectionPromise = undefined;
      throw error;
    }
  }

  return {
    async executeQuery(sql, parameters = []) {
      const connection = await getConnection();
      const { rows } = await runOperation<ResultSet>((onSuccess, onError) =>
        connection.executeSql(sql, parameters, onSuccess, onError),
      );
      return rows.raw();
    },

    async executeBatch(statements) {
      const connection = await getConnection();
      await runOperation((onSuccess, onError) =>
        connection.transaction(
          transaction => executeStatements(transaction, statements),
          onError,
          onSuccess,
        ),
      );
    },
  };
}
