import { clamp, spreadOf } from "../../basics/index.js";
import { polyline, polylines, text } from "../shapes.js";
import { createChart, rangeAround } from "./chart.js";

const CROSS = 4;
const TITLE_HEIGHT = 18;
/** An axis starts at 0 unless that would make it this many times as long as its values need. */
const MOST_GROWTH = 4;

function rangeOf(values) {
  const withZero = [0, ...values];
  const isLevel = spreadOf(values) < 1e-6 * spreadOf(withZero);
  const reachesZero = isLevel || spreadOf(withZero) <= MOST_GROWTH * spreadOf(values);
  if (spreadOf(withZero) === 0) return [-1, 1];
  const [low, high] = rangeAround(reachesZero ? withZero : values, 0);
  return [
    values.some((value) => value < 0) ? low : Math.max(0, low),
    values.some((value) => value > 0) ? high : Math.min(0, high),
  ];
}

/** The two ends of as much of a line as lies within the axes. */
function endsOf({ gradient, intercept }, across, up) {
  return across.map((x) => {
    const y = clamp(intercept + gradient * x, ...up);
    return [gradient === 0 ? x : (y - intercept) / gradient, y];
  });
}

/** Points as crosses, as they are plotted by hand, with any fitted `line` and the `titles` of the axes. */
export function scatterPlot({ points, line, titles }, frame) {
  const { colors, textScale } = frame;
  const across = rangeOf(points.map(([x]) => x));
  const showsZero = across[0] <= 0 && across[1] >= 0;
  const up = rangeOf([...points.map(([, y]) => y), ...(line && showsZero ? [line.intercept] : [])]);
  const titleHeight = TITLE_HEIGHT * textScale;
  const chart = createChart(
    { ...frame, height: frame.height - titleHeight },
    { title: titles.y, x: { range: across }, y: { range: up } },
  );
  const place = (point) => chart.at(...point);
  const crosses = points
    .map(place)
    .flatMap(([x, y]) =>
      [-1, 1].map((lean) => [-CROSS, CROSS].map((arm) => [x + arm, y + lean * arm])),
    );
  const fitted = { stroke: colors.measure, strokeWidth: 1.8 };
  return [
    ...chart.shapes,
    ...(showsZero
      ? [
          polyline(
            up.map((y) => chart.at(0, y)),
            { stroke: colors.steel },
          ),
        ]
      : []),
    ...(line ? [polyline(endsOf(line, across, up).map(place), fitted)] : []),
    polylines(crosses, { stroke: colors.ink, strokeWidth: 1.8 }),
    text(frame, [chart.x.place(across[1]), frame.height - 0.7 * titleHeight], titles.x, {
      fontSize: 11,
      fill: colors.muted,
      halo: null,
      anchor: "end",
    }),
  ];
}
