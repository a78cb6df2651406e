// An example's scheme, once a reader or an experiment has changed its elements.
import {
  distance,
  minus,
  nearest,
  originOf,
  plus,
  sameData,
} from "../../../modules/basics/index.js";
import { ELEMENT_FIELDS } from "../../../modules/kinds/index.js";

/** A label moves with the element nearest to it. Rulers and protractors would be wrong, and go. */
export function withElements(scheme, elements) {
  if (sameData(elements, scheme.elements)) return scheme;
  function carried(label) {
    const [point] = label.points;
    const named = nearest(scheme.elements, (it) => distance(originOf(it), point), Infinity);
    const moved = elements.find(({ id }) => id === named.id);
    return { ...label, points: [plus(point, minus(originOf(moved), originOf(named)))] };
  }
  const labels = scheme.annotations.filter(({ kind }) => kind === "label");
  return { ...scheme, elements, annotations: labels.map(carried) };
}

const withField = (element, [name, value]) =>
  name in ELEMENT_FIELDS
    ? { ...element, [name]: value }
    : { ...element, props: { ...element.props, [name]: value } };

/** `changes` maps ids to new places and props, side by side. */
export const changedElements = (elements, changes) =>
  elements.map((element) => Object.entries(changes[element.id] ?? {}).reduce(withField, element));
