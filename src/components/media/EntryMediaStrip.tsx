import type { Entry } from '../../types/entry';

// PENDING(editor)
/** Thumbnails of a saved entry's photos and videos, each opening the viewer. Empty without media. */
export function EntryMediaStrip(_props: { entry: Entry }): null {
  return null;
}
