import { clamp, sumOf } from "../../basics/index.js";
import { PICTURE_BUDGET } from "../../drawing/index.js";
import { traceRays } from "../../engine/index.js";
import { isSource } from "../../kinds/index.js";
import { extentOf } from "./extent.js";
import { marksOf, pinToParts, wavelengthCaptions } from "./marks.js";
import { beamsOf, visibleRays } from "./rays.js";
import { chooseSizes } from "./sizes.js";
import { findCones } from "./symmetry.js";

const BUDGET = { least: 6000, perLaunch: 16 };

/** A glow fills any budget, so it is kept small unless the sources' own rays need more. */
function budgetFor(elements) {
  const sources = elements.filter(isSource);
  const launches = sumOf(sources, ({ props }) => props.rayCount * props.wavelengthsNm.length);
  return clamp(BUDGET.perLaunch * launches, BUDGET.least, PICTURE_BUDGET);
}

/** What there is to show of a scheme. The board is the plane z = 0, and z points up. */
export function planScene(scheme, { wavelengthLabels, ...units } = {}) {
  const elements = scheme.elements.filter((element) => element.enabled);
  const trace = traceRays(elements, { budget: budgetFor(elements) });
  const rays = visibleRays(trace, scheme.overlays.brightness);
  const beams = beamsOf(rays);
  const { lines, captions } = marksOf(scheme, trace, units);
  const marked = [...lines.flatMap(({ points }) => points), ...captions.map(({ point }) => point)];
  const box = extentOf(elements, marked, beams);
  const cones = findCones(elements, rays);
  const sizes = chooseSizes({ elements, rays, box, cones });
  const marks = { lines, captions: pinToParts(captions, elements, sizes) };
  if (wavelengthLabels) marks.captions.push(...wavelengthCaptions(rays, sizes));
  return { elements, rays, beams, box, cones, sizes, marks };
}
