import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSettings } from '../../context/SettingsContext';
import {
  loadEditorSession,
  type EditorSession,
  type EntryPreset,
} from '../../services/editor/loadEditorSession';
import { useLanguage } from '../common/useLanguage';

/** Loads once for each mounted editor: a later write must not reset what the user has typed. */
export function useEditorSession(
  entryId: string | undefined,
  preset: EntryPreset | undefined,
): UseQueryResult<EditorSession | null> {
  const { t } = useTranslation();
  const platform = usePlatform();
  const language = useLanguage();
  const { coordinateFormat } = useSettings().settings;
  return useQuery({
    queryKey: ['editorSession', useId()],
    queryFn: () =>
      loadEditorSession(platform, {
        entryId,
        preset,
        language,
        coordinateSystem: coordinateFormat === 'gk' ? 'gk' : 'wgs',
        defaultListName: t('editor.defaultListName'),
      }),
    gcTime: 0,
  });
}
