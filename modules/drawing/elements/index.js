import { enclosedArea, shapeOf } from "../../engine/index.js";
import { offBadge } from "./badges.js";
import { crystalShapes, glassShapes, mediumShapes } from "./bodies.js";
import { filterShapes } from "./filters.js";
import { createPen } from "./pen.js";
import {
  detectorShapes,
  idealLensShapes,
  mirrorShapes,
  screenShapes,
  slitShapes,
} from "./sheets.js";
import { sourceShapes } from "./sources.js";

const OFF_OPACITY = 0.25;

const SHAPES_BY_KIND = {
  source: sourceShapes,
  mirror: mirrorShapes,
  lens: (parts) => (parts.isBody ? glassShapes(parts) : idealLensShapes(parts)),
  prism: glassShapes,
  filter: filterShapes,
  slit: slitShapes,
  crystal: crystalShapes,
  medium: mediumShapes,
  screen: screenShapes,
  detector: detectorShapes,
};

const faded = (shape) => ({
  ...shape,
  fillOpacity: (shape.fillOpacity ?? 1) * OFF_OPACITY,
  strokeOpacity: (shape.strokeOpacity ?? 1) * OFF_OPACITY,
});

export function elementShapes(element, frame) {
  const { isBody, curves } = shapeOf(element);
  const { colors } = frame;
  const pen = createPen(element, frame);
  const parts = { element, props: element.props, isBody, curves, pen, frame, colors };
  const shapes = SHAPES_BY_KIND[element.kind](parts);
  if (element.enabled) return shapes;
  return [
    ...shapes.map(faded),
    pen.strokes(curves, { stroke: colors.muted, dash: [3, 4] }),
    ...offBadge(element, frame),
  ];
}

const areas = new WeakMap();

function areaOf(element) {
  if (!areas.has(element.props)) {
    const { isBody, curves } = shapeOf(element);
    areas.set(element.props, isBody ? enclosedArea(curves) : 0);
  }
  return areas.get(element.props);
}

const COVERS_LIGHT = new Set(["source", "mirror", "filter", "slit"]);

/**
 * The elements in painting order. Light shows on glass and screens, so they lie `under` it,
 * larger bodies first; housings and plates lie `over` it.
 */
export function stackElements(elements) {
  return {
    under: elements
      .filter((element) => !COVERS_LIGHT.has(element.kind))
      .sort((a, b) => areaOf(b) - areaOf(a)),
    over: elements.filter((element) => COVERS_LIGHT.has(element.kind)),
  };
}
