import { imagingOf, stagesToShow } from "../instruments/index.js";
import {
  elementLabel,
  hasOpticalAxis,
  hasOrders,
  isBlock,
  isDiffractor,
  isSource,
  takesReadings,
} from "../kinds/index.js";
import {
  AT_TURNING_SURFACE,
  hitReaderOf,
  labelOf,
  measuresOf,
  unitOf,
} from "../quantities/index.js";
import { phrase } from "../text/index.js";

const OF_SCREEN = ["intensity", "spot", "centroid", "polarization"];
const OF_OPTIC = ["imageDistance", "magnification"];
const OF_SURFACE = ["refraction", "incidence", "reflectanceS", "reflectanceP"];
const OF_SYSTEM = ["systemFocalLength", "backFocalLength"];

const each = (elements, names, ...options) =>
  elements.flatMap(({ id }) => names.map((name) => [name, id, ...options]));

function imagingOptics(elements) {
  const ids = imagingOf(elements)
    .filter(({ isObject, object }) => isObject || object.point)
    .flatMap(stagesToShow)
    .map(({ elementId }) => elementId);
  return elements.filter(({ id }) => ids.includes(id));
}

function quantitiesToSweep(elements, annotations) {
  const present = elements.filter(({ enabled }) => enabled);
  const sources = present.filter(isSource);
  const ifAny = (isWanted, names) => (present.some(isWanted) ? names : []);
  return [
    ...each(present.filter(takesReadings), [
      ...OF_SCREEN,
      ...ifAny(isDiffractor, ["fringeSpacing"]),
    ]),
    ...each(imagingOptics(elements), OF_OPTIC),
    ...each(present.filter(hasOrders), ["orderAngle"]),
    ...each(sources, ["deviation"]),
    ...each(sources, ifAny(isBlock, OF_SURFACE), AT_TURNING_SURFACE),
    ...each(sources.slice(0, 1), ifAny(hasOpticalAxis, OF_SYSTEM)),
    ...measuresOf(annotations),
  ];
}

/** "Lens 2 image distance" */
export const ofElement = (quantity, element, elements) =>
  phrase("measure:sweep.varied", { name: elementLabel(element, elements), quantity });

function labelFor(quantity, items) {
  const [item, label] = [items.find(({ id }) => id === quantity[1]), labelOf(quantity, items)];
  if (item.text?.trim()) return phrase("kinds:ownName", { name: item.text.trim() });
  return item.points || OF_SYSTEM.includes(quantity[0]) ? label : ofElement(label, item, items);
}

const readingIdOf = ([name, itemId]) => `${name}:${itemId}`;

/**
 * What a sweep can plot, as `{id, quantity, label, unit}`. A figure of a screen also has `ofHit`, to
 * take it from readings that are already known.
 */
export function readingsOf(elements, annotations) {
  const items = [...elements, ...annotations];
  return quantitiesToSweep(elements, annotations).map((quantity) => ({
    id: readingIdOf(quantity),
    quantity,
    label: labelFor(quantity, items),
    unit: unitOf(quantity, items),
    ofHit: hitReaderOf(quantity),
  }));
}
