import { formatFixed, shownUnit, t } from "../../text/index.js";
import { roundStep } from "../grid.js";
import { keptInside } from "../marks/pen.js";
import { circle, polyline, polylines, text } from "../shapes.js";

const FONT_SIZE = 11;
const DIGIT_WIDTH = 7;
const MARGIN = { top: 24, right: 16, bottom: 22, left: 16 };
const LEAST_ROW_HEIGHT = 22;
const LEAST_COLUMN_WIDTH = 38;
const NARROWEST_RANGE = 1e-9;

/** An axis whose ends are far enough apart for its ticks to have names. */
function withRoom(axis) {
  const [low, high] = axis.range;
  const least = NARROWEST_RANGE * Math.max(1, Math.abs(low));
  return high - low >= least ? axis : { ...axis, range: [low - least, low + least] };
}

/** The title `measure:plots.<id>` with the reader's unit of length, and the `size` of that in mm. */
export function lengthTitle(id, frame) {
  const { symbol, size } = shownUnit("mm", frame);
  return {
    title: t("measure:plots.inUnit", { name: t(`measure:plots.${id}`), unit: symbol }),
    size,
  };
}

function scaleOf([low, high], from, to) {
  const slope = (to - from) / (high - low);
  return {
    place: (value) => from + (value - low) * slope,
    valueAt: (place) => low + (place - from) / slope,
  };
}

/** Round values within a range, no more than `most` steps of them, as `{value, name}`. */
function ticksOf([low, high], most, suffix) {
  const least = (high - low) / Math.max(1, most);
  const step =
    (suffix === "°" && least > 10 && [15, 30, 45, 90].find((turn) => turn >= least)) ||
    roundStep(least);
  const decimals = Math.max(0, -Math.floor(Math.log10(step)));
  const first = Math.ceil(low / step - 1e-9);
  return Array.from({ length: Math.floor(high / step + 1e-9) - first + 1 }, (_, i) => {
    const value = (first + i) * step;
    return { value, name: formatFixed(value, decimals) + suffix };
  });
}

/** A range around some values, with a little room, that is never empty. */
export function rangeAround(values, leastSpan) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const room = Math.max(0.06 * (high - low), (leastSpan - (high - low)) / 2);
  return [low - room, high + room];
}

/**
 * Axes that fill a frame, as their `shapes`, the scales `x` and `y`, and `at(x, y)` for a point.
 * Each axis is `{range, suffix}`, and a `bare` y axis has no figures. The `title` stands above.
 */
export function createChart(frame, { title, ...axes }) {
  const [xAxis, yAxis] = [axes.x, axes.y].map(withRoom);
  const { colors, textScale } = frame;
  const nameWidth = (ticks) => Math.max(0, ...ticks.map(({ name }) => name.length)) * DIGIT_WIDTH;
  const top = MARGIN.top * textScale;
  const bottom = frame.height - MARGIN.bottom * textScale;
  const right = frame.width - MARGIN.right * textScale;
  const mostRows = (bottom - top) / (LEAST_ROW_HEIGHT * textScale);
  const rows = yAxis.bare ? [] : ticksOf(yAxis.range, Math.max(5, mostRows), yAxis.suffix ?? "");
  const left = (MARGIN.left + Math.max(0, nameWidth(rows) - 2)) * textScale;
  const columnsOf = (width) =>
    ticksOf(xAxis.range, (right - left) / (width * textScale), xAxis.suffix ?? "");
  const columns = columnsOf(
    Math.max(LEAST_COLUMN_WIDTH, nameWidth(columnsOf(LEAST_COLUMN_WIDTH)) + 12),
  );

  const x = scaleOf(xAxis.range, left, right);
  const y = scaleOf(yAxis.range, bottom, top);
  const caption = (point, content, anchor) =>
    text(frame, point, content, { fontSize: FONT_SIZE, fill: colors.muted, halo: null, anchor });
  const rules = [
    ...rows.map(({ value }) => [left, right].map((end) => [end, y.place(value)])),
    ...columns.map(({ value }) => [top, bottom + 3].map((end) => [x.place(value), end])),
  ];
  const shapes = [
    polylines(rules, { stroke: colors.gridMajor }),
    polyline(
      [left, right].map((end) => [end, bottom]),
      { stroke: colors.steel },
    ),
    ...rows.map(({ value, name }) => caption([left - 6, y.place(value)], name, "end")),
    ...columns.map(({ value, name }) =>
      keptInside(frame, caption([x.place(value), bottom + 11 * textScale], name, "middle")),
    ),
    caption([10, 12 * textScale], title, "start"),
  ];
  return { shapes, x, y, top, bottom, at: (across, up) => [x.place(across), y.place(up)] };
}

/** An upright line at a value, with a dot at its reading unless that is null or out of range. */
export function cursorShapes(chart, [value, reading], { colors: { ink, ground } }) {
  const [x, y] = chart.at(value, reading);
  const line = polyline(
    [chart.top, chart.bottom].map((end) => [x, end]),
    { stroke: ink, strokeOpacity: 0.6 },
  );
  const isShown = reading !== null && y >= chart.top && y <= chart.bottom;
  return isShown
    ? [line, circle([x, y], 6, { fill: ink, stroke: ground, strokeWidth: 2 })]
    : [line];
}
