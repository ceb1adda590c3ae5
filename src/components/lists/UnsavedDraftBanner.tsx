import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { loadUnsavedDrafts } from '../../services/editor/entryDrafts';
import { DraftOffer } from '../editor/DraftOffer';

/** Offers the latest unsaved draft of the list `listId`, or of any list when it is undefined. */
export function UnsavedDraftBanner({ listId }: { listId?: string }): ReactElement {
  const platform = usePlatform();
  const navigation = useNavigation();
  const { data: drafts } = useQuery({
    queryKey: ['unsavedDrafts'],
    queryFn: () => loadUnsavedDrafts(platform),
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
  });
  return (
    <DraftOffer
      draft={drafts?.find(({ form }) => !listId || form.list.id === listId)}
      onResume={entryId => navigation.navigate('EntryEditor', { entryId })}
    />
  );
}
