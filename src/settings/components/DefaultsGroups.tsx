import { useRef, useState } from 'react';

import { useFormatter, useSettings } from '@/hooks/useSettings';
import {
  DOR_LIMITS,
  isWithinLimits,
  MAX_NAME_LENGTH,
  WINDAGE_LIMITS,
  type Limits,
} from '@/measure/limits';
import type { Binding } from '@/ui/fields/entry';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { useLimitedNumber } from '@/ui/fields/useLimitedNumber';
import { Group } from '@/ui/Group';
import { useSettingsUpdate } from '@/ui/useStoreUpdate';

/** Saves the setting `key` as it is typed. An invalid entry restores the value from before the edit. */
function useNumberSetting(
  key: 'defaultWindagePct' | 'defaultDorN',
  limits: Limits,
): Binding<number> {
  const savedValue = useSettings()[key];
  const updateSettings = useSettingsUpdate();
  const valueBeforeEdit = useRef(savedValue);
  const { binding } = useLimitedNumber({ testID: key, initialValue: savedValue, limits });
  return {
    ...binding,
    onChange(entry) {
      binding.onChange(entry);
      updateSettings({ [key]: isWithinLimits(entry, limits) ? entry : valueBeforeEdit.current });
    },
    onBlur() {
      valueBeforeEdit.current = savedValue;
    },
  };
}

function OperatorField() {
  const { t } = useFormatter();
  const updateSettings = useSettingsUpdate();
  const [text, setText] = useState(useSettings().operatorName);

  function changeText(nextText: string) {
    setText(nextText);
    if (nextText.length <= MAX_NAME_LENGTH) updateSettings({ operatorName: nextText.trim() });
  }

  return (
    <TextField
      label={t('report.operator')}
      placeholder={t('settings.operatorPlaceholder')}
      binding={{ testID: 'operatorName', entry: text, problem: null, onChange: changeText }}
    />
  );
}

export function DefaultsGroups() {
  const { t } = useFormatter();
  const windage = useNumberSetting('defaultWindagePct', WINDAGE_LIMITS);
  const dor = useNumberSetting('defaultDorN', DOR_LIMITS);
  return (
    <>
      <Group title={t('settings.defaults')}>
        <NumberField binding={windage} label={t('trajectory.windage')} unitSymbol="%" />
        <NumberField binding={dor} label={t('field.dor')} notation="ratio" controlWidth={110} />
      </Group>
      <Group title={t('settings.reports')}>
        <OperatorField />
      </Group>
    </>
  );
}
