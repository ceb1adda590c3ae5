import { createContext } from 'react';
import type { Settings } from '../services/settings/settings';
import { useRequiredContext } from './useRequiredContext';

export interface SettingsContextValue {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export const SettingsContext = createContext<SettingsContextValue | null>(null);

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
