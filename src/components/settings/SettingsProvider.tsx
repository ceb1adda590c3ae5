import {
  useLayoutEffect,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { SettingsContext, type SettingsContextValue } from '../../context/SettingsContext';
import { useStoredValue } from '../../hooks/common/useStoredValue';
import { resolveLanguage, STORED_SETTINGS } from '../../services/settings/settings';
import { LoadErrorState } from '../common/LoadErrorState';

/** Renders `children` once the settings are read and their language is applied. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { i18n } = useTranslation();
  const { locale, lifecycle } = usePlatform();
  const { value: settings, isError, reloadValue, updateValue } = useStoredValue(STORED_SETTINGS);
  const language = useSyncExternalStore(lifecycle.subscribe, () =>
    resolveLanguage(settings?.language ?? 'device', locale.getLanguageCodes()),
  );

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  const contextValue = useMemo<SettingsContextValue | undefined>(
    () =>
      settings && {
        settings,
        updateSettings: changes => updateValue(current => ({ ...current, ...changes })),
      },
    [settings, updateValue],
  );

  if (!contextValue) {
    return isError ? <LoadErrorState onRetry={reloadValue} /> : null;
  }
  return <SettingsContext value={contextValue}>{children}</SettingsContext>;
}
