import { useEffect, useState, type RefObject } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { removeDraft, writeDraft } from '../../services/editor/entryDrafts';
import { hasFormChanges } from '../../services/editor/entryForm';
import type { EditorSession } from '../../services/editor/loadEditorSession';
import type { EntryFormMethods } from './useEntryForm';

interface DraftState {
  hasChanges: boolean;
  hasDraftFailed: boolean;
}

/** Stores the form after every change, until `isClosedRef` is set. */
export function useDraftPersistence(
  { entryId, savedEntry, initialForm, isResumedDraft }: EditorSession,
  { subscribe }: EntryFormMethods,
  isClosedRef: RefObject<boolean>,
): DraftState {
  const { keyValueStore } = usePlatform();
  const [hasChanges, setHasChanges] = useState(isResumedDraft);
  const [hasDraftFailed, setHasDraftFailed] = useState(false);
  const baseUpdatedAt = savedEntry?.updatedAt ?? null;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values: form }) {
          if (isClosedRef.current) {
            return;
          }
          const isChanged = isResumedDraft || hasFormChanges(form, initialForm);
          setHasChanges(isChanged);
          const update = isChanged
            ? writeDraft(keyValueStore, { entryId, baseUpdatedAt, form })
            : removeDraft(keyValueStore, entryId);
          update.then(
            () => setHasDraftFailed(false),
            () => setHasDraftFailed(true),
          );
        },
      }),
    [baseUpdatedAt, entryId, initialForm, isClosedRef, isResumedDraft, keyValueStore, subscribe],
  );

  return { hasChanges, hasDraftFailed };
}
