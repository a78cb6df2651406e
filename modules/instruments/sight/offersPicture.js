import { isEye, isScreen, isSource } from "../../kinds/index.js";
import { imagingOf } from "../images/imaging.js";

const formsImage = ({ object, chains }) =>
  chains.flat().some(({ focalMm }) => object.point !== null || focalMm !== null);

/** Whether whole elements have a picture to show: on a screen, in an eye, or for an eye to come. */
export function offersPicture(elements) {
  const lit = elements.filter(({ enabled }) => enabled);
  if (!lit.some(isSource)) return false;
  return lit.some((it) => isScreen(it) || isEye(it)) || imagingOf(elements).some(formsImage);
}
