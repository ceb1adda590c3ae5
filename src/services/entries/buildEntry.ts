import { v4 as generateUuid } from 'uuid';
import type { Entry, EntryContent } from '../../types/entry';
import { convertWgsToGk } from '../coordinates/gkConversion';

/** Derives the GK position and audit fields. Pass `id` and `createdAt` to revise a saved entry. */
export function buildEntry(
  content: EntryContent,
  identity: { listId: string; id?: string; createdAt?: string },
  now: Date,
): Entry {
  const gkPoint = convertWgsToGk(content);
  const timestamp = now.toISOString();
  return {
    ...content,
    id: identity.id ?? generateUuid(),
    listId: identity.listId,
    gkE: gkPoint?.gkE ?? null,
    gkN: gkPoint?.gkN ?? null,
    createdAt: identity.createdAt ?? timestamp,
    updatedAt: timestamp,
  };
}
