import { screen } from 'expo-router/testing-library';

import { CURRENT_ONLY_DRIFT, METALLIC_SLICK, SINGLE_VESSEL } from '../e2e/support/scenarios';
import { MemoryFileStore } from '../support/memoryFileStore';
import { readKmz } from '../support/readKmz';
import { calculateNewRecord, fillFields, renderApp, tapElements } from '../support/renderApp';

it('converts as the value is typed', async () => {
  await renderApp();
  await fillFields({ 'convert.value': 2 });
  expect(screen.getByTestId('convert.result')).toHaveTextContent('3.704');
});

it('shows the empty list on a fresh install', async () => {
  await renderApp();
  await tapElements('tab.trajectory');
  expect(screen.getByText('No trajectory yet')).toBeVisible();
});

it.each([
  ['trajectory', 'end', '45.0000, -4.7643', CURRENT_ONLY_DRIFT],
  [
    'trajectory',
    'driftKn',
    '0.6',
    { ...CURRENT_ONLY_DRIFT, currentSpeedKn: 0, windSpeedKn: 20, windFromDeg: 270 },
  ],
  ['quantify', 'oilM3', '25–250', METALLIC_SLICK],
  ['dispersant', 'vessels.0.pumpLpm', '23.15', SINGLE_VESSEL],
])('calculates %s with %s = %s', async (tabName, figureId, expected, texts) => {
  await renderApp();
  await calculateNewRecord(tabName, texts);
  expect(screen.getByTestId(`result.${figureId}`)).toHaveTextContent(expected);
});

it('hands a KMZ to the share sheet', async () => {
  const { shareSheet } = await renderApp();
  await calculateNewRecord('trajectory', CURRENT_ONLY_DRIFT);
  await tapElements('action.exportKmz');
  const [{ mimeType, content }] = shareSheet.shareFile.mock.lastCall;
  expect(mimeType).toBe('application/vnd.google-earth.kmz');
  expect(readKmz(content).geometryTypes).toEqual(['Point', 'Point', 'LineString']);
});

it('leaves the wind fields alone when offline', async () => {
  await renderApp({ isOnline: async () => false });
  await calculateNewRecord('trajectory', CURRENT_ONLY_DRIFT);
  await tapElements('action.fetchWind');
  expect(screen.getByText('No connection – enter wind manually')).toBeVisible();
  expect(screen.getByTestId('windSpeedKn')).toHaveDisplayValue('0');
});

it('switches the tabs and the PDF to French', async () => {
  const { shareSheet } = await renderApp();
  await tapElements('tab.settings', 'language.fr');
  await calculateNewRecord('trajectory', CURRENT_ONLY_DRIFT);
  await tapElements('action.exportPdf');
  expect(screen.getByTestId('tab.settings')).toHaveAccessibleName('Réglages');
  expect(shareSheet.sharePdf.mock.lastCall[1]).toContain('<h2>Données d’entrée</h2>');
});

it('deletes all records, files and exports', async () => {
  const files = new MemoryFileStore();
  const { shareSheet } = await renderApp({ files });
  await calculateNewRecord('trajectory', CURRENT_ONLY_DRIFT);
  await tapElements(
    'action.save',
    'tab.settings',
    'action.deleteAll',
    'action.confirm',
    'tab.trajectory',
  );
  expect(screen.getByText('No trajectory yet')).toBeVisible();
  expect(files.disk.size).toBe(0);
  expect(shareSheet.deleteExportsBefore).toHaveBeenCalledWith(Infinity);
});
