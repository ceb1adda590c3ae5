import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { loadUnsavedDrafts, type EntryDraft } from '../../services/editor/entryDrafts';
import { useEntryTitle } from './useEntryTitle';

/** Offers the latest unsaved draft at each start, until the user saves or discards it. */
export function useDraftRecovery(): void {
  const { t } = useTranslation();
  const platform = usePlatform();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const getEntryTitle = useEntryTitle();

  const offerDraft = useEffectEvent(({ entryId, form }: EntryDraft) =>
    showSnackbar({
      message: t('editor.unsavedDraft', { title: getEntryTitle(form) }),
      action: {
        label: t('editor.resumeDraft'),
        onPress: () => navigation.dispatch(StackActions.push('EntryEditor', { entryId })),
      },
    }),
  );

  useEffect(() => {
    loadUnsavedDrafts(platform).then(
      ([draft]) => draft && offerDraft(draft),
      // The editor reads the drafts again, and reports a failure.
      () => undefined,
    );
  }, [platform]);
}
