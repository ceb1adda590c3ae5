import { useMutation } from '@tanstack/react-query';
import { noteSchema } from '../../../contracts/groups';
import type { LocationFailure } from '../../platform/device';
import { MAX_SHARED_ACCURACY_METERS } from '../../services/group/ownPoint';
import type { ShareResult } from '../../services/group/pointSync';
import type { GeoPoint, LocationFix } from '../../types/geo';
import { useLocationRequest } from '../location/useLocationRequest';
import { useGroupActions } from './useGroupActions';
import type { ShareDraft } from './useShareDraft';

interface ShareSubmission {
  isBusy: boolean;
  isNoteInvalid: boolean;
  inaccurateFix: LocationFix | null;
  locationFailure: LocationFailure | null;
  shareFailure: Exclude<ShareResult, 'shared'> | undefined;
  submitDraft(): void;
  dismissLocationFailure(): void;
}

/** Unmounting during the wait for a fix cancels the share. */
export function useShareSubmission(
  { target, note, resetDraft }: ShareDraft,
  currentFix: LocationFix | null,
): ShareSubmission {
  const location = useMutation({ mutationFn: useLocationRequest() });
  const share = useMutation({ mutationFn: useGroupActions().sharePoint });
  const validNote = noteSchema.safeParse(note).data;
  const fix = target.kind === 'gps' ? (currentFix ?? location.data?.fix) : null;
  const inaccurateFix = fix && fix.accuracyMeters > MAX_SHARED_ACCURACY_METERS ? fix : null;

  function submitDraft(): void {
    if (validNote === undefined) {
      return;
    }
    const sendPoint = ({ lat, lon }: GeoPoint): void =>
      share.mutate(
        { lat, lon, note: validNote },
        { onSuccess: result => result === 'shared' && resetDraft() },
      );
    const position = target.kind === 'gps' ? currentFix : target.position;
    if (position) {
      return sendPoint(position);
    }
    location.mutate(undefined, {
      onSuccess({ fix: nextFix }) {
        if (nextFix && (inaccurateFix || nextFix.accuracyMeters <= MAX_SHARED_ACCURACY_METERS)) {
          sendPoint(nextFix);
        }
      },
    });
  }

  return {
    isBusy: location.isPending || share.isPending,
    isNoteInvalid: validNote === undefined,
    inaccurateFix,
    locationFailure: location.data?.failure ?? null,
    shareFailure: share.data === 'shared' ? undefined : share.data,
    submitDraft,
    dismissLocationFailure: location.reset,
  };
}
