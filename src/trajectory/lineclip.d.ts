declare module 'lineclip' {
  type Point = [number, number];
  type Bounds = [number, number, number, number];
  export function clipPolyline(points: Point[], bounds: Bounds): Point[][];
  export function clipPolygon(points: Point[], bounds: Bounds): Point[];
}
