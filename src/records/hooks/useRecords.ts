import { usePersistentStore, useServices } from '@/hooks/useServices';
import { useFormatter } from '@/hooks/useSettings';
import { DRAFTS_STORE } from '@/records/drafts';
import {
  getStoreDefinition,
  upsertRecords,
  type BaseInput,
  type BaseOutcome,
  type RecordKind,
  type SavedRecord,
} from '@/records/kind';
import { appendToName } from '@/records/naming';
import { createId, removeById } from '@/records/recordId';
import { useConfirmation } from '@/ui/dialog';
import { showToast } from '@/ui/toast';
import { useStoreUpdate } from '@/ui/useStoreUpdate';

/** Returns the records of `kind`, newest first. */
export function useRecords<Input extends BaseInput, Outcome extends BaseOutcome>(
  kind: RecordKind<Input, Outcome>,
) {
  const [{ value, isLoaded }] = usePersistentStore(getStoreDefinition(kind));
  return { records: value, isLoaded };
}

export function useRecordActions(kind: RecordKind) {
  const { t } = useFormatter();
  const updateRecords = useStoreUpdate(getStoreDefinition(kind));
  const draftStore = useServices().storage.getStore(DRAFTS_STORE);
  const confirmAction = useConfirmation();

  return {
    /** Saves a copy of `record`, and resolves to the id of the copy. */
    async duplicateRecord(record: SavedRecord): Promise<string> {
      const nowUtc = new Date().toISOString();
      const name = appendToName(record.name, t('records.copySuffix'));
      const copy = { ...record, id: createId(), name, createdAt: nowUtc, updatedAt: nowUtc };
      const isWritten = await updateRecords((records) => upsertRecords(records, [copy]));
      if (isWritten) showToast({ tone: 'success', text: t('records.duplicated') });
      return copy.id;
    },

    /** Deletes `record` after confirmation, and resolves to whether the user confirmed. */
    async confirmDeletion({ id, name }: SavedRecord): Promise<boolean> {
      const isConfirmed = await confirmAction({
        title: t('records.deleteTitle', { name }),
        message: t('records.deleteMessage'),
        confirmLabel: t('common.delete'),
      });
      if (!isConfirmed) return false;
      void updateRecords((records) => removeById(records, id));
      void draftStore.update((drafts) => removeById(drafts, id));
      return true;
    },
  };
}
