// Picks out the optics that a lens report describes.
import { originOf } from "../../basics/index.js";
import { elementLabel, isFilter, isIris, takesReadings } from "../../kinds/index.js";
import { phrase } from "../../text/index.js";
import { along, axisThrough, isParallel, liesAlong, pointOn } from "../axes.js";
import { createBench, widthOf } from "../paraxial/bench.js";
import { distinctRoutes, findRoutes, firstPass } from "../paraxial/routes.js";
import {
  axisAfter,
  axisBefore,
  axisOver,
  cardinalPointsOf,
  focusThrough,
  hasAxis,
  imageThrough,
  onBoard,
  reversed,
  stepsOf,
} from "../paraxial/steps.js";
import { firstSource, testSource } from "./testLight.js";

/**
 * The lenses and curved mirrors on one route, with the flat surfaces and stops among them.
 * @typedef {object} System
 * @property {object} bench  these and nothing else
 * @property {import("../paraxial/bench.js").Crossing[]} route
 * @property {object[]} media  by the `medium` of that route's segments
 * @property {object} start  the principal axis, from where test rays set out
 * @property {number} widthMm  of the first optic
 */

const isOptic = ({ crossing }) => hasAxis(crossing);

const deviates = ({ crossing, before, after }) => !crossing.reflects && !isParallel(before, after);

/** Steps as those of the `optics`, from the first to the last, and the flat ones `before` and `after`. */
export function partSteps(steps) {
  const [first, end] = [steps.findIndex(isOptic), steps.findLastIndex(isOptic) + 1];
  return {
    before: steps.slice(0, first),
    optics: steps.slice(first, end),
    after: steps.slice(end),
  };
}

/**
 * Follows the light of `optics` through as many `flats` as it meets before its focus: the `count` of
 * those, the `focus`, the `axis` there, and the `lengthMm` along the axis from the last vertex.
 */
export function focusBeyond(optics, flats) {
  let focus = focusThrough(optics);
  let axis = axisAfter(optics.at(-1));
  let [count, passedMm] = [0, 0];
  for (const flat of flats) {
    const over = axisOver(axis, flat);
    if (!(along(axis, ...onBoard(focus)) > Math.abs(over.lengthMm))) break;
    [focus, axis] = [imageThrough([flat], focus), over.axis];
    passedMm += over.lengthMm;
    count++;
  }
  const point = onBoard(focus);
  return { count, focus: point, axis, lengthMm: passedMm + along(axis, ...point) };
}

/** The index of the first step whose optic is off the axis of those before it, or −1. */
function firstAskew(steps) {
  let axis = null;
  return steps.findIndex((step) => {
    if (!isOptic(step)) axis &&= axisOver(axis, step).axis;
    else if (axis && !liesAlong(axis, axisBefore(step), widthOf(step.crossing.element)))
      return true;
    else axis = axisAfter(step);
    return false;
  });
}

/** The steps of the route through most aligned optics; of equals, the one nearest the source's aim. */
function mainSteps(elements, source) {
  const routes = findRoutes(createBench(elements), source);
  routes.sort((a, b) => Math.abs(a.place) - Math.abs(b.place));
  let [main, most] = [null, 0];
  for (const { crossings } of distinctRoutes(routes)) {
    const steps = stepsOf(firstPass(crossings));
    const askew = firstAskew(steps);
    const aligned = (askew < 0 ? steps : steps.slice(0, askew)).filter(isOptic);
    const { size } = new Set(aligned.map(({ crossing }) => crossing.element));
    if (size > most) [main, most] = [steps, size];
  }
  return main;
}

function misalignment(optics, elements) {
  const askew = firstAskew(optics);
  if (askew < 0) return null;
  const labelOf = ({ crossing }) => elementLabel(crossing.element, elements);
  const prism = optics.slice(0, askew).findLast(deviates);
  return prism
    ? phrase("measure:lens.problems.deviated", { name: labelOf(prism) })
    : phrase("measure:lens.problems.askew", {
        name: labelOf(optics[askew]),
        first: labelOf(optics[0]),
      });
}

/** Test rays set out from beside the source, or from beside the last prism before the optics. */
function systemOf({ before, optics, after }, elements, source) {
  const lead = before.slice(before.findLastIndex(deviates) + 1);
  const route = [...lead, ...optics, ...after].map(({ crossing }) => crossing);
  const used = new Set(
    route.flatMap(({ element, segment }) => [element, elements[segment.medium]]),
  );
  const prism = before.at(-lead.length - 1);
  const [optic, ...flats] = reversed([...lead, optics[0]]);
  const back = flats.reduce((axis, flat) => axisOver(axis, flat).axis, axisAfter(optic));
  const backMm = along(back, ...(prism?.origin ?? originOf(source)));
  const isInside = prism && used.has(prism.crossing.element);
  return {
    bench: createBench(elements.filter((it) => used.has(it) || isIris(it))),
    route,
    media: elements,
    start: axisThrough(pointOn(back, isInside ? backMm / 2 : backMm), [-back.cos, -back.sin]),
    widthMm: widthOf(optics[0].crossing.element),
  };
}

/**
 * The optics that the first source shines through, as `{systems}` to try in turn, or the `{problem}`.
 * The second system leaves out what lies after the last optic, which their axis may miss.
 */
export function findSystems(allElements, wavelengthNm) {
  const given = firstSource(allElements);
  if (!given) return { problem: phrase("measure:lens.problems.noLight") };
  const source = testSource(given, wavelengthNm);
  let elements = allElements.filter((it) => it.enabled && (!isFilter(it) || it.props.dichroic));
  let steps = mainSteps(elements, source);
  if (!steps && elements.some(takesReadings)) {
    elements = elements.filter((it) => !takesReadings(it));
    steps = mainSteps(elements, source);
  }
  if (!steps) {
    const name = elementLabel(given, allElements);
    return { problem: phrase("measure:lens.problems.noOptic", { name }) };
  }
  const parts = partSteps(steps);
  const problem = misalignment(parts.optics, allElements);
  if (problem) return { problem };
  const count = cardinalPointsOf(parts.optics) ? focusBeyond(parts.optics, parts.after).count : 0;
  const systems = [...new Set([count, 0])].map((kept) =>
    systemOf({ ...parts, after: parts.after.slice(0, kept) }, elements, source),
  );
  return { systems };
}
