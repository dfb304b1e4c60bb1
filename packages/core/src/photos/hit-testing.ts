import { BODY_FIGURE_SIZE, BODY_OUTLINE_PATH } from './body-figure';
import type { BodyPosition } from './body-point';

/** In view box units. A finger of the figure is narrower than a tap is accurate. */
const OUTLINE_TOLERANCE = 4;

interface Vertex {
  x: number;
  y: number;
}

/** The curves are short, so the polygon of their end points is within a unit of the outline. */
function listOutlineVertices(): Vertex[] {
  return Array.from(BODY_OUTLINE_PATH.matchAll(/([\d.]+) ([\d.]+)[CZ]/g), ([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

/** Returns the x of each intersection of the outline with the horizontal line at `y`. */
function listOutlineIntersections(y: number): number[] {
  return listOutlineVertices().flatMap((start, index, vertices) => {
    const end = vertices[index + 1];
    if (!end || start.y > y === end.y > y) return [];
    return [start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x)];
  });
}

export function isOnBody(position: BodyPosition): boolean {
  const x = position.x * BODY_FIGURE_SIZE.width;
  const intersections = listOutlineIntersections(position.y * BODY_FIGURE_SIZE.height);
  const isInside = intersections.filter((edgeX) => edgeX < x).length % 2 === 1;
  return isInside || intersections.some((edgeX) => Math.abs(edgeX - x) <= OUTLINE_TOLERANCE);
}

/** Returns the nearest point on the side of `position`, within `radius` view box units. */
export function findNearestPoint<Point extends BodyPosition>(
  points: readonly Point[],
  position: BodyPosition,
  radius: number,
): Point | null {
  const getDistance = (point: Point): number =>
    Math.hypot(
      (point.x - position.x) * BODY_FIGURE_SIZE.width,
      (point.y - position.y) * BODY_FIGURE_SIZE.height,
    );
  const [nearestPoint] = points
    .filter((point) => point.side === position.side && getDistance(point) <= radius)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return nearestPoint ?? null;
}
