import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useFormatter } from '@/hooks/useSettings';
import { createSlickDraft } from '@/quantify/draft';
import { MAX_NOTES_LENGTH, MAX_SLICK_COUNT } from '@/quantify/schema';
import { DorField, NameField } from '@/records/components/CommonFields';
import {
  DraftQuantityField,
  DraftTextField,
  DraftTimeField,
} from '@/records/components/DraftFields';
import { RowCards } from '@/records/components/RowCards';
import { useRows } from '@/records/hooks/useRows';
import { ActionRow } from '@/ui/ActionRow';
import { Group } from '@/ui/Group';

import { SlickCard } from './SlickCard';
import type { ForecastHandler } from './SlickPosition';
import { ThicknessGroup } from './ThicknessGroup';

type Props = { onForecastSlick: ForecastHandler };

function SlickCards({ onForecastSlick }: Props) {
  const { t } = useFormatter();
  const { getValues } = useFormContext();
  const { rows, appendRow } = useRows('slicks', MAX_SLICK_COUNT);

  function addSlick() {
    const sizeMode = getValues(`slicks.${rows.length - 1}.sizeMode`);
    appendRow(createSlickDraft(sizeMode), sizeMode === 'box' ? 'lengthKm' : 'areaKm2');
  }

  return (
    <>
      <RowCards
        path="slicks"
        rows={rows}
        label={t('quantify.slicks')}
        renderRow={(row) => (
          <SlickCard
            key={row.id}
            {...row}
            isOnlySlick={rows.length === 1}
            onForecastSlick={onForecastSlick}
          />
        )}
      />
      <Group>
        <ActionRow
          icon="add-circle-outline"
          label={t('quantify.addSlick')}
          testID="action.addSlick"
          onPress={addSlick}
        />
      </Group>
    </>
  );
}

function NotesRow() {
  const { t } = useFormatter();
  const { getValues } = useFormContext();
  const [hadNotes] = useState(() => getValues('notes') !== '');
  const [isAdded, setIsAdded] = useState(false);
  if (!hadNotes && !isAdded) {
    return (
      <ActionRow
        icon="add-circle-outline"
        label={t('quantify.addNotes')}
        testID="action.addNotes"
        onPress={() => setIsAdded(true)}
      />
    );
  }
  return (
    <DraftTextField
      path="notes"
      label={t('quantify.notes')}
      placeholder={t('quantify.notesPlaceholder')}
      multiline
      autoFocus={isAdded}
      maxLength={MAX_NOTES_LENGTH}
      controlWidth={600}
    />
  );
}

export function QuantifyFields({ onForecastSlick }: Props) {
  const { t } = useFormatter();
  return (
    <>
      <Group>
        <NameField />
        <DraftTimeField path="observedUtc" label={`${t('quantify.observed')} (UTC)`} />
      </Group>
      <SlickCards onForecastSlick={onForecastSlick} />
      <ThicknessGroup />
      <Group>
        <DraftQuantityField path="densityTpm3" quantity="density" label={t('field.density')} />
        <DorField />
        <NotesRow />
      </Group>
    </>
  );
}
