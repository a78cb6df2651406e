import { distance, midRange } from "../../basics/index.js";
import { JOINT_MM, openPartOf } from "../../engine/index.js";
import { segmentsOf } from "../../instruments/index.js";
import { hasOpenings, isDiffractor, sag } from "../../kinds/index.js";
import { Path } from "../rays/Path.js";
import { createSurface } from "../rays/surface.js";
import { AIR, endsOnBareFace, gainAlong, mediumOf } from "./media.js";
import { obstructionsOf } from "./obstructions.js";
import { faceShape, flattenedShape, MOST_BARS, openingShape, sheetShape } from "./shapes.js";
import { faceNumberOf } from "./ways.js";

/**
 * A route in three dimensions. It has one more leg than it has `turns`.
 * @typedef {object} Course
 * @property {import("../rays/surface.js").Surface[]} turns
 * @property {{medium: object, sheets: object[]}[]} legs  with what each passes through or beside
 * @property {?object} end  the surface of the screen, detector or pupil on which it ends
 * @property {(nm: number) => number} gainAt
 * @property {object} first  its pilot's first segment, and `last` its last
 */

const CEMENTED_WITHIN_MM = 2 * JOINT_MM;

function wayOf({ x, y, cos, sin, curvature = 0, conic = 0 }, { x2, y2, nx, ny }) {
  const [u, v] = [(x2 - x) * cos + (y2 - y) * sin, (y2 - y) * cos - (x2 - x) * sin];
  const along = (1 - curvature * (1 + conic) * u) * (nx * cos + ny * sin);
  return Math.sign(along - curvature * v * (ny * cos - nx * sin));
}

/** The cosine of incidence of the middle of a bundle, which no pilot need be near. */
function middleCos(segments) {
  const angles = segments.map(({ dx, dy, nx, ny }) => Math.asin(dx * ny - dy * nx));
  return Math.cos(midRange(angles));
}

/** From the pilot's own turn, so that the grating equation stays the engine's. */
function kickOf({ segment, next }, { cos, sin }) {
  if (next.order === 0) return 0;
  const { nx, ny, wavelengthNm } = segment;
  const gained = (next.ky - segment.ky) * nx - (next.kx - segment.kx) * ny;
  return gained / (nx * cos + ny * sin) / wavelengthNm;
}

const passedShape = (element, cos, elements) =>
  hasOpenings(element) ? openingShape(element) : flattenedShape(element, cos, elements);

function turningShape(element, faceNumber, { heading, cos }, elements) {
  if (faceNumber >= 0) return faceShape(element, faceNumber, heading);
  return hasOpenings(element) ? openingShape(element) : sheetShape(element, cos, elements);
}

function turnOf(crossing, cos, elements) {
  const { element, reflects, segment, next } = crossing;
  const faceNumber = faceNumberOf(crossing);
  const shape = turningShape(
    element,
    faceNumber,
    { heading: [segment.dx, segment.dy], cos },
    elements,
  );
  const isBare = endsOnBareFace(segment, next);
  return createSurface(shape, {
    elementId: element.id,
    faceNumber,
    way: shape.asphere
      ? Math.sign(segment.nx * shape.cos + segment.ny * shape.sin)
      : wayOf(shape, segment),
    reflects,
    focalMm: next.focalMm,
    kickPerNm: kickOf(crossing, shape),
    isBare,
    outside: reflects && isBare ? mediumOf(elements[segment.beyond]) : null,
  });
}

function areCemented(a, b) {
  const heightMm = Math.min(a.outerMm, b.outerMm) / 2;
  const [depthA, depthB] = [a, b].map((it) => it.way * sag(it.curvature, it.conic, heightMm));
  return Math.abs(depthA - depthB) < CEMENTED_WITHIN_MM;
}

/** The leg of no length between two bodies that touch. Unlike faces have air between them. */
function jointLeg(before, after, crossings, elements) {
  const { next } = crossings[0];
  if (areCemented(before, after))
    return { medium: mediumOf(elements[next.medium], next.wave), sheets: [] };
  [before, after].forEach((face, i) => (face.isBare = !crossings[i].element.props.coated));
  return { medium: AIR, sheets: [] };
}

