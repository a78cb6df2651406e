// A strip as plain geometry, with as many rays as a picture of it needs.
import { between, clamp, distance, remainder } from "../../basics/index.js";
import { ENDED } from "../../engine/index.js";
import { halved } from "../tubes/spacing.js";
import { atStart, bulgesOf, isOneRay, startPowerOf, tubePower } from "../tubes/samples.js";
import { raysOf } from "../waves/phase.js";
import { fociOf, shiftsOf } from "./shifts.js";

/**
 * @typedef {object} RibbonRay  A straight ray from (x, y) in the direction (dx, dy).
 * @property {number} lengthMm  Infinity if it escapes
 * @property {number} pathMm  the optical path at its start, which grows by `index` each millimetre
 * @property {number} [shift]  the waves by which reflections have delayed it, in a picture that `hasPaths`
 *
 * @typedef {object} Ribbon  Light that runs side by side from one surface to the next.
 * @property {RibbonRay[]} rays
 * @property {number[]} powers  of the tube after each ray but the last, at its start
 * @property {number} lossPerMm
 * @property {{passed: number, nextMm: number}[]} [foci]  of each tube of a beam, if it `hasPaths`
 */

const { abs, atan2, ceil, exp, log, max, min, PI } = Math;

const MOST_ROUNDS = 8;
const MOST_CURVE_STEPS = 40;
// A lone ray is drawn as a narrow beam, brightest in its middle, which a face widens or narrows.
const LONE = { places: [-0.5, -0.25, 0.25, 0.5], powers: [0.12, 0.76, 0.12], widths: [0.4, 1.8] };
const LEAST_COS = 0.2;

const cosBetween = (ax, ay, bx, by) => ax * bx + ay * by;

/** Whether two rays, or the faces at either of their ends, are too far apart in angle. */
function turnsTooFar(a, b, leastCos) {
  const [before, beside] = [a.parent ?? a, b.parent ?? b];
  return (
    cosBetween(a.dx, a.dy, b.dx, b.dy) < leastCos ||
    cosBetween(a.nx, a.ny, b.nx, b.ny) < leastCos ||
    cosBetween(before.nx, before.ny, beside.nx, beside.ny) < leastCos
  );
}

/** A strip with more rays where they fan out, and where they bunch, as in a rainbow. */
function refined(layout, strip, { widestTurn, widestBulge }) {
  const leastCos = Math.cos(widestTurn);
  let { samples } = strip;
  for (let round = 0, count = 0; round < MOST_ROUNDS && samples.length > count; round++) {
    let heading = 0;
    const headings = samples.map(
      ({ leg: { segment } }) =>
        (heading += remainder(atan2(segment.dy, segment.dx) - heading, 2 * PI)),
    );
    const bulges = bulgesOf(samples, headings);
    count = samples.length;
    samples = halved(
      layout,
      strip,
      samples,
      (a, b, i) => bulges[i] > widestBulge || turnsTooFar(a.leg.segment, b.leg.segment, leastCos),
    );
  }
  return { ...strip, samples };
}

function straightRay({ x1, y1, dx, dy, lengthMm, index, ended }, endPathMm) {
  const pathMm = endPathMm - index * lengthMm;
  return {
    x: x1,
    y: y1,
    dx,
    dy,
    lengthMm: ended === ENDED.ESCAPED ? Infinity : lengthMm,
    pathMm,
    index,
  };
}

/** A curved ray as `count` chords of one length. Those beyond its end have none. */
function chordsOf({ tracer }, segment, endPathMm, count, stepMm) {
  const points = [[segment.x1, segment.y1], ...(segment.bends ?? []), [segment.x2, segment.y2]];
  let [from, next, pathMm] = [points[0], 1, 0];
  let { dx, dy } = segment;
  const chords = Array.from({ length: count }, () => {
    let [to, leftMm] = [from, stepMm];
    for (; next < points.length && distance(to, points[next]) <= leftMm; next++) {
      [to, leftMm] = [points[next], leftMm - distance(to, points[next])];
    }
    if (next < points.length) to = between(to, points[next], leftMm / distance(to, points[next]));
    const [[x, y], lengthMm] = [from, distance(from, to)];
    if (lengthMm > 1e-6 * stepMm) [dx, dy] = [(to[0] - x) / lengthMm, (to[1] - y) / lengthMm];
    const index = tracer.indexOn(segment, { x: (x + to[0]) / 2, y: (y + to[1]) / 2 });
    const chord = { x, y, dx, dy, lengthMm, pathMm, index };
    [from, pathMm] = [to, pathMm + index * lengthMm];
    return chord;
  });
  for (const chord of chords) chord.pathMm += endPathMm - pathMm;
  return chords;
}

