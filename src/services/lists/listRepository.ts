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
