import { useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useSettings';
import { NameField } from '@/records/components/CommonFields';
import { DraftNumberField, DraftTimeField } from '@/records/components/DraftFields';
import { PositionFields } from '@/records/components/PositionFields';
import { getRunKey } from '@/trajectory/figures';
import { Group } from '@/ui/Group';

import { FetchWindRow } from './FetchWindRow';
import { CurrentFields, WindFields } from './FlowFields';
import { ForecastExtras } from './ForecastExtras';

export function TrajectoryFields() {
  const { t } = useFormatter();
  const runKey = getRunKey({ isBackward: useWatch({ name: 'isBackward' }) });
  const isWindObserved = useWatch({ name: 'windSource' }) === 'observed';
  return (
    <>
      <Group>
        <NameField />
      </Group>
      <Group title={t(`${runKey}.start`)}>
        <PositionFields />
        <DraftTimeField path="startUtc" label={t(`${runKey}.startTime`)} />
        <DraftNumberField
          path="durationH"
          label={t(`${runKey}.duration`)}
          unitSymbol="h"
          notation="hours"
        />
      </Group>
      <Group title={t(isWindObserved ? 'trajectory.observedWind' : 'trajectory.wind')}>
        <WindFields />
        <DraftNumberField path="windagePct" label={t('trajectory.windage')} unitSymbol="%" />
        <FetchWindRow />
      </Group>
      <Group title={t('trajectory.current')}>
        <CurrentFields />
      </Group>
      <ForecastExtras />
    </>
  );
}
