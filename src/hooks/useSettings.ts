import { createContext } from 'react';

import type { Formatter } from '@/i18n/formatter';

import type { Settings } from './settingsStore';
import { useRequiredContext } from './useRequiredContext';

export const SettingsContext = createContext<Settings | null>(null);
export const FormatterContext = createContext<Formatter | null>(null);

export function useSettings() {
  return useRequiredContext(SettingsContext);
}

/** Returns `t` and the formats of the current language and unit system. */
export function useFormatter() {
  return useRequiredContext(FormatterContext);
}
