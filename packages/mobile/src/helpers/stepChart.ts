// The SVG path and the scale of a chart of a value that only rises.

export interface ChartPoint {
  /** YYYY-MM-DD */
  date: string;
  value: number;
}

/** Returns a round, even number that is at least `value`. */
export function getAxisMaximum(value: number): number {
  const step = Math.max(2, 10 ** Math.floor(Math.log10(value)));
  return Math.ceil(value / step) * step;
}

/** `points` are ordered by date, and the line continues to the right edge. */
export function buildStepPath(
  points: ChartPoint[],
  {
    endDate,
    maxValue,
    width,
    height,
  }: { endDate: string; maxValue: number; width: number; height: number }
): string {
  const startMs = Date.parse(points[0].date);
  const spanMs = Math.max(1, Date.parse(endDate) - startMs);
  const getY = (value: number): string =>
    (height * (1 - value / maxValue)).toFixed(1);
  const steps = points.map(({ date, value }) => {
    const x = width * Math.min(1, (Date.parse(date) - startMs) / spanMs);
    return `H${x.toFixed(1)}V${getY(value)}`;
  });
  return `M0 ${getY(points[0].value)}${steps.join('')}H${width}`;
}
