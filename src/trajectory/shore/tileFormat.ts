/** One level of detail of the shoreline, cut into square tiles. See docs/shoreline.md. */
export type ShorelineLevel = {
  /** The simplification tolerance. */
  toleranceM: number;
  tileDegrees: number;
  /** Encoded land rings by `getTileKey`. A missing tile is all sea. */
  tiles: Record<string, string | undefined>;
};

/** Vertices are integers from 0 to this value. Only clipping puts one on a tile's edge. */
export const TILE_EXTENT = 2000;

/** Outside the alphabet of the encoded polyline format. */
export const RING_SEPARATOR = ' ';

/** The encoding of a tile that is all land. */
export const LAND_TILE = '#';

/** Columns count east from 180°W, and rows north from 90°S. */
export function getTileKey(column: number, row: number): string {
  return `${column}/${row}`;
}
