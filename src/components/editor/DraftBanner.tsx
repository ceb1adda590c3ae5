import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorSession } from '../../services/editor/loadEditorSession';
import { Banner } from '../common/Banner';
import { DraftOffer } from './DraftOffer';

/** Says that this draft was restored, or offers the draft of another entry. */
export function DraftBanner({ session }: { session: EditorSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return session.isResumedDraft ? (
    <Banner tone="info" icon="history" message={t('editor.draftRestored')} />
  ) : (
    <DraftOffer
      draft={session.otherDraft}
      onResume={entryId => navigation.dispatch(StackActions.replace('EntryEditor', { entryId }))}
    />
  );
}
