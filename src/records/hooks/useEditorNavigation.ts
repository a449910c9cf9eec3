import { router, useNavigation } from 'expo-router';

import { prefilledValues, type DraftValues } from '@/records/drafts';
import type { KindName } from '@/records/kindName';
import { createId } from '@/records/recordId';

export function useEditorNavigation() {
  const navigation = useNavigation();

  function openEditor(kindName: KindName, id: string) {
    // The screen has lost focus by the second tap of a pair, which would open a second editor.
    if (!navigation.isFocused()) return;
    // withAnchor puts the list under the editor in a tab that has not been opened yet.
    router.push({ pathname: `/${kindName}/editor/[id]`, params: { id } }, { withAnchor: true });
  }

  /** Opens the editor of a record that does not exist yet, blank or filled with `values`. */
  function openNewEditor(kindName: KindName, values?: DraftValues) {
    const id = createId();
    if (values) prefilledValues.set(id, values);
    openEditor(kindName, id);
  }

  return { openEditor, openNewEditor };
}
