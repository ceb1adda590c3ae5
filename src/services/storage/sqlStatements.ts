import type { SqlStatement, SqlValue } from '../../platform/storage';

/** SQLITE_MAX_VARIABLE_NUMBER before SQLite 3.32. */
export const MAX_SQL_PARAMETERS = 999;

/** A boolean SQL expression with the values of its placeholders. */
export interface SqlCondition {
  sql: string;
  parameters: readonly (string | number)[];
}

/** The conjunction of `conditions`; true when there are none. */
export function joinConditions(conditions: readonly SqlCondition[]): SqlCondition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(' AND ') || '1',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export function buildPlaceholders(count: number): string {
  return `(${new Array(count).fill('?').join(',')})`;
}

/** Builds as few `INSERT OR REPLACE` statements as the parameter limit allows. */
export function buildUpsertStatements<Column extends string>(
  table: string,
  columns: readonly Column[],
  rows: readonly Partial<Record<Column, SqlValue>>[],
): SqlStatement[] {
  const rowsPerStatement = Math.floor(MAX_SQL_PARAMETERS / columns.length);
  const placeholders = buildPlaceholders(columns.length);
  const statements: SqlStatement[] = [];
  for (let startIndex = 0; startIndex < rows.length; startIndex += rowsPerStatement) {
    const chunk = rows.slice(startIndex, startIndex + rowsPerStatement);
    statements.push({
      sql: `INSERT OR REPLACE INTO ${table} (${columns.join(',')}) VALUES ${chunk.map(() => placeholders).join(',')}`,
      parameters: chunk.flatMap(row => columns.map(column => row[column] ?? null)),
    });
  }
  return statements;
}
