import { axisOf, between, distance, originOf, toWorld } from "../../basics/index.js";
import { startOf } from "../../engine/index.js";
import {
  hasOpticalAxis,
  isBlock,
  isCurvedMirror,
  isGlassLens,
  isIdealOptic,
  isLens,
  isObject,
  isPrism,
  isSource,
  principalPlanesOf,
} from "../../kinds/index.js";
import { subscriptOf, t } from "../../text/index.js";
import { along, liesAlong } from "../axes.js";
import { createBench, widthOf } from "../paraxial/bench.js";
import { findRoutes } from "../paraxial/routes.js";
import { cardinalPointsOf, stepsOf } from "../paraxial/steps.js";
import { testSource, workingWavelength } from "./testLight.js";

/** Lenses whose gap is under this many times their width act as one compound lens. */
const COMPOUND_GAP = 1.5;
/** A pair whose focus lies further off than this many times its length is a telescope. */
const TELESCOPE_RATIO = 30;
const CLEARANCE_MM = 0.002;

const halfThickness = (lens) => (isGlassLens(lens) ? lens.props.thicknessMm / 2 : 0);

/** The steps of a ray along the axis, from the first lens to the last; none if it is turned aside. */
function stepsThrough(lenses, angleDeg, glass, wavelengthNm) {
  const [x, y] = toWorld({ ...lenses[0], angleDeg }, [-halfThickness(lenses[0]) - CLEARANCE_MM, 0]);
  const source = testSource({ id: "", kind: "source", x, y, angleDeg }, wavelengthNm);
  const crossings = findRoutes(createBench([...lenses, ...glass]), source)[0]?.crossings ?? [];
  const isOfLens = ({ element }) => isLens(element);
  const steps = stepsOf(
    crossings.slice(crossings.findIndex(isOfLens), crossings.findLastIndex(isOfLens) + 1),
  );
  const keepsStraight = ({ before, after }) => before === after;
  const meetsAll = lenses.every((lens) => crossings.some(({ element }) => element === lens));
  return meetsAll && steps.every(keepsStraight) ? steps : [];
}

function traceFoci(lenses, angleDeg, glass, wavelengthNm) {
  const steps = stepsThrough(lenses, angleDeg, glass, wavelengthNm);
  const sides = steps.length > 0 ? cardinalPointsOf(steps) : null;
  const lengthMm = sides && distance(steps[0].origin, steps.at(-1).origin);
  const isTelescope =
    lengthMm > widthOf(lenses[0]) && Math.abs(sides[1].focalMm) > TELESCOPE_RATIO * lengthMm;
  if (lenses.length > 1 && (!sides || isTelescope)) {
    return lenses.flatMap((lens) => traceFoci([lens], angleDeg, glass, wavelengthNm));
  }
  return (sides ?? []).map(({ focus }, i) => ({
    name: "F",
    point: focus,
    elementId: lenses[0].id,
    lightDeg: angleDeg + (i === 0 ? 180 : 0),
  }));
}

const knownFoci = new WeakMap();

/** Elements never change, so while one lens is dragged the foci of the others are kept. */
function lensFoci(lenses, angleDeg, glass, wavelengthNm) {
  const inputs = [wavelengthNm, angleDeg, ...lenses, ...glass];
  const known = knownFoci.get(lenses[0]);
  if (known?.inputs.length === inputs.length && inputs.every((it, i) => it === known.inputs[i])) {
    return known.foci;
  }
  const foci = traceFoci(lenses, angleDeg, glass, wavelengthNm);
  knownFoci.set(lenses[0], { inputs, foci });
  return foci;
}

function mirrorFoci(mirror) {
  const { curvatureMm, conic, ideal } = mirror.props;
  const focus = { name: "F", point: toWorld(mirror, [curvatureMm / 2, 0]), elementId: mirror.id };
  const centre = { ...focus, name: "C", point: toWorld(mirror, [curvatureMm, 0]) };
  return conic === 0 || ideal ? [focus, centre] : [focus];
}

/** In a ray diagram each ideal lens has foci of its own, however close it is to the next. */
const numberedFoci = (lenses) =>
  lenses.flatMap((lens, i) =>
    [-1, 1].map((side) => ({
      name: `F${subscriptOf(i + 1)}`,
      point: toWorld(lens, [side * lens.props.idealFocalMm, 0]),
      elementId: lens.id,
      lightDeg: lens.angleDeg + (side < 0 ? 180 : 0),
    })),
  );

