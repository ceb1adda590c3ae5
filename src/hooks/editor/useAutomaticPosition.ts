import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import type { LocationFailure } from '../../platform/device';
import type { EntryForm, LocationInput } from '../../services/editor/entryForm';
import { applyFix, isRefinement } from '../../services/editor/locationInput';
import { usePermission } from '../common/usePermission';
import { useLocationFix } from '../location/useLocationFix';

const SUFFICIENT_ACCURACY_METERS = 10;

/** Fills in the position of a new entry from the GPS. Returns the reason when there is no fix. */
export function useAutomaticPosition({
  isAutomatic,
  position,
}: LocationInput): LocationFailure | null {
  const { getValues, setValue } = useFormContext<EntryForm>();
  const { requestPermission } = usePermission('location');
  const isAccurate = (position?.accuracyMeters ?? Infinity) <= SUFFICIENT_ACCURACY_METERS;
  const { fix, failure } = useLocationFix(isAutomatic && !isAccurate);

  useEffect(() => {
    if (isAutomatic) {
      void requestPermission();
    }
  }, [isAutomatic, requestPermission]);

  useEffect(() => {
    const location = getValues('location');
    if (
      fix &&
      location.isAutomatic &&
      (!location.position || isRefinement(fix, location.position))
    ) {
      setValue('location', applyFix(location, fix));
    }
  }, [fix, getValues, setValue]);

  return failure;
}
