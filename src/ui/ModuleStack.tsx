import { Stack } from 'expo-router';

import type { ModuleName } from '@/hooks/palettes';
import { ModuleContext, useColors } from '@/hooks/useColors';

/** The stack of one tab, in that module's hue. */
export function ModuleStack({ module }: { module: ModuleName }) {
  const contentStyle = { backgroundColor: useColors().page };
  return (
    <ModuleContext value={module}>
      <Stack screenOptions={{ headerShown: false, contentStyle }} />
    </ModuleContext>
  );
}
