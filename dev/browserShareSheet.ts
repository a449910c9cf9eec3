import type { ExportFile, ShareSheet } from '@/device/services';

const exportTimes = new Map<string, number>();

function createExportUrl({ content, mimeType }: Omit<ExportFile, 'name'>): string {
  const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
  exportTimes.set(url, Date.now());
  return url;
}

async function downloadFile(file: ExportFile): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: createExportUrl(file),
    download: file.name,
  }).click();
}

/** Shares files and text as downloads, and opens a report in a new tab, ready to print. */
export const browserShareSheet: ShareSheet = {
  shareFile: downloadFile,
  shareText: (content) => downloadFile({ name: 'summary.txt', mimeType: 'text/plain', content }),

  async sharePdf(_fileName, html, { width, height, margin }) {
    const pageStyle = `<style>
      @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
      @media screen { section { width: ${width - 2 * margin}pt; margin: ${margin}pt auto; } }
    </style>`;
    const content = html.replace('</head>', `${pageStyle}</head>`);
    if (!window.open(createExportUrl({ content, mimeType: 'text/html' }))) {
      throw new Error('window.open returned null: the browser blocked the report tab');
    }
  },

  async deleteExportsBefore(epochMs) {
    for (const [url, exportMs] of exportTimes) {
      if (exportMs >= epochMs) continue;
      URL.revokeObjectURL(url);
      exportTimes.delete(url);
    }
  },
};