/** Twice as far from a lens's principal planes as its two `foci`, the front one first. */
const doubledFoci = (lens, foci) =>
  foci.map(({ point, lightDeg }, i) => ({
    name: "2F",
    lightDeg,
    point: between(toWorld(lens, [principalPlanesOf(lens.props)[i], 0]), point, 2),
    elementId: lens.id,
  }));

/** The lenses on a line, in runs that act as one: `{lenses, angleDeg}`, in order along that heading. */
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
    const own = axisOf(lens);
    const angleDeg = lens.angleDeg + (own.cos * axis.cos + own.sin * axis.sin < 0 ? 180 : 0);
    if (isClose) compounds.at(-1).lenses.push(lens);
    else compounds.push({ lenses: [lens], angleDeg });
  });
  return compounds;
}

/** No point of a prism or block lies further than this from its origin. */
function reachOf(body) {
  const { sideMm, shape, widthMm, thicknessMm, vertices } = body.props;
  if (isPrism(body)) return sideMm;
  if (shape !== "polygon") return Math.hypot(widthMm, thicknessMm) / 2;
  return Math.max(...vertices.map(([u, v]) => Math.hypot(u, v)));
}

function glassAround(lenses, bodies) {
  const [first, last] = [lenses[0], lenses.at(-1)];
  const rangeOf = (element) => distance(originOf(first), originOf(element));
  const size = rangeOf(last) + widthOf(first) + widthOf(last);
  return bodies.filter(({ body, reach }) => rangeOf(body) < size + reach).map(({ body }) => body);
}

/**
 * `{axes, foci}`: each line on which lenses or curved mirrors stand (without any, the first
 * source's), and each `{name, point, elementId}` on them: "F" for a focus, "C" for a centre of curvature.
 * With an Object, one lens adds "2F", and several ideal ones have "F₁", "F₂" and so on. Those of a lens
 * have `lightDeg`, the heading of the light for which they belong to the image.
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
    const line = lines.find(({ axis }) => liesAlong(axis, axisOf(element), widthOf(element)));
    if (line) line.members.push(element);
    else lines.push({ axis: axisOf(element), members: [element] });
  }
  const wavelengthNm = workingWavelength(elements);
  const inDiagram = elements.some(isObject)
    ? elements.filter((it) => it.enabled && isLens(it))
    : [];
  const ofLenses =
    inDiagram.length > 1 && inDiagram.every(isIdealOptic)
      ? numberedFoci(inDiagram)
      : lines
          .flatMap(compoundLenses)
          .flatMap(({ lenses, angleDeg }) =>
            lensFoci(lenses, angleDeg, glassAround(lenses, bodies), wavelengthNm),
          );
  foci.push(...ofLenses, ...(inDiagram.length === 1 ? doubledFoci(inDiagram[0], ofLenses) : []));
  const source = lines.length === 0 && elements.find((it) => it.enabled && isSource(it));
  return { axes: source ? [axisOf(source)] : lines.map(({ axis }) => axis), foci };
}

const POINT_IDS = {
  F: ["focus", "imageFocus"],
  "2F": ["twiceFocus", "twiceImageFocus"],
  C: ["centreOfCurvature"],
};

/** Where the first ray to meet an optic comes from; with none, the first source, or else the left. */
function litFrom(optic, elements, rays) {
  const arriving = rays?.element.findIndex((index) => rays.elements[index]?.id === optic.id);
  if (arriving >= 0) return startOf(rays, arriving);
  const source = elements.find((it) => it.enabled && isSource(it));
  return source ? originOf(source) : [optic.x - 1, optic.y];
}

/** A focus as the language's textbooks letter it. Some tell the image's focus, F′, from the object's. */
export function focusLabel({ name, elementId, lightDeg }, elements, rays) {
  const [, letters, mark] = /(2?[FC])(.*)/.exec(name);
  const optic = elements.find(({ id }) => id === elementId);
  const [x, y] = litFrom(optic, elements, rays);
  const isOfImage =
    lightDeg !== undefined && along(axisOf({ ...optic, angleDeg: lightDeg }), x, y) < 0;
  return t(`textbook:points.${POINT_IDS[letters][Number(isOfImage)]}`, { mark });
}
