import { StyleSheet } from 'react-native';

import { listCategoryUnits, type UnitPair } from '@/convert/conversion';
import type { Conversion } from '@/convert/hooks/useConversion';
import { tintColor } from '@/hooks/palettes';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';
import { AppText } from '@/ui/AppText';
import { useUnitDialog } from '@/ui/fields/useFieldUnit';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';

export function UnitButton({ conversion, side }: { conversion: Conversion; side: keyof UnitPair }) {
  const { t, getUnitSymbol, getUnitName } = useFormatter();
  const { accent } = useColors();
  const showUnitDialog = useUnitDialog();
  const selected = conversion.units[side];
  const title = t(`convert.${side}`);
  const testID = `convert.${side}`;

  async function pickUnit() {
    const unit = await showUnitDialog({
      title,
      testID,
      units: listCategoryUnits(conversion.category),
      selected,
    });
    if (unit) conversion.setUnits({ [side]: unit });
  }

  return (
    <Touchable
      aria-label={`${title} ${getUnitName(selected)}`}
      testID={testID}
      onPress={pickUnit}
      style={[layout.target, styles.button, { backgroundColor: tintColor(accent) }]}
    >
      <AppText variant="button" tone="accent" style={[layout.shrink, layout.centeredText]}>
        {getUnitSymbol(selected)}
      </AppText>
      <Icon name="chevron-down" color={accent} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', gap: 4, paddingHorizontal: 8, borderRadius: 22 },
});
