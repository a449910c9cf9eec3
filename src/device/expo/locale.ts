import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/device/services';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    regionCode: locales[0].regionCode,
    decimalMark: locales[0].decimalSeparator ?? '.',
  };
}
