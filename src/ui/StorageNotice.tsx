import type { StoreDefinition } from '@/device/persistentStore';
import { usePersistentStore } from '@/hooks/useServices';
import { useFormatter } from '@/hooks/useSettings';

import { Notice } from './Notice';

/** Reports damage, a locked file or a failed write of the store of `definition`. */
export function StorageNotice<Value extends object>({
  definition,
}: {
  definition: StoreDefinition<Value>;
}) {
  const { t } = useFormatter();
  const [{ isDamaged, writeLock, hasFailedWrite }, store] = usePersistentStore(definition);
  const dismiss = {
    label: t('common.understood'),
    testID: 'action.dismissDamage',
    onPress: store.dismissDamage,
  };
  const retry = { label: t('common.retry'), testID: 'action.retryWrite', onPress: store.flush };
  return (
    <>
      {isDamaged && (
        <Notice testID="storage.damaged" text={t('storage.damaged')} actions={[dismiss]} />
      )}
      {(writeLock || hasFailedWrite) && (
        <Notice
          testID="storage.unwritten"
          tone="danger"
          text={t(`storage.${writeLock ?? 'unwritten'}`)}
          actions={writeLock === 'newerVersion' ? [] : [retry]}
        />
      )}
    </>
  );
}
