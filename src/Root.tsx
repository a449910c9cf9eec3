import { ExpoRoot } from 'expo-router';

import type { Services } from '@/device/services';
import { AppProviders } from '@/hooks/AppProviders';

const routeContext = require.context('./app');

/** The whole app, on the `services` that an entry point hands in. */
export function Root({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
