import { useServices } from '@/hooks/useServices';
import { useFormatter } from '@/hooks/useSettings';
import { readArchive } from '@/records/archive';
import { useSharing } from '@/records/hooks/useSharing';
import type { RecordKind } from '@/records/kind';
import { appendToName } from '@/records/naming';
import { applyImport, loadAllRecords, planImport, type ImportPlan } from '@/records/transfer';
import { countAdditions, describeImport } from '@/settings/importPreview';
import { useDialog } from '@/ui/dialog';
import { showToast } from '@/ui/toast';
import { useWriteFailureToast } from '@/ui/useStoreUpdate';

/** Backs up and imports the records of `kinds`. */
export function useTransfer(kinds: RecordKind[]) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { storage, pickFile } = useServices();
  const { runShare, shareArchive } = useSharing();
  const showDialog = useDialog();
  const showWriteFailure = useWriteFailureToast();

  async function shareAllRecords() {
    const records = await loadAllRecords(storage, kinds);
    if (!records) showToast({ tone: 'danger', text: t('transfer.backupIncomplete') });
    else if (Object.values(records).every((list) => list.length === 0)) {
      showToast({ tone: 'warning', text: t('transfer.nothingToBackUp') });
    } else await shareArchive(t('transfer.backupName'), records);
  }

  async function showRefusal(cause: string) {
    await showDialog({
      title: t('transfer.refused'),
      message: `${cause} ${t('transfer.unchanged')}`,
      options: [],
    });
  }

  async function writeImport(plan: ImportPlan) {
    if (await applyImport(storage, plan)) {
      showToast({ tone: 'success', text: t('transfer.imported', { count: countAdditions(plan) }) });
    } else showWriteFailure(() => writeImport(plan));
  }

  async function confirmImport(plan: ImportPlan) {
    const count = countAdditions(plan);
    const isConfirmed = await showDialog({
      title: count > 0 ? t('transfer.previewTitle', { count }) : t('transfer.nothingNew'),
      message: describeImport(plan, formatter),
      options:
        count > 0 ? [{ value: true, label: t('transfer.confirm'), testID: 'action.confirm' }] : [],
    });
    if (isConfirmed) await writeImport(plan);
  }

  async function importRecords() {
    const file = await pickFile();
    if (!file) return;
    const archive = await readArchive(file);
    if (typeof archive === 'string') return showRefusal(t(`transfer.errors.${archive}`));

    const plan = await planImport(storage, kinds, archive, (name) =>
      appendToName(name, t('records.copySuffix')),
    );
    if ('additions' in plan) return confirmImport(plan);
    return showRefusal(
      t('transfer.errors.invalidRecord', {
        list: t(`tabs.${plan.invalidKind.name}`),
        number: plan.index + 1,
        field: plan.path,
      }),
    );
  }

  return { backUpRecords: () => runShare(shareAllRecords), importRecords };
}
