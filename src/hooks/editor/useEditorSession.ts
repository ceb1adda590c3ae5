import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSettings } from '../../context/SettingsContext';
import type { EntryForm } from '../../services/editor/entryForm';
import {
  loadEditorSession,
  type EditorSession,
  type EntryPreset,
} from '../../services/editor/loadEditorSession';
import { useLanguage } from '../common/useLanguage';
import { useEntryTitle } from './useEntryTitle';

/** Loads once for each mounted editor: a later write must not reset what the user has typed. */
export function useEditorSession(
  entryId: string | undefined,
  preset: EntryPreset | undefined,
): UseQueryResult<EditorSession | null> {
  const { t } = useTranslation();
  const platform = usePlatform();
  const language = useLanguage();
  const { coordinateFormat } = useSettings().settings;
  const getEntryTitle = useEntryTitle();

  /** A title that was saved as suggested keeps following the type and species. */
  function clearSuggestedTitle(form: EntryForm): EntryForm {
    const untitledForm = { ...form, title: '' };
    return getEntryTitle(untitledForm) === form.title ? untitledForm : form;
  }

  return useQuery({
    queryKey: ['editorSession', useId()],
    async queryFn() {
      const session = await loadEditorSession(platform, {
        entryId,
        preset,
        language,
        coordinateSystem: coordinateFormat === 'gk' ? 'gk' : 'wgs',
        defaultListName: t('editor.defaultListName'),
      });
      return session && { ...session, initialForm: clearSuggestedTitle(session.initialForm) };
    },
    gcTime: 0,
  });
}
