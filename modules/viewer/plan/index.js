import { clamp, sumOf } from "../../basics/index.js";
import { PICTURE_BUDGET } from "../../drawing/index.js";
import { SEGMENTS_PER_SLICE, traceInSlices } from "../../engine/index.js";
import { landmarksOfOverlays, NO_READINGS, searchAhead } from "../../instruments/index.js";
import { isSource } from "../../kinds/index.js";
import { extentOf } from "./extent.js";
import {
  annotationMarks,
  pinToParts,
  polarizationLines,
  readingCaptions,
  wavelengthCaptions,
} from "./marks.js";
import { beamsOf, visibleRays } from "./rays.js";
import { picturesOn } from "./images.js";
import { chooseSizes } from "./sizes.js";
import { LYING, uprightStance } from "./stance.js";
import { findCones } from "./symmetry.js";

const BUDGET = { least: 6000, perLaunch: 16 };

/** A glow fills any budget, so it is kept small unless the sources' own rays need more. */
function budgetFor(elements) {
  const sources = elements.filter(isSource);
  const launches = sumOf(sources, ({ props }) => props.rayCount * props.wavelengthsNm.length);
  return clamp(BUDGET.perLaunch * launches, BUDGET.least, PICTURE_BUDGET);
}

/** What there is to show of a scheme, in the board's own coordinates, before its screens are read. */
export function* planScene(scheme, { wavelengthLabels, ...units } = {}) {
  const { annotations, overlays } = scheme;
  const elements = scheme.elements.filter((element) => element.enabled);
  const pictures = yield* picturesOn(elements, scheme.upright);
  const trace = yield* traceInSlices(elements, SEGMENTS_PER_SLICE, { budget: budgetFor(elements) });
  const rays = visibleRays(trace, overlays.brightness);
  yield;
  const beams = beamsOf(rays);
  yield* searchAhead({ elements, overlays });
  const landmarks = [
    ...annotations.flatMap(({ points }) => points.map((point) => ({ point }))),
    ...pictures.flatMap(({ corners }) => corners.map(([x, y]) => ({ point: [x, y] }))),
    ...landmarksOfOverlays({ elements, overlays }, trace),
  ];
  const box = extentOf(elements, landmarks, beams);
  yield;
  const cones = findCones({ elements, rays, beams, box });
  yield;
  const sizes = chooseSizes({ elements, rays, box, cones }, scheme.upright);
  const stance = scheme.upright ? uprightStance({ elements, rays, box, sizes }) : LYING;
  const plan = { elements, pictures, rays, beams, box, cones, sizes, stance };

  yield;
  const { lines, captions: notes } = annotationMarks(annotations, units);
  const captions = [
    ...readingCaptions(plan, NO_READINGS),
    ...pinToParts(notes, plan),
    ...(wavelengthLabels ? wavelengthCaptions(plan) : []),
  ];
  if (overlays.polarization) lines.push(...polarizationLines(plan, trace));
  return {
    ...plan,
    marks: { lines, captions, landmarks, overlays, trace, units, hasPictures: pictures.length > 0 },
  };
}
