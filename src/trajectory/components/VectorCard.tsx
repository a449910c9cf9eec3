import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useLayout } from '@/hooks/useLayout';
import type { TrajectoryOutcome } from '@/trajectory/calculate';
import { describeSpread } from '@/trajectory/description';
import { useSketchStyle } from '@/trajectory/hooks/useSketchStyle';
import { describeVectorSketch, drawVectorSketch } from '@/trajectory/sketch/vectorSketch';
import { Group } from '@/ui/Group';

export function VectorCard({ outcome: { input, forecast } }: { outcome: TrajectoryOutcome }) {
  const style = useSketchStyle();
  const size = { width: useLayout().cardWidth, height: input.tide ? 210 : 170 };
  const title = style.formatter.t(
    forecast.isVarying ? 'trajectory.sketch.meanVectors' : 'trajectory.sketch.vectors',
  );
  return (
    <Group title={title} footer={describeSpread(input, style.formatter)}>
      <View
        accessible
        role="img"
        aria-label={describeVectorSketch(forecast, style)}
        testID="sketch.vectors"
      >
        <SvgXml xml={drawVectorSketch(forecast, size, style).source} />
      </View>
    </Group>
  );
}
