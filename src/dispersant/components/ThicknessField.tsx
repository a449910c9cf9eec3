import { useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { findThicknessBasis } from '@/dispersant/thicknessBasis';
import { useFormatter } from '@/hooks/useSettings';
import { removeFloatError } from '@/measure/formatNumber';
import { DOR_LIMITS, isWithinLimits } from '@/measure/limits';
import { useBinding } from '@/records/hooks/useBinding';
import { useDraftListener } from '@/records/hooks/useDraftForm';
import { formatFactLine } from '@/reports/figures';
import { QuantityField } from '@/ui/fields/QuantityField';
import { useFieldUnit } from '@/ui/fields/useFieldUnit';

/** The oil thickness, typed in µm or as a dispersant dose, which is the thickness divided by N. */
export function ThicknessField() {
  const formatter = useFormatter();
  const { t, formatQuantity } = formatter;
  const { getValues, subscribe } = useFormContext();
  const binding = useBinding('thicknessUm');
  const { entry } = binding;
  const isDose = useFieldUnit('sprayThickness').unit !== 'um';

  function readDorN(fallback: number): number {
    const dorEntry: unknown = getValues('dorN');
    return isWithinLimits(dorEntry, DOR_LIMITS) ? dorEntry : fallback;
  }
  const [dorN, setDorN] = useState(() => readDorN(DOR_LIMITS.min));
  const appliedDorN = useRef(dorN);

  // A typed dose stays as typed when the ratio changes. A quantification's thickness stays instead.
  useDraftListener({ subscribe }, () => {
    const previousDorN = appliedDorN.current;
    const nextDorN = readDorN(previousDorN);
    if (nextDorN === previousDorN) return;
    appliedDorN.current = nextDorN;
    setDorN(nextDorN);

    const linkedOil = getValues('linkedOil');
    const isObserved = linkedOil !== null && findThicknessBasis(linkedOil, entry) !== undefined;
    if (isDose && !isObserved && typeof entry === 'number') {
      binding.onChange(removeFloatError((entry / previousDorN) * nextDorN));
    }
  });

  const hint =
    isDose && typeof entry === 'number'
      ? formatFactLine([t('dispersant.thickness'), formatQuantity('thickness', entry)], formatter)
      : undefined;
  return (
    <QuantityField
      binding={binding}
      quantity="sprayThickness"
      factor={isDose ? dorN : 1}
      label={t(isDose ? 'dispersant.dose' : 'dispersant.thickness')}
      hint={hint}
      unitMessage={t('dispersant.thicknessUnits')}
    />
  );
}
