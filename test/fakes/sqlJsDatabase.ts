import type { Database as SqlJsConnection } from 'sql.js';
import type { Database, SqlValue } from '../../src/platform/storage';
import { MAX_SQL_PARAMETERS } from '../../src/services/storage/sqlStatements';

/** Syntax that sql.js accepts and SQLite 3.9 on Android API 24 does not. */
const UNSUPPORTED_SYNTAX = [
  /\bON\s+CONFLICT\b[^;]*\bDO\b/i,
  /\bRETURNING\b/i,
  /(?<![\w)]\s*)\(\s*\w+\s*(,\s*\w+\s*)+\)\s*([<>=]|IN\b)/i,
  /\b(WHERE|AND|OR)\s*\(\s*\w+\s*(,\s*\w+\s*)+\)/i,
  /\)\s*(OVER|FILTER)\b/i,
  /\b(DROP|RENAME)\s+COLUMN\b/i,
  /\bNULLS\s+(FIRST|LAST)\b/i,
  /\b(TRUE|FALSE|STRICT|SAVEPOINT|GENERATED|MATERIALIZED)\b/i,
  /\b(json\w*|pragma_\w+|iif|unixepoch|concat\w*|floor|ceil\w*|pow\w*|sqrt|ln|log\w*|sin|cos|tan|pi|sign)\s*\(/i,
  /\bUSING\s+(fts5|rtree)\b/i,
  /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
];

function assertSupportedSql(sql: string, parameters: readonly SqlValue[]): void {
  const match = UNSUPPORTED_SYNTAX.map(pattern => pattern.exec(sql)).find(Boolean);
  if (match) {
    throw new Error(`sql must be valid for SQLite 3.9, received "${match[0]}" in: ${sql}`);
  }
  if (parameters.length > MAX_SQL_PARAMETERS) {
    throw new Error(
      `parameters.length must be at most ${MAX_SQL_PARAMETERS}, received ${parameters.length}`,
    );
  }
}

/** Android binds typed values only to INSERT, UPDATE and DELETE; everything else gets strings. */
function bindLikeAndroid(sql: string, parameters: readonly SqlValue[]): SqlValue[] {
  return /^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql)
    ? [...parameters]
    : parameters.map(parameter => String(parameter ?? ''));
}

/** Real SQLite, restricted to what the oldest supported phone can run. */
export function createSqlJsDatabase(
  connection: SqlJsConnection,
  onCommit?: () => Promise<void>,
): Database {
  return {
    async executeQuery<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      assertSupportedSql(sql, parameters);
      const statement = connection.prepare(sql, bindLikeAndroid(sql, parameters));
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },

    async executeBatch(statements) {
      connection.run('BEGIN');
      try {
        for (const { sql, parameters = [] } of statements) {
          assertSupportedSql(sql, parameters);
          connection.run(sql, bindLikeAndroid(sql, parameters));
        }
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      await onCommit?.();
    },
  };
}
