import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { MediaItem } from '../../services/media/mediaFiles';
import { shareEntry, type ShareableEntry } from '../../services/media/shareEntry';
import { findSpecies } from '../../services/species/speciesLookup';
import { useFormatters } from '../common/useFormatters';

export interface LocationPrompt {
  isBusy: boolean;
  onConfirm(includesLocation: boolean): void;
  onClose(): void;
}

interface EntrySharing {
  startSharing(): void;
  isSharing: boolean;
  /** The props of `ShareLocationDialog`, while the user is asked about a protected species. */
  locationPrompt: LocationPrompt | null;
}

/** Shares `entry` as text, together with the file of `mediaItem` where one is given. */
export function useEntrySharing(entry: ShareableEntry, mediaItem?: MediaItem): EntrySharing {
  const { t } = useTranslation();
  const platform = usePlatform();
  const formatters = useFormatters();
  const showSnackbar = useSnackbar();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const { mutate: openShareSheet, isPending } = useMutation({
    mutationFn: (includesLocation: boolean) =>
      shareEntry(platform, { entry, mediaItem, includesLocation, t, formatters }),
    onError: () => showSnackbar({ message: t('common.shareFailed'), isError: true }),
    // Closing the prompt earlier would dismiss the iOS share sheet that is presented on top of it.
    onSettled: () => setIsPromptOpen(false),
  });
  const isProtected = findSpecies(platform.referenceContent, entry.speciesId)?.protected;

  return {
    startSharing: () => (isProtected ? setIsPromptOpen(true) : openShareSheet(true)),
    isSharing: isPending,
    locationPrompt: isPromptOpen
      ? { isBusy: isPending, onConfirm: openShareSheet, onClose: () => setIsPromptOpen(false) }
      : null,
  };
}
