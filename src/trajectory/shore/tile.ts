import { decode } from '@googlemaps/polyline-codec';

import { closeRing, getBounds, type Bounds, type Point } from '@/trajectory/geometry';

import { LAND_TILE, RING_SEPARATOR, TILE_EXTENT } from './tileFormat';

export type Shape = { points: Point[]; bounds: Bounds };

export type Tile = {
  /** Closed land rings, clipped to the tile. */
  rings: Shape[];
  /** The parts of `rings` that are real shore, which excludes the tile's edges. */
  shores: Shape[];
};

// prettier-ignore
const FULL_RING: Point[] = [[0, 0], [0, TILE_EXTENT], [TILE_EXTENT, TILE_EXTENT], [TILE_EXTENT, 0]];

function isAlongTileEdge(from: Point, to: Point): boolean {
  return (
    (from[0] === to[0] && from[0] % TILE_EXTENT === 0) ||
    (from[1] === to[1] && from[1] % TILE_EXTENT === 0)
  );
}

/** Decodes the tile whose south-west corner is at `west`, `south`. */
export function decodeTile(encoded: string, west: number, south: number, degrees: number): Tile {
  const scale = degrees / TILE_EXTENT;
  const gridRings =
    encoded === LAND_TILE
      ? [FULL_RING]
      : encoded.split(RING_SEPARATOR).map((ring) => decode(ring, 0));
  const tile: Tile = { rings: [], shores: [] };

  function addShore(points: Point[]) {
    if (points.length > 1) tile.shores.push({ points, bounds: getBounds(points) });
  }

  for (const openRing of gridRings) {
    const gridRing = closeRing(openRing);
    const points = gridRing.map((vertex): Point => [
      west + vertex[0] * scale,
      south + vertex[1] * scale,
    ]);
    tile.rings.push({ points, bounds: getBounds(points) });

    let shoreStartIndex = 0;
    gridRing.forEach((vertex, index) => {
      const next = gridRing[index + 1];
      if (next && !isAlongTileEdge(vertex, next)) return;
      addShore(points.slice(shoreStartIndex, index + 1));
      shoreStartIndex = index + 1;
    });
  }
  return tile;
}
