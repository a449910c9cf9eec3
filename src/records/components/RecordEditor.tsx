import { useLocalSearchParams, useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useSnapshot } from 'valtio';

import { usePersistentStore, useServices } from '@/hooks/useServices';
import { DRAFTS_STORE, prefilledValues, type DraftValues } from '@/records/drafts';
import { useRecords } from '@/records/hooks/useRecords';
import type { BaseInput, BaseOutcome, RecordKind } from '@/records/kind';
import { idSchema } from '@/records/schema';

import { EditorScreen, type EditorContent } from './EditorScreen';

type Props<Input extends BaseInput, Outcome extends BaseOutcome> = EditorContent<Input, Outcome> & {
  kind: RecordKind<Input, Outcome>;
  createDraft: () => DraftValues;
};

/** The editor of the record whose id is in the route. An unknown id is a new record. */
export function RecordEditor<Input extends BaseInput, Outcome extends BaseOutcome>({
  kind,
  createDraft,
  ...content
}: Props<Input, Outcome>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const navigation = useNavigation();
  const { records, isLoaded } = useRecords(kind);
  const [drafts, draftStore] = usePersistentStore(DRAFTS_STORE);

  const { resetCount } = useSnapshot(useServices().storage.state);
  const [initialResetCount] = useState(resetCount);
  const [isDeleted, setIsDeleted] = useState(false);
  const isClosing =
    isDeleted || resetCount !== initialResetCount || !idSchema.safeParse(id).success;

  // The screen unmounts first, so that it does not ask about unsaved edits.
  useEffect(() => {
    if (isClosing) {
      navigation.dispatch({ ...StackActions.pop(), target: navigation.getState()?.key });
    }
  }, [isClosing, navigation]);
  if (isClosing || !drafts.isLoaded || !isLoaded) return null;

  const savedRecord = records.find((record) => record.id === id);
  // Read from the store rather than the snapshot, so that autosaving does not render the editor.
  const restoredValues = draftStore.state.value.find((draft) => draft.id === id)?.values;
  const savedValues = savedRecord
    ? kind.inputSchema.parse(savedRecord)
    : (prefilledValues.get(id) ?? createDraft());
  const startsCalculated =
    savedRecord !== undefined && savedRecord.result !== null && !restoredValues;
  return (
    <EditorScreen
      key={id}
      {...content}
      options={{ kind, id, savedValues, restoredValues, startsCalculated }}
      savedRecord={savedRecord}
      onBack={navigation.goBack}
      onDelete={() => setIsDeleted(true)}
    />
  );
}
