import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import type { Database, SqlStatement } from '../../platform/storage';
import type { List } from '../../types/entry';
import { buildUpsertStatements } from '../storage/sqlStatements';

export const MAX_LIST_NAME_LENGTH = 60;

export const listNameSchema = z.string().trim().min(1).max(MAX_LIST_NAME_LENGTH);

export function buildList(name: string, now: Date): List {
  const timestamp = now.toISOString();
  return {
    id: generateUuid(),
    name: listNameSchema.parse(name),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function buildListUpserts(lists: readonly List[]): SqlStatement[] {
  return buildUpsertStatements('lists', ['id', 'name', 'createdAt', 'updatedAt'], lists);
}

export function getLists(database: Database): Promise<List[]> {
  return database.executeQuery<List>('SELECT * FROM lists ORDER BY createdAt DESC');
}

export interface ListSummary {
  list: List;
  entryCount: number;
}

export async function getListSummaries(database: Database): Promise<ListSummary[]> {
  const rows = await database.executeQuery<List & { entryCount: number }>(
    `SELECT *, (SELECT COUNT(*) FROM entries WHERE listId = lists.id) AS entryCount
      FROM lists ORDER BY createdAt DESC`,
  );
  return rows.map(({ entryCount, ...list }) => ({ list, entryCount }));
}

/** Creates the list, or renames it when `id` exists. Pass `createdAt` for a saved list. */
export async function saveList(
  database: Database,
  { name, ...identity }: Pick<List, 'id' | 'name'> & { createdAt?: string },
  now: Date,
): Promise<List> {
  const list = { ...buildList(name, now), ...identity, updatedAt: now.toISOString() };
  await database.executeBatch(buildListUpserts([list]));
  return list;
}
