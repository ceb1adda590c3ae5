import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import type { EntryFormatContext } from '../../services/entries/formatEntry';
import { useFormatters } from '../common/useFormatters';
import { useLanguage } from '../common/useLanguage';

export function useEntryFormatContext(): EntryFormatContext {
  const { t } = useTranslation();
  const { referenceContent } = usePlatform();
  return { t, referenceContent, language: useLanguage(), formatters: useFormatters() };
}
