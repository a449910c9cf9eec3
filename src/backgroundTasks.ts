import type { ShareSheet } from '@/device/services';
import type { AppStorage } from '@/device/storage';
import { HOUR_MS } from '@/measure/time';
import { loadAllRecords } from '@/records/transfer';

import { RECORD_KINDS } from './recordKinds';

/** The app that receives a shared file may read it late, so an export is kept this long. */
const EXPORT_RETENTION_MS = 24 * HOUR_MS;

/** Runs once after launch: reads the records ahead of their lists, and clears old exports. */
export async function runBackgroundTasks(
  storage: AppStorage,
  shareSheet: ShareSheet,
): Promise<void> {
  await loadAllRecords(storage, RECORD_KINDS);
  // A failure leaves the files for the next launch.
  await shareSheet.deleteExportsBefore(Date.now() - EXPORT_RETENTION_MS).catch(() => undefined);
}
