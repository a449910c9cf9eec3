import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useSettings';
import { BONN_CODES, type BonnCode } from '@/quantify/codes';
import { formatCodeName } from '@/quantify/figures';
import { useBinding } from '@/records/hooks/useBinding';
import { ActionRow } from '@/ui/ActionRow';
import { AppText } from '@/ui/AppText';
import { EntryInput } from '@/ui/fields/EntryInput';
import { FieldRow } from '@/ui/fields/FieldRow';
import { NUMERIC_INPUT } from '@/ui/fields/InputBox';
import { useNumberCodec } from '@/ui/fields/useNumberCodec';
import { Group } from '@/ui/Group';
import { layout } from '@/ui/layout';

function ThicknessRow({ code }: { code: BonnCode }) {
  const formatter = useFormatter();
  const { t, getUnitSymbol } = formatter;
  const min = useBinding(`codes.${code - 1}.minUm`);
  const max = useBinding(`codes.${code - 1}.maxUm`);
  const inputProps = { ...NUMERIC_INPUT, codec: useNumberCodec(), boxStyle: layout.fill };
  const { problem, testID } = min.problem ? min : max;
  const name = formatCodeName(code, formatter);
  return (
    <FieldRow
      label={name}
      controlWidth={144}
      testID={testID}
      problem={problem}
      unitSymbol={getUnitSymbol('um')}
    >
      <View style={[layout.row, { gap: 4 }]}>
        <EntryInput
          {...inputProps}
          binding={min}
          aria-label={t('quantify.thickness.min', { name })}
        />
        <AppText aria-hidden variant="caption">
          –
        </AppText>
        <EntryInput
          {...inputProps}
          binding={max}
          aria-label={t('quantify.thickness.max', { name })}
        />
      </View>
    </FieldRow>
  );
}

export function ThicknessGroup() {
  const { t } = useFormatter();
  const { setValue } = useFormContext();

  function resetThicknesses() {
    BONN_CODES.forEach(({ minUm, maxUm }, index) => {
      setValue(`codes.${index}.minUm`, minUm);
      setValue(`codes.${index}.maxUm`, maxUm);
    });
  }

  return (
    <Group title={t('quantify.thickness.title')}>
      {BONN_CODES.map(({ code }) => (
        <ThicknessRow key={code} code={code} />
      ))}
      <ActionRow
        icon="refresh"
        label={t('quantify.thickness.reset')}
        testID="action.resetThickness"
        onPress={resetThicknesses}
      />
    </Group>
  );
}
