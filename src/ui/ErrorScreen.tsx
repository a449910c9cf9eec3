import type { ErrorBoundaryProps } from 'expo-router';

import { useFormatter } from '@/hooks/useSettings';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollColumn } from './ScrollColumn';

/** Replaces a screen that threw. Records and drafts live above it, in AppProviders. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useFormatter();
  return (
    <Screen title="Sillage">
      <ScrollColumn>
        <EmptyState icon="help-buoy" title={t('crash.title')} text={t('crash.text')}>
          <Button label={t('common.retry')} testID="action.retry" isLarge onPress={retry} />
        </EmptyState>
      </ScrollColumn>
    </Screen>
  );
}
