import { memo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { vesselSchema } from '@/dispersant/schema';
import { formatVesselName, summarizeVessel } from '@/dispersant/vesselFigures';
import { useFormatter } from '@/hooks/useSettings';
import { ChoiceField, NameField } from '@/records/components/CommonFields';
import { DraftNumberField, DraftQuantityField } from '@/records/components/DraftFields';
import { RowCard } from '@/records/components/RowCard';
import type { RowHandle } from '@/records/hooks/useRows';
import { appendToName } from '@/records/naming';
import { createId } from '@/records/recordId';

const MODES = ['pump', 'speed'] as const;

type Props = RowHandle & { isRemovable: boolean; appendRow: (row: object) => void };

export const VesselCard = memo(function VesselCard({ isRemovable, appendRow, ...row }: Props) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { getValues } = useFormContext();
  const { path } = row;
  const name: string = useWatch({ name: `${path}.name` }) ?? '';
  const isSolvingPump = useWatch({ name: `${path}.solveFor` }) === 'pump';
  const optional = t('field.optional');

  function summarizeRow() {
    const { data: vessel } = vesselSchema.safeParse(getValues(path));
    return vessel ? summarizeVessel(vessel, formatter) : '';
  }

  const copyVessel = () =>
    appendRow({
      ...getValues(path),
      id: createId(),
      name: appendToName(name.trim(), t('records.copySuffix')),
    });

  return (
    <RowCard
      row={row}
      title={formatVesselName(name, row.index, formatter)}
      getSummary={summarizeRow}
      isRemovable={isRemovable}
      onCopy={copyVessel}
    >
      <ChoiceField
        path={`${path}.solveFor`}
        label={t('dispersant.mode')}
        options={MODES.map((value) => ({ value, label: t(`dispersant.modes.${value}`) }))}
      />
      <NameField path={`${path}.name`} />
      <DraftQuantityField path={`${path}.swathM`} quantity="swath" label={t('dispersant.swath')} />
      {isSolvingPump && (
        <DraftQuantityField
          path={`${path}.speedKn`}
          quantity="speed"
          label={t('dispersant.figures.speedKn')}
        />
      )}
      <DraftQuantityField
        path={`${path}.pumpLpm`}
        quantity="pumpRate"
        label={t(isSolvingPump ? 'dispersant.pumpCapacity' : 'dispersant.figures.pumpLpm')}
        detail={isSolvingPump ? optional : undefined}
      />
      <DraftQuantityField
        path={`${path}.tankL`}
        quantity="tank"
        label={t('dispersant.tank')}
        detail={optional}
      />
      <DraftNumberField
        path={`${path}.sprayHours`}
        unitSymbol="h"
        notation="hours"
        label={t('dispersant.hours')}
        detail={optional}
      />
    </RowCard>
  );
});
