import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useFormatter } from '@/hooks/useSettings';
import type { DraftValues } from '@/records/drafts';
import {
  getStoreDefinition,
  upsertRecords,
  type BaseInput,
  type BaseOutcome,
  type RecordKind,
  type SavedRecord,
} from '@/records/kind';
import { createDefaultName } from '@/records/naming';
import { showToast } from '@/ui/toast';
import { useWriteFailureToast } from '@/ui/useStoreUpdate';

import { useDraftAutosave } from './useDraftAutosave';
import { useDraftForm } from './useDraftForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useOutcome } from './useOutcome';

export type EditorOptions<Input extends BaseInput, Outcome extends BaseOutcome> = {
  kind: RecordKind<Input, Outcome>;
  id: string;
  /** The record's inputs, or those of a new record. */
  savedValues: DraftValues;
  /** Unsaved content recovered from an earlier run. */
  restoredValues: DraftValues | undefined;
  startsCalculated: boolean;
};

/** The state and the commands of the editor of one record. */
export function useEditor<Input extends BaseInput, Outcome extends BaseOutcome>({
  kind,
  id,
  savedValues,
  restoredValues,
  startsCalculated,
}: EditorOptions<Input, Outcome>) {
  const formatter = useFormatter();
  const store = useServices().storage.getStore(getStoreDefinition(kind));
  const showWriteFailure = useWriteFailureToast();
  const { form, validateDraft } = useDraftForm(kind.inputSchema, restoredValues ?? savedValues);
  const { isDirty, markClean } = useDraftAutosave(form, kind.name, id, savedValues);
  const [isRestored, setIsRestored] = useState(restoredValues !== undefined);
  const followsEdits = kind.emptyResult === undefined;
  const { outcome, showOutcome, isCalculated } = useOutcome(kind, form, {
    startsCalculated,
    followsEdits,
  });

  /** Resolves to whether the draft was valid. */
  async function calculateOutcome(): Promise<boolean> {
    const input = await validateDraft();
    if (input) await showOutcome(input);
    return input !== null;
  }

  /** Resolves to the named input that is on screen, with its metadata, or to null if it is invalid. */
  async function buildInput() {
    const input = await validateDraft();
    if (!input) return null;
    const updatedAt = new Date().toISOString();
    const createdAt = store.state.value.find((record) => record.id === id)?.createdAt ?? updatedAt;
    const name = input.name || createDefaultName(kind.name, createdAt, formatter);
    return { id, createdAt, updatedAt, ...input, name };
  }

  /** Resolves to the record that is on screen, or to null if the draft is invalid. */
  async function buildRecord(): Promise<SavedRecord<Input, Outcome> | null> {
    const input = await buildInput();
    if (!input) return null;
    const result = isCalculated() ? (await kind.calculate(input)).result : kind.emptyResult;
    return { ...input, result };
  }

  /** Resolves to whether the record is on disk. */
  async function saveRecord(): Promise<boolean> {
    const record = await buildRecord();
    if (!record) return false;
    form.setValue('name', record.name);
    const savedJson = JSON.stringify(form.getValues());
    if (!(await store.update((records) => upsertRecords(records, [record])))) {
      showWriteFailure(saveRecord);
      return false;
    }
    markClean(savedJson);
    setIsRestored(false);
    showToast({ tone: 'success', text: formatter.t('editor.saved') });
    return true;
  }

  const discardDraft = () => markClean();
  useLeaveGuard({ isDirty, saveRecord, discardDraft });
  return {
    form,
    outcome,
    isDirty,
    isRestored,
    calculateOutcome,
    buildInput,
    buildRecord,
    saveRecord,
    discardDraft,
  };
}
