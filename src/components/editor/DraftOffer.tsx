import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryTitle } from '../../hooks/editor/useEntryTitle';
import type { EntryDraft } from '../../services/editor/entryDrafts';
import { Banner } from '../common/Banner';

interface DraftOfferProps {
  draft: EntryDraft | undefined;
  onResume(entryId: string): void;
}

export function DraftOffer({ draft, onResume }: DraftOfferProps): ReactElement | undefined {
  const { t } = useTranslation();
  const getEntryTitle = useEntryTitle();
  return (
    draft && (
      <Banner
        tone="info"
        icon="history"
        message={t('editor.unsavedDraft', { title: getEntryTitle(draft.form) })}
        action={{ label: t('editor.resumeDraft'), onPress: () => onResume(draft.entryId) }}
      />
    )
  );
}
