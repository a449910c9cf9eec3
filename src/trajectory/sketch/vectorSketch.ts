import { formatFactLine } from '@/reports/figures';
import { markup, type Markup } from '@/reports/markup';
import { isStationary, type Forecast } from '@/trajectory/drift/forecast';
import { addVectors, getLength, ZERO_VECTOR, type Vector } from '@/trajectory/drift/vector';
import { formatVelocity } from '@/trajectory/figures';
import { getBounds, getDistance, interpolatePoint, type Point } from '@/trajectory/geometry';

import {
  createSvg,
  drawArea,
  drawDot,
  drawLines,
  drawText,
  type SketchStyle,
  type Stroke,
} from './drawing';
import type { Size } from './viewport';

type Arrow = { label: string; velocity: Vector; tail: Vector; stroke: Stroke };

const MARGIN_PX = 16;
const LEGEND_SAMPLE_PX = 28;

/** Lists the parts of the drift, head to tail, and then their sum. */
function listArrows({ velocities }: Forecast, { colors, formatter }: SketchStyle): Arrow[] {
  const { t } = formatter;
  const { windShare, current, tide, drift } = velocities;
  const tideArrow = {
    label: t('trajectory.sketch.tide'),
    velocity: tide,
    tail: addVectors(windShare, current),
    stroke: { color: colors.tide, width: 2.5, dashes: '0.5 5' },
  };
  return [
    {
      label: t('trajectory.sketch.windShare'),
      velocity: windShare,
      tail: ZERO_VECTOR,
      stroke: { color: colors.wind, width: 2, dashes: '5 5' },
    },
    {
      label: t('trajectory.current'),
      velocity: current,
      tail: windShare,
      stroke: { color: colors.current, width: 2 },
    },
    ...(getLength(tide) > 0 ? [tideArrow] : []),
    {
      label: t('trajectory.drift'),
      velocity: drift,
      tail: ZERO_VECTOR,
      stroke: { color: colors.track, width: 6, opacity: 0.5 },
    },
  ];
}

function drawArrow(from: Point, to: Point, stroke: Stroke): Markup | null {
  const length = getDistance(from, to);
  if (length < 2) return null;
  const base = interpolatePoint(to, from, Math.min(1, (7 + stroke.width * 1.5) / length));
  const offsetX = (to[1] - base[1]) / 2;
  const offsetY = (base[0] - to[0]) / 2;
  const head: Point[] = [
    to,
    [base[0] + offsetX, base[1] + offsetY],
    [base[0] - offsetX, base[1] - offsetY],
  ];
  const shaftEnd = interpolatePoint(
    base,
    from,
    Math.min(1, stroke.width / 2 / Math.max(getDistance(from, base), 1)),
  );
  return markup`${drawLines([[from, shaftEnd]], stroke)}${drawArea([head], stroke.color, stroke.opacity)}`;
}

/** Draws `arrows` to one scale, north up, in a square at the top left. */
function drawDiagram(arrows: Arrow[], side: number, { colors }: SketchStyle) {
  const moving = arrows.filter(({ velocity }) => !isStationary(getLength(velocity)));
  const tips = moving.map(({ tail, velocity }) => addVectors(tail, velocity));
  const [minX, minY, maxX, maxY] = getBounds(
    [ZERO_VECTOR, ...tips].map(({ east, north }) => [east, north]),
  );
  const scale = (side - 2 * MARGIN_PX) / (Math.max(maxX - minX, maxY - minY) || 1);
  const project = ({ east, north }: Vector): Point => [
    side / 2 + (east - (minX + maxX) / 2) * scale,
    side / 2 - (north - (minY + maxY) / 2) * scale,
  ];
  const drawn = moving.map(({ tail, velocity, stroke }) =>
    drawArrow(project(tail), project(addVectors(tail, velocity)), stroke),
  );
  // The sum is painted first, so that a part in line with it stays visible.
  return [drawn.reverse(), drawDot(project(ZERO_VECTOR), 4, colors.sea, colors.label)];
}

function drawLegend(arrows: Arrow[], [left, top]: Point, height: number, style: SketchStyle) {
  const { colors, fontSize, formatter } = style;
  const rowHeight = fontSize * 2.9;
  const firstTop = top + (height - arrows.length * rowHeight) / 2;
  return arrows.map(({ label, velocity, stroke }, index) => {
    const y = firstTop + index * rowHeight + fontSize * 1.15;
    const textX = left + LEGEND_SAMPLE_PX + 8;
    return [
      drawArrow([left, y], [left + LEGEND_SAMPLE_PX, y], stroke),
      drawText(label, [textX, y], { color: colors.label, fontSize, isBold: true }),
      drawText(formatVelocity(velocity, formatter), [textX, y + fontSize * 1.2], {
        color: colors.gridLabel,
        fontSize,
      }),
    ];
  });
}

/** Draws the vector sum as SVG, with its key beside it or, if `size` is upright, below it. */
export function drawVectorSketch(forecast: Forecast, size: Size, style: SketchStyle): Markup {
  const arrows = listArrows(forecast, style);
  if (size.height > size.width) {
    const legend = drawLegend(arrows, [MARGIN_PX, size.width], size.height - size.width, style);
    return createSvg(size, [drawDiagram(arrows, size.width, style), legend]);
  }
  const side = Math.min(size.height, size.width / 2 - 8);
  const diagram = markup`<g transform="translate(${size.width / 4 - side / 2} ${(size.height - side) / 2})">${drawDiagram(arrows, side, style)}</g>`;
  return createSvg(size, [diagram, drawLegend(arrows, [size.width / 2, 0], size.height, style)]);
}

export function describeVectorSketch(forecast: Forecast, style: SketchStyle): string {
  const { formatter } = style;
  return listArrows(forecast, style)
    .map(({ label, velocity }) =>
      formatFactLine([label, formatVelocity(velocity, formatter)], formatter),
    )
    .join('. ');
}
