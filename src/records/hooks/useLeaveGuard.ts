import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useFormatter } from '@/hooks/useSettings';
import { useDialog } from '@/ui/dialog';

type Options = { isDirty: boolean; saveRecord: () => Promise<boolean>; discardDraft: () => void };

/** Asks before the screen closes with unsaved edits. */
export function useLeaveGuard({ isDirty, saveRecord, discardDraft }: Options): void {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const showDialog = useDialog();

  usePreventRemove(isDirty, async ({ data }) => {
    const choice = await showDialog({
      title: t('editor.leaveTitle'),
      options: [
        { value: 'save', label: t('common.save'), testID: 'action.saveAndLeave' },
        {
          value: 'discard',
          label: t('editor.discardChanges'),
          testID: 'action.confirm',
          isDestructive: true,
        },
      ],
    });
    if (choice === 'discard') discardDraft();
    const mayLeave = choice === 'discard' || (choice === 'save' && (await saveRecord()));
    if (mayLeave) navigation.dispatch(data.action);
  });
}
