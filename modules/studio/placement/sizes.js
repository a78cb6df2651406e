import { roundTo } from "../../basics/index.js";
import { findProblem, isDiffractor, isEye, KINDS } from "../../kinds/index.js";
import { isLength } from "../../text/index.js";

const SHRINKAGES = [0.5, 0.25, 0.1];
const USUAL_VIEW_MM = 300;
const LENGTHS_IN_VIEW = 6;
// A smaller medium needs more of these to have the same effect.
const GRADIENT_POWERS = { scatterPerMm: 1, indexSlopePerMm: 1, indexFallPerMm2: 2 };

export const tidied = (mm) => roundTo(mm, 1e-6);

function shrunk(element, factor) {
  const { kind, props } = element;
  const keepsOpenings = isDiffractor(element);
  const scaled = Object.entries(KINDS[kind].fields).map(([name, { type, unit }]) => {
    const value = props[name];
    if (type === "vertices")
      return [name, value && value.map((vertex) => vertex.map((mm) => tidied(mm * factor)))];
    if (name in GRADIENT_POWERS) return [name, tidied(value / factor ** GRADIENT_POWERS[name])];
    const isSize = isLength(unit) && value !== null && (!keepsOpenings || name === "lengthMm");
    return [name, isSize ? tidied(value * factor) : value];
  });
  return { ...element, y: element.y * factor, props: Object.fromEntries(scaled) };
}

/** The element, and smaller ones for a bench like a camera lens, where it would dwarf the rest. */
export function sizesOf(element, { width, zoom }) {
  if (isEye(element)) return [element];
  const suitedViewMm = Math.max(USUAL_VIEW_MM, LENGTHS_IN_VIEW * (element.props.thicknessMm ?? 0));
  const factors = SHRINKAGES.filter((factor) => width / zoom <= factor * suitedViewMm);
  return [
    element,
    ...factors.map((factor) => shrunk(element, factor)).filter((small) => !findProblem(small)),
  ];
}
