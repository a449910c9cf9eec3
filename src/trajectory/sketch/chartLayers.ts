import { clipPolygon, clipPolyline } from 'lineclip';

import { AXES, splitDegrees, wrapLongitude, type Axis } from '@/measure/position';
import { convertUnit } from '@/measure/units';
import { markup, type Markup } from '@/reports/markup';
import type { Bounds, Point } from '@/trajectory/geometry';
import type { Shoreline } from '@/trajectory/shore/shoreline';

import { drawArea, drawLines, drawText, type SketchStyle } from './drawing';
import { estimateTextWidth, type LabelLayout } from './labelLayout';
import type { Viewport } from './viewport';

const SHORE_TOLERANCE_PX = 3;
const EDGE_INSET_PX = 12;
const MAX_GRID_LINE_COUNT = 3.5;

const GRID_INTERVALS_MINUTES = [
  0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 30, 60, 120, 300, 600, 1200, 1800, 3600, 5400, 10800,
];

export function drawLand(
  shoreline: Shoreline,
  viewport: Viewport,
  { colors }: SketchStyle,
): Markup {
  const { bounds, nmPerPixel, projectPoint } = viewport;
  const toleranceM = convertUnit(SHORE_TOLERANCE_PX * nmPerPixel, 'nmi', 'm');
  const rings = shoreline
    .listShapes('rings', bounds, toleranceM)
    .map((ring) => clipPolygon(ring, bounds).map(projectPoint));
  const shores = shoreline
    .listShapes('shores', bounds, toleranceM)
    .flatMap((shore) => clipPolyline(shore, bounds))
    .map((shore) => shore.map(projectPoint));
  return markup`${drawArea(rings, colors.land)}${drawLines(shores, { color: colors.shore, width: 1 })}`;
}

function listGridValues(min: number, max: number): number[] {
  const minMinutes = ((max - min) * 60) / MAX_GRID_LINE_COUNT;
  const interval = (GRID_INTERVALS_MINUTES.find((minutes) => minutes >= minMinutes) ?? 21600) / 60;
  const firstIndex = Math.ceil(min / interval);
  const length = Math.floor(max / interval) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * interval);
}

function formatGridValue(value: number, axis: Axis, { formatter }: SketchStyle): string {
  const { degrees, minutes } = splitDegrees(value, 1);
  const hemisphere = value < 0 ? AXES[axis].negative : AXES[axis].positive;
  if (minutes === 0) return degrees % 180 === 0 ? `${degrees}°` : `${degrees}°${hemisphere}`;
  const minuteText = (minutes < 10 ? '0' : '') + formatter.formatNumber(minutes, { decimals: 1 });
  return `${degrees}°${minuteText}′${hemisphere}`;
}

/** Draws a few parallels and meridians, labelled at an edge where `layout` has room. */
export function drawGraticule(viewport: Viewport, layout: LabelLayout, style: SketchStyle): Markup {
  const { width, height, bounds, projectPoint } = viewport;
  const { colors, fontSize } = style;
  const [west, south, east, north] = bounds;

  function drawGridLine(line: Point[], text: string, origins: Point[]): Markup {
    const getBox = ([x, y]: Point): Bounds => [
      x,
      y - fontSize,
      x + estimateTextWidth(text, fontSize),
      y + 2,
    ];
    const origin = origins.find((candidate) => layout.isBoxFree(getBox(candidate)));
    if (origin) layout.reserveBox(getBox(origin));
    const label =
      origin &&
      drawText(text, origin, { color: colors.gridLabel, fontSize, haloColor: colors.sea });
    return markup`${drawLines([line], { color: colors.grid, width: 0.75 })}${label}`;
  }

  const meridians = listGridValues(west, east).map((lon) => {
    const [x] = projectPoint([lon, south]);
    const text = formatGridValue(wrapLongitude(lon), 'lon', style);
    return drawGridLine(
      [
        [x, 0],
        [x, height],
      ],
      text,
      [
        [x + 4, fontSize + 4],
        [x + 4, height - 6],
      ],
    );
  });
  const parallels = listGridValues(south, north).map((lat) => {
    const [, y] = projectPoint([west, lat]);
    const text = formatGridValue(lat, 'lat', style);
    const rightX = width - estimateTextWidth(text, fontSize) - 4;
    return drawGridLine(
      [
        [0, y],
        [width, y],
      ],
      text,
      [
        [6, y - 4],
        [rightX, y - 4],
      ],
    );
  });
  return markup`${meridians}${parallels}`;
}

export function drawScaleBar(viewport: Viewport, layout: LabelLayout, style: SketchStyle): Markup {
  const { colors, fontSize, formatter } = style;
  const maxLengthNm = (viewport.width / 3.5) * viewport.nmPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthNm));
  const lengthNm = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLengthNm) ?? 1);
  const text = formatter.formatQuantity('seaDistance', lengthNm);

  const left = EDGE_INSET_PX;
  const right = left + lengthNm / viewport.nmPerPixel;
  const y = viewport.height - EDGE_INSET_PX;
  layout.reserveBox([
    0,
    y - fontSize - 8,
    Math.max(right, left + estimateTextWidth(text, fontSize)) + 6,
    y + 6,
  ]);
  const bar = drawLines(
    [
      [
        [left, y - 5],
        [left, y],
        [right, y],
        [right, y - 5],
      ],
    ],
    { color: colors.label, width: 1.5 },
  );
  return markup`${bar}${drawText(text, [left + 4, y - 7], { color: colors.label, fontSize, haloColor: colors.sea })}`;
}

export function drawNorthArrow(
  viewport: Viewport,
  layout: LabelLayout,
  { colors, fontSize }: SketchStyle,
): Markup {
  const x = viewport.width - EDGE_INSET_PX - 8;
  const y = EDGE_INSET_PX;
  layout.reserveBox([x - 12, 0, viewport.width, y + 22 + fontSize]);
  const needle = drawArea(
    [
      [
        [x, y],
        [x + 7, y + 18],
        [x, y + 14],
        [x - 7, y + 18],
      ],
    ],
    colors.label,
  );
  const textStyle = { color: colors.label, fontSize, isBold: true, haloColor: colors.sea };
  return markup`${needle}${drawText('N', [x - fontSize * 0.35, y + 19 + fontSize], textStyle)}`;
}
