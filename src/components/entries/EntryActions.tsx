import type { Entry } from '../../types/entry';

// PENDING(lists)
/** Edit, Share, Navigate and Delete. */
export function EntryActions(_props: { entry: Entry; onDeleted(): void }): null {
  return null;
}
