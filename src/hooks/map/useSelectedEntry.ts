import { useState } from 'react';
import type { Entry } from '../../types/entry';
import { useEntry } from '../entries/useEntry';

/** Keeps the previous entry while the next one loads, so that the panel does not close in between. */
export function useSelectedEntry(entryId: string | null): Entry | null {
  const { data: loadedEntry = null, isPending } = useEntry(entryId);
  const [entry, setEntry] = useState(loadedEntry);
  if (!isPending && loadedEntry !== entry) {
    setEntry(loadedEntry);
  }
  return entryId ? entry : null;
}
