import { useFormatter } from '@/hooks/useSettings';
import { DraftDirectionField, DraftQuantityField } from '@/records/components/DraftFields';
import { Rows } from '@/ui/Group';

export function WindFields({ prefix = '' }: { prefix?: string }) {
  const { t } = useFormatter();
  return (
    <Rows>
      <DraftQuantityField
        path={`${prefix}windSpeedKn`}
        quantity="windSpeed"
        label={t('trajectory.windSpeed')}
      />
      <DraftDirectionField
        path={`${prefix}windFromDeg`}
        sense="from"
        label={t('trajectory.windFrom')}
      />
    </Rows>
  );
}

export function CurrentFields({ prefix = '' }: { prefix?: string }) {
  const { t } = useFormatter();
  return (
    <Rows>
      <DraftQuantityField
        path={`${prefix}currentSpeedKn`}
        quantity="currentSpeed"
        label={t('trajectory.currentSpeed')}
      />
      <DraftDirectionField
        path={`${prefix}currentToDeg`}
        sense="toward"
        label={t('trajectory.currentToward')}
      />
    </Rows>
  );
}
