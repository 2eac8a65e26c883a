import type {
  MeasurementType,
  Trend,
  TrendLine,
  TrendPoint,
} from '@family-care/domain';

type ChartSize = { width: number; fontSize: number };

export type Dot = TrendPoint & { x: number; y: number };

/** The plot of one line. The two pressures differ in limits, so each has its own. */
export type Lane = {
  top: number;
  bottom: number;
  ticks: { value: number; y: number }[];
  /** The flagged values; `edge` is where the limit lies. */
  bands: { top: number; bottom: number; edge: number }[];
  dots: Dot[];
};

export type Geometry = ChartSize & {
  height: number;
  left: number;
  right: number;
  lanes: Lane[];
  /** One day a week is labelled, by its date. */
  weekly: boolean;
  /** The labelled days: `x` is their midnight and `middle` their noon. */
  dayTicks: { date: string; x: number; middle: number }[];
};

type Span = readonly [from: number, to: number];

function linear(
  [from, to]: Span,
  [start, end]: Span,
): (value: number) => number {
  return (value) =>
    Math.round((start + ((value - from) / (to - from)) * (end - start)) * 10) /
    10;
}

/** Round values that take in every point and limit, with room to spare. */
function valueTicks(
  { points, limits }: TrendLine,
  type: MeasurementType,
): number[] {
  const values = [
    ...points.map(({ value }) => value),
    ...Object.values(limits),
  ];
  const [least, most] = values.length
    ? [Math.min(...values), Math.max(...values)]
    : [1, 1];
  // At least half a unit, so that equal readings get an axis and noise looks small.
  const room = Math.max(0.5, (most - least) * 0.08);
  const top = Math.min(most + room, type === 'oxygen' ? 100 : Infinity);
  const stepsBy = (step: number): Span => [
    Math.max(0, Math.floor((least - room) / step)),
    Math.ceil(top / step),
  ];
  const step =
    [1, 2, 5, 10, 20, 25, 50, 100].find(
      (size) => stepsBy(size)[1] - stepsBy(size)[0] <= 5,
    ) ?? 200;
  const [first, last] = stepsBy(step);
  return Array.from(
    { length: last - first + 1 },
    (_, index) => (first + index) * step,
  );
}

function laneOf(
  line: TrendLine,
  {
    type,
    x,
    top,
    bottom,
  }: {
    type: MeasurementType;
    x: (at: number) => number;
    top: number;
    bottom: number;
  },
): Lane {
  const values = valueTicks(line, type);
  const y = linear([Math.min(...values), Math.max(...values)], [bottom, top]);
  const { below, above, from: high = above } = line.limits;
  return {
    top,
    bottom,
    ticks: values.map((value) => ({ value, y: y(value) })),
    bands: [
      ...(high === undefined ? [] : [{ top, bottom: y(high), edge: y(high) }]),
      ...(below === undefined
        ? []
        : [{ top: y(below), bottom, edge: y(below) }]),
    ],
    dots: line.points.map((point) => ({
      ...point,
      x: x(point.at),
      y: y(point.value),
    })),
  };
}

/** Where everything goes, for the screen and the printed page alike. */
export function chartGeometry(
  { type, days, lines }: Trend,
  size: ChartSize,
): Geometry {
  const { width, fontSize } = size;
  const [left, right] = [fontSize * 2.5, width - fontSize / 2];
  const x = linear([days[0]?.start ?? 0, days.at(-1)?.end ?? 1], [left, right]);
  const isPair = lines.length > 1;
  const heading = fontSize * (isPair ? 2.25 : 0.75);
  const pitch = heading + fontSize * (isPair ? 7.5 : 11);

  const dayWidth = (right - left) / days.length;
  const weekly = days.length > 7;
  const every = weekly ? 7 : Math.ceil((fontSize * 2.4) / dayWidth);
  return {
    ...size,
    left,
    right,
    height: pitch * lines.length + fontSize * 2,
    lanes: lines.map((line, index) =>
      laneOf(line, {
        type,
        x,
        top: pitch * index + heading,
        bottom: pitch * (index + 1),
      }),
    ),
    weekly,
    dayTicks: days
      .filter((_, index) => index % every === 0)
      .map(({ date, start, end }) => ({
        date,
        x: x(start),
        middle: x((start + end) / 2),
      })),
  };
}

/** A finger needs only to come close, and counts mostly along the time axis. */
export function nearestDot(
  { lanes }: Geometry,
  touch: { x: number; y: number },
): Dot | undefined {
  const distance = ({ x, y }: Dot): number =>
    Math.hypot(x - touch.x, (y - touch.y) / 4);
  return lanes
    .flatMap(({ dots }) => dots)
    .sort((a, b) => distance(a) - distance(b))[0];
}
