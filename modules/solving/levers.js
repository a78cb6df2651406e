// The quantities of a Working that the others follow from, and how the bench changes each.
import { withoutNoise } from "../basics/index.js";
import { turnItems } from "../editing/index.js";
import { distanceParameterOf, parametersOf } from "../studio/index.js";
import { phrase } from "../text/index.js";
import { spacingIdOf } from "./laws.js";

/**
 * Gives a quantity a new value, among elements that other levers may have changed already. The
 * result is as of a parameter's `set`.
 * @typedef {(elements: object[], value: number) => object} Lever
 */

const withId = (items, id) => items.find((item) => item.id === id);
const own = (parameterId) => (element) => withId(parametersOf(element), parameterId);

/**
 * The Lever that is a parameter of an element, if it has one and is not locked.
 * `settingFor(value, setting)` gives its next setting from the present one.
 */
function lever(bench, elementId, parameterOf, settingFor = (value) => value) {
  const element = withId(bench, elementId);
  const parameter = element && parameterOf(element, bench);
  if (!parameter || (element.locked && parameterOf !== distanceParameterOf)) return null;
  return (elements, value) => {
    const changed = withId(elements, elementId);
    const setting = settingFor(value, parameter.get(element));
    return (parameterOf(changed, elements) ?? parameter).set(changed, setting);
  };
}

function imaging({ elementId, quantities, basis: { signs, sourceId } }, bench) {
  const u = quantities.objectDistance.value;
  const gapFor = (value, gapMm) => withoutNoise(gapMm + signs[0] * (value - u));
  const move = u !== null && lever(bench, elementId, distanceParameterOf, gapFor);
  const moveInFront = (elements, value) =>
    sourceId && signs[0] * value <= 0
      ? { problem: phrase("textbook:solving.behind") }
      : move(elements, value);
  return {
    objectDistance: move && moveInFront,
    focalLength: lever(bench, elementId, own("focalLength"), (value) => signs[1] * value),
    objectHeight: lever(bench, sourceId, own("height")),
    objectAngle: lever(bench, sourceId, own("angularSize")),
  };
}

function surface({ elementId, quantities, basis: { point, side, isLeaving } }, bench) {
  const [inside, outside] = isLeaving
    ? ["firstIndex", "secondIndex"]
    : ["secondIndex", "firstIndex"];
  // A glass is set by its index for yellow light, and n − 1 keeps its ratio from colour to colour.
  function yellowIndexFor(index, setting) {
    const ratio = (setting - 1) / (quantities[inside].value - 1) || 1;
    return withoutNoise(1 + ratio * (index - 1));
  }
  function turn(elements, degrees) {
    const items = { elements: [withId(elements, elementId)], annotations: [] };
    return turnItems(items, side * (quantities.incidence.value - degrees), point);
  }
  return {
    incidence: !withId(bench, elementId).locked && turn,
    [inside]: lever(bench, elementId, own("refractiveIndex"), yellowIndexFor),
    [outside]: null,
  };
}

function diffraction(working, bench) {
  const { elementId, quantities, basis } = working;
  const spacingId = spacingIdOf(working);
  const ruling = (id) => lever(bench, elementId, own(id), (mm) => withoutNoise(1 / mm));
  const inAir = (nm, [setting]) => [withoutNoise((nm * setting) / quantities.wavelength.value)];
  const hasOneColour = withId(bench, basis.sourceId).props.wavelengthsNm.length === 1;
  const screenAt = (mm, gapMm) => withoutNoise(gapMm + mm - quantities.screenDistance.value);
  return {
    [spacingId]:
      ruling("linesPerMm") ?? ruling("gratingLines") ?? lever(bench, elementId, own(spacingId)),
    screenDistance: lever(bench, basis.screenId, distanceParameterOf, screenAt),
    wavelength: hasOneColour && lever(bench, basis.sourceId, own("wavelengths"), inAir),
  };
}

const LEVERS = { imaging, surface, diffraction };

/**
 * `[id, lever]` for each independent quantity of a Working, the readiest to give way first. One that
 * the bench cannot change has no lever.
 */
export const leversOf = (working, elements) =>
  Object.entries(LEVERS[working.basis.law](working, elements)).filter(
    ([id]) => working.quantities[id],
  );
