import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useLayout } from '@/hooks/useLayout';
import { splitAtShore, type TrajectoryOutcome } from '@/trajectory/calculate';
import type { Fix } from '@/trajectory/drift/forecast';
import { convertToPoint } from '@/trajectory/geometry';
import { useSketchStyle } from '@/trajectory/hooks/useSketchStyle';
import { describeTrackSketch, drawTrackSketch } from '@/trajectory/sketch/trackSketch';
import { drawSlickOverlay } from '@/trajectory/sketch/trackLayers';
import {
  createViewport,
  FITTED_CAMERA,
  getZoomOptions,
  isInView,
} from '@/trajectory/sketch/viewport';
import { Group } from '@/ui/Group';

import { RestartRow } from './RestartRow';
import { TimeSlider } from './TimeSlider';
import { ZoomBar } from './ZoomBar';

const MAX_HEIGHT = 380;

/** The chart of the track, with its zoom buttons and the slider that moves the slick along it. */
export function TrackCard({ outcome }: { outcome: TrajectoryOutcome }) {
  const style = useSketchStyle();
  const { t } = style.formatter;
  const { forecast } = outcome;
  const width = useLayout().cardWidth;
  const [camera, setCamera] = useState(FITTED_CAMERA);
  const [fixIndex, setFixIndex] = useState(
    () => splitAtShore(outcome, forecast.fixes).afloat.length - 1,
  );
  const fix = forecast.fixes[fixIndex] ?? forecast.end;

  const viewport = useMemo(
    () => createViewport(forecast, { width, height: Math.min(width, MAX_HEIGHT) }, camera),
    [forecast, width, camera],
  );
  const chart = useMemo(
    () => <SvgXml xml={drawTrackSketch(outcome, viewport, style).source} />,
    [outcome, viewport, style],
  );

  function moveSlick(nextFix: Fix) {
    setFixIndex(forecast.fixes.indexOf(nextFix));
    if (!isInView(viewport, viewport.projectPoint(convertToPoint(nextFix)))) {
      setCamera({ ...camera, center: nextFix });
    }
  }

  return (
    <Group
      isClipped
      title={t('trajectory.sketch.track')}
      footer={`${t('trajectory.sketch.legend')} ${t('trajectory.method.shore')}`}
    >
      <View
        accessible
        role="img"
        aria-label={describeTrackSketch(outcome, style)}
        testID="sketch.track"
      >
        {chart}
        <View style={StyleSheet.absoluteFill}>
          <SvgXml xml={drawSlickOverlay(fix, viewport, style).source} />
        </View>
      </View>
      <ZoomBar
        {...getZoomOptions(viewport)}
        zoomLevel={camera.zoomLevel}
        onChange={(zoomLevel) => setCamera({ zoomLevel, center: zoomLevel > 0 ? fix : null })}
      />
      <TimeSlider outcome={outcome} fix={fix} onChange={moveSlick} />
      <RestartRow input={outcome.input} fix={fix} />
    </Group>
  );
}
