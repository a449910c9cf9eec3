import { View } from 'react-native';

import { useFormatter } from '@/hooks/useSettings';
import { useBinding } from '@/records/hooks/useBinding';
import { layout } from '@/ui/layout';
import { Segmented, type SegmentedProps } from '@/ui/Segmented';
import { SwitchRow } from '@/ui/SwitchRow';

import { DraftNumberField, DraftTextField } from './DraftFields';

export function NameField({ path = 'name' }: { path?: string }) {
  const { t } = useFormatter();
  return <DraftTextField path={path} label={t('editor.name')} placeholder={t('field.optional')} />;
}

export function DorField() {
  const { t } = useFormatter();
  return (
    <DraftNumberField path="dorN" label={t('field.dor')} notation="ratio" controlWidth={110} />
  );
}

/** A full-width choice. `label` is its accessible name. */
export function ChoiceField({
  path,
  label,
  options,
}: { path: string } & Pick<SegmentedProps<string>, 'label' | 'options'>) {
  const { entry, onChange } = useBinding<string>(path);
  return (
    <View style={layout.cell}>
      <Segmented
        label={label}
        testID={path}
        options={options}
        value={String(entry)}
        onChange={onChange}
      />
    </View>
  );
}

export function SwitchField({
  path,
  label,
  detail,
}: {
  path: string;
  label: string;
  detail: string;
}) {
  const { entry, onChange } = useBinding<boolean>(path);
  return (
    <SwitchRow
      label={label}
      detail={detail}
      testID={path}
      value={entry === true}
      onChange={onChange}
    />
  );
}