function openLeg(run, ends, { elements, passed, isFolded }) {
  const [{ x1, y1, dx, dy, medium, wave }, { x2, y2 }] = [run[0], run.at(-1)];
  const pilot = { x: x1, y: y1, dx, dy, lengthMm: distance([x1, y1], [x2, y2]) };
  const sheets = run.slice(0, -1).map(({ element, cos }) =>
    createSurface(passedShape(elements[element], cos, elements), {
      elementId: elements[element].id,
    }),
  );
  const own = new Set([...ends, ...sheets].map((surface) => surface?.elementId));
  const others = elements.filter((it) => !own.has(it.id) && (isFolded || !passed.includes(it)));
  const slackMm = ends.map((end) => end?.outerMm ?? 0);
  // An iris that the light has come through stays open to it on other legs.
  const opened = (plate) => {
    const iris = passed.find((it) => it.id === plate.elementId && hasOpenings(it));
    return iris ? createSurface(plate, { innerMm: openingShape(iris).outerMm }) : plate;
  };
  return {
    medium: mediumOf(elements[medium], wave),
    sheets: [...sheets, ...obstructionsOf(others, pilot, slackMm, elements).map(opened)],
  };
}

/** @returns {Course} of a Way, among the `stage` that it was found on */
export function courseOf({ pilot, pilots }, { bench, elements }) {
  const { crossings, last } = pilot;
  const segments = segmentsOf(pilot);
  const cosAt = (i) => middleCos(pilots.map((it) => it.crossings[i].segment));
  const turns = crossings.map((crossing, i) => turnOf(crossing, cosAt(i), elements));
  const target = elements[last.element];
  const endShape = target && sheetShape(target, last.cos, elements);
  const end = target
    ? createSurface(endShape, { elementId: target.id, way: wayOf(endShape, last) })
    : null;

  const isTurn = (segment) => crossings.some((crossing) => crossing.segment === segment);
  const passed = segments.slice(0, -1).flatMap((it) => (isTurn(it) ? [] : [elements[it.element]]));
  const around = { elements, passed, isFolded: crossings.some(({ reflects }) => reflects) };
  const legs = [...turns, end].map((surface, i) => {
    const [from, to] = [crossings[i - 1], crossings[i]];
    if (from && from.segment === to?.segment)
      return jointLeg(turns[i - 1], surface, [from, to], elements);
    const run = segments.slice(
      segments.indexOf(from?.segment) + 1,
      segments.indexOf(to?.segment ?? last) + 1,
    );
    return openLeg(run, [turns[i - 1], surface], around);
  });

  const isFineMask = (it) => hasOpenings(it) && it.props.count > MOST_BARS && !isDiffractor(it);
  const openPart = passed
    .filter(isFineMask)
    .reduce((part, mask) => part * openPartOf(mask.props), 1);
  const gainAt = (nm) => openPart * gainAlong(bench, segments, nm);
  return { turns, legs, end, gainAt, first: segments[0], last };
}

/** The course with one more sheet on one of its legs. */
export const withSheet = (course, legNumber, sheet) => ({
  ...course,
  legs: course.legs.map((leg, i) =>
    i === legNumber ? { ...leg, sheets: [...leg.sheets, sheet] } : leg,
  ),
});

/** The same course with `change(surface)` in place of each of its surfaces. */
export const alteredCourse = (course, change) => ({
  ...course,
  turns: course.turns.map(change),
  legs: course.legs.map(({ medium, sheets }) => ({ medium, sheets: sheets.map(change) })),
  end: change(course.end),
});

/** From the source to the end. */
export const forwardPath = ({ turns, legs, end, gainAt }) =>
  new Path(
    legs.map((leg, i) => ({ ...leg, surface: turns[i] ?? end })),
    gainAt,
  );

/** From the end back to a `plane` at the source. */
export function backwardPath({ turns, legs, gainAt }, plane) {
  const back = (turn) => (turn.reflects ? turn : createSurface(turn, { way: -turn.way }));
  const surfaces = [plane, ...turns.map(back)];
  return new Path(legs.map((leg, i) => ({ ...leg, surface: surfaces[i] })).reverse(), gainAt);
}
