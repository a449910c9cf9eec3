import { useFormatter, useSettings } from '@/hooks/useSettings';
import { getSystemUnit, listFieldUnits, type Quantity } from '@/measure/quantities';
import type { UnitId } from '@/measure/units';
import { useDialog } from '@/ui/dialog';
import { useSettingsUpdate } from '@/ui/useStoreUpdate';

type UnitRequest = {
  title: string;
  message?: string;
  testID: string;
  units: UnitId[];
  selected: UnitId;
};

/** Returns a function that asks for one of `units`, and resolves to null on dismissal. */
export function useUnitDialog() {
  const { getUnitSymbol, getUnitName } = useFormatter();
  const showDialog = useDialog();
  return ({ title, message, testID, units, selected }: UnitRequest) =>
    showDialog({
      title,
      message,
      layout: 'list',
      options: units.map((unit) => ({
        value: unit,
        label: getUnitSymbol(unit),
        detail: getUnitName(unit),
        testID: `${testID}.${unit}`,
        isSelected: unit === selected,
      })),
    });
}

/** Returns the unit of the fields of `quantity`, and a picker that remembers the choice. */
export function useFieldUnit(quantity: Quantity) {
  const { fieldUnits, unitSystem } = useSettings();
  const updateSettings = useSettingsUpdate();
  const showUnitDialog = useUnitDialog();
  const unit = fieldUnits[quantity] ?? getSystemUnit(quantity, unitSystem);
  const units = listFieldUnits(quantity);

  async function pickUnit(request: Pick<UnitRequest, 'title' | 'message' | 'testID'>) {
    const picked = await showUnitDialog({ ...request, units, selected: unit });
    if (picked) updateSettings({ fieldUnits: { ...fieldUnits, [quantity]: picked } });
  }

  return { unit, pickUnit: units.length > 1 ? pickUnit : null };
}
