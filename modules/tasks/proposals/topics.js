// What the topics are written with.
import { directionOf, memoized, roundToDecimals } from "../../basics/index.js";
import { imagingOf, measureInSlices } from "../../instruments/index.js";
import { boxCornersOf, isBirefringent, isDiffractor, isGraded } from "../../kinds/index.js";
import { readQuantities } from "../../quantities/index.js";
import { phrase } from "../../text/index.js";

/**
 * A number that a question gives or asks for. One with a `control` is a setting, which can vary from
 * pupil to pupil. One with a `law` can be asked for; a setting, only once it is hidden.
 * @typedef {object} Fact
 * @property {Array} value  its formula, with an optional `label`; it may be negative if it `isSigned`
 * @property {object} [control]  and the `step` between the values that pupils get
 * @property {string[]} [from]  the names of the facts that the `law` takes
 * @property {Function} [law]  as a pupil would work it. It only decides whether the question is fair
 *
 * What can be asked about one part of a scheme.
 * @typedef {object} Topic
 * @property {Object<string, Fact>} [facts]
 * @property {Object<string, object>} [questions]  steps by name, each with the facts that it `needs`,
 *   any condition `when` it is fair, and any element that it is `about`
 * @property {Object<string, Array>} [readings]  formulas with no law, of which one may get a target
 * @property {object} [mover]  the control that suits it best
 * @property {object} [about]  its element, which is named if the scheme has another like it
 * @property {string[]} [without]  the ids of elements that are left out while the light is hidden
 * @property {object[]} [marks]
 * @property {object} [overlays]
 */

const LEAST_REFLECTANCE = 0.7;
const LABEL_GAP_MM = 8;
const MOST_SLICES = 8;

export const readOne = (formula, elements) => readQuantities([formula], elements)[0];

export const tidyPoint = (point) => point.map((value) => roundToDecimals(value, 3));

export const parameter = ({ id }, name) => ["parameter", id, name];

export const placeOf = (element) => ["x", "y"].map((axis) => parameter(element, axis));

export function nameMark(element, label) {
  const [x, y] = placeOf(element);
  const top = boxCornersOf(element)[1]?.[1] ?? element.y;
  return {
    kind: "label",
    label,
    points: [[x, ["+", y, Math.round(top - element.y) + LABEL_GAP_MM]]],
  };
}

export const setting = (element, name) => ({
  value: parameter(element, name),
  control: { of: [element.id], set: name },
});

/** The formula for how far a point lies in front of an element or behind it. */
export function gapTo(element, point) {
  const terms = directionOf(element.angleDeg).flatMap((part, axis) => {
    const factor = roundToDecimals(part, 6);
    return factor === 0 ? [] : [["*", factor, ["-", point[axis], placeOf(element)[axis]]]];
  });
  return ["abs", terms.length > 1 ? ["+", ...terms] : terms[0]];
}

export const choiceAmong = (conditions) => ({
  kind: "choose",
  options: Object.entries(conditions)
    .filter(([, holds]) => holds)
    .map(([id, holds]) => ({ id, text: phrase(`tasks:options.${id}`), holds })),
});

/** Whether a ray has one plain way to go on from it. */
export function isPredictable(element) {
  const { roughness, linesPerMm, fluorescent, reflectance } = element.props;
  const spreads = roughness > 0 || linesPerMm > 0 || fluorescent || reflectance < LEAST_REFLECTANCE;
  return !spreads && ![isDiffractor, isBirefringent, isGraded].some((is) => is(element));
}

/** Whether a reading takes so little work that a search can take many. With a dye it does not. */
export const isQuickToRead = memoized((elements) => {
  const steps = measureInSlices(elements);
  return Array.from({ length: MOST_SLICES }).some(() => steps.next().done);
});

export const elementsMetBy = ({ rays, landings }) =>
  landings.map((i) => rays.elements[rays.element[i]]);

export const stagesOf = (source, elements) =>
  imagingOf(elements).find(({ sourceId }) => sourceId === source.id)?.chains[0] ?? [];
