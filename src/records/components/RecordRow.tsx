import { StyleSheet, View } from 'react-native';

import { tintColor } from '@/hooks/palettes';
import { useColors, useFillColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';
import { useSingleTap } from '@/hooks/useSingleTap';
import { useEditorNavigation } from '@/records/hooks/useEditorNavigation';
import { useRecordActions } from '@/records/hooks/useRecords';
import type { RecordKind, SavedRecord } from '@/records/kind';
import { AppText } from '@/ui/AppText';
import { useDialog } from '@/ui/dialog';
import { Icon, MODULE_ICONS } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { CARD_PADDING, layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';

import { SwipeToDelete } from './SwipeToDelete';

export type RecordSummary = {
  /** Null if the record has no result. */
  keyResult: string | null;
  details: string[];
  warning?: string;
};

const DISC_SIZE = 32;
export const ROW_TEXT_INSET = CARD_PADDING + DISC_SIZE + 12;

type Props = { kind: RecordKind; record: SavedRecord; summary: RecordSummary };

export function RecordRow({ kind, record, summary }: Props) {
  const { t } = useFormatter();
  const colors = useColors();
  const fill = useFillColors('accent');
  const showDialog = useDialog();
  const { openEditor } = useEditorNavigation();
  const { duplicateRecord, confirmDeletion } = useRecordActions(kind);
  const openRecord = useSingleTap(() => openEditor(kind.name, record.id));

  async function showMenu() {
    const action = await showDialog({
      title: record.name,
      options: [
        { value: 'duplicate', label: t('records.duplicate'), testID: 'action.duplicate' },
        {
          value: 'delete',
          label: t('common.delete'),
          testID: 'action.delete',
          isDestructive: true,
        },
      ],
    });
    if (action === 'duplicate') await duplicateRecord(record);
    if (action === 'delete') await confirmDeletion(record);
  }

  return (
    <SwipeToDelete onPress={openRecord} onDelete={() => confirmDeletion(record)}>
      {(onRowPress) => (
        <View style={[styles.row, { backgroundColor: colors.card }]}>
          <Touchable testID="record.row" onPress={onRowPress} style={[layout.fill, styles.content]}>
            <View style={[styles.disc, fill.surface]}>
              <Icon name={MODULE_ICONS[kind.name]} color={fill.content} size={17} />
            </View>
            <View style={[layout.fill, styles.lines]}>
              <View style={layout.spreadRow}>
                <AppText variant="strong" numberOfLines={2} style={layout.shrink}>
                  {record.name}
                </AppText>
                <AppText variant="captionStrong" tone={summary.keyResult ? 'accent' : 'textFaint'}>
                  {summary.keyResult ?? t('records.notCalculated')}
                </AppText>
              </View>
              <AppText variant="caption">{summary.details.join('\n')}</AppText>
              {!!summary.warning && (
                <AppText variant="captionStrong" tone="danger">
                  {summary.warning}
                </AppText>
              )}
              {record.isExercise && (
                <AppText
                  variant="captionStrong"
                  tone="warning"
                  style={[styles.badge, { backgroundColor: tintColor(colors.warning) }]}
                >
                  {t('editor.exercise')}
                </AppText>
              )}
            </View>
          </Touchable>
          <IconButton
            icon="ellipsis-vertical"
            tone="textFaint"
            label={t('records.menu', { name: record.name })}
            testID="record.menu"
            onPress={showMenu}
          />
        </View>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flexDirection: 'row', gap: 12, paddingLeft: CARD_PADDING, paddingVertical: 12 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
  },
  lines: { gap: 3 },
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 6,
    overflow: 'hidden',
  },
});
