// Everything that takes a scheme. Each consumer is `(scheme, run) => result`, where `run(steps)`
// takes a generator to its end, and the result is whatever a user would be shown.
import { judgeLens } from "../../../modules/design/index.js";
import { drawScheme, paintRequestFor, shapesToSvg } from "../../../modules/drawing/index.js";
import { traceInSlices, traceRays } from "../../../modules/engine/index.js";
import { conesOf, pictureOf, spotsOf } from "../../../modules/imaging/index.js";
import { exportZemax } from "../../../modules/importers/index.js";
import * as instruments from "../../../modules/instruments/index.js";
import { takesReadings } from "../../../modules/kinds/index.js";
import { paintLight } from "../../../modules/painting/index.js";
import { trainOf } from "../../../modules/prescriptions/index.js";
import {
  needsLight,
  quantitiesOf,
  readQuantitiesInSlices,
} from "../../../modules/quantities/index.js";
import {
  decodeFragment,
  encodeFragment,
  parseScheme,
  serializeScheme,
} from "../../../modules/scheme/index.js";
import { planSweep, sweep } from "../../../modules/sweep/index.js";
import { planTask } from "../../../modules/tasks/index.js";
import { summaryText, workingsOf } from "../../../modules/textbook/index.js";
import { planScene } from "../../../modules/viewer/plan/index.js";
import { assemble } from "../../../modules/viewer/render/assemble.js";
import { createMaterials } from "../../../modules/viewer/render/materials.js";
import { makeWorksheet, printableOf } from "../../../modules/worksheet/index.js";

const SIZE = { width: 200, height: 150 };
const SEGMENTS_PER_SLICE = 64;
const DRAWN_SEGMENTS = 2000;
const MOST_QUANTITIES = 60;

// Infinity is what these are for an afocal system, and for light that is not focused.
const MAY_BE_INFINITE = /\.(focalMm|eflMm|bflMm|fflMm|fNumber|distanceMm|blurMm)$/;

const drawnRays = ({ elements }) => traceRays(elements, { budget: DRAWN_SEGMENTS });
const screenOf = ({ elements }) => elements.findLast(takesReadings);

/** NaN is how a pattern says that no two paths meet at a place. */
const lightIn = ({ pathDifferenceMm, ...pattern }) => pattern;

const painted = (light) => (scheme, run) => {
  const request = paintRequestFor({ ...scheme, overlays: { ...scheme.overlays, light } }, SIZE);
  return run(paintLight({ ...request, format: undefined, isDraft: true }));
};

export const CONSUMERS = {
  "files and links": (scheme) => [
    parseScheme(serializeScheme(scheme)),
    decodeFragment(encodeFragment(scheme)),
  ],

  rays: ({ elements }, run) => run(traceInSlices(elements, SEGMENTS_PER_SLICE, { budget: 20_000 })),

  readings(scheme, run) {
    const patterns = screenOf(scheme) ? [{ elementId: screenOf(scheme).id }] : [];
    const light = run(instruments.measureInSlices(scheme.elements, { patterns }));
    return { ...light, patterns: light.patterns.map(lightIn) };
  },

  profile(scheme, run) {
    const request = { elements: scheme.elements, elementId: screenOf(scheme)?.id, isDraft: true };
    const profile = run(instruments.profileInSlices(request));
    return profile && { ...profile, pattern: lightIn(profile.pattern) };
  },

  images: ({ elements }) => [instruments.imagesOf(elements), instruments.findFoci(elements)],

  "lens report": ({ elements }) => instruments.lensReport(elements),

  "best focus": (scheme, run) =>
    screenOf(scheme) && run(instruments.findBestFocus(scheme.elements, screenOf(scheme))),

  workings: (scheme) =>
    workingsOf(drawnRays(scheme), { showsNormals: true }).map((working) => summaryText(working)),

  quantities({ elements }, run) {
    const all = quantitiesOf(elements).filter(
      (quantity) => !needsLight(quantity) || quantity[1] === screenOf({ elements }).id,
    );
    const formulas = all.filter((_, i) => i % Math.ceil(all.length / MOST_QUANTITIES) === 0);
    return run(readQuantitiesInSlices({ formulas, layouts: [elements], isDraft: true }));
  },

  sweep({ elements }, run) {
    const plan = planSweep(elements, { steps: 2 });
    return plan && run(sweep(elements, plan));
  },

  glow: painted("glow"),
  waves: painted("waves"),

  picture: ({ elements }, run) =>
    run(pictureOf({ elements, isDraft: true, size: 32, subject: "letter" })),

  spots: ({ elements }) => [spotsOf(elements), conesOf(elements)],

  eye: ({ elements }) => instruments.sightsOf(elements),

  "3D"(scheme, run) {
    const coordinates = [];
    for (const group of Object.values(assemble(run(planScene(scheme)), createMaterials())))
      group?.traverse?.(({ geometry }) => coordinates.push(geometry?.attributes.position.array));
    return coordinates;
  },

  drawing: (scheme) =>
    shapesToSvg(
      drawScheme(scheme, { ...SIZE, rays: drawnRays(scheme), wavelengthLabels: true }),
      SIZE,
    ),

  worksheet: (scheme, run) =>
    printableOf(run(makeWorksheet({ scheme })), ["question", "answer"]).html,

  prescription: ({ elements }) => trainOf(elements),

  "lens design": ({ elements }, run) => run(judgeLens({ elements })),

  "lens file": exportZemax,

  "task proposals": async (scheme) => (await planTask({ scheme })).proposals,
};

/** The path to the first number in some data that is not finite, or to text that spells one; or null. */
export function findNonFinite(data, path = "") {
  if (data === Infinity && MAY_BE_INFINITE.test(path)) return null;
  if (typeof data === "number") return Number.isFinite(data) ? null : `${path} is ${data}`;
  if (typeof data === "string") {
    const at = data.search(/\b(NaN|undefined)\b|[\d ML-](NaN|Infinity)[\d ML"-]/);
    return at < 0 ? null : `${path} has "${data.slice(Math.max(0, at - 60), at + 30)}"`;
  }
  if (ArrayBuffer.isView(data))
    return findNonFinite(
      data.find((it) => !Number.isFinite(it)),
      path,
    );
  for (const [key, value] of Object.entries(data ?? {})) {
    const found = findNonFinite(value, `${path}.${key}`);
    if (found) return found;
  }
  return null;
}
