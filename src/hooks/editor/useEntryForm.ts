import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { usePlatform } from '../../context/PlatformContext';
import type { EntryForm } from '../../services/editor/entryForm';
import type { EditorSession } from '../../services/editor/loadEditorSession';
import { validateEntryForm } from '../../services/editor/validateEntryForm';
import type { EntryContent } from '../../types/entry';
import { useEntryTitle } from './useEntryTitle';

export type EntryFormMethods = UseFormReturn<EntryForm, unknown, EntryContent>;

export function useEntryForm({ initialForm, savedEntry }: EditorSession): EntryFormMethods {
  const { clock } = usePlatform();
  const getEntryTitle = useEntryTitle();
  const formMethods = useForm<EntryForm, unknown, EntryContent>({
    defaultValues: initialForm,
    resolver(form) {
      const { content, errors } = validateEntryForm(form, {
        savedEntry,
        suggestedTitle: getEntryTitle(form),
        now: clock.now(),
      });
      const fieldErrors = Object.entries(errors).map(([name, type]) => [name, { type }]);
      return content
        ? { values: content, errors: {} }
        : { values: {}, errors: Object.fromEntries(fieldErrors) };
    },
  });
  const { watch, trigger, formState } = formMethods;

  // Rules span several fields, so after the first Save each change validates the whole form.
  useEffect(
    () => (formState.isSubmitted ? watch(() => void trigger()).unsubscribe : undefined),
    [formState.isSubmitted, trigger, watch],
  );

  return formMethods;
}
