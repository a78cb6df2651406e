// Books give the distances between things, where the board has coordinates.
import { originOf, roundToDecimals, toLocal, toWorld } from "../../basics/index.js";
import { isOptic, opticsFrom, targetOf } from "../../engine/index.js";
import {
  field,
  fieldProblem,
  findProblem,
  focalLengthOf,
  hasOpticalAxis,
  isDiffractor,
  isLens,
  isObject,
  isScreen,
  principalPlanesOf,
} from "../../kinds/index.js";

const FIELDS = {
  object: field.length("objectDistance", 150, { span: [1, 400], step: 1 }),
  optic: field.length("separation", 100, { min: 0, span: [0, 500], step: 1 }),
  screen: field.length("screenDistance", 100, { span: [1, 500], step: 1 }),
};

/** Which side of an element another is on, and the u of the plane that the gap is measured from. */
function sideToward(element, other) {
  const side = Math.sign(toLocal(element, originOf(other))[0]) || 1;
  const hasPlanes = isLens(element) && focalLengthOf(element.props) !== null;
  return { side, planeU: hasPlanes ? principalPlanesOf(element.props)[side < 0 ? 0 : 1] : 0 };
}

/** The gap along the axis of an `anchor`, which stays, to a `mover`, which setting it moves. */
function gapParameter(gapField, anchor, mover) {
  const [, v] = toLocal(anchor, originOf(mover));
  const [own, other] = [sideToward(anchor, mover), sideToward(mover, anchor)];
  const insetMm = own.side * own.planeU + other.side * other.planeU;
  function set(_subject, gapMm) {
    const [x, y] = toWorld(anchor, [own.side * (gapMm + insetMm), v]).map((mm) =>
      roundToDecimals(mm, 9),
    );
    const moved = { ...mover, x, y };
    const problem = fieldProblem(gapField, gapMm) ?? findProblem(moved)?.phrase;
    return problem ? { problem } : { elements: [moved] };
  }
  function get(subject) {
    const [u] = toLocal(anchor, originOf(subject?.id === mover.id ? subject : mover));
    return roundToDecimals(Math.abs(u) - insetMm, 11);
  }
  return mover.locked ? null : { id: gapField.id, field: gapField, movedId: mover.id, get, set };
}

function chainOf(object, elements) {
  const first = targetOf(object, elements);
  return first && isOptic(first) ? [object, ...opticsFrom(object, first, elements)] : [];
}

/**
 * The distance that a book would give for an element, as a parameter, or null: between an Object
 * and its first optic, from one optic to the next, or to a screen from the last slit or optic.
 */
export function distanceParameterOf(element, allElements) {
  const elements = allElements.filter(({ enabled }) => enabled);
  const chains = elements.filter(isObject).map((object) => chainOf(object, elements));
  if (isScreen(element)) {
    const anchor = elements.findLast(isDiffractor) ?? chains[0]?.at(-1);
    const hasAxis = anchor && (isDiffractor(anchor) || hasOpticalAxis(anchor));
    return hasAxis ? gapParameter(FIELDS.screen, anchor, element) : null;
  }
  const chain = chains.find((members) => members.includes(element));
  if (!chain) return null;
  const [object, first] = chain;
  if (element === object || element === first) {
    return object.props.atInfinity ? null : gapParameter(FIELDS.object, first, object);
  }
  const before = chain[chain.indexOf(element) - 1];
  return hasOpticalAxis(before) ? gapParameter(FIELDS.optic, before, element) : null;
}
