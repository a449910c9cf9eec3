import { useState, type ComponentProps } from 'react';

import { useSingleTap } from '@/hooks/useSingleTap';

import { ActionRow } from './ActionRow';

/** An ActionRow for asynchronous work: it runs once per double tap and shows that it is busy. */
export function TaskRow({ onPress, ...props }: Omit<ComponentProps<typeof ActionRow>, 'isBusy'>) {
  const [isBusy, setIsBusy] = useState(false);
  const runTask = useSingleTap(async () => {
    setIsBusy(true);
    try {
      await onPress();
    } finally {
      setIsBusy(false);
    }
  });
  return <ActionRow {...props} onPress={runTask} isBusy={isBusy} />;
}
