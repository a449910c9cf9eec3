import { File, Paths } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { phoneServices } from '@/device/expo/phoneServices';
import { deleteAllFiles, saveJsonFile } from '@/device/jsonFile';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'br', regionCode: 'FR', decimalSeparator: ',' },
    { languageCode: 'fr' },
  ],
}));

const { files, shareSheet } = phoneServices;
const PAPER = { width: 595, height: 842, margin: 36 };

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

beforeEach(async () => {
  await deleteAllFiles(files);
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = new File(Paths.cache, 'uuid.pdf');
    file.write('%PDF');
    return { uri: file.uri, numberOfPages: 1 };
  });
});

it('reads a missing file as null', async () => {
  expect(await files.readText('missing.json')).toBeNull();
});

it('keeps the last two saves as the file and its backup', async () => {
  for (const data of [1, 2, 3]) await saveJsonFile(files, 'counter', data);
  expect((await files.listNames()).sort()).toEqual(['counter.bak', 'counter.json']);
  expect(await files.readText('counter.json')).toBe('{"version":1,"data":3}');
  expect(await files.readText('counter.bak')).toBe('{"version":1,"data":2}');
});

it('shares the bytes of a file with their MIME type', async () => {
  await shareSheet.shareFile({
    name: 'a.kmz',
    mimeType: 'application/vnd.google-earth.kmz',
    content: new Uint8Array([80, 75]),
  });
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/a\.kmz$/), {
    mimeType: 'application/vnd.google-earth.kmz',
  });
  expect([...(await getSharedFile().bytes())]).toEqual([80, 75]);
});

it('renames a printed PDF before sharing it', async () => {
  await shareSheet.sharePdf('report.pdf', '<head></head>', PAPER);
  expect(getSharedFile().name).toBe('report.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
});

it('sets the margins once, in the way that the platform honours', async () => {
  await shareSheet.sharePdf('report.pdf', '<head></head>', PAPER);
  const { html, margins } = jest.mocked(printToFileAsync).mock.lastCall![0]!;
  expect({
    hasOption: margins?.top === 36,
    hasPageRule: html?.includes('@page { margin: 36pt; }'),
  }).toEqual({
    hasOption: Platform.OS === 'ios',
    hasPageRule: Platform.OS === 'android',
  });
});

it.each([
  [0, true],
  [Infinity, false],
])('with the cut-off %d, keeps an export: %s', async (epochMs, isKept) => {
  await shareSheet.shareFile({ name: 'a.json', mimeType: 'application/json', content: '{}' });
  await shareSheet.deleteExportsBefore(epochMs);
  expect(getSharedFile().exists).toBe(isKept);
});

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: true }, true],
])('reads the network state %j as online: %s', async (state, isOnline) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  expect(await phoneServices.isOnline()).toBe(isOnline);
});

it('reads the languages in order, and the formats of the first locale', () => {
  expect(phoneServices.getLocale()).toEqual({
    languageCodes: ['br', 'fr'],
    regionCode: 'FR',
    decimalMark: ',',
  });
});

it('resolves to null when the file picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null } as never);
  expect(await phoneServices.pickFile()).toBeNull();
});
