import { memo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useSettings';
import type { Formatter } from '@/i18n/formatter';
import { isWithinLimits } from '@/measure/limits';
import { RowCard } from '@/records/components/RowCard';
import { useBinding } from '@/records/hooks/useBinding';
import type { RowHandle } from '@/records/hooks/useRows';
import { formatFactLine } from '@/reports/figures';
import { formatConditions } from '@/trajectory/description';
import { formatRunHour, getRunKey, getRunUtc } from '@/trajectory/figures';
import { changeSchema, DURATION_LIMITS, fillDirections } from '@/trajectory/schema';
import { NumberField } from '@/ui/fields/NumberField';

import { CurrentFields, WindFields } from './FlowFields';

const HOUR_LIMITS = { min: 0, max: DURATION_LIMITS.max };

function summarizeChange(draft: unknown, formatter: Formatter): string {
  const { data: change } = changeSchema.safeParse(draft);
  if (!change) return '';
  const { wind, current } = formatConditions(fillDirections(change), formatter);
  return [
    formatFactLine([formatter.t('trajectory.wind'), wind], formatter),
    formatFactLine([formatter.t('trajectory.current'), current], formatter),
  ].join('\n');
}

function HourField({ path, isBackward }: { path: string; isBackward: boolean }) {
  const { t, formatTime } = useFormatter();
  const binding = useBinding(path);
  const startUtc: unknown = useWatch({ name: 'startUtc' });
  const time =
    typeof startUtc === 'string' && isWithinLimits(binding.entry, HOUR_LIMITS)
      ? formatTime(getRunUtc({ startUtc, isBackward }, binding.entry))
      : undefined;
  return (
    <NumberField
      binding={binding}
      label={t(`${getRunKey({ isBackward })}.changeHour`)}
      detail={time}
      unitSymbol="h"
      notation="hours"
    />
  );
}

export const ChangeCard = memo(function ChangeCard(row: RowHandle) {
  const formatter = useFormatter();
  const { path } = row;
  const { getValues } = useFormContext();
  const atH: unknown = useWatch({ name: `${path}.atH` });
  const isBackward: boolean = useWatch({ name: 'isBackward' });
  const title = isWithinLimits(atH, HOUR_LIMITS)
    ? formatter.t('trajectory.changes.titleAt', {
        hour: formatRunHour({ isBackward }, atH, formatter),
      })
    : formatter.t('trajectory.changes.title');
  return (
    <RowCard row={row} title={title} getSummary={() => summarizeChange(getValues(path), formatter)}>
      <HourField path={`${path}.atH`} isBackward={isBackward} />
      <WindFields prefix={`${path}.`} />
      <CurrentFields prefix={`${path}.`} />
    </RowCard>
  );
});
