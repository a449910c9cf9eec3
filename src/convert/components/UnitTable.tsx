import { StyleSheet } from 'react-native';

import { listCategoryUnits } from '@/convert/conversion';
import type { Conversion } from '@/convert/hooks/useConversion';
import { tintColor } from '@/hooks/palettes';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';
import { AppText } from '@/ui/AppText';
import { Group } from '@/ui/Group';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';

/** The value in every unit of its category. A tap makes a unit the target. */
export function UnitTable({ conversion }: { conversion: Conversion }) {
  const { t, getUnitName, getUnitSymbol } = useFormatter();
  const backgroundColor = tintColor(useColors().accent);
  const { category, units, setUnits, formatIn } = conversion;
  return (
    <Group isClipped title={t('convert.allUnits')}>
      {listCategoryUnits(category).map((unit) => (
        <Touchable
          key={unit}
          role="radio"
          aria-checked={unit === units.to}
          testID={`convert.table.${unit}`}
          onPress={() => setUnits({ to: unit })}
          style={[
            layout.cell,
            layout.spreadRow,
            styles.row,
            unit === units.to && { backgroundColor },
          ]}
        >
          <AppText tone="textMuted">{getUnitName(unit)}</AppText>
          <AppText
            variant="strong"
            style={styles.value}
          >{`${formatIn(unit)} ${getUnitSymbol(unit)}`}</AppText>
        </Touchable>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, alignContent: 'center' },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
