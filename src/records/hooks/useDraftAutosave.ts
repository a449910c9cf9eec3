import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { DRAFTS_STORE, openEditorState, type DraftValues } from '@/records/drafts';
import type { KindName } from '@/records/kindName';
import { removeById } from '@/records/recordId';

import { useDraftListener, type DraftForm } from './useDraftForm';

const AUTOSAVE_DELAY_MS = 300;

/** Tracks whether `form` differs from `savedValues`, and keeps a copy on disk while it does. */
export function useDraftAutosave(
  form: DraftForm,
  kindName: KindName,
  id: string,
  savedValues: DraftValues,
) {
  const { storage } = useServices();
  const [isDirty, setIsDirty] = useState(
    () => JSON.stringify(form.getValues()) !== JSON.stringify(savedValues),
  );
  const [resetCount] = useState(storage.state.resetCount);
  const savedJson = useRef(JSON.stringify(savedValues));
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** A failed write is not reported: the draft is still on screen, and Save reports its own. */
  function writeDraft() {
    clearTimeout(timer.current);
    if (storage.state.resetCount !== resetCount) return;
    const store = storage.getStore(DRAFTS_STORE);
    const json = JSON.stringify(form.getValues());
    const storedJson = JSON.stringify(store.state.value.find((draft) => draft.id === id)?.values);
    const draftJson = json === savedJson.current ? undefined : json;
    if (draftJson === storedJson) return;
    const ownDrafts = draftJson ? [{ id, kindName, values: JSON.parse(draftJson) }] : [];
    void store.update((drafts) => [...ownDrafts, ...removeById(drafts, id)]);
  }

  useDraftListener(form, () => {
    setIsDirty(JSON.stringify(form.getValues()) !== savedJson.current);
    clearTimeout(timer.current);
    timer.current = setTimeout(writeDraft, AUTOSAVE_DELAY_MS);
  });

  // The system may end a background app without notice, and a crash unmounts the editor.
  const flushDraft = useEffectEvent(writeDraft);
  useEffect(() => {
    openEditorState.ids.push(id);
    const subscription = AppState.addEventListener('change', () => flushDraft());
    return () => {
      subscription.remove();
      flushDraft();
      openEditorState.ids = openEditorState.ids.filter((openId) => openId !== id);
    };
  }, [id]);

  /** Declares that the values encoded in `json` need no saving, because they were saved or discarded. */
  function markClean(json = JSON.stringify(form.getValues())) {
    savedJson.current = json;
    setIsDirty(JSON.stringify(form.getValues()) !== json);
    writeDraft();
  }

  return { isDirty, markClean };
}
