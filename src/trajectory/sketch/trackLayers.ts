import { clipPolygon, clipPolyline } from 'lineclip';

import type { Position } from '@/measure/position';
import type { Markup } from '@/reports/markup';
import { splitAtShore, type TrajectoryOutcome } from '@/trajectory/calculate';
import type { Fix } from '@/trajectory/drift/forecast';
import { outlineSpread, outlineSweptArea } from '@/trajectory/drift/spread';
import { closeRing, convertToPoint, type Point } from '@/trajectory/geometry';

import { createSvg, drawArea, drawDot, drawLines, type SketchStyle } from './drawing';
import type { Viewport } from './viewport';

const SLICK_RADIUS_PX = 9;

function projectLine(line: Point[], { bounds, projectPoint }: Viewport): Point[][] {
  return line.length < 2 ? [] : clipPolyline(line, bounds).map((part) => part.map(projectPoint));
}

function projectRing(ring: Point[], { bounds, projectPoint }: Viewport): Point[] {
  return ring.length < 3 ? [] : clipPolygon(ring, bounds).map(projectPoint);
}

export function drawSpread(
  { forecast }: TrajectoryOutcome,
  viewport: Viewport,
  { colors }: SketchStyle,
) {
  const sweptRings = outlineSweptArea(forecast).map((ring) => projectRing(ring, viewport));
  const endOutline = projectLine(closeRing(outlineSpread(forecast.end)), viewport);
  return {
    area: drawArea(sweptRings, colors.spread, 0.16),
    outline: drawLines(endOutline, { color: colors.spread, width: 1.5, dashes: '5 4' }),
  };
}

export function drawTrack(outcome: TrajectoryOutcome, viewport: Viewport, { colors }: SketchStyle) {
  const { forecast, contact } = outcome;
  const contacts = contact ? [contact] : [];
  const { afloat, beyond } = splitAtShore(outcome, forecast.fixes);
  const project = (positions: Position[]) => projectLine(positions.map(convertToPoint), viewport);
  return [
    drawLines(project([...contacts, ...beyond]), {
      color: colors.track,
      width: 2,
      dashes: '2 5',
      opacity: 0.55,
    }),
    drawLines(project([...afloat, ...contacts]), {
      color: colors.track,
      width: afloat.length > 100 ? 2 : 3,
    }),
  ];
}

/** Draws the slick and its spread at `fix`, as a transparent SVG to lay over the chart. */
export function drawSlickOverlay(fix: Fix, viewport: Viewport, { colors }: SketchStyle): Markup {
  return createSvg(viewport, [
    drawArea([projectRing(outlineSpread(fix), viewport)], colors.spread, 0.1),
    drawDot(viewport.projectPoint(convertToPoint(fix)), SLICK_RADIUS_PX, 'none', colors.label),
  ]);
}
