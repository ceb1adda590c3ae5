import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { getAnimalSelection } from '../../services/editor/animalSelection';
import type { EntryForm } from '../../services/editor/entryForm';
import { suggestTitle } from '../../services/editor/suggestTitle';
import { useLanguage } from '../common/useLanguage';

/** Returns a function that gives the title under which a form with a blank title is saved. */
export function useTitleSuggestion(): (form: EntryForm) => string {
  const { t } = useTranslation();
  const { referenceContent } = usePlatform();
  const language = useLanguage();
  return form => suggestTitle(form, getAnimalSelection(referenceContent, form, null), language, t);
}
