import { enclosedArea, entryFor, shapeOf } from "../../kinds/index.js";
import { isOnScreen, keptForFrame, toScreen } from "../frame.js";
import { offBadge } from "./badges.js";
import { crystalShapes, glassShapes, mediumShapes, outlineShapes } from "./bodies.js";
import { eyeShapes } from "./eye.js";
import { colourFilterShapes, filmShapes, polarizerShapes, wavePlateShapes } from "./filters.js";
import { mirrorShapes } from "./mirrors.js";
import { objectShapes } from "./object.js";
import { createPen } from "./pen.js";
import {
  detectorShapes,
  freeWallShapes,
  idealLensShapes,
  screenShapes,
  slitShapes,
} from "./sheets.js";
import { extendedSourceShapes, rayBoxShapes, sourceShapes } from "./sources.js";

const OFF_OPACITY = 0.25;
const SYMBOL_REACH = 30;

/** By kind, or by kind and mode. What is not listed is drawn from its outline. */
const SYMBOLS = {
  "source.beam": sourceShapes,
  "source.extended": extendedSourceShapes,
  "source.object": objectShapes,
  "source.rayBox": rayBoxShapes,
  mirror: mirrorShapes,
  "lens.glass": glassShapes,
  "lens.ideal": idealLensShapes,
  prism: glassShapes,
  "filter.band": colourFilterShapes,
  "filter.film": filmShapes,
  "filter.polarizer": polarizerShapes,
  "filter.waveplate": wavePlateShapes,
  slit: slitShapes,
  "slit.path": freeWallShapes,
  crystal: crystalShapes,
  medium: mediumShapes,
  screen: screenShapes,
  "detector.meter": detectorShapes,
  "detector.eye": eyeShapes,
};

const faded = (shape) => ({
  ...shape,
  fillOpacity: (shape.fillOpacity ?? 1) * OFF_OPACITY,
  strokeOpacity: (shape.strokeOpacity ?? 1) * OFF_OPACITY,
});

function draw(element, frame) {
  const { isBody, curves } = shapeOf(element);
  const { colors } = frame;
  const pen = createPen(element, frame);
  const parts = { element, props: element.props, isBody, curves, pen, frame, colors };
  const shapes = (entryFor(SYMBOLS, element) ?? outlineShapes)(parts);
  if (element.enabled) return shapes;
  return [
    ...shapes.map(faded),
    pen.strokes(curves, { stroke: colors.muted, dash: [3, 4] }),
    ...offBadge(element, frame),
  ];
}

export const elementShapes = keptForFrame(draw);

/** What light shows on: the inside of glass, and the face of a screen or detector. */
export const shapesUnderLight = (element, frame) =>
  elementShapes(element, frame).filter(({ isLit }) => isLit);

/** Edges, plates and housings, which no beam may hide. */
export const shapesOverLight = (element, frame) =>
  elementShapes(element, frame).filter(({ isLit }) => !isLit);

const sizes = new WeakMap();

function sizeOf(element) {
  if (!sizes.has(element.props)) {
    const { isBody, curves } = shapeOf(element);
    const reaches = curves.map(({ from, to, vertexU }) =>
      Math.max(Math.hypot(...from), Math.hypot(...to), Math.abs(vertexU)),
    );
    sizes.set(element.props, {
      area: isBody ? enclosedArea(curves) : 0,
      reach: Math.max(...reaches),
    });
  }
  return sizes.get(element.props);
}

/** Those elements of which some part may show. */
export const elementsInView = (elements, frame) =>
  elements.filter((element) =>
    isOnScreen(
      frame,
      toScreen(frame, [element.x, element.y]),
      sizeOf(element).reach * frame.zoom * frame.stretch + SYMBOL_REACH,
    ),
  );

/** The elements in painting order: a smaller body lies on a larger one, and sheets on both. */
export const stackElements = (elements) =>
  elements
    .map((element) => ({ element, area: sizeOf(element).area }))
    .sort((a, b) => b.area - a.area)
    .map(({ element }) => element);
