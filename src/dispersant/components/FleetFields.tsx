import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { createVesselDraft } from '@/dispersant/draft';
import { DISPERSANT_KIND } from '@/dispersant/kind';
import { isBlankVessel, MAX_VESSEL_COUNT, type Vessel } from '@/dispersant/schema';
import { formatVesselName, summarizeVessel } from '@/dispersant/vesselFigures';
import { useFormatter } from '@/hooks/useSettings';
import { DraftQuantityField } from '@/records/components/DraftFields';
import { RowCards } from '@/records/components/RowCards';
import { useRecords } from '@/records/hooks/useRecords';
import { useRows } from '@/records/hooks/useRows';
import { createId } from '@/records/recordId';
import { ActionRow } from '@/ui/ActionRow';
import { useDialog, type DialogOption } from '@/ui/dialog';
import { Group } from '@/ui/Group';

import { VesselCard } from './VesselCard';

/** Offers each distinct vessel of the saved operations, newest first. */
function EarlierVesselRow({ onPick }: { onPick: (vessel: Vessel) => void }) {
  const formatter = useFormatter();
  const showDialog = useDialog();
  const { records } = useRecords(DISPERSANT_KIND);
  const label = formatter.t('dispersant.copyEarlierVessel');

  async function pickVessel() {
    const options = new Map<string, DialogOption<Vessel>>();
    for (const record of records) {
      record.vessels.forEach((vessel, index) => {
        const key = JSON.stringify({ ...vessel, id: null });
        if (options.has(key)) return;
        const detail = `${summarizeVessel(vessel, formatter)}\n${record.name}`;
        options.set(key, {
          value: vessel,
          label: formatVesselName(vessel.name, index, formatter),
          detail,
          testID: `earlierVessel.${options.size}`,
        });
      });
    }
    const vessel = await showDialog({
      title: label,
      layout: 'list',
      options: [...options.values()],
    });
    if (vessel) onPick(vessel);
  }

  return (
    <ActionRow
      icon="copy-outline"
      label={label}
      testID="action.copyEarlierVessel"
      onPress={pickVessel}
    />
  );
}

/** The vessels and the stock that they share. */
export function FleetFields() {
  const { t } = useFormatter();
  const { getValues } = useFormContext();
  const { rows, appendRow, replaceRow } = useRows('vessels', MAX_VESSEL_COUNT);
  const hasSavedOperations = useRecords(DISPERSANT_KIND).records.length > 0;
  const [hasStock, setHasStock] = useState(() => getValues('stockL') !== null);

  function addEarlierVessel(vessel: Vessel) {
    const lastRow = rows.at(-1);
    const copy = { ...vessel, id: createId() };
    if (lastRow && isBlankVessel(getValues(lastRow.path))) replaceRow(lastRow.index, copy);
    else appendRow(copy);
  }

  return (
    <>
      <RowCards
        path="vessels"
        rows={rows}
        label={t('dispersant.vessels')}
        renderRow={(row) => (
          <VesselCard key={row.id} {...row} isRemovable={rows.length > 1} appendRow={appendRow} />
        )}
      />
      <Group>
        <ActionRow
          icon="add-circle-outline"
          label={t('dispersant.addVessel')}
          testID="action.addVessel"
          onPress={() => appendRow(createVesselDraft(), 'name')}
        />
        {hasSavedOperations && <EarlierVesselRow onPick={addEarlierVessel} />}
        {hasStock ? (
          <DraftQuantityField
            path="stockL"
            quantity="stock"
            label={t('dispersant.stock.label')}
            detail={t('field.optional')}
          />
        ) : (
          <ActionRow
            icon="add-circle-outline"
            label={t('dispersant.stock.add')}
            testID="action.addStock"
            onPress={() => setHasStock(true)}
          />
        )}
      </Group>
    </>
  );
}
