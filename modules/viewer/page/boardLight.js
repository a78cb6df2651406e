import { followJob } from "../../compute/index.js";
import { draftBudget, PICTURE_BUDGET } from "../../drawing/index.js";
import { SEGMENTS_PER_SLICE, traceInSlices, traceRays } from "../../engine/index.js";
import { readScreensInSlices } from "../../instruments/index.js";
import { paintLight } from "../../painting/index.js";
import { runInSlices } from "./runInSlices.js";

const REST_MS = 150;

const JOBS = {
  rays: ({ elements }) => traceInSlices(elements, SEGMENTS_PER_SLICE, { budget: PICTURE_BUDGET }),
  readings: readScreensInSlices,
  painted: paintLight,
};

const inSlices = runInSlices(JOBS);

/**
 * The light of elements that change. After `follow(elements)` it has a `draft` of their rays at
 * once, and `onChange` hears as the full `rays` and the `readings` come. After `paint(request)`
 * it is also `painted`, as a glow or as waves.
 */
export function createBoardLight(onChange) {
  const light = { draft: null, rays: null, readings: undefined, painted: undefined, follow, paint };

  function keep(changes) {
    Object.assign(light, changes);
    onChange();
  }
  const keepReadings = ({ value, isDraft }) =>
    keep({ readings: value && { ...value, isRough: isDraft } });
  const readings = followJob(inSlices, "readings", keepReadings, { hasDraft: true });
  const rays = followJob(inSlices, "rays", ({ value }) => keep({ rays: value ?? light.draft }));

  async function keepPainted({ value }) {
    // A drawing that names an image before it is decoded shows a blank for a frame.
    if (value?.pixels) await Object.assign(new Image(), { src: value.pixels.uri }).decode();
    keep({ painted: value });
  }
  let decoded = Promise.resolve();
  const keepInTurn = (computed) => (decoded = decoded.then(() => keepPainted(computed)));
  const painted = followJob(inSlices, "painted", keepInTurn, { hasDraft: true });

  function paint(request) {
    if (request) painted.update(request, REST_MS);
  }

  function follow(elements) {
    const draft = traceRays(elements, { budget: draftBudget(elements, "browser") });
    keep({ draft, rays: draft });
    readings.update({ elements }, REST_MS);
    if (draft.pruned || draft.thinned) rays.update({ elements }, REST_MS);
    else rays.stop();
  }

  return light;
}
