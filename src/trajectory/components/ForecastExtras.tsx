import { useFormContext, useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useSettings';
import { SwitchField } from '@/records/components/CommonFields';
import { RowCards } from '@/records/components/RowCards';
import { useRows } from '@/records/hooks/useRows';
import { pickConditions } from '@/trajectory/drift/forcing';
import { MAX_CHANGE_COUNT, type TrajectoryDraft } from '@/trajectory/schema';
import { ActionRow } from '@/ui/ActionRow';
import { Group } from '@/ui/Group';

import { ChangeCard } from './ChangeCard';
import { TideGroup } from './TideGroup';

/** Changes of conditions, the tidal stream and the direction of time, with the rows that add them. */
export function ForecastExtras() {
  const { t } = useFormatter();
  const form = useFormContext();
  const { rows, appendRow } = useRows('changes', MAX_CHANGE_COUNT);
  const hasTide = useWatch({ name: 'tide', compute: Boolean });

  function addChange() {
    const draft = form.getValues() as TrajectoryDraft;
    appendRow({ atH: null, ...pickConditions(draft.changes.at(-1) ?? draft) }, 'atH');
  }

  return (
    <>
      <RowCards
        path="changes"
        rows={rows}
        label={t('trajectory.changes.plural')}
        renderRow={(row) => <ChangeCard key={row.id} {...row} />}
      />
      {hasTide && <TideGroup onRemove={() => form.setValue('tide', null)} />}
      <Group>
        <ActionRow
          icon="add-circle-outline"
          label={t('trajectory.changes.add')}
          detail={t('trajectory.changes.addDetail')}
          testID="action.addChange"
          onPress={addChange}
        />
        {!hasTide && (
          <ActionRow
            icon="add-circle-outline"
            label={t('trajectory.tide.add')}
            testID="action.addTide"
            onPress={() => form.setValue('tide', { floodToDeg: null, peakKn: null, peakUtc: null })}
          />
        )}
        <SwitchField
          path="isBackward"
          label={t('trajectory.traceBack')}
          detail={t('trajectory.traceBackDetail')}
        />
      </Group>
    </>
  );
}
