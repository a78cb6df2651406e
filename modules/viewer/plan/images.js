import { imageOn, subjectPixels } from "../../imaging/index.js";
import { isObject, isScreen } from "../../kinds/index.js";

/**
 * A picture that stands on the bench: on the screen `targetId`, or where `sourceIds` shine from.
 * @typedef {object} StandingPicture
 * @property {() => Generator<undefined, import("../../pixels/index.js").Pixels>} pixelsOf
 * @property {number[][]} corners the [x, y, z] of its top left, top right and bottom left
 * @property {string} [targetId]
 * @property {string[]} [sourceIds]
 */

const MOST_SCREENS = 3;
const SIZE = 256;

/** The images on screens, and their subjects. Without an Object, a flat scheme is about its rays. */
export function* picturesOn(elements, isUpright) {
  if (!isUpright && !elements.some(isObject)) return [];
  const pictures = [];
  for (const { id: targetId } of elements.filter(isScreen).slice(0, MOST_SCREENS)) {
    const image = yield* imageOn({ elements, targetId, size: SIZE, isDraft: true });
    if (!image) continue;
    pictures.push({ targetId, corners: image.corners, pixelsOf: image.pixelsOf });
    for (const { sourceIds, corners } of image.subjects) {
      if (!corners || pictures.some((it) => it.sourceIds?.includes(sourceIds[0]))) continue;
      pictures.push({ sourceIds, corners, pixelsOf: () => subjectPixels(image.subject, SIZE) });
    }
  }
  return pictures;
}
