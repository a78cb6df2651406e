import { distance, originOf } from "../basics/index.js";
import { findContact, surveyFaces } from "../editing/index.js";
import { JOINT_MM } from "../engine/index.js";
import { isGlassLens } from "../kinds/index.js";

/** Whether a lens shares a face with another of the `elements`. */
export function isCemented(element, elements) {
  const mayTouch = (other) =>
    other !== element &&
    isGlassLens(other) &&
    distance(originOf(other), originOf(element)) <
      other.props.thicknessMm + element.props.thicknessMm;
  const neighbours = isGlassLens(element) ? elements.filter(mayTouch) : [];
  return neighbours.some((other) => findContact(element, surveyFaces([other]), JOINT_MM)?.isJoint);
}
