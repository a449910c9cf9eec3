import { hasOverlap, type Bounds, type Point } from '@/trajectory/geometry';

import { isInView, type Size } from './viewport';

export type LabelLayout = {
  reserveBox(box: Bounds): void;
  isBoxFree(box: Bounds): boolean;
  /** Reserves room for `text` beside `anchor`. Returns the text's origin, or null if none is free. */
  placeLabel(text: string, anchor: Point): Point | null;
};

const ANCHOR_GAP_PX = 10;

// prettier-ignore
const CANDIDATE_DIRECTIONS: Point[] = [
  [0, -1], [0, 1], [1, 0], [-1, 0], [0.8, -0.8], [-0.8, -0.8], [0.8, 0.8], [-0.8, 0.8],
];

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * 0.56;
}

/** Places labels greedily: never over each other, and over as few `obstacles` as possible. */
export function createLabelLayout(size: Size, fontSize: number, obstacles: Point[]): LabelLayout {
  const reservedBoxes: Bounds[] = [];

  function isBoxFree(box: Bounds): boolean {
    const isInside = isInView(size, [box[0], box[1]]) && isInView(size, [box[2], box[3]]);
    return isInside && !reservedBoxes.some((reserved) => hasOverlap(reserved, box));
  }

  function countObstacles(box: Bounds): number {
    return obstacles.filter((point) => hasOverlap(box, [point[0], point[1], point[0], point[1]]))
      .length;
  }

  return {
    isBoxFree,
    reserveBox: (box) => reservedBoxes.push(box),
    placeLabel(text, [x, y]) {
      const halfWidth = estimateTextWidth(text, fontSize) / 2 + 2;
      const halfHeight = fontSize / 2 + 2;
      const [best] = CANDIDATE_DIRECTIONS.map(([directionX, directionY]): Bounds => {
        const centerX = x + directionX * (halfWidth + ANCHOR_GAP_PX);
        const centerY = y + directionY * (halfHeight + ANCHOR_GAP_PX);
        return [
          centerX - halfWidth,
          centerY - halfHeight,
          centerX + halfWidth,
          centerY + halfHeight,
        ];
      })
        .filter(isBoxFree)
        .map((box) => ({ box, obstacleCount: countObstacles(box) }))
        .sort((a, b) => a.obstacleCount - b.obstacleCount);
      if (!best) return null;
      reservedBoxes.push(best.box);
      return [best.box[0] + 2, best.box[3] - 4];
    },
  };
}
