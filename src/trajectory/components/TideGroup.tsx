import { useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useSettings';
import {
  DraftDirectionField,
  DraftQuantityField,
  DraftTimeField,
} from '@/records/components/DraftFields';
import { ActionRow } from '@/ui/ActionRow';
import { Group } from '@/ui/Group';

export function TideGroup({ onRemove }: { onRemove: () => void }) {
  const { t } = useFormatter();
  const startUtc: unknown = useWatch({ name: 'startUtc' });
  return (
    <Group title={t('trajectory.tide.title')} footer={t('trajectory.tide.footer')}>
      <DraftDirectionField
        path="tide.floodToDeg"
        sense="toward"
        label={t('trajectory.tide.floodToward')}
      />
      <DraftQuantityField
        path="tide.peakKn"
        quantity="currentSpeed"
        label={t('trajectory.tide.peakRate')}
      />
      <DraftTimeField
        path="tide.peakUtc"
        label={t('trajectory.tide.peakTime')}
        defaultDateUtc={typeof startUtc === 'string' ? startUtc : undefined}
      />
      <ActionRow
        icon="trash-outline"
        tone="danger"
        label={t('trajectory.tide.remove')}
        testID="action.removeTide"
        onPress={onRemove}
      />
    </Group>
  );
}
