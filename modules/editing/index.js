// How a finger changes a scheme, free of React. Points are [x, y] in millimetres, and `zoom` is
// points per millimetre.
//
//   movableItems(scheme, ids) → {elements, annotations}, without the locked ones
//   moveItems(items, [dx, dy]), turnItems(items, degrees, pivot?) → changed copies; a nudge is a move
//
//   createSnapper(snapping, others, zoom), where `snapping` is true (faces, axes, grid and 15° steps
//   attract), false (values are only rounded) or {gridMm, angleStepDeg} (always on those steps):
//     .move(element, [x, y]) → {element, snap}
//     .place([x, y], start) → {point, snap}
//     .turn(angleDeg, pivot, armInPoints) → {angleDeg, snap}
//
//   handlesOf(scheme, selection, frame, mode) → [{id, type, point}]
//   startDrag({scheme, rays, selection, handle, zoom, snapping}) → (shift) → {changes, …},
//     which is exactly what the board does with a finger

export { beamAxes } from "./axes.js";
export { createCamera } from "./camera.js";
export { findContact, surveyFaces } from "./contact.js";
export { createBoardController } from "./controller.js";
export { startDrag } from "./drags.js";
export { handlesOf } from "./handles.js";
export { centreOf, movableItems, moveItems, turnItems } from "./moves.js";
export { createSnapper } from "./snapping.js";
export { roundMm, wrapDeg } from "./rounding.js";
