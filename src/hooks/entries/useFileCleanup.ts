import { useEffect } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { purgePendingFiles } from '../../services/entries/fileDeletions';

/** Deletes the files that were still queued when the app last stopped. */
export function useFileCleanup(): void {
  const platform = usePlatform();
  useEffect(() => void purgePendingFiles(platform), [platform]);
}
