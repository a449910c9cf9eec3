import { screen } from 'expo-router/testing-library';

import type { ObservedWind } from '@/device/services';
import * as figures from '@/dispersant/figures';

import { CURRENT_ONLY_DRIFT, SINGLE_VESSEL } from '../e2e/support/scenarios';
import { MemoryFileStore } from '../support/memoryFileStore';
import {
  advanceTime,
  calculateNewRecord,
  fillFields,
  renderApp,
  tapElements,
} from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

it('reports a failed save and stores the record on retry', async () => {
  const files = new MemoryFileStore();
  await renderApp({ files });
  await calculateNewRecord('dispersant', { ...SINGLE_VESSEL, name: 'Kept' });
  files.fault = { type: 'diskFull', afterStepCount: 0 };
  await tapElements('action.save');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Could not save/);

  files.fault = null;
  await tapElements('action.retry');

  expect(files.disk.get('dispersant.json')).toContain('Kept');
});

it('reports a failed export and keeps the result', async () => {
  const { shareSheet } = await renderApp();
  shareSheet.sharePdf.mockRejectedValue(new Error('Injected write error'));
  await calculateNewRecord('dispersant', SINGLE_VESSEL);
  await tapElements('action.exportPdf');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Could not export/);
  expect(screen.getByTestId('result.answer')).toBeVisible();
});

it.each([
  ['after the user typed', 3000, { windSpeedKn: '7' }, '7'],
  ['after the timeout', 11_000, {}, '0'],
])('drops a wind that arrives %s', async (_name, delayMs, texts, expectedSpeed) => {
  const getWind = () =>
    new Promise<ObservedWind>((resolve) =>
      setTimeout(() => resolve({ speedKn: 12, fromDeg: 270 }), delayMs),
    );
  await renderApp({ wind: { getWind } });
  await calculateNewRecord('trajectory', CURRENT_ONLY_DRIFT);
  await tapElements('action.fetchWind');
  await fillFields(texts);
  await advanceTime(delayMs);
  expect(screen.getByTestId('windSpeedKn')).toHaveDisplayValue(expectedSpeed);
});

it('offers the typed text back after a screen throws', async () => {
  await renderApp();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(figures, 'describePlan').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await calculateNewRecord('dispersant', { ...SINGLE_VESSEL, name: 'Kept' });
  expect(screen.getByText('This screen stopped working')).toBeVisible();

  await tapElements('action.retry', 'tab.convert', 'action.resumeDraft');

  expect(screen.getByTestId('name')).toHaveDisplayValue('Kept');
});
