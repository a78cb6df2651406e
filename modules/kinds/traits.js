// What other modules ask about an element. Each kind and mode states which are true of it.
import { KIND_NAMES, KINDS, modeOf } from "./table/index.js";

/** An element need be whole only where the modes of its kind differ. An annotation has no traits. */
function trait(name) {
  const holds = (mode) => mode.traits[name] === true;
  const modesOf = (kind) => Object.values(KINDS[kind].modes);
  const always = new Set(KIND_NAMES.filter((kind) => modesOf(kind).every(holds)));
  const ever = new Set(KIND_NAMES.filter((kind) => modesOf(kind).some(holds)));
  return (element) =>
    ever.has(element.kind) && (always.has(element.kind) || holds(modeOf(element)));
}

export const isSource = trait("isSource");

/** Every point of its width shines over its whole spread, incoherently. */
export const isExtendedSource = trait("isExtendedSource");

/** The arrow of a ray diagram: a source that aims its own rays. */
export const isObject = trait("isObject");

/** It stops light and measures it. */
export const takesReadings = trait("takesReadings");

/** Its reading is written beside it on the board. */
export const isDetector = trait("isDetector");

/** A pupil, `lengthMm` wide, and a lens that accommodates. */
export const isEye = trait("isEye");

export const isScreen = trait("isScreen");

export const isLens = trait("isLens");

/** A lens with two faces, which can be cemented to another. */
export const isGlassLens = trait("isGlassLens");

export const isMirror = trait("isMirror");

export const isCurvedMirror = trait("isCurvedMirror");

/** The textbook's lens or curved mirror: a flat sheet that images perfectly. */
export const isIdealOptic = trait("isIdealOptic");

export const hasOpticalAxis = trait("hasOpticalAxis");

/** A mirror or a wall along any run of lines and arcs. */
export const followsPath = trait("followsPath");

/** A sheet that light goes straight through. */
export const isFilter = trait("isFilter");

/** Its `axisDeg` turns about the beam. */
export const hasPolarizingAxis = trait("hasPolarizingAxis");

/** A plate with `count` openings in it. */
export const hasOpenings = trait("hasOpenings");

export const isDiffractor = trait("isDiffractor");

/** Fine slits or a ruled mirror: it sends light into orders. */
export const hasOrders = trait("hasOrders");

/** It hides what stands behind it. */
export const isOpaque = trait("isOpaque");

/** A body of glass, crystal or liquid that is not a lens. */
export const isBlock = trait("isBlock");

export const isPrism = trait("isPrism");

export const isBirefringent = trait("isBirefringent");

/** Its refractive index changes from place to place, so rays curve in it. */
export const isGraded = trait("isGraded");

/** Other elements are meant to stand inside it. */
export const isTank = trait("isTank");

/** A screen or detector that is switched on. */
export const catchesLight = (element) => element.enabled && takesReadings(element);

/** A lens or a sheet: what stands on its edge across the light. */
export const standsOnEdge = (element) => !isSource(element) && !isBlock(element);

/** One opening, too wide to diffract. */
export const isIris = (element) =>
  hasOpenings(element) && element.props.count === 1 && !isDiffractor(element);

/** A plate with no opening. */
export const isWall = (element) => hasOpenings(element) && element.props.count === 0;

export const hasPrincipalRays = (element) =>
  isObject(element) && element.props.objectRays === "principal";

/** Whether a source's rays take more than one path. */
export const sendsBundle = ({ props }) =>
  props.rayCount > 1 && (props.spreadDeg > 0 || props.beamWidthMm > 0);

const NEARLY_PARALLEL_DEG = 5;

/** Of an extended source: whether it is a distant disc, like the Sun, and not a wide lamp. */
export const isNearlyParallel = ({ props }) => props.spreadDeg < NEARLY_PARALLEL_DEG;
