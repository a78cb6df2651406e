// A scheme and its trace as plain shapes, for the board, previews, exports and the static viewer.
// Points are [x, y]. Shapes are in screen points (see shapes.js); a frame (see frame.js) maps the
// world onto them, so whatever draws is a function of a frame that returns a list of shapes.

export { lightColor, mixedRgb, VISIBLE_NM, wavelengthRgb } from "./colour.js";
export { clamp, createFrame, fromScreen, isOnScreen, movedView, toScreen } from "./frame.js";
export { PALETTES } from "./palette.js";
export { arc, circle, polygon, polygons, polyline, polylines, text } from "./shapes.js";
export { pathAttributes, shapesToSvg, SHEEN, textLayers } from "./svg.js";
