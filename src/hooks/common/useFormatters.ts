import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../../services/common/formatters';
import type { Language } from '../../types/language';
import { useLanguage } from './useLanguage';

// Shared between components, because constructing an Intl.NumberFormat is slow on Hermes.
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const language = useLanguage();
  return (formattersByLanguage[language] ??= createFormatters(language, i18n.getFixedT(language)));
}
