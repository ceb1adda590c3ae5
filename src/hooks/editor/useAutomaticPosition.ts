import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import type { LocationFailure } from '../../platform/device';
import type { EntryForm, LocationInput } from '../../services/editor/entryForm';
import { applyFix, isRefinement } from '../../services/editor/locationInput';
import { useNow } from '../common/useNow';
import { usePermission } from '../common/usePermission';
import { useLocationFix } from '../location/useLocationFix';

const SUFFICIENT_ACCURACY_METERS = 10;
/** A later fix tells where the user has gone since, such as home, and not where the entry began. */
const SEARCH_TIMEOUT_MS = 5 * 60_000;

/** Fills in the position of a new entry from the GPS. Returns the reason while there is none. */
export function useAutomaticPosition({
  isAutomatic,
  position,
}: LocationInput): LocationFailure | 'searching' | 'missing' {
  const { getValues, setValue } = useFormContext<EntryForm>();
  const { requestPermission } = usePermission('location');
  const isAccurate = (position?.accuracyMeters ?? Infinity) <= SUFFICIENT_ACCURACY_METERS;
  const now = useNow();
  const [startedAt] = useState(now);
  const isSearching =
    isAutomatic && !isAccurate && now.getTime() - startedAt.getTime() < SEARCH_TIMEOUT_MS;
  const { fix, failure } = useLocationFix(isSearching);

  useEffect(() => {
    if (isAutomatic) {
      void requestPermission();
    }
  }, [isAutomatic, requestPermission]);

  useEffect(() => {
    const location = getValues('location');
    if (
      fix &&
      isSearching &&
      location.isAutomatic &&
      (!location.position || isRefinement(fix, location.position))
    ) {
      setValue('location', applyFix(location, fix));
    }
  }, [fix, getValues, isSearching, setValue]);

  return isSearching ? (failure ?? 'searching') : 'missing';
}
