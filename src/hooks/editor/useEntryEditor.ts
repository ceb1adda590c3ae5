import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { removeDraft } from '../../services/editor/entryDrafts';
import type { EditorSession } from '../../services/editor/loadEditorSession';
import { saveEntry } from '../../services/editor/saveEntry';
import { deleteCaptures } from '../../services/media/mediaFiles';
import type { EntryContent } from '../../types/entry';
import { useDatabaseInvalidation } from '../common/useDatabaseQuery';
import { useDraftPersistence } from './useDraftPersistence';
import { useEntryForm, type EntryFormMethods } from './useEntryForm';

interface EntryEditorState {
  formMethods: EntryFormMethods;
  hasDraftFailed: boolean;
  hasSaveFailed: boolean;
  submitForm(): void;
  /** True while the user is asked whether to leave with unsaved changes. */
  isLeaveRequested: boolean;
  cancelLeave(): void;
  discardChanges(): void;
}

export function useEntryEditor(session: EditorSession): EntryEditorState {
  const { t } = useTranslation();
  const platform = usePlatform();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const invalidateDatabase = useDatabaseInvalidation();
  const formMethods = useEntryForm(session);
  // Refs, because a second press can arrive before the render that disables the button.
  const isBusyRef = useRef(false);
  const isClosedRef = useRef(false);
  const { hasChanges, hasDraftFailed } = useDraftPersistence(session, formMethods, isClosedRef);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges || formMethods.formState.isSubmitting, ({ data }) => {
    if (isClosedRef.current) {
      navigation.dispatch(data.action);
    } else if (!isBusyRef.current) {
      setLeaveAction(data.action);
    }
  });

  async function runExclusively(runTask: () => Promise<void>): Promise<void> {
    if (isBusyRef.current || isClosedRef.current) {
      return;
    }
    isBusyRef.current = true;
    Keyboard.dismiss();
    setHasSaveFailed(false);
    await runTask().catch(() => setHasSaveFailed(true));
    isBusyRef.current = false;
  }

  async function saveContent(content: EntryContent): Promise<void> {
    const list = await saveEntry(platform, session, formMethods.getValues(), content);
    isClosedRef.current = true;
    void invalidateDatabase();
    showSnackbar({ message: t('editor.saved', { listName: list.name }) });
    navigation.goBack();
  }

  async function discardDraft(): Promise<void> {
    setLeaveAction(null);
    isClosedRef.current = true;
    // A draft that cannot be removed is offered again, so it keeps its files.
    await removeDraft(platform.keyValueStore, session.entryId).then(
      () => deleteCaptures(platform.fileSystem, formMethods.getValues('capturedMedia')),
      () => undefined,
    );
    if (leaveAction) {
      navigation.dispatch(leaveAction);
    }
  }

  return {
    formMethods,
    hasDraftFailed,
    hasSaveFailed,
    submitForm: () => void runExclusively(formMethods.handleSubmit(saveContent)),
    isLeaveRequested: leaveAction !== null,
    cancelLeave: () => setLeaveAction(null),
    discardChanges: () => void runExclusively(discardDraft),
  };
}
