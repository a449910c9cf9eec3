import { createContext, useEffect } from 'react';
import { useSnapshot } from 'valtio';

import type { StoreDefinition, StoreState } from '@/device/persistentStore';
import type { Services } from '@/device/services';
import type { AppStorage } from '@/device/storage';

import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<(Services & { storage: AppStorage }) | null>(null);

export function useServices() {
  return useRequiredContext(ServicesContext);
}

/** Loads the store of `definition`, and returns its tracked state and the store. */
export function usePersistentStore<Value extends object>(definition: StoreDefinition<Value>) {
  const store = useServices().storage.getStore(definition);
  useEffect(() => {
    void store.load();
  }, [store]);
  // `value` is a `ref`, which a snapshot passes through unchanged.
  return [useSnapshot(store.state) as Readonly<StoreState<Value>>, store] as const;
}
