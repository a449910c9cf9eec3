import type { StoreDefinition } from '@/device/persistentStore';
import { SETTINGS_STORE, type Settings } from '@/hooks/settingsStore';
import { useServices } from '@/hooks/useServices';
import { useFormatter } from '@/hooks/useSettings';

import { showToast } from './toast';

/** Returns a function that shows the toast of a failed write, whose button calls `retry`. */
export function useWriteFailureToast() {
  const { t } = useFormatter();
  return (retry: () => unknown) =>
    showToast({
      tone: 'danger',
      text: t('storage.writeFailed'),
      action: { label: t('common.retry'), testID: 'action.retry', onPress: retry },
    });
}

/** Returns `store.update`, with a toast that offers a retry if the write fails. */
export function useStoreUpdate<Value extends object>(definition: StoreDefinition<Value>) {
  const store = useServices().storage.getStore(definition);
  const showWriteFailure = useWriteFailureToast();

  async function reportFailure(write: Promise<boolean>): Promise<boolean> {
    const isWritten = await write;
    if (!isWritten) showWriteFailure(() => reportFailure(store.flush()));
    return isWritten;
  }

  return (change: (value: Value) => Value) => reportFailure(store.update(change));
}

export function useSettingsUpdate() {
  const updateStore = useStoreUpdate(SETTINGS_STORE);
  return (patch: Partial<Settings>) => void updateStore((settings) => ({ ...settings, ...patch }));
}
