interface Point {
  x: number;
  y: number;
}

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

/** A template tag for SVG path data that rounds each coordinate. */
function formatPath(commands: TemplateStringsArray, ...coordinates: number[]): string {
  return String.raw(commands, ...coordinates.map(roundCoordinate));
}

export function createPolylinePath(points: readonly Point[]): string {
  return points
    .map(
      ({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${roundCoordinate(x)},${roundCoordinate(y)}`,
    )
    .join('');
}

export function createPolygonPath(points: readonly Point[]): string {
  return points.length === 0 ? '' : `${createPolylinePath(points)}Z`;
}

export function createHorizontalRulePath(y: number, left: number, right: number): string {
  return formatPath`M${left},${y}H${right}`;
}

export function createVerticalRulePath(x: number, top: number, bottom: number): string {
  return formatPath`M${x},${top}V${bottom}`;
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const arc = formatPath`A${radius},${radius} 0 1 0 `;
  const leftPoint = formatPath`${x - radius},${y}`;
  const rightPoint = formatPath`${x + radius},${y}`;
  return `M${leftPoint}${arc}${rightPoint}${arc}${leftPoint}Z`;
}

export function createDiamondPath(x: number, y: number, width: number, height: number): string {
  const [left, right, top, bottom] = [x - width / 2, x + width / 2, y - height / 2, y + height / 2];
  return formatPath`M${x},${top}L${right},${y}L${x},${bottom}L${left},${y}Z`;
}

/** Returns a bar that is centred on `x` and has rounded top corners. */
export function createBarPath(x: number, width: number, top: number, bottom: number): string {
  const [left, right] = [x - width / 2, x + width / 2];
  const radius = Math.min(3, width / 2, bottom - top);
  return (
    formatPath`M${left},${bottom}V${top + radius}Q${left},${top} ${left + radius},${top}` +
    formatPath`H${right - radius}Q${right},${top} ${right},${top + radius}V${bottom}Z`
  );
}
