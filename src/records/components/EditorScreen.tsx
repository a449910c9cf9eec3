import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { useFormatter } from '@/hooks/useSettings';
import { useSingleTap } from '@/hooks/useSingleTap';
import type { ArchiveRecords } from '@/records/archive';
import type { Exporter } from '@/records/exporter';
import { useEditor, type EditorOptions } from '@/records/hooks/useEditor';
import { EditorCommandsContext } from '@/records/hooks/useEditorCommands';
import type { BaseInput, BaseOutcome, SavedRecord } from '@/records/kind';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { SwitchField } from './CommonFields';
import { EditorLayout } from './EditorLayout';
import { RecordActions } from './RecordActions';
import { ShareGroup } from './ShareGroup';

/** What a feature puts in the editor frame. */
export type EditorContent<Input extends BaseInput, Outcome extends BaseOutcome> = {
  fields: ReactNode;
  renderOutcome: (outcome: Outcome) => ReactNode;
  exporter: Exporter<Outcome>;
  getLinkedRecords?: (record: SavedRecord<Input, Outcome>) => ArchiveRecords;
};

type Props<Input extends BaseInput, Outcome extends BaseOutcome> = EditorContent<Input, Outcome> & {
  options: EditorOptions<Input, Outcome>;
  savedRecord: SavedRecord<Input, Outcome> | undefined;
  onBack: () => void;
  onDelete: () => void;
};

export function EditorScreen<Input extends BaseInput, Outcome extends BaseOutcome>({
  options,
  savedRecord,
  fields,
  renderOutcome,
  exporter,
  getLinkedRecords,
  onBack,
  onDelete,
}: Props<Input, Outcome>) {
  const { t } = useFormatter();
  const { kind } = options;
  const {
    form,
    outcome,
    isDirty,
    isRestored,
    calculateOutcome,
    buildInput,
    buildRecord,
    saveRecord,
    discardDraft,
  } = useEditor(options);
  const saveOnce = useSingleTap(saveRecord, 0);

  function closeDeleted() {
    discardDraft();
    onDelete();
  }

  return (
    <Screen
      title={t(`${kind.name}.recordName`)}
      isSplit
      onBack={onBack}
      action={
        <Button
          label={t('common.save')}
          testID="action.save"
          variant={isDirty ? 'filled' : 'tinted'}
          onPress={saveOnce}
        />
      }
    >
      <FormProvider {...form}>
        <EditorLayout
          onCalculate={calculateOutcome}
          inputs={
            <>
              {isRestored && (
                <Notice tone="accent" testID="editor.restored" text={t('editor.restored')} />
              )}
              {fields}
              <Group>
                <SwitchField
                  path="isExercise"
                  label={t('editor.exercise')}
                  detail={t('editor.exerciseDetail')}
                />
              </Group>
            </>
          }
          results={
            outcome && (
              <>
                <EditorCommandsContext
                  value={{ recordId: options.id, calculateOutcome, saveRecord }}
                >
                  {renderOutcome(outcome)}
                </EditorCommandsContext>
                <ShareGroup kind={kind} exporter={exporter} buildInput={buildInput} />
              </>
            )
          }
          recordActions={
            savedRecord && (
              <RecordActions
                kind={kind}
                savedRecord={savedRecord}
                buildRecord={buildRecord}
                getLinkedRecords={getLinkedRecords}
                onDelete={closeDeleted}
              />
            )
          }
        />
      </FormProvider>
    </Screen>
  );
}
