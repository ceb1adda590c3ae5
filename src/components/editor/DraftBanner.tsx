import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryTitle } from '../../hooks/editor/useEntryTitle';
import type { EditorSession } from '../../services/editor/loadEditorSession';
import { Banner } from '../common/Banner';

/** Says that this draft was restored, or offers the draft of another entry. */
export function DraftBanner({ session }: { session: EditorSession }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getEntryTitle = useEntryTitle();

  if (session.isResumedDraft) {
    return <Banner tone="info" icon="history" message={t('editor.draftRestored')} />;
  }
  if (!session.otherDraft) {
    return null;
  }
  const { entryId, form } = session.otherDraft;
  return (
    <Banner
      tone="info"
      icon="history"
      message={t('editor.unsavedDraft', { title: getEntryTitle(form) })}
      action={{
        label: t('editor.resumeDraft'),
        onPress: () => navigation.dispatch(StackActions.replace('EntryEditor', { entryId })),
      }}
    />
  );
}
