import { z } from 'zod';
import type { List } from '../../types/entry';
import type { StoredValueDefinition } from '../storage/storedValue';
import type { EntryForm } from './entryForm';

export const STORED_LAST_LIST_ID: StoredValueDefinition<string | null> = {
  key: 'lastListId',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** The first of `preferredIds` that exists, else the newest list, else a list yet to be created. */
export function selectInitialList(
  lists: readonly List[],
  preferredIds: readonly (string | null | undefined)[],
  defaultListName: string,
): EntryForm['list'] {
  const list =
    preferredIds.map(listId => lists.find(({ id }) => id === listId)).find(Boolean) ?? lists.at(0);
  return { id: list?.id ?? null, name: list?.name ?? defaultListName };
}

/** Matches by id, then by name, so that naming an existing list does not create a second one. */
export function findTargetList(
  lists: readonly List[],
  target: EntryForm['list'],
): List | undefined {
  return (
    lists.find(({ id }) => id === target.id) ??
    lists.find(({ name }) => name.toLowerCase() === target.name.toLowerCase())
  );
}
