import { toWorld } from "../basics/index.js";
import { isLens, isPrism, isSource } from "../kinds/index.js";
import { LINE_NM } from "../materials/index.js";
import { hasOpticalAxis, isBlock, isCurvedMirror } from "../scheme/index.js";
import { createBench, halfThickness, paraxialFocus, reversed } from "./bench.js";
import { across, along, axisOf } from "./axes.js";

const TILT_TOLERANCE = Math.sin(Math.PI / 360);
const DECENTRE_TOLERANCE = 0.01;
/** Lenses whose gap is under this many times their width act as one compound lens. */
const COMPOUND_GAP = 1.5;
/** A pair whose focus lies further off than this many times its length is a telescope. */
const TELESCOPE_RATIO = 30;

const widthOf = ({ props }) => props.lengthMm ?? props.widthMm;

/** Whether an element stands square on an axis, to within half a degree and 1% of its width. */
export function standsOn(axis, element) {
  if (Math.abs(across(axis, element.x, element.y)) > DECENTRE_TOLERANCE * widthOf(element)) {
    return false;
  }
  const own = axisOf(element);
  return Math.abs(own.sin * axis.cos - own.cos * axis.sin) <= TILT_TOLERANCE;
}

export const firstSource = (elements) =>
  elements.find((element) => isSource(element) && element.enabled);

/** The wavelength at which foci are quoted: the first source's if it has just one, else the d line. */
export function workingWavelength(elements) {
  const wavelengthsNm = firstSource(elements)?.props.wavelengthsNm ?? [];
  return wavelengthsNm.length === 1 ? wavelengthsNm[0] : LINE_NM.d;
}

function traceFoci(lenses, glass, wavelengthNm) {
  const [origin] = lenses;
  const bench = createBench(origin, { lenses, glass });
  const forward = paraxialFocus(bench, wavelengthNm);
  const backward = forward && paraxialFocus(reversed(bench), wavelengthNm);
  const length = bench.backMm - bench.frontMm;
  const isTelescope =
    length > origin.props.widthMm && Math.abs(forward?.eflMm) > TELESCOPE_RATIO * length;
  if (lenses.length > 1 && (!backward || isTelescope)) {
    return lenses.flatMap((lens) => traceFoci([lens], glass, wavelengthNm));
  }
  if (!backward || forward.eflMm === Infinity || backward.eflMm === Infinity) return [];
  return [bench.frontMm - backward.bflMm, bench.backMm + forward.bflMm].map((u) => ({
    name: "F",
    point: toWorld(origin, [u, 0]),
  }));
}

const knownFoci = new WeakMap();

/** Elements never change, so while one lens is dragged the foci of the others are kept. */
function lensFoci(lenses, glass, wavelengthNm) {
  const inputs = [wavelengthNm, ...lenses, ...glass];
  const known = knownFoci.get(lenses[0]);
  if (known?.inputs.length === inputs.length && inputs.every((it, i) => it === known.inputs[i])) {
    return known.foci;
  }
  const foci = traceFoci(lenses, glass, wavelengthNm);
  knownFoci.set(lenses[0], { inputs, foci });
  return foci;
}

function mirrorFoci(mirror) {
  const { curvatureMm, conic } = mirror.props;
  const focus = { name: "F", point: toWorld(mirror, [curvatureMm / 2, 0]) };
  return conic === 0 ? [focus, { name: "C", point: toWorld(mirror, [curvatureMm, 0]) }] : [focus];
}

function compoundLenses({ axis, members }) {
  const place = (lens) => along(axis, lens.x, lens.y);
  const lenses = members.filter(isLens).sort((a, b) => place(a) - place(b));
  const compounds = [];
  lenses.forEach((lens, i) => {
    const before = lenses[i - 1];
    const isClose =
      before &&
      place(lens) - place(before) - halfThickness(lens) - halfThickness(before) <
        COMPOUND_GAP * Math.max(widthOf(lens), widthOf(before));
    if (isClose) compounds[compounds.length - 1].push(lens);
    else compounds.push([lens]);
  });
  return compounds;
}

/** No point of a prism or block lies further than this from its origin. */
function reachOf(block) {
  const { props } = block;
  if (isPrism(block)) return props.sideMm;
  if (props.shape !== "polygon") return Math.hypot(props.widthMm, props.thicknessMm) / 2;
  return Math.max(...props.vertices.map(([u, v]) => Math.hypot(u, v)));
}

function glassAround(lenses, bodies) {
  const first = lenses[0];
  const last = lenses[lenses.length - 1];
  const size = Math.hypot(last.x - first.x, last.y - first.y) + widthOf(first) + widthOf(last);
  return bodies
    .filter(({ body, reach }) => Math.hypot(body.x - first.x, body.y - first.y) < size + reach)
    .map(({ body }) => body);
}

/**
 * `{axes, foci}`: each line on which lenses or curved mirrors stand (without any, the first
 * source's), and each `{name, point}` on them: "F" for a focus, "C" for a centre of curvature.
 */
export function findFoci(elements) {
  const lines = [];
  const bodies = [];
  const foci = [];
  for (const element of elements) {
    if (!element.enabled) continue;
    if (isBlock(element)) bodies.push({ body: element, reach: reachOf(element) });
    if (isCurvedMirror(element)) foci.push(...mirrorFoci(element));
    if (!hasOpticalAxis(element)) continue;
    const line = lines.find(({ axis }) => standsOn(axis, element));
    if (line) line.members.push(element);
    else lines.push({ axis: axisOf(element), members: [element] });
  }
  const wavelengthNm = workingWavelength(elements);
  for (const lenses of lines.flatMap(compoundLenses)) {
    foci.push(...lensFoci(lenses, glassAround(lenses, bodies), wavelengthNm));
  }
  const source = lines.length === 0 && firstSource(elements);
  return { axes: source ? [axisOf(source)] : lines.map(({ axis }) => axis), foci };
}
