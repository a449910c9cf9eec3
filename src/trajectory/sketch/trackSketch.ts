import type { Position } from '@/measure/position';
import { markup, type Markup } from '@/reports/markup';
import { isBeyondShore, listLandfalls, type TrajectoryOutcome } from '@/trajectory/calculate';
import { selectEvenFixes } from '@/trajectory/drift/sampling';
import { formatRunHour, getRunKey } from '@/trajectory/figures';
import {
  convertToPoint,
  getDistance,
  interpolatePoint,
  listPairs,
  type Point,
} from '@/trajectory/geometry';
import { describeShore } from '@/trajectory/shoreText';

import { drawGraticule, drawLand, drawNorthArrow, drawScaleBar } from './chartLayers';
import { createSvg, drawDot, drawText, type SketchStyle } from './drawing';
import { createLabelLayout, type LabelLayout } from './labelLayout';
import { drawSpread, drawTrack } from './trackLayers';
import { isInView, type Viewport } from './viewport';

const MAX_TIME_MARK_COUNT = 6;
const MIN_MARK_SPACING_PX = 22;
const MARKER_RADIUS_PX = 6;
const MIN_OBSTACLE_COUNT = 100;

type Marker = {
  position: Position;
  text: string;
  fill: string;
  outline: string;
  isTimeMark?: boolean;
};

/** Lists the markers in order of importance. */
function listMarkers(outcome: TrajectoryOutcome, { colors, formatter }: SketchStyle): Marker[] {
  const { input, forecast } = outcome;
  const formatHour = (elapsedH: number) => formatRunHour(input, elapsedH, formatter);
  const getColor = (elapsedH: number) =>
    isBeyondShore(outcome, elapsedH) ? colors.gridLabel : colors.track;
  const { start, end } = forecast;
  return [
    {
      position: start,
      text: formatter.t(`${getRunKey(input)}.start`),
      fill: colors.sea,
      outline: colors.label,
    },
    ...listLandfalls(outcome).map((position) => ({
      position,
      text: formatter.t('trajectory.sketch.shore'),
      fill: colors.contact,
      outline: colors.sea,
    })),
    {
      position: end,
      text: formatHour(end.elapsedH),
      fill: getColor(end.elapsedH),
      outline: colors.sea,
    },
    ...selectEvenFixes(forecast, MAX_TIME_MARK_COUNT)
      .slice(1, -1)
      .map((fix) => ({
        position: fix,
        text: formatHour(fix.elapsedH),
        fill: colors.sea,
        outline: getColor(fix.elapsedH),
        isTimeMark: true,
      })),
  ];
}

function drawMarkers(
  markers: Marker[],
  viewport: Viewport,
  layout: LabelLayout,
  style: SketchStyle,
) {
  const { colors, fontSize } = style;
  const placed: (Marker & { point: Point })[] = [];
  for (const marker of markers) {
    const point = viewport.projectPoint(convertToPoint(marker.position));
    const isCrowded = placed.some((other) => getDistance(other.point, point) < MIN_MARK_SPACING_PX);
    if (!isInView(viewport, point) || (marker.isTimeMark && isCrowded)) continue;
    const [x, y] = point;
    layout.reserveBox([
      x - MARKER_RADIUS_PX,
      y - MARKER_RADIUS_PX,
      x + MARKER_RADIUS_PX,
      y + MARKER_RADIUS_PX,
    ]);
    placed.push({ ...marker, point });
  }
  return placed.map(({ point, text, fill, outline, isTimeMark }) => {
    const origin = layout.placeLabel(text, point);
    const textStyle = { color: colors.label, fontSize, isBold: !isTimeMark, haloColor: colors.sea };
    return [
      drawDot(point, isTimeMark ? 3.5 : MARKER_RADIUS_PX, fill, outline),
      origin && drawText(text, origin, textStyle),
    ];
  });
}

/** Returns points all along the track, for labels to keep off. */
function sampleTrack({ forecast }: TrajectoryOutcome, viewport: Viewport): Point[] {
  const legs = listPairs(forecast.fixes.map((fix) => viewport.projectPoint(convertToPoint(fix))));
  const length = Math.ceil(MIN_OBSTACLE_COUNT / legs.length);
  return legs.flatMap((leg) =>
    Array.from({ length }, (_, index) => interpolatePoint(...leg, index / length)),
  );
}

/** Draws land, spread and track as SVG, for the screen and for the PDF. */
export function drawTrackSketch(
  outcome: TrajectoryOutcome,
  viewport: Viewport,
  style: SketchStyle,
): Markup {
  // Layers claim label space in this order, which differs from the order of painting.
  const layout = createLabelLayout(viewport, style.fontSize, sampleTrack(outcome, viewport));
  const northArrow = drawNorthArrow(viewport, layout, style);
  const scaleBar = drawScaleBar(viewport, layout, style);
  const markers = drawMarkers(listMarkers(outcome, style), viewport, layout, style);
  const graticule = drawGraticule(viewport, layout, style);
  const spread = drawSpread(outcome, viewport, style);

  return createSvg(viewport, [
    markup`<rect width="${viewport.width}" height="${viewport.height}" fill="${style.colors.sea}"/>`,
    spread.area,
    drawLand(outcome.shoreline, viewport, style),
    spread.outline,
    graticule,
    drawTrack(outcome, viewport, style),
    markers,
    scaleBar,
    northArrow,
  ]);
}

/** The text equivalent of the sketch. */
export function describeTrackSketch(
  { input, result, forecast }: TrajectoryOutcome,
  { formatter }: SketchStyle,
): string {
  return formatter.t('trajectory.sketch.description', {
    start: formatter.formatPosition(forecast.start, 'dm'),
    end: formatter.formatPosition(forecast.end, 'dm'),
    shore: describeShore(input, result.shore, formatter).headline,
  });
}
