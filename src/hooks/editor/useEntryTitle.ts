import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { getAnimalSelection } from '../../services/editor/animalSelection';
import type { EntryForm } from '../../services/editor/entryForm';
import { suggestTitle } from '../../services/editor/suggestTitle';
import { useLanguage } from '../common/useLanguage';

/** Returns a function that gives the typed title of a form, or else the suggested one. */
export function useEntryTitle(): (form: EntryForm) => string {
  const { t } = useTranslation();
  const { referenceContent } = usePlatform();
  const language = useLanguage();
  return form =>
    form.title.trim() ||
    suggestTitle(form, getAnimalSelection(referenceContent, form, null), language, t);
}
