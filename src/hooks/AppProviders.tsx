import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import type { Services } from '@/device/services';
import { createStorage } from '@/device/storage';
import { createFormatter } from '@/i18n/formatter';

import { PALETTES } from './palettes';
import { createDefaultSettings, SETTINGS_STORE } from './settingsStore';
import { PaletteContext } from './useColors';
import { ServicesContext, usePersistentStore, useServices } from './useServices';
import { FormatterContext, SettingsContext } from './useSettings';

const SYSTEM_SCHEMES = { automatic: null, light: 'light', dark: 'dark', night: 'dark' } as const;

function SettingsProvider({ children }: PropsWithChildren) {
  const { getLocale, applyAppearance } = useServices();
  const [{ value: stored, isLoaded }] = usePersistentStore(SETTINGS_STORE);
  const locale = useMemo(() => getLocale(), [getLocale]);
  const settings = useMemo(
    () => ({ ...createDefaultSettings(locale), ...stored }),
    [locale, stored],
  );

  const { language, unitSystem, appearance } = settings;
  const formatter = useMemo(() => createFormatter(language, unitSystem), [language, unitSystem]);

  const deviceTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[appearance === 'automatic' ? deviceTheme : appearance];
  useEffect(() => {
    if (isLoaded) applyAppearance(SYSTEM_SCHEMES[appearance], palette.page);
  }, [applyAppearance, appearance, palette, isLoaded]);

  // Rendering earlier would flash the default language and a light screen.
  if (!isLoaded) return null;
  return (
    <SettingsContext value={settings}>
      <FormatterContext value={formatter}>
        <PaletteContext value={palette}>{children}</PaletteContext>
      </FormatterContext>
    </SettingsContext>
  );
}

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const value = useMemo(
    () => ({ ...services, storage: createStorage(services.files) }),
    [services],
  );
  return (
    <ServicesContext value={value}>
      <SettingsProvider>{children}</SettingsProvider>
    </ServicesContext>
  );
}
