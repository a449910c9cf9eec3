import { clipPolygon, clipPolyline } from 'lineclip';

import { wrapLongitude, type Position } from '@/measure/position';
import { markup, type Markup } from '@/reports/markup';
import type { Fix } from '@/trajectory/drift/forecast';
import { outlineSpread } from '@/trajectory/drift/spread';
import {
  closeRing,
  convertToPoint,
  getBounds,
  type Bounds,
  type Point,
} from '@/trajectory/geometry';

function createCoordinates(points: Point[]): Markup {
  const tuples = points.map(([lon, lat]) => `${lon.toFixed(6)},${lat.toFixed(6)}`);
  return markup`<coordinates>${tuples.join(' ')}</coordinates>`;
}

/** Cuts a shape with continuous longitudes at each ±180° meridian, and wraps the parts. */
function splitAtDateLine(points: Point[], clipShape: (bounds: Bounds) => Point[][]): Point[][] {
  const [west, , east] = getBounds(points);
  const parts: Point[][] = [];
  let offset = 360 * Math.floor((west + 180) / 360);
  do {
    for (const part of clipShape([offset - 180, -90, offset + 180, 90])) {
      parts.push(part.map(([lon, lat]) => [lon - offset, lat]));
    }
    offset += 360;
  } while (offset - 180 < east);
  return parts;
}

function combineGeometries(geometries: Markup[]): Markup {
  return geometries.length === 1
    ? markup`${geometries}`
    : markup`<MultiGeometry>${geometries}</MultiGeometry>`;
}

export function createPointGeometry({ lat, lon }: Position): Markup {
  return markup`<Point>${createCoordinates([[wrapLongitude(lon), lat]])}</Point>`;
}

export function createTrackGeometry(fixes: Fix[]): Markup {
  const points = fixes.map(convertToPoint);
  return combineGeometries(
    splitAtDateLine(points, (bounds) => clipPolyline(points, bounds)).map(
      (line) =>
        markup`<LineString><tessellate>1</tessellate>${createCoordinates(line)}</LineString>`,
    ),
  );
}

/** Returns null if the spread at `fix` has no area. */
export function createSpreadGeometry(fix: Fix): Markup | null {
  // Near a pole the spread can wind around the globe many times; one turn is enough.
  const outline = clipPolygon(outlineSpread(fix), [fix.lon - 180, -90, fix.lon + 180, 90]);
  if (outline.length < 3) return null;
  // KML rings run counter-clockwise.
  const rings = splitAtDateLine(outline, (bounds) => [clipPolygon(outline, bounds).reverse()]);
  return combineGeometries(
    rings.map(
      (ring) =>
        markup`<Polygon><tessellate>1</tessellate><outerBoundaryIs><LinearRing>${createCoordinates(closeRing(ring))}</LinearRing></outerBoundaryIs></Polygon>`,
    ),
  );
}
