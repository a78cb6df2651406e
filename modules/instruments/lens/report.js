import { memoized } from "../../basics/index.js";
import { ENDED } from "../../engine/index.js";
import { hasOpenings, withDefaults } from "../../kinds/index.js";
import { LINE_NM } from "../../materials/index.js";
import { phrase, sayInEnglish } from "../../text/index.js";
import { across, along } from "../axes.js";
import { followRoute } from "../paraxial/bench.js";
import {
  axisAfter,
  axisBefore,
  cardinalPointsOf,
  hasAxis,
  imageThrough,
  reversed,
  stepsOf,
  wideningOf,
} from "../paraxial/steps.js";
import { findSystems, focusBeyond, partSteps } from "./system.js";
import { testRay, workingWavelength } from "./testLight.js";

const SCAN_STEPS = 24;
const EDGE_HALVINGS = 20;
const ABERRATION_RAYS = 20;

const noReport = (problem) => ({
  problem,
  reason: sayInEnglish(problem),
  eflMm: null,
  bflMm: null,
});

const rayAt = ({ bench, start, route }, heightMm, wavelengthNm) =>
  followRoute(bench, testRay(start, heightMm, wavelengthNm), route);

/** Heights across the first optic, from its axis outward. A telescope's middle is often blocked. */
const scanHeights = ({ widthMm }) =>
  Array.from(
    { length: 2 * SCAN_STEPS + 1 },
    (_, i) => ((i % 2 ? i + 1 : -i) * widthMm) / (4 * SCAN_STEPS),
  );

/** A system's `optics`, its cardinal `sides`, and its `front` and `back` focus; null if no ray passes. */
function firstOrder(system, wavelengthNm) {
  const pilot = scanHeights(system).reduce(
    (ray, mm) => ray ?? rayAt(system, mm, wavelengthNm),
    null,
  );
  if (!pilot) return null;
  const { before, optics, after } = partSteps(stepsOf(pilot.crossings));
  return {
    wavelengthNm,
    optics,
    sides: cardinalPointsOf(optics),
    front: focusBeyond(reversed(optics), reversed(before)),
    back: focusBeyond(optics, after),
  };
}

/** The lowest and highest parallel ray that gets past every rim, and every stop before the focus. */
function pupilEdges(system, { wavelengthNm, back }) {
  const focusMm = back.lengthMm > 0 ? along(back.axis, ...back.focus) : Infinity;
  function passes(heightMm) {
    const last = rayAt(system, heightMm, wavelengthNm)?.last;
    if (!last) return false;
    const isStopped =
      last.ended === ENDED.ABSORBED && hasOpenings(system.bench.elements[last.element]);
    return !isStopped || along(back.axis, last.x2, last.y2) > focusMm;
  }
  const heights = scanHeights(system);
  return [-1, 1].map((side) => {
    let edgeMm = [...heights].sort((a, b) => side * (b - a)).find(passes);
    for (let i = 1; i <= EDGE_HALVINGS && edgeMm !== undefined; i++) {
      const further = edgeMm + (side * heights[1]) / 2 ** i;
      if (passes(further)) edgeMm = further;
    }
    return edgeMm ?? 0;
  });
}

/** For rays from the axis out to `edgeMm`, how far past `bflMm` each crosses the axis. */
function aberrationCurve(system, { wavelengthNm, back }, edgeMm, bflMm) {
  const { axis, focus, lengthMm } = back;
  const points = [{ heightMm: 0, shiftMm: lengthMm - bflMm }];
  for (let i = 1; i <= ABERRATION_RAYS; i++) {
    const heightMm = (edgeMm * i) / ABERRATION_RAYS;
    const ray = rayAt(system, heightMm, wavelengthNm);
    if (!ray) continue;
    const { x1, y1, dx, dy } = ray.last;
    const slope = (dy * axis.cos - dx * axis.sin) / (dx * axis.cos + dy * axis.sin);
    const pastFocusMm = along(axis, x1, y1) - across(axis, x1, y1) / slope - along(axis, ...focus);
    points.push({ heightMm: Math.abs(heightMm), shiftMm: pastFocusMm + lengthMm - bflMm });
  }
  return { wavelengthNm, points: points.filter(({ shiftMm }) => Number.isFinite(shiftMm)) };
}

