import type { Position } from '@/measure/position';
import { isStationary, type Forecast } from '@/trajectory/drift/forecast';
import {
  convertFromMercator,
  convertToMercator,
  getNmPerLongitudeDegree,
} from '@/trajectory/drift/sailing';
import { convertToPoint, getBounds, type Bounds, type Point } from '@/trajectory/geometry';

export type Size = { width: number; height: number };

/** Each zoom level doubles the scale. Level 0 fits the forecast; `center` overrides its middle. */
export type Camera = { zoomLevel: number; center: Position | null };

export const FITTED_CAMERA: Camera = { zoomLevel: 0, center: null };

/** A Mercator view, north up. */
export type Viewport = Size & {
  /** The visible longitudes and latitudes. */
  bounds: Bounds;
  /** The scale at the middle of the view. */
  nmPerPixel: number;
  projectPoint(point: Point): Point;
};

const MARGIN_PX = 44;
const MIN_FITTED_SPAN_NM = 0.5;
const STATIONARY_SPAN_NM = 10;
const MIN_NM_PER_PIXEL = 0.001;

/** Near a pole a track can circle the globe many times; the view shows one turn. */
const MAX_FITTED_OFFSET_DEG = 180;

function getFittedBounds({ fixes, start }: Forecast): Bounds {
  const [west, south, east, north] = getBounds(
    fixes.flatMap((fix) => [fix, ...fix.extremes].map(convertToPoint)),
  );
  return [
    Math.max(west, start.lon - MAX_FITTED_OFFSET_DEG),
    convertToMercator(south),
    Math.min(east, start.lon + MAX_FITTED_OFFSET_DEG),
    convertToMercator(north),
  ];
}

export function createViewport(
  forecast: Forecast,
  size: Size,
  { zoomLevel, center }: Camera,
): Viewport {
  const [minX, minY, maxX, maxY] = getFittedBounds(forecast);
  const minSpanNm = isStationary(forecast.pathNm / forecast.end.elapsedH)
    ? STATIONARY_SPAN_NM
    : MIN_FITTED_SPAN_NM;
  const minSpan = minSpanNm / getNmPerLongitudeDegree(forecast.start.lat);
  const fittedScale = Math.min(
    (size.width - 2 * MARGIN_PX) / Math.max(maxX - minX, minSpan),
    (size.height - 2 * MARGIN_PX) / Math.max(maxY - minY, minSpan),
  );
  const pixelsPerDegree = fittedScale * 2 ** zoomLevel;
  const centerX = center ? center.lon : (minX + maxX) / 2;
  const centerY = center ? convertToMercator(center.lat) : (minY + maxY) / 2;
  const halfWidth = size.width / 2 / pixelsPerDegree;
  const halfHeight = size.height / 2 / pixelsPerDegree;

  return {
    ...size,
    bounds: [
      centerX - halfWidth,
      convertFromMercator(centerY - halfHeight),
      centerX + halfWidth,
      convertFromMercator(centerY + halfHeight),
    ],
    nmPerPixel: getNmPerLongitudeDegree(convertFromMercator(centerY)) / pixelsPerDegree,
    projectPoint: (point) => [
      size.width / 2 + (point[0] - centerX) * pixelsPerDegree,
      size.height / 2 - (convertToMercator(point[1]) - centerY) * pixelsPerDegree,
    ],
  };
}

/** Zooming stops at a few metres per pixel, and at one turn of the globe. */
export function getZoomOptions({ nmPerPixel, bounds: [west, , east] }: Viewport) {
  return { canZoomIn: nmPerPixel > MIN_NM_PER_PIXEL, canZoomOut: east - west <= 180 };
}

export function isInView({ width, height }: Size, [x, y]: Point): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}
