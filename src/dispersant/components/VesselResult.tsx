import { memo } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import {
  createVesselFigures,
  describeCapacityProblem,
  describeSpeedProblem,
  formatPlanName,
} from '@/dispersant/vesselFigures';
import type { VesselPlan } from '@/dispersant/vesselPlan';
import { useFormatter } from '@/hooks/useSettings';
import { AppText } from '@/ui/AppText';
import { FigureLines } from '@/ui/FigureLines';
import { Group } from '@/ui/Group';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Tiles } from '@/ui/Tiles';

type Props = { plan: VesselPlan };

function VesselResultCard({ plan }: Props) {
  const formatter = useFormatter();
  const { setValue } = useFormContext();
  const { speed, pumpRate, ...otherFigures } = createVesselFigures(plan, formatter);
  const capacityProblem = describeCapacityProblem(plan, formatter);
  const speedProblem = describeSpeedProblem(plan, formatter);
  const actions = (plan.workableSpeedKn === null ? [] : [plan.workableSpeedKn]).map((speedKn) => ({
    label: formatter.t('dispersant.applySpeed', {
      speed: formatter.formatQuantity('speed', speedKn),
    }),
    testID: `vessels.${plan.index}.applySpeed`,
    onPress: () => setValue(`vessels.${plan.index}.speedKn`, speedKn),
  }));
  return (
    <Group>
      <View style={layout.panel}>
        <AppText role="heading" aria-level={2} variant="button">
          {formatPlanName(plan, formatter)}
        </AppText>
        <Tiles figures={[speed, pumpRate]} isInset />
        {capacityProblem !== null && <Notice text={capacityProblem} actions={actions} />}
        {speedProblem !== null && <Notice text={speedProblem} />}
        <FigureLines figures={Object.values(otherFigures)} />
      </View>
    </Group>
  );
}

/** Each edit makes new plans for the whole fleet, so they are compared by content. */
export const VesselResult = memo(
  VesselResultCard,
  (a, b) => JSON.stringify(a.plan) === JSON.stringify(b.plan),
);