function aberrations(system, own, edgeMm) {
  const curves = [...new Set([LINE_NM.F, own.wavelengthNm, LINE_NM.C])]
    .map((nm) => (nm === own.wavelengthNm ? own : firstOrder(system, nm)))
    .filter((figures) => figures?.sides)
    .map((figures) => aberrationCurve(system, figures, edgeMm, own.back.lengthMm));
  const pointsAt = (nm) => curves.find((curve) => curve.wavelengthNm === nm)?.points;
  const [blue, red] = [LINE_NM.F, LINE_NM.C].map(pointsAt);
  return {
    curves,
    sphericalMm: pointsAt(own.wavelengthNm).at(-1).shiftMm,
    colourMm: blue && red ? blue[0].shiftMm - red[0].shiftMm : null,
  };
}

/** By Lagrange's invariant, angles grow as much as heights shrink. */
function angularMagnificationOf(optics) {
  const [, , shrinking] = imageThrough(optics, [...optics[0].origin, 1]);
  return (shrinking * optics[0].crossing.n1) / (wideningOf(optics) * optics.at(-1).crossing.n2);
}

function measureSystem(elements, wavelengthNm) {
  const { systems = [], problem } = findSystems(elements, wavelengthNm);
  for (const system of systems) {
    const figures = firstOrder(system, wavelengthNm);
    if (figures) return { system, figures };
  }
  return { problem: problem ?? phrase("measure:lens.problems.blocked") };
}

const lengthsOf = ({ sides, back }) =>
  sides ? { eflMm: sides[1].focalMm, bflMm: back.lengthMm } : { eflMm: Infinity, bflMm: Infinity };

/** The `eflMm` and `bflMm` of a report alone, for a fraction of the work. */
export function focalLengths(elements) {
  const { figures } = measureSystem(elements, workingWavelength(elements));
  return figures ? lengthsOf(figures) : { eflMm: null, bflMm: null };
}

const marksOf = ({ optics, sides, front, back }) => ({
  axis: axisBefore(optics[0]),
  backAxis: axisAfter(optics.at(-1)),
  ...(sides && {
    foci: [front.focus, back.focus],
    principalPoints: sides.map(({ principalPoint }) => principalPoint),
  }),
});

/** Likewise what the board shows of it: its axes, its `foci` and its `principalPoints`. */
export function lensMarks(elements, wavelengthNm = workingWavelength(elements)) {
  const { figures } = measureSystem(elements, wavelengthNm);
  return figures ? marksOf(figures) : {};
}

/** Those points in one list. */
export const cardinalPoints = memoized((elements) => {
  const { foci = [], principalPoints = [] } = lensMarks(elements);
  return [...foci, ...principalPoints];
});

/** The System that a lens report would describe, among whole elements, or null. */
export const lensRouteOf = memoized(
  (elements) => findSystems(elements, workingWavelength(elements)).systems?.[0] ?? null,
);

/**
 * The lenses and curved mirrors that the first source shines through, as one system;
 * docs/reference/definitions.md names every figure. Without a report the lengths are null, and the `problem`
 * is a phrase, with its English as `reason`. A telescope `isAfocal`: its lengths are infinite, and
 * it has an `angularMagnification` in place of the other figures.
 */
export function lensReport(givenElements, givenWavelengthNm) {
  const elements = givenElements.map(withDefaults);
  const wavelengthNm = givenWavelengthNm ?? workingWavelength(elements);
  const { system, figures, problem } = measureSystem(elements, wavelengthNm);
  if (problem) return noReport(problem);

  const { optics, sides, front } = figures;
  const crossings = optics.map(({ crossing }) => crossing);
  const common = {
    problem: null,
    reason: null,
    lensIds: [...new Set(crossings.filter(hasAxis).map(({ element }) => element.id))],
    wavelengthNm,
    ...marksOf(figures),
    ...lengthsOf(figures),
  };
  if (!sides)
    return { ...common, isAfocal: true, angularMagnification: angularMagnificationOf(optics) };

  const [lowMm, highMm] = pupilEdges(system, figures);
  if (lowMm === highMm) return noReport(phrase("measure:lens.problems.blocked"));
  return {
    ...common,
    isAfocal: false,
    fflMm: front.lengthMm,
    pupilMm: highMm - lowMm,
    fNumber: Math.abs(common.eflMm) / (highMm - lowMm),
    frontPrincipalMm: sides[0].focalMm - sides[0].focusMm,
    backPrincipalMm: sides[1].focusMm - sides[1].focalMm,
    ...aberrations(system, figures, -lowMm > highMm ? lowMm : highMm),
  };
}