/** The rays of each straight stretch of some segments: one stretch, unless they curve. */
function stretchesOf(layout, segments, endPaths) {
  if (segments.every(({ bends }) => bends === null))
    return [segments.map((each, i) => straightRay(each, endPaths[i]))];
  const count = min(
    MOST_CURVE_STEPS,
    ceil(1 + max(...segments.map(({ bends }) => bends?.length ?? 0))),
  );
  const stepMm = (max(...segments.map(({ lengthMm }) => lengthMm)) / count) * (1 + 1e-9);
  const chords = segments.map((each, i) => chordsOf(layout, each, endPaths[i], count, stepMm));
  return Array.from({ length: count }, (_, step) => chords.map((ofRay) => ofRay[step]));
}

/** How far along a ray the face that `met` ended on moves, for each millimetre to the ray's left. */
function slantOf({ dx, dy }, met) {
  if (!met || met.surface < 0) return 0;
  const onward = dx * met.nx + dy * met.ny;
  return ((dy * met.nx - dx * met.ny) * Math.sign(onward)) / max(LEAST_COS, abs(onward));
}

function loneWidthOf(segment) {
  let width = 1;
  for (let ray = segment; ray.parent !== null; ray = ray.parent) {
    const { nx, ny, cos } = ray.parent;
    if (ray.bends === null) width *= abs(ray.dx * nx + ray.dy * ny) / cos;
  }
  return clamp(width, ...LONE.widths);
}

/** How far, and by what angle, a ray starts from the one of the next colour. */
function gapTo(beside, { x1, y1, dx, dy, bends }) {
  if (!beside || bends !== null) return { gapMm: 0, parting: 0 };
  const sideways = (x, y) => abs(x * dy - y * dx);
  return {
    gapMm: sideways(beside.x1 - x1, beside.y1 - y1),
    parting: sideways(beside.dx, beside.dy),
  };
}

/** The sides of a lone ray, which start and end on the faces that it does, and reach the next colour. */
function widened(ray, { ownWidthMm, gapMm, parting }, startFace, endFace) {
  const widthMm = ownWidthMm + 2 * gapMm;
  const [startSlant, endSlant] = [slantOf(ray, startFace), slantOf(ray, endFace)];
  return LONE.places.map((place) => {
    const [asideMm, aheadMm] = [place * widthMm, place * widthMm * startSlant];
    const [cos, sin] = [Math.cos(2 * place * parting), Math.sin(2 * place * parting)];
    return {
      x: ray.x + aheadMm * ray.dx - asideMm * ray.dy,
      y: ray.y + aheadMm * ray.dy + asideMm * ray.dx,
      dx: cos * ray.dx - sin * ray.dy,
      dy: cos * ray.dy + sin * ray.dx,
      lengthMm: max(0, ray.lengthMm * (1 + sin * endSlant) + asideMm * endSlant - aheadMm),
      pathMm: ray.pathMm + aheadMm * ray.index,
      index: ray.index,
      shift: ray.shift,
    };
  });
}

function lossOf(segments) {
  const longest = segments.reduce((a, b) => (b.lengthMm > a.lengthMm ? b : a));
  const kept = max(Number.MIN_VALUE, longest.endIntensity / longest.intensity);
  return max(0, -log(kept) / longest.lengthMm);
}

/**
 * A strip's light, when its family has the power `weight`. A lone ray may lie `beside` another colour's.
 * @returns {Ribbon[]}
 */
export function ribbonsOf(layout, given, weight, fineness, beside) {
  const { loneWidthMm, hasPaths } = layout.quality;
  if (given.samples.every(({ leg }) => leg.segment.lengthMm === 0)) return [];
  const strip = isOneRay(given) ? given : refined(layout, given, fineness);
  const { samples, gain } = strip;
  const segments = samples.map(({ leg }) => leg.segment);
  const endPaths = hasPaths
    ? raysOf(layout, strip, { wavelengthMm: Infinity, jones: null, sliceShift: 0 }).map(
        ({ path }) => path,
      )
    : segments.map(({ pathMm }) => pathMm);
  const [first] = segments;
  const powers = first.isLoneRay
    ? LONE.powers.map((part) => part * weight * startPowerOf(strip))
    : samples.slice(1).map((b, i) => weight * gain * tubePower(samples[i], b, atStart));
  const lossPerMm = lossOf(segments);
  const stretches = stretchesOf(layout, segments, endPaths);
  if (hasPaths) {
    const shifts = shiftsOf(layout, segments);
    for (const rays of stretches) rays.forEach((ray, i) => (ray.shift = shifts[i]));
  }
  layout.budget.spent += powers.length * (1 + stretches.length / 8);

  const foci = hasPaths && !first.isLoneRay ? fociOf(segments) : undefined;
  let kept = 1;
  return stretches.map((rays, i) => {
    const ribbon = { rays, powers: powers.map((power) => power * kept), lossPerMm, foci };
    if (i + 1 < stretches.length)
      kept *= exp(-lossPerMm * max(...rays.map(({ lengthMm }) => lengthMm)));
    if (first.isLoneRay) {
      const faces = [i === 0 && first.parent, i + 1 === stretches.length && first];
      ribbon.rays = widened(
        rays[0],
        { ownWidthMm: loneWidthMm * loneWidthOf(first), ...gapTo(beside, first) },
        ...faces,
      );
    }
    return ribbon;
  });
}
