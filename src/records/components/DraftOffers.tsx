import { useSnapshot } from 'valtio';

import { usePersistentStore } from '@/hooks/useServices';
import { useFormatter } from '@/hooks/useSettings';
import { DRAFTS_STORE, openEditorState } from '@/records/drafts';
import { useEditorNavigation } from '@/records/hooks/useEditorNavigation';
import type { KindName } from '@/records/kindName';
import { removeById } from '@/records/recordId';
import { useConfirmation } from '@/ui/dialog';
import { Notice } from '@/ui/Notice';

/** Offers back the unsaved content of editors that the system closed: all, or those of `kindName`. */
export function DraftOffers({ kindName }: { kindName?: KindName }) {
  const { t } = useFormatter();
  const [{ value: drafts, isDamaged }, store] = usePersistentStore(DRAFTS_STORE);
  const openIds = useSnapshot(openEditorState).ids;
  const { openEditor } = useEditorNavigation();
  const confirmAction = useConfirmation();

  async function confirmDiscard(id: string) {
    const isConfirmed = await confirmAction({
      title: t('drafts.discardTitle'),
      confirmLabel: t('drafts.discard'),
    });
    if (isConfirmed) await store.update((stored) => removeById(stored, id));
  }

  const offers = drafts
    .filter((draft) => !openIds.includes(draft.id) && (!kindName || draft.kindName === kindName))
    .map((draft) => (
      <Notice
        key={draft.id}
        tone="accent"
        text={t('drafts.offer', {
          name: draft.values.name.trim() || t(`${draft.kindName}.recordName`),
        })}
        actions={[
          {
            label: t('drafts.resume'),
            testID: 'action.resumeDraft',
            onPress: () => openEditor(draft.kindName, draft.id),
          },
          {
            label: t('drafts.discard'),
            testID: 'action.discardDraft',
            onPress: () => confirmDiscard(draft.id),
          },
        ]}
      />
    ));
  const dismiss = {
    label: t('common.understood'),
    testID: 'action.dismissDraftDamage',
    onPress: store.dismissDamage,
  };
  return (
    <>
      {isDamaged && <Notice text={t('drafts.damaged')} actions={[dismiss]} />}
      {offers}
    </>
  );
}
