import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { observedWindSource } from '@/device/observedWind';
import type { Services } from '@/device/services';

import { fileStore } from './fileStore';
import { shareSheet } from './shareSheet';

export const phoneServices: Services = {
  files: fileStore,
  shareSheet,
  wind: observedWindSource,

  async pickFile() {
    // Messaging apps often store JSON as application/octet-stream, so no type is filtered out.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return file && { byteCount: file.size, readBytes: () => file.bytes() };
  },

  async isOnline() {
    const { isConnected, isInternetReachable } = await getNetworkStateAsync();
    return isConnected !== false && isInternetReachable !== false;
  },

  getLocale() {
    const locales = getLocales();
    return {
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      regionCode: locales[0].regionCode,
      decimalMark: locales[0].decimalSeparator ?? '.',
    };
  },

  applyAppearance(scheme, backgroundColor) {
    Appearance.setColorScheme(scheme ?? 'unspecified');
    void setBackgroundColorAsync(backgroundColor);
  },
};
