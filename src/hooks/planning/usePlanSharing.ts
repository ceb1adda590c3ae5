import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { sharePlan, type PlanShareFormat } from '../../services/planning/sharePlan';
import { findSpecies } from '../../services/species/speciesLookup';
import type { Entry } from '../../types/entry';
import { useEntryFormatContext } from '../entries/useEntryFormatContext';
import { useGroundAtPoint } from '../grounds/useGroundAtPoint';

interface PlanSharing {
  /** The location of a protected species is left out until the user includes it. */
  isProtected: boolean;
  includesLocation: boolean;
  setIncludesLocation(includesLocation: boolean): void;
  isSharing: boolean;
  startSharing(format: PlanShareFormat): void;
}

export function usePlanSharing(plan: Entry, onSettled: () => void): PlanSharing {
  const platform = usePlatform();
  const context = useEntryFormatContext();
  const showSnackbar = useSnackbar();
  const ground = useGroundAtPoint(plan);
  const isProtected = !!findSpecies(platform.referenceContent, plan.speciesId)?.protected;
  const [includesLocation, setIncludesLocation] = useState(!isProtected);
  const { mutate: startSharing, isPending: isSharing } = useMutation({
    mutationFn: (format: PlanShareFormat) =>
      sharePlan(platform, { format, plan, ground, includesLocation }, context),
    onError: () => showSnackbar({ message: context.t('common.shareFailed'), isError: true }),
    onSettled,
  });
  return { isProtected, includesLocation, setIncludesLocation, isSharing, startSharing };
}
