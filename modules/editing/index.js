// How a finger changes a scheme, free of React. Points are [x, y] in millimetres, and `zoom` is
// points per millimetre.
//
//   movableItems(scheme, ids) → {elements, annotations}, without the locked ones
//   moveItems(items, [dx, dy]), turnItems(items, degrees, pivot?) → changed copies; a nudge is a move
//
//   handlesOf(scheme, selection, frame, mode) → [{id, type, point}]
//   startDrag({scheme, rays, selection, handle, zoom, stretch, snapping}) → (shift) → {changes, …},
//     which is exactly what the board does with a finger

export { createCamera } from "./camera.js";
export { findContact, surveyFaces } from "./contact.js";
export { createBoardController } from "./controller.js";
export { startDrag } from "./drags.js";
export { handlesOf, TOUCH_SIZE } from "./handles.js";
export {
  anchorsOf,
  centreOf,
  movableItems,
  moveItems,
  replaceById,
  turnItems,
  withChanges,
  withItems,
} from "./moves.js";
export { roundMm, wrapDeg } from "./rounding.js";
export { boardOverlays, drawStepLight, traceStepLight } from "./stepLight.js";
export { listenToWheelAndKeys } from "./wheelAndKeys.js";
