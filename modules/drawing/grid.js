import { powerOfTenUpTo, roundToDigits } from "../basics/index.js";
import { formatAmount } from "../text/index.js";
import { fromScreen, screenMatrix, toScreen } from "./frame.js";
import { plated, polyline, polylines, text } from "./shapes.js";

const LEAST_CELL = 14;
const ORIGIN_ARM = 6;
const LEAST_SCALE_BAR = 36;
const SCALE_BAR = { left: 14, height: 5, gap: 8 };

/** The height of the strip along a picture's lower edge that its scale bar stands in. */
export const SCALE_BAR_ROOM = 22;

/** The smallest of 1, 2, 5, 10, 20… (or their tenths) that is at least `least`. */
export function roundStep(least) {
  const decade = powerOfTenUpTo(least);
  const multiple = [1, 2, 5, 10].find((factor) => factor * decade >= least) ?? 10;
  return roundToDigits(multiple * decade, 1);
}

/** The distance between grid lines, which is also what a drag snaps to. */
export const gridStepMm = (zoom) => roundStep(LEAST_CELL / zoom);

export function gridShapes(frame) {
  const { width, height, colors, pixelRatio } = frame;
  const [left, top] = fromScreen(frame, [0, 0]);
  const [right, bottom] = fromScreen(frame, [width, height]);
  const crisp = (value) => (Math.floor(value * pixelRatio) + 0.5) / pixelRatio;
  const minor = [];
  const major = [];
  function rule(axis, fromMm, toMm, zoom, lineAt) {
    const step = gridStepMm(zoom);
    const perMajor = Math.round(roundStep(4.5 * step) / step);
    for (let line = Math.ceil(fromMm / step); line * step <= toMm; line++) {
      const place = crisp(toScreen(frame, [line * step, line * step])[axis]);
      (line % perMajor === 0 ? major : minor).push(lineAt(place));
    }
  }
  rule(0, left, right, frame.zoom, (x) => [0, height].map((y) => [x, y]));
  rule(1, bottom, top, frame.zoom * frame.stretch, (y) => [0, width].map((x) => [x, y]));
  return [
    polylines(minor, { stroke: colors.grid, strokeWidth: 1 / pixelRatio, cap: "butt" }),
    polylines(major, { stroke: colors.gridMajor, strokeWidth: 1 / pixelRatio, cap: "butt" }),
  ];
}

/** A cross at the origin, which is drawn in the board's own millimetres. */
export function originShape(frame) {
  const { zoom, stretch, colors } = frame;
  function bar(halfWidth, halfHeight) {
    const [x, y] = [halfWidth / zoom, halfHeight / zoom / stretch];
    return `M${-x} ${-y}H${x}V${y}H${-x}Z`;
  }
  const d = bar(ORIGIN_ARM, 0.5) + bar(0.5, ORIGIN_ARM);
  return { type: "path", d, matrix: screenMatrix(frame), fill: colors.housing };
}

function lengthName(mm, units) {
  if (mm >= 1000) return formatAmount(mm / 1000, "m");
  return mm < 0.1 ? formatAmount(mm * 1000, "µm") : formatAmount(mm, "mm", units);
}

/** A round length to measure the board by: its `name`, and its `width` in points. */
export function scaleBarOf(zoom, units) {
  const mm = roundStep(LEAST_SCALE_BAR / zoom);
  return { name: lengthName(mm, units), width: mm * zoom };
}

/** That length in the corner of a picture. */
export function scaleBarShapes(frame) {
  const { name, width } = scaleBarOf(frame.zoom, frame);
  const { left, height, gap } = SCALE_BAR;
  const { muted } = frame.colors;
  const y = frame.height - SCALE_BAR_ROOM / 2;
  const [top, bottom, right] = [y - height / 2, y + height / 2, left + width];
  return [
    // prettier-ignore
    polyline([[left, top], [left, bottom], [right, bottom], [right, top]], { stroke: muted }),
    ...plated(
      text(frame, [right + gap, y], name, { fill: muted, anchor: "start", fontSize: 11 }),
      frame,
    ),
  ];
}
