import { isSource } from "../../kinds/index.js";
import { followLight } from "../../light/index.js";
import { valueAt } from "./cells.js";
import { findFringes, mainLayer } from "./fringes.js";
import { litRange, rangeOn, smoothPattern } from "./patterns.js";

/**
 * All that a screen or detector shows.
 * @typedef {object} Profile
 * @property {object} hit  its figures, as `measure` gives them
 * @property {import("./cells.js").Pattern} pattern
 * @property {?{spacingMm: number, middleMm: number, wavelengthNm: number}} fringes
 */

const CELLS = { final: 480, draft: 240 };
/** The faint skirts of a fringe pattern would reach to the screen's ends. */
const SKIRT = 0.03;
const FRINGES_IN_CLOSE_UP = 20;
const NARROWEST_RANGE_MM = 0.001;

function closeUpOf(screen, [from, to], fringes) {
  const widthMm = FRINGES_IN_CLOSE_UP * fringes?.spacingMm;
  return widthMm < to - from ? rangeOn(screen, fringes.middleMm, widthMm) : [from, to];
}

/** A screen's `light`, its `hit`, the range that is `lit` and its `fringes`; or null where it is dark. */
function* lookAt({ elements, elementId, sourceId, isDraft }) {
  const present = elements.filter((it) => !sourceId || !isSource(it) || it.id === sourceId);
  const light = yield* followLight(present, { isDraft });
  const hit = light.hits.find((it) => it.elementId === elementId);
  if (!(hit?.intensity > 0)) return null;
  const screen = present.find(({ id }) => id === elementId);
  const lit = yield* litRange(light, screen, SKIRT);
  return { light, hit, screen, lit, fringes: yield* findFringes(light, screen, lit) };
}

/** The `fringes` of a Profile, without the work of its pattern. */
export function* fringesInSlices(request) {
  return (yield* lookAt(request))?.fringes ?? null;
}

/**
 * Yields as it works, and returns a Profile, or null where it is dark. It is of one source if given a
 * `sourceId`, and shows `rangeMm`, or without that a close-up of the light.
 */
export function* profileInSlices(request) {
  const { elementId, rangeMm, isDraft } = request;
  const seen = yield* lookAt(request);
  if (seen === null) return null;
  const { light, hit, screen, lit, fringes } = seen;
  const range = rangeMm ?? closeUpOf(screen, lit, fringes);
  const pattern = yield* smoothPattern(
    light,
    elementId,
    range,
    isDraft ? CELLS.draft : CELLS.final,
  );
  return { hit, pattern, fringes };
}

/** A range `factor` times narrower, around a place. */
export const zoomedRange = (screen, [from, to], factor, middleMm = (from + to) / 2) =>
  rangeOn(screen, middleMm, Math.max(NARROWEST_RANGE_MM, (to - from) / factor));

/**
 * The `brightness` at a place, as a part of the brightest in the pattern, and the `pathDifferenceNm`
 * there, also in `wavelengths`; those two are null where no two paths meet.
 */
export function readPatternAt(pattern, positionMm) {
  const { powers, pathDifferenceMm } = pattern;
  const differenceNm = 1e6 * Math.abs(valueAt(pattern, pathDifferenceMm, positionMm));
  const hasPaths = !Number.isNaN(differenceNm);
  return {
    positionMm,
    brightness: Math.min(
      1,
      Math.max(0, valueAt(pattern, powers, positionMm)) / (Math.max(...powers) || 1),
    ),
    pathDifferenceNm: hasPaths ? differenceNm : null,
    wavelengths: hasPaths ? differenceNm / mainLayer(pattern).wavelengthNm : null,
  };
}
