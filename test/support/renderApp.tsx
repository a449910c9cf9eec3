import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { observedWindSource } from '@/device/observedWind';
import type { Services } from '@/device/services';
import { AppProviders } from '@/hooks/AppProviders';
import { hideToast } from '@/ui/toast';

import { MemoryFileStore } from './memoryFileStore';

/** Long enough for a tap not to count as the second of a double tap. */
const PAUSE_MS = 500;

export async function advanceTime(durationMs = PAUSE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on services that live in memory. */
export async function renderApp(overrides: Partial<Services> = {}) {
  const shareSheet = {
    shareFile: jest.fn(),
    sharePdf: jest.fn(),
    shareText: jest.fn(),
    deleteExportsBefore: jest.fn(async () => undefined),
  };
  const services: Services = {
    files: new MemoryFileStore(),
    shareSheet,
    wind: observedWindSource,
    pickFile: async () => null,
    isOnline: async () => true,
    getLocale: () => ({ languageCodes: ['en'], regionCode: 'GB', decimalMark: '.' }),
    applyAppearance: jest.fn(),
    ...overrides,
  };
  hideToast();
  renderRouter('./src/app', {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  return { shareSheet };
}

export async function tapElements(...testIDs: string[]) {
  for (const testID of testIDs) {
    fireEvent.press(screen.getByTestId(testID));
    await advanceTime();
  }
}

export async function fillFields(texts: Record<string, string | number>) {
  for (const [testID, text] of Object.entries(texts)) {
    fireEvent.changeText(screen.getByTestId(testID), String(text));
  }
  await advanceTime();
}

export async function calculateNewRecord(tabName: string, texts: Record<string, string | number>) {
  await tapElements(`tab.${tabName}`, 'action.new');
  await fillFields(texts);
  await tapElements('action.calculate');
}
