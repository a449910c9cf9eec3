import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Paper, ShareSheet } from '@/device/services';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function prepareExportFile(name: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, name);
}

/** iOS honours only the `margins` option, and Android only a `@page` rule. */
function createPrintOptions(html: string, { width, height, margin }: Paper): FilePrintOptions {
  if (Platform.OS === 'ios') {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return { html, width, height, margins };
  }
  const pageStyle = `<style>@page { margin: ${margin}pt; }</style>`;
  // Without textZoom, the WebView applies the system font scale and pages overflow.
  return { html: html.replace('</head>', `${pageStyle}</head>`), width, height, textZoom: 100 };
}

export const shareSheet: ShareSheet = {
  async shareFile({ name, mimeType, content }) {
    const file = prepareExportFile(name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf(fileName, html, paper) {
    const printed = await printToFileAsync(createPrintOptions(html, paper));
    const file = prepareExportFile(fileName);
    await new File(printed.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async deleteExportsBefore(epochMs) {
    const directory = getExportDirectory();
    if (!directory.exists) return;
    for (const entry of directory.list()) {
      if ((entry.info().modificationTime ?? 0) < epochMs) entry.delete();
    }
  },
};
