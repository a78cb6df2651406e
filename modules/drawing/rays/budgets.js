// How many segments to trace. A `device` is "browser", or "phone", which has no compiling engine.
import { traceRays } from "../../engine/index.js";
import { faceCountOf } from "../../kinds/index.js";

const DRAFT_SEGMENTS = { phone: 400, browser: 1000 };
const LEAST_DRAFT_SEGMENTS = 200;
const HALVED_AT_ELEMENTS = 100;
const MOST_FACE_TESTS = { phone: 100_000, browser: 250_000 };

/** As many as cannot hold up a touch, even if bodies overlap so that each must try every face. */
export const affordableSegments = (elements, device) =>
  Math.ceil(MOST_FACE_TESTS[device] / faceCountOf(elements));

/** As many as can be traced and drawn within a frame. Among many elements, each costs more. */
export function draftBudget(elements, device) {
  const usual = DRAFT_SEGMENTS[device] / (1 + (elements.length / HALVED_AT_ELEMENTS) ** 2);
  return Math.min(Math.max(LEAST_DRAFT_SEGMENTS, usual), affordableSegments(elements, device));
}

/** As much of the light as that. It `isDraft` if there is more. */
export function traceDraft(elements, device) {
  const rays = traceRays(elements, { budget: draftBudget(elements, device) });
  return rays.pruned || rays.thinned ? { ...rays, isDraft: true } : rays;
}

/** A screen cannot tell more lines apart, so a larger trace is drawn from its brightest part. */
export const PICTURE_BUDGET = 24_000;
