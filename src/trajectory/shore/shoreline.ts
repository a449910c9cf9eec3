import { polygonContains } from 'd3-polygon';
import { lru } from 'tiny-lru';

import { wrapLongitude, type Position } from '@/measure/position';
import { clampLatitude } from '@/trajectory/drift/sailing';
import { hasOverlap, type Bounds, type Point, type Segment } from '@/trajectory/geometry';

import { decodeTile, type Tile } from './tile';
import { getTileKey, type ShorelineLevel } from './tileFormat';

/** Longitudes in arguments and results may pass ±180°. */
export type Shoreline = {
  isLand(position: Position): boolean;
  /** Lists the shore segments that may touch `bounds`, at full detail. */
  listSegments(bounds: Bounds): Segment[];
  /** Lists the shapes that may touch `bounds`, at the coarsest level within `toleranceM`. */
  listShapes(part: keyof Tile, bounds: Bounds, toleranceM: number): Point[][];
};

const CACHED_TILE_COUNT = 64;

/** Moves a position such as 44°N 2°W off the tile edge, where containment is undefined. */
const EDGE_OFFSET_DEG = 1e-7;

function createShoreline(levels: ShorelineLevel[]): Shoreline {
  const cache = lru<Tile>(CACHED_TILE_COUNT);

  function getTile({ tiles, tileDegrees }: ShorelineLevel, column: number, row: number) {
    const key = getTileKey(column, row);
    const encoded = tiles[key];
    if (encoded === undefined) return null;
    const cacheKey = `${tileDegrees}:${key}`;
    const tile =
      cache.get(cacheKey) ??
      decodeTile(encoded, column * tileDegrees - 180, row * tileDegrees - 90, tileDegrees);
    cache.set(cacheKey, tile);
    return tile;
  }

  function listShapes(part: keyof Tile, [west, south, east, north]: Bounds, toleranceM: number) {
    const level = levels.reduce((finer, coarser) =>
      coarser.toleranceM <= toleranceM ? coarser : finer,
    );
    const getIndex = (degrees: number) => Math.floor(degrees / level.tileDegrees);
    const columnCount = getIndex(360);
    const shapes: Point[][] = [];

    for (let column = getIndex(west + 180); column <= getIndex(east + 180); column += 1) {
      const turnCount = Math.floor(column / columnCount);
      const offset = 360 * turnCount;
      const wrappedBounds: Bounds = [west - offset, south, east - offset, north];
      for (let row = getIndex(south + 90); row <= getIndex(north + 90); row += 1) {
        const tile = getTile(level, column - turnCount * columnCount, row);
        for (const { points, bounds } of tile?.[part] ?? []) {
          if (!hasOverlap(bounds, wrappedBounds)) continue;
          shapes.push(offset === 0 ? points : points.map(([lon, lat]) => [lon + offset, lat]));
        }
      }
    }
    return shapes;
  }

  return {
    listShapes,

    isLand(position) {
      const lon = wrapLongitude(position.lon + EDGE_OFFSET_DEG);
      const lat = clampLatitude(position.lat) + EDGE_OFFSET_DEG;
      const rings = listShapes('rings', [lon, lat, lon, lat], 0);
      // A ring inside another is an enclosed sea.
      return rings.filter((ring) => polygonContains(ring, [lon, lat])).length % 2 === 1;
    },

    listSegments(bounds) {
      const [west, south, east, north] = bounds;
      const segments: Segment[] = [];
      for (const shore of listShapes('shores', bounds, 0)) {
        shore.forEach((from, index) => {
          const to = shore[index + 1];
          if (!to || Math.max(from[0], to[0]) < west || Math.min(from[0], to[0]) > east) return;
          if (Math.max(from[1], to[1]) < south || Math.min(from[1], to[1]) > north) return;
          segments.push([from, to]);
        });
      }
      return segments;
    },
  };
}

let shoreline: Shoreline | undefined;

/** Evaluates the shoreline data on first use, so that it costs nothing at launch. */
export async function loadShoreline(): Promise<Shoreline> {
  shoreline ??= createShoreline((await import('@/assets/shoreline/levels.json')).default);
  return shoreline;
}
