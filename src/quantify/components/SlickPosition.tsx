import { useFormContext, useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useSettings';
import type { Position } from '@/measure/position';
import type { QuantifyInput } from '@/quantify/schema';
import { PositionFields } from '@/records/components/PositionFields';
import { positionSchema } from '@/records/schema';
import { ActionRow } from '@/ui/ActionRow';
import { Rows } from '@/ui/Group';
import { TaskRow } from '@/ui/TaskRow';

type Flight = Pick<QuantifyInput, 'name' | 'isExercise' | 'observedUtc'>;

export type ForecastHandler = (flight: Flight, position: Position) => void;

export function SlickPosition({
  path,
  onForecastSlick,
}: {
  path: string;
  onForecastSlick: ForecastHandler;
}) {
  const { t } = useFormatter();
  const { getValues, setValue } = useFormContext();
  const entry: unknown = useWatch({ name: path });
  if (!entry) {
    return (
      <ActionRow
        icon="location-outline"
        label={t('quantify.addPosition')}
        testID={`${path}.add`}
        onPress={() => setValue(path, { lat: null, lon: null })}
      />
    );
  }
  const { data: position } = positionSchema.safeParse(entry);
  return (
    <Rows>
      <PositionFields prefix={`${path}.`} />
      {position && (
        <TaskRow
          icon="navigate-outline"
          label={t('quantify.forecastSlick')}
          testID={`${path}.forecast`}
          onPress={() => onForecastSlick(getValues() as Flight, position)}
        />
      )}
      <ActionRow
        icon="trash-outline"
        tone="danger"
        label={t('quantify.removePosition')}
        testID={`${path}.remove`}
        onPress={() => setValue(path, null)}
      />
    </Rows>
  );
}
