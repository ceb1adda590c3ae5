import type { Entry } from '../../types/entry';

// PENDING(lists)
/** The body of the entry screen and the marker sheet: facts, ground, coordinates, description, media. */
export function EntryDetails(_props: { entry: Entry }): null {
  return null;
}
