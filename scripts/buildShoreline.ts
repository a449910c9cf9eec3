// Downloads the OpenStreetMap coastline and writes assets/shoreline/levels.json.
import { encode } from '@googlemaps/polyline-codec';
import { polygonArea } from 'd3-polygon';
import { clipPolygon } from 'lineclip';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import simplify from 'simplify-js';

import { RADIANS_PER_DEGREE } from '@/measure/direction';
import { clampNumber } from '@/measure/limits';
import { getBounds, hasOverlap, type Bounds, type Point } from '@/trajectory/geometry';
import {
  getTileKey,
  LAND_TILE,
  RING_SEPARATOR,
  TILE_EXTENT,
  type ShorelineLevel,
} from '@/trajectory/shore/tileFormat';

import { downloadCoastline } from './shorelineSource';

const OUTPUT_PATH = join(__dirname, '../assets/shoreline/levels.json');
const METRES_PER_DEGREE = 111_120;

/** Short enough for one longitude scale to hold over the whole run of vertices. */
const SIMPLIFIED_RUN_LENGTH = 200;

/** The first level decides landfall. The others only draw wide views. */
const LEVELS = [
  { toleranceM: 500, tileDegrees: 2, minIslandWidthM: 0 },
  { toleranceM: 3000, tileDegrees: 10, minIslandWidthM: 3000 },
  { toleranceM: 25_000, tileDegrees: 90, minIslandWidthM: 25_000 },
];

/** Returns the cosine of the latitude of `points` that is nearest to the equator. */
function getLongitudeScale(points: Point[]): number {
  const [, south, , north] = getBounds(points);
  return Math.cos(clampNumber(0, south, north) * RADIANS_PER_DEGREE);
}

/** Returns the side of the square that has the area of `ring`. */
function getWidthM(ring: Point[]): number {
  return Math.sqrt(Math.abs(polygonArea(ring)) * getLongitudeScale(ring)) * METRES_PER_DEGREE;
}

/** Applies Douglas–Peucker to closed `ring`, keeping the vertices on the antimeridian. */
function simplifyRing(ring: Point[], toleranceM: number): Point[] {
  const simplified: Point[] = [];
  let run: Point[] = [];
  ring.forEach((point, index) => {
    run.push(point);
    const isRunEnd =
      run.length === SIMPLIFIED_RUN_LENGTH ||
      Math.abs(point[0]) === 180 ||
      index === ring.length - 1;
    if (!isRunEnd) return;
    const scale = getLongitudeScale(run);
    const vertices = run.map((source) => ({ x: source[0] * scale, y: source[1], source }));
    const kept = simplify(vertices, toleranceM / METRES_PER_DEGREE, true) as typeof vertices;
    simplified.push(...kept.slice(0, -1).map(({ source }) => source));
    run = [point];
  });
  return simplified;
}

/** Halves `toleranceM` until a narrow island no longer collapses into a line. */
function simplifyIsland(ring: Point[], toleranceM: number): Point[] {
  const simplified = simplifyRing(ring, toleranceM);
  return simplified.length >= 3 || toleranceM < 1
    ? simplified
    : simplifyIsland(ring, toleranceM / 2);
}

function clipRings(rings: Point[][], bounds: Bounds): Point[][] {
  return rings
    .filter((ring) => hasOverlap(getBounds(ring), bounds))
    .map((ring) => clipPolygon(ring, bounds))
    .filter((ring) => ring.length >= 3);
}

/** Keeps interior vertices off the tile's edges, so that a segment on an edge is never shore. */
function quantizeCoordinate(value: number, min: number, max: number): number {
  const scaled = Math.round(((value - min) / (max - min)) * TILE_EXTENT);
  return value === min || value === max ? scaled : clampNumber(scaled, 1, TILE_EXTENT - 1);
}

function encodeTile(rings: Point[][], [west, south, east, north]: Bounds): string {
  const quantized = rings
    .map((ring) =>
      ring
        .map(([lon, lat]): Point => [
          quantizeCoordinate(lon, west, east),
          quantizeCoordinate(lat, south, north),
        ])
        .filter((point, index, points) => String(point) !== String(points.at(index - 1))),
    )
    .filter((ring) => ring.length >= 3 && polygonArea(ring) !== 0);
  const isAllLand =
    quantized.length === 1 &&
    quantized.every((ring) => Math.abs(polygonArea(ring)) === TILE_EXTENT ** 2);
  return isAllLand ? LAND_TILE : quantized.map((ring) => encode(ring, 0)).join(RING_SEPARATOR);
}

function buildLevel(sourceRings: Point[][], options: (typeof LEVELS)[number]): ShorelineLevel {
  const { toleranceM, tileDegrees, minIslandWidthM } = options;
  const rings = sourceRings
    .filter((ring) => getWidthM(ring) > minIslandWidthM)
    .map((ring) => simplifyIsland(ring, Math.min(toleranceM, getWidthM(ring) / 3)));

  const tiles: ShorelineLevel['tiles'] = {};
  for (let row = 0; row < 180 / tileDegrees; row += 1) {
    const south = row * tileDegrees - 90;
    const rowRings = clipRings(rings, [-180, south, 180, south + tileDegrees]);
    for (let column = 0; column < 360 / tileDegrees; column += 1) {
      const west = column * tileDegrees - 180;
      const bounds: Bounds = [west, south, west + tileDegrees, south + tileDegrees];
      const tile = encodeTile(clipRings(rowRings, bounds), bounds);
      if (tile !== '') tiles[getTileKey(column, row)] = tile;
    }
  }
  return { toleranceM, tileDegrees, tiles };
}

const sourceRings = downloadCoastline();
const levels = LEVELS.map((options) => buildLevel(sourceRings, options));
writeFileSync(OUTPUT_PATH, JSON.stringify(levels));
console.table(
  levels.map(({ toleranceM, tiles }) => ({
    toleranceM,
    tileCount: Object.keys(tiles).length,
    byteCount: JSON.stringify(tiles).length,
  })),
);
