import { useFormatter } from '@/hooks/useSettings';
import type { ArchiveRecords } from '@/records/archive';
import { useEditorNavigation } from '@/records/hooks/useEditorNavigation';
import { useRecordActions } from '@/records/hooks/useRecords';
import { useSharing } from '@/records/hooks/useSharing';
import type { RecordKind, SavedRecord } from '@/records/kind';
import { Group } from '@/ui/Group';
import { TaskRow } from '@/ui/TaskRow';

type Props<Item extends SavedRecord> = {
  kind: RecordKind;
  savedRecord: Item;
  buildRecord: () => Promise<Item | null>;
  /** Returns the records that a shared file needs for the links of `record` to hold. */
  getLinkedRecords?: (record: Item) => ArchiveRecords;
  onDelete: () => void;
};

/** What can be done with a saved record as a whole. */
export function RecordActions<Item extends SavedRecord>({
  kind,
  savedRecord,
  buildRecord,
  getLinkedRecords,
  onDelete,
}: Props<Item>) {
  const { t } = useFormatter();
  const { runShare, shareArchive } = useSharing();
  const { duplicateRecord, confirmDeletion } = useRecordActions(kind);
  const { openEditor } = useEditorNavigation();

  async function shareRecord() {
    const record = await buildRecord();
    if (record) {
      await shareArchive(record.name, { ...getLinkedRecords?.(record), [kind.name]: [record] });
    }
  }

  async function openDuplicate() {
    const record = await buildRecord();
    if (record) openEditor(kind.name, await duplicateRecord(record));
  }

  async function deleteRecord() {
    if (await confirmDeletion(savedRecord)) onDelete();
  }

  return (
    <Group>
      <TaskRow
        icon="share-outline"
        label={t('share.record')}
        detail={t('share.recordDetail')}
        testID="action.shareRecord"
        onPress={() => runShare(shareRecord)}
      />
      <TaskRow
        icon="copy-outline"
        label={t('records.duplicate')}
        testID="action.duplicate"
        onPress={openDuplicate}
      />
      <TaskRow
        icon="trash-outline"
        tone="danger"
        label={t('common.delete')}
        testID="action.delete"
        onPress={deleteRecord}
      />
    </Group>
  );
}
