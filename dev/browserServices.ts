import { observedWindSource } from '@/device/observedWind';
import type { PickedFile, Services } from '@/device/services';

import { WIND_STAND_INS } from '../test/support/windStandIn';
import { browserFileStore } from './browserFileStore';
import { browserShareSheet } from './browserShareSheet';

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              byteCount: file.size,
              readBytes: async () => new Uint8Array(await file.arrayBuffer()),
            }
          : null,
      );
    };
    input.click();
  });
}

const windName = new URLSearchParams(window.location.search).get('wind');

export const browserServices: Services = {
  files: browserFileStore,
  shareSheet: browserShareSheet,
  wind: new Map(Object.entries(WIND_STAND_INS)).get(windName ?? '') ?? observedWindSource,
  pickFile,
  isOnline: async () => navigator.onLine,
  getLocale: () => ({
    languageCodes: navigator.languages.map((tag) => tag.replace(/-.*/, '')),
    regionCode: /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null,
    // A getter, because the browser takes a frame to load its number formats.
    get decimalMark() {
      return (1.5).toLocaleString(navigator.language).charAt(1);
    },
  }),
  applyAppearance(scheme, backgroundColor) {
    Object.assign(document.documentElement.style, {
      colorScheme: scheme ?? 'light dark',
      backgroundColor,
    });
  },
};
