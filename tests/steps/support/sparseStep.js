import { sparseScheme } from "../../../modules/scheme/index.js";

/** Formulas name elements, so their ids stay. */
function sparseWithIds(scheme) {
  const { idRanks, elements, ...sparse } = sparseScheme(scheme);
  return {
    ...sparse,
    elements: elements.map((element, i) => ({ id: scheme.elements[i].id, ...element })),
  };
}

/** A whole step as plain data, for readStep to read back. */
export function sparseStep({ scheme, reveal, ...step }) {
  const later = reveal.scheme && { scheme: sparseWithIds(reveal.scheme) };
  return { ...step, scheme: sparseWithIds(scheme), reveal: { ...reveal, ...later } };
}
