// What is worth sweeping on a bench: pairs of a number and a reading that a book would plot.
import { cosDeg, distance, originOf, sinDeg } from "../basics/index.js";
import {
  hasOpticalAxis,
  hasOrders,
  hasPolarizingAxis,
  isBirefringent,
  isBlock,
  isCurvedMirror,
  isIdealOptic,
  isIris,
  isMirror,
  isObject,
  isOpaque,
  isPrism,
  isScreen,
  isSource,
  takesReadings,
} from "../kinds/index.js";
import { distanceParameterOf, essentialsOf } from "../studio/index.js";
import { numbersToSweep } from "./plan.js";
import { readingsOf } from "./readings.js";

// Of each law, so that a crowded scheme has few more offers than a plain one.
const MOST = { elements: 3, readings: 2 };

const anything = () => true;
const isFlatMirror = (element) => isMirror(element) && !isCurvedMirror(element);
const isSplitter = (element) => isMirror(element) && element.props.reflectance < 0.9;
const endsAnArm = (element, elements) =>
  isFlatMirror(element) && !isSplitter(element) && elements.some(isSplitter);
const isAnalyzer = (element, elements) => element === elements.findLast(hasPolarizingAxis);
// The spot of several sources on one screen is the size of their picture, and says nothing of focus.
const catchesFocus = (element, elements) =>
  isScreen(element) &&
  elements.some(hasOpticalAxis) &&
  elements.filter(isSource).length <= elements.filter(isScreen).length;
const meetsPolarizedLight = (element, elements) =>
  isBlock(element) && elements.some(({ props }) => props.polarization === "linear");

const facesAlongX = ({ angleDeg }) => Math.abs(cosDeg(angleDeg)) >= Math.abs(sinDeg(angleDeg));
const along = (element) => (facesAlongX(element) ? "x" : "y");
const across = (element) => (facesAlongX(element) ? "y" : "x");

/** The first of some numbers that makes the element what it is, as absorption does a dye. */
const essential =
  (...ids) =>
  (element) =>
    essentialsOf(element).find((id) => ids.includes(id));

/** Which elements, the id of their number, and the names of the readings; the most telling first. */
// prettier-ignore
const LAWS = [
  [isBlock, essential("opticalActivity"), ["intensity"]],
  [isAnalyzer, "axis", ["intensity"]],
  [hasPolarizingAxis, "axis", ["intensity", "polarization"]],
  [hasOrders, essential("linesPerMm", "gratingLines"), ["orderAngle"]],
  [hasOrders, essential("slitSeparation"), ["fringeSpacing", "orderAngle"]],
  [hasOrders, essential("slitWidth"), ["fringeSpacing", "orderAngle"]],
  [isObject, "objectDistance", ["imageDistance"]],
  [anything, essential("filmThickness", "absorption", "scattering", "roughness"), ["intensity"]],
  [isBlock, essential("indexFall", "indexSlope"), ["spot", "deviation"]],
  [isBirefringent, "opticAxis", ["intensity", "spot"]],
  [endsAnArm, along, ["intensity"]],
  [isPrism, "angle", ["deviation"]],
  [catchesFocus, along, ["spot"]],
  [meetsPolarizedLight, "angle", ["reflectanceP"]],
  [isBlock, "angle", ["refraction"]],
  [isIris, "slitWidth", ["intensity"]],
  [hasOpticalAxis, "focalLength", ["imageDistance"]],
  [isFlatMirror, "angle", ["deviation"]],
  [hasOpticalAxis, "refractiveIndex", ["systemFocalLength"]],
  [isIdealOptic, "focalLength", ["deviation", "spot"]],
  [hasOpticalAxis, across, ["deviation"]],
  [isBlock, "refractiveIndex", ["deviation"]],
  [anything, essential("transmittance"), ["intensity"]],
  [isOpaque, across, ["intensity"]],
  [takesReadings, along, ["intensity", "spot"]],
  [(element) => !isSource(element) && !takesReadings(element), across, ["intensity"]],
];

/** A selected element's distance to the one before it comes first. Moving a screen changes only what lands on it. */
function distanceLaws(element, elements) {
  const { id, movedId } = distanceParameterOf(element, elements) ?? {};
  const names = isScreen(element) ? ["fringeSpacing", "spot"] : ["imageDistance"];
  return id ? [[(other) => other.id === movedId, id, names]] : [];
}

function* offersOf(laws, candidates, elements, readings) {
  for (const [suits, number, names] of laws) {
    const idOf = typeof number === "string" ? () => number : number;
    const varied = candidates
      .filter((element) => suits(element, elements) && idOf(element))
      .slice(0, MOST.elements)
      .filter((it) => numbersToSweep(it, elements).some(({ id }) => id === idOf(it)));
    for (const name of names)
      for (const element of varied)
        for (const { id } of nearestReadings(name, element, elements, readings))
          yield { elementId: element.id, numberId: idOf(element), readingId: id };
  }
}

function nearestReadings(name, element, elements, readings) {
  const gapTo = ({ quantity }) =>
    distance(originOf(element), originOf(elements.find(({ id }) => id === quantity[1])));
  return readings
    .filter(({ quantity }) => quantity[0] === name)
    .sort((a, b) => gapTo(a) - gapTo(b))
    .slice(0, MOST.readings);
}

/**
 * Choices for planSweep, the likeliest to show a law first, and those of the selected element before
 * all others. They go by kind, so the light may not reach what they vary.
 */
export function* sweepOffers({ elements: all, selectedId }) {
  const elements = all.filter(({ enabled }) => enabled);
  const free = elements.filter(({ locked }) => !locked);
  const readings = readingsOf(all, []);
  const selected = free.find(({ id }) => id === selectedId);
  if (selected) {
    yield* offersOf(distanceLaws(selected, elements), free, elements, readings);
    // A source or a detector is selected because it was added last, and is not what a bench is about.
    if (!isSource(selected) && !takesReadings(selected))
      yield* offersOf(LAWS, [selected], elements, readings);
  }
  yield* offersOf(LAWS, free, elements, readings);
}
