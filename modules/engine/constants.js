import { TIE_MM } from "../kinds/index.js";

export const TRACE_LIMITS = Object.freeze({
  segments: 200_000,
  bounces: 20,
  curveSteps: 5000,
  cutOff: 0.001,
});

export const BEGAN = Object.freeze({
  EMITTED: 0,
  TRANSMITTED: 1,
  REFLECTED: 2,
  DIFFRACTED: 3,
  FLUORESCED: 4,
  SCATTERED: 5,
  DIFFUSED: 6,
});

export const ENDED = Object.freeze({
  ESCAPED: 0,
  FACE: 1,
  SHEET: 2,
  ABSORBED: 3,
  DETECTED: 4,
  BENT: 5,
});

export const WAVE = Object.freeze({ ISOTROPIC: 0, ORDINARY: 1, EXTRAORDINARY: 2 });

export { TIE_MM };

/** Surfaces this close are one joint. */
export const JOINT_MM = 0.0001 + TIE_MM;

/** The cosine of incidence below which a ray runs along a surface instead of crossing it. */
export const GRAZING = 1e-6;

/** Colours that glass has parted by less than this still scatter together, as one ray. */
export const ONE_RAY = Object.freeze({ mm: 3, radians: 0.05 });

/** What to ask of `traceInSlices`, for it to pause often enough in the most crowded scene. */
export const SEGMENTS_PER_SLICE = 64;
