import type { SketchColors } from '@/hooks/palettes';
import type { Formatter } from '@/i18n/formatter';
import { roundTo } from '@/measure/formatNumber';
import { Markup, markup, type MarkupContent } from '@/reports/markup';
import type { Point } from '@/trajectory/geometry';

import type { Size } from './viewport';

/** What differs between the drawing on screen and the same drawing on paper. */
export type SketchStyle = { colors: SketchColors; fontSize: number; formatter: Formatter };

export const PRINT_COLORS: SketchColors = {
  sea: '#ffffff',
  land: '#c4c4c4',
  shore: '#707070',
  grid: '#bbbbbb',
  label: '#000000',
  gridLabel: '#444444',
  track: '#000000',
  spread: '#777777',
  contact: '#000000',
  wind: '#000000',
  current: '#000000',
  tide: '#000000',
};

/** Points closer than this to the one before are left out of a path. */
const MIN_STEP_PX = 1.2;

function createPathData(lines: Point[][], isClosed = false): Markup {
  let data = '';
  for (const line of lines) {
    let last: Point | undefined;
    line.forEach((point, index) => {
      const isNear =
        last && Math.abs(point[0] - last[0]) + Math.abs(point[1] - last[1]) < MIN_STEP_PX;
      if (isNear && index < line.length - 1) return;
      data += `${last ? 'L' : 'M'}${Math.round(point[0] * 4) / 4} ${Math.round(point[1] * 4) / 4}`;
      last = point;
    });
    if (last && isClosed) data += 'Z';
  }
  return new Markup(data || 'M0 0');
}

export type Stroke = { color: string; width: number; dashes?: string; opacity?: number };

export function drawLines(lines: Point[][], { color, width, dashes, opacity = 1 }: Stroke): Markup {
  const dashArray = dashes && markup` stroke-dasharray="${dashes}"`;
  return markup`<path d="${createPathData(lines)}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"${dashArray}/>`;
}

/** Fills `rings` as one path, so that neither overlaps nor shared edges show. */
export function drawArea(rings: Point[][], color: string, opacity = 1): Markup {
  return markup`<path d="${createPathData(rings, true)}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function drawDot([x, y]: Point, radius: number, fill: string, outline: string): Markup {
  return markup`<circle cx="${roundTo(x, 1)}" cy="${roundTo(y, 1)}" r="${radius}" fill="${fill}" stroke="${outline}" stroke-width="2"/>`;
}

export type TextStyle = { color: string; fontSize: number; isBold?: boolean; haloColor?: string };

/** Draws `text` from the left end of its baseline. */
export function drawText(text: string, [x, y]: Point, style: TextStyle): Markup {
  const attributes = markup`x="${roundTo(x, 1)}" y="${roundTo(y, 1)}" font-size="${style.fontSize}" font-weight="${style.isBold ? 700 : 400}"`;
  // react-native-svg has no paint-order, so the halo is a second element under the text.
  const halo =
    style.haloColor &&
    markup`<text ${attributes} fill="none" stroke="${style.haloColor}" stroke-width="4" stroke-linejoin="round" stroke-opacity="0.85">${text}</text>`;
  return markup`${halo}<text ${attributes} fill="${style.color}">${text}</text>`;
}

export function createSvg({ width, height }: Size, content: MarkupContent): Markup {
  return markup`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"><g font-family="System, -apple-system, Roboto, sans-serif">${content}</g></svg>`;
}
