import { turnDeg } from "../basics/index.js";
import { isIris, isLens } from "../kinds/index.js";
import { elementName, isBlock } from "../scheme/index.js";
import { createBench } from "./bench.js";
import { firstSource, standsOn } from "./foci.js";
import { across, along, axisOf, pointOn } from "./axes.js";

/** How far from the source its axis crosses a lens, or Infinity if it passes by. */
function distanceToLens(beam, lens) {
  const axis = axisOf(lens);
  const reach = -along(axis, beam.x, beam.y) / (beam.cos * axis.cos + beam.sin * axis.sin);
  const isHit =
    reach >= 0 && Math.abs(across(axis, ...pointOn(beam, reach))) <= lens.props.widthMm / 2;
  return isHit ? reach : Infinity;
}

/**
 * The lenses to report on, and the `origin` from which to look along their axis. That axis is the
 * first lens's own, since an object usually stands to one side of it.
 */
function findTrain(elements, source) {
  const lenses = elements.filter((element) => isLens(element) && element.enabled);
  const crossedBy = (beam) =>
    lenses
      .map((lens) => ({ lens, reach: distanceToLens(beam, lens) }))
      .filter(({ reach }) => reach < Infinity)
      .sort((a, b) => a.reach - b.reach)
      .map(({ lens }) => lens);
  const [first] = crossedBy(axisOf(source));
  if (!first) return { lenses: [] };
  const isReversed = Math.abs(turnDeg(source.angleDeg, first.angleDeg)) > 90;
  const angleDeg = first.angleDeg + (isReversed ? 180 : 0);
  const axis = axisOf({ ...first, angleDeg });
  const [x, y] = pointOn(axis, along(axis, source.x, source.y));
  return {
    origin: { x, y, angleDeg },
    lenses: [...new Set([first, ...crossedBy({ ...axis, x, y })])],
  };
}

/** The lenses on the first source's axis as `{bench, axis}`, or `{reason}` why there are none. */
export function benchOnAxis(elements) {
  const source = firstSource(elements);
  if (!source) return { reason: "There is no light. Add a source, and aim it at a lens." };
  const { origin, lenses } = findTrain(elements, source);
  const nameOf = (element) => elementName(element, elements);
  if (lenses.length === 0) {
    return { reason: `No lens stands on the axis of ${nameOf(source)}. Put one in front of it.` };
  }
  const axis = axisOf(origin);
  const askew = lenses.find((lens) => !standsOn(axis, lens));
  if (askew) {
    return {
      reason: `${nameOf(askew)} is tilted or off the axis of ${nameOf(lenses[0])}. Line them up.`,
    };
  }
  const present = elements.filter(({ enabled }) => enabled);
  const stops = present.filter((element) => isIris(element) && standsOn(axis, element));
  return { axis, bench: createBench(origin, { lenses, glass: present.filter(isBlock), stops }) };
}
