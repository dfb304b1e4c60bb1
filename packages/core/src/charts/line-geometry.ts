import { type Series, sliceSeries } from '../statistics';
import { aggregateSeries } from './buckets';
import type { ChartLine, ValueAxis } from './chart-data';
import { type ChartLayout, scaleDate, scaleValue } from './chart-layout';
import { createCirclePath, createPolygonPath, createPolylinePath } from './shapes';

/** More dots than this would merge into a thick line. */
const MAX_SPARSE_DOT_COUNT = 40;

/** SVG path data. A path with nothing to draw is an empty string. */
export interface LineGeometry {
  /** To be stroked. It breaks at each bucket without a value. */
  linePath: string;
  /** To be filled: the area under `linePath`. Empty when there is a `spreadPath`. */
  areaPath: string;
  /** To be filled: a dot on each point of a sparse line, and on each point without neighbours. */
  dotPath: string;
  /** To be filled and stroked: the lowest to the highest day of each aggregated bucket. */
  spreadPath: string;
}

interface Vertex {
  x: number;
  y: number;
  minY: number;
  maxY: number;
}

/** Consecutive vertices that the line connects. */
type Segment = Vertex[];

function listSparseSegments(series: Series, axis: ValueAxis, layout: ChartLayout): Segment[] {
  const segment = sliceSeries(series, layout.range).map((point) => {
    const y = scaleValue(layout, axis, point.value);
    return { x: scaleDate(layout, point.date), y, minY: y, maxY: y };
  });
  return [segment];
}

function listDailySegments(series: Series, axis: ValueAxis, layout: ChartLayout): Segment[] {
  const segments: Segment[] = [[]];
  for (const { bucket, values } of aggregateSeries(series, layout.buckets)) {
    if (values === null) {
      segments.push([]);
    } else {
      segments.at(-1)?.push({
        x: bucket.x,
        y: scaleValue(layout, axis, values.mean),
        minY: scaleValue(layout, axis, values.min),
        maxY: scaleValue(layout, axis, values.max),
      });
    }
  }
  return segments;
}

export function buildLineGeometry(
  { series, isSparse = false }: ChartLine,
  axis: ValueAxis,
  layout: ChartLayout,
): LineGeometry {
  const segments = (isSparse ? listSparseSegments : listDailySegments)(series, axis, layout);
  const isAggregated = !isSparse && layout.daysPerBucket > 1;
  const dottedVertices = segments
    .filter((segment) => segment.length <= (isSparse ? MAX_SPARSE_DOT_COUNT : 1))
    .flat();
  const dotRadius = layout.fontSize * (isSparse ? 0.32 : 0.22);

  const fillPath = segments
    .map((segment) =>
      createPolygonPath([
        ...segment.map(({ x, maxY }) => ({ x, y: maxY })),
        ...segment
          .map(({ x, minY }) => ({ x, y: isAggregated ? minY : layout.plot.bottom }))
          .reverse(),
      ]),
    )
    .join('');

  return {
    linePath: segments.map(createPolylinePath).join(''),
    areaPath: isAggregated ? '' : fillPath,
    dotPath: dottedVertices.map(({ x, y }) => createCirclePath(x, y, dotRadius)).join(''),
    spreadPath: isAggregated ? fillPath : '',
  };
}
