import { memo } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import type { Tone } from '@/hooks/useColors';
import { useFormatter, useSettings } from '@/hooks/useSettings';
import type { TrajectoryOutcome } from '@/trajectory/calculate';
import { listWarnings } from '@/trajectory/description';
import { createSpreadFigure, listMotionFigures, listPositionFigures } from '@/trajectory/figures';
import type { ShoreResult } from '@/trajectory/schema';
import { listFlipsAtSea } from '@/trajectory/shore/landfall';
import { describeShore } from '@/trajectory/shoreText';
import { Answer } from '@/ui/Answer';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Tiles } from '@/ui/Tiles';
import { useEditorCommands } from '@/records/hooks/useEditorCommands';

import { FixTable } from './FixTable';
import { TrackCard } from './TrackCard';
import { VectorCard } from './VectorCard';

function getShoreTone({ status, spreadContactT }: ShoreResult): Tone {
  if (status === 'landfall') return 'danger';
  return status === 'clear' && spreadContactT === null ? 'accent' : 'warning';
}

/** Offers the same position in another hemisphere, where that lies at sea. */
function HemisphereOffer({ outcome }: { outcome: TrajectoryOutcome }) {
  const { t, formatPosition } = useFormatter();
  const { coordFormat } = useSettings();
  const { setValue } = useFormContext();
  const { calculateOutcome } = useEditorCommands();
  const actions = listFlipsAtSea(outcome.shoreline, outcome.input).map((position, index) => ({
    label: formatPosition(position, coordFormat),
    testID: `action.flipHemisphere.${index}`,
    onPress() {
      setValue('lat', position.lat);
      setValue('lon', position.lon);
      return calculateOutcome();
    },
  }));
  return actions.length > 0 && <Notice text={t('trajectory.flipOffer')} actions={actions} />;
}

export const TrajectoryResult = memo(function TrajectoryResult({
  outcome,
}: {
  outcome: TrajectoryOutcome;
}) {
  const formatter = useFormatter();
  const { shore } = outcome.result;
  const figures = [
    ...listMotionFigures(outcome, formatter),
    createSpreadFigure(outcome, formatter),
    ...listPositionFigures(outcome, formatter),
  ];
  return (
    <>
      <View style={layout.stack}>
        <Answer {...describeShore(outcome.input, shore, formatter)} tone={getShoreTone(shore)} />
        {shore.status === 'inland' && <HemisphereOffer outcome={outcome} />}
        {listWarnings(outcome, formatter).map((text) => (
          <Notice key={text} text={text} />
        ))}
        <Tiles figures={figures} />
      </View>
      {/* The key resets the zoom and the slider when a hemisphere flip moves the source. */}
      <TrackCard key={`${outcome.input.lat},${outcome.input.lon}`} outcome={outcome} />
      <VectorCard outcome={outcome} />
      <FixTable outcome={outcome} />
    </>
  );
});
