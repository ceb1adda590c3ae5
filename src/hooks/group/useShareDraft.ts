import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GeoPoint } from '../../types/geo';

type ShareTarget =
  | { kind: 'gps' }
  | { kind: 'map'; position: GeoPoint }
  | { kind: 'facility'; position: GeoPoint; title: string };

type ShareStep = 'closed' | 'form' | 'mapPicker' | 'facilityPicker';

interface DraftValues {
  step: ShareStep;
  target: ShareTarget;
  note: string;
}

export interface ShareDraft extends DraftValues {
  openStep(step: ShareStep): void;
  /** Also opens the form. */
  selectTarget(target: ShareTarget): void;
  changeNote(note: string): void;
  /** Keeps a typed note, but not the target, which may be out of date by the next share. */
  closeForm(): void;
  resetDraft(): void;
}

const EMPTY_DRAFT: DraftValues = { step: 'closed', target: { kind: 'gps' }, note: '' };

export function useShareDraft(): ShareDraft {
  const { t } = useTranslation();
  const [values, setValues] = useState(EMPTY_DRAFT);

  function getDefaultNote(target: ShareTarget): string {
    return target.kind === 'facility' ? t('group.share.facilityNote', { title: target.title }) : '';
  }

  function setTarget(target: ShareTarget, step: ShareStep): void {
    setValues(current => {
      const isNoteTyped = current.note !== '' && current.note !== getDefaultNote(current.target);
      return { step, target, note: isNoteTyped ? current.note : getDefaultNote(target) };
    });
  }

  return {
    ...values,
    openStep: step => setValues(current => ({ ...current, step })),
    selectTarget: target => setTarget(target, 'form'),
    changeNote: note => setValues(current => ({ ...current, note })),
    closeForm: () => setTarget(EMPTY_DRAFT.target, 'closed'),
    resetDraft: () => setValues(EMPTY_DRAFT),
  };
}
