import Constants from 'expo-constants';

import { useServices } from '@/hooks/useServices';
import { useFormatter, useSettings } from '@/hooks/useSettings';
import { createFormatter } from '@/i18n/formatter';
import type { Language } from '@/i18n/translate';
import { encodeArchive, MAX_ARCHIVE_BYTES, type ArchiveRecords } from '@/records/archive';
import type { BaseInput } from '@/records/kind';
import type { ExportContext } from '@/reports/figures';
import { createFileName } from '@/reports/fileName';
import { showToast } from '@/ui/toast';

/** Android rejects a share while another is open. */
let isShareOpen = false;

export function useSharing() {
  const { t } = useFormatter();
  const { operatorName, unitSystem } = useSettings();
  const { shareSheet } = useServices();

  /** Runs `share` unless another is running, and reports a failure in a toast. */
  async function runShare(share: () => Promise<void>): Promise<void> {
    if (isShareOpen) return;
    isShareOpen = true;
    try {
      await share();
    } catch {
      showToast({ tone: 'danger', text: t('share.failed') });
    } finally {
      isShareOpen = false;
    }
  }

  async function shareArchive(title: string, records: ArchiveRecords): Promise<void> {
    const exportUtc = new Date().toISOString();
    const content = encodeArchive(records, exportUtc);
    if (content.length > MAX_ARCHIVE_BYTES) {
      showToast({ tone: 'danger', text: t('transfer.backupTooLarge') });
      return;
    }
    await shareSheet.shareFile({
      name: createFileName(title, exportUtc, '.json'),
      mimeType: 'application/json',
      content,
    });
  }

  function createExportContext({ name, isExercise }: BaseInput, language: Language): ExportContext {
    return {
      formatter: createFormatter(language, unitSystem),
      name,
      isExercise,
      operatorName,
      appVersion: Constants.expoConfig?.version ?? '',
      exportUtc: new Date().toISOString(),
    };
  }

  return { runShare, shareArchive, createExportContext };
}
