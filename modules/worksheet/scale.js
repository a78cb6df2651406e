// A scale is millimetres on paper for each millimetre on the bench.
import { roundTo, roundToDigits } from "../basics/index.js";
import { fitView } from "../drawing/index.js";
import { isSource } from "../kinds/index.js";
import { formatAmount, formatNumber, t } from "../text/index.js";

/** A page is drawn in CSS pixels, which are 1/96 inch on paper. */
export const MM = 96 / 25.4;

export const SQUARE_MM = 10;

const decades = (count, steps) =>
  Array.from({ length: count }, (_, power) => steps.map((step) => step * 10 ** power)).flat();

/** Largest first. With each, a square is a round length. */
const SCALES = [
  ...decades(3, [2, 4, 5, 10]).reverse(),
  ...decades(9, [1, 2, 3, 4, 5, 6, 8]).map((reduction) => 1 / reduction),
];

const OFFERED = 4;
// Foci and far images are on the page, unless they would leave the bench smaller than this.
const LEAST_PART_FOR_BENCH = 1 / 3;

const scalesUpTo = (most) => SCALES.filter((scale) => scale <= most * (1 + 1e-9));

/** The view of a whole LitScheme in a grid of some `size`, and the round `scales` that it fits at. */
export function* fitToGrid(lit, { width, height }, notation) {
  // Putting an element on a grid line moves the view by up to half a square.
  const room = { ...notation, width: width - SQUARE_MM * MM, height: height - SQUARE_MM * MM };
  const bench = fitView(lit, { ...room, rays: lit.rays });
  yield;
  const all = fitView(lit, { ...room, rays: lit.rays, landmarks: [] });
  yield;
  const view = bench.stretch === 1 && all.zoom >= LEAST_PART_FOR_BENCH * bench.zoom ? all : bench;
  return { view, scales: scalesUpTo(view.zoom / MM).slice(0, OFFERED) };
}

/** That view at one of its scales, with the first optical element where two grid lines cross. */
export function viewAt(scale, fitted, { elements }, { width, height }) {
  const stretch = scalesUpTo(scale * fitted.stretch)
    .map((heightScale) => roundToDigits(heightScale / scale, 9))
    .find((factor) => Number.isInteger(2 * factor));
  const { x = 0, y = 0 } = elements.find((element) => !isSource(element)) ?? elements[0] ?? {};
  function aligned(centre, anchor, size, ownScale) {
    const halfMm = size / MM / ownScale / 2;
    return anchor + halfMm + roundTo(centre - halfMm - anchor, SQUARE_MM / ownScale);
  }
  return {
    zoom: scale * MM,
    stretch,
    cx: aligned(fitted.cx, x, width, scale),
    cy: aligned(fitted.cy, y, height, scale * stretch),
  };
}

/** "1:2" */
export function ratioOf(scale) {
  const [paper, real] = [scale, 1 / scale].map((side) =>
    formatNumber(Math.max(1, Math.round(side))),
  );
  return t("worksheet:scale.ratio", { paper, real });
}

export function scaleStatement({ zoom, stretch }, units) {
  const [along, up] = [zoom / MM, (zoom * stretch) / MM];
  const squareAt = (scale) => formatAmount(SQUARE_MM / scale, "mm", units, { digits: 3 });
  return t(stretch === 1 ? "worksheet:scale.true" : "worksheet:scale.stretched", {
    ratio: ratioOf(along),
    heightRatio: ratioOf(up),
    length: squareAt(along),
    height: squareAt(up),
  });
}
