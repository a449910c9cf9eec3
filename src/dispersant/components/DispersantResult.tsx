import { memo } from 'react';
import { View } from 'react-native';

import type { DispersantOutcome } from '@/dispersant/calculate';
import {
  describePlan,
  listBalanceFigures,
  listPlanWarnings,
  listTotalFigures,
} from '@/dispersant/figures';
import { hasWarning } from '@/dispersant/vesselPlan';
import { useFormatter } from '@/hooks/useSettings';
import { Answer } from '@/ui/Answer';
import { layout } from '@/ui/layout';
import { LongList } from '@/ui/LongList';
import { Notice } from '@/ui/Notice';
import { Tiles } from '@/ui/Tiles';

import { VesselResult } from './VesselResult';

const MAX_LISTED_VESSEL_COUNT = 6;

export const DispersantResult = memo(function DispersantResult({
  outcome,
}: {
  outcome: DispersantOutcome;
}) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { headline, details, hasProblem } = describePlan(
    outcome,
    formatter,
    MAX_LISTED_VESSEL_COUNT,
  );
  return (
    <View style={layout.stack}>
      <Answer headline={headline} details={details} tone={hasProblem ? 'warning' : 'accent'} />
      <Tiles
        figures={[
          ...listTotalFigures(outcome, formatter),
          ...listBalanceFigures(outcome, formatter),
        ]}
      />
      {listPlanWarnings(outcome, formatter).map((text) => (
        <Notice key={text} text={text} />
      ))}
      {!outcome.totals && <Notice tone="accent" text={t('dispersant.noHours')} />}
      <LongList
        items={outcome.vessels}
        label={t('dispersant.vessels')}
        testID="result.vessels"
        revealedIndex={outcome.vessels.findIndex(hasWarning)}
        renderItem={(plan) => <VesselResult key={plan.index} plan={plan} />}
      />
      <Notice
        tone="accent"
        text={`${t('dispersant.theoretical')} ${t('dispersant.noAuthorisation')}`}
      />
    </View>
  );
});
