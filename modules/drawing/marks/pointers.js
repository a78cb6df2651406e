import { clamp, distance } from "../../basics/index.js";
import { findImages, showsImages } from "../../instruments/index.js";
import { isOnScreen, toScreen } from "../frame.js";
import { circle, polyline } from "../shapes.js";
import { facing, hasRoomForCaptions } from "./pen.js";

export const POINTER_RADIUS = 12;

const MOST_POINTERS = 3;
// The board has a switch along its top edge, and the scale bar and buttons along its bottom one.
const INSET = { side: 22, top: 72, bottom: 74 };

/** For each image that is off the screen, the screen point `at` which to point `toward` it. */
export function imagePointers({ overlays, rays }, frame) {
  if (!showsImages(overlays) || !hasRoomForCaptions(frame)) return [];
  const pointers = [];
  for (const image of findImages(rays).images) {
    const toward = toScreen(frame, image.point);
    const at = [
      clamp(toward[0], INSET.side, frame.width - INSET.side),
      clamp(toward[1], INSET.top, frame.height - INSET.bottom),
    ];
    const isTaken = pointers.some((other) => distance(other.at, at) < 2 * POINTER_RADIUS);
    if (!isOnScreen(frame, toward) && !isTaken) pointers.push({ image, at, toward });
  }
  return pointers.slice(0, MOST_POINTERS);
}

export function pointerShapes({ at: centre, toward }, { colors }) {
  const { at } = facing(centre, toward);
  const line = { stroke: colors.ink, strokeWidth: 1.6 };
  return [
    circle(centre, POINTER_RADIUS, { fill: colors.housing, stroke: colors.housingEdge }),
    polyline([at(centre, -5.5), at(centre, 5.5)], line),
    polyline([at(centre, 1, 4.5), at(centre, 5.5), at(centre, 1, -4.5)], line),
  ];
}
