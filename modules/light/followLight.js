import { clamp, sumOf } from "../basics/index.js";
import { takesReadings } from "../kinds/index.js";
import { Budget } from "./Budget.js";
import { checkSpread } from "./checkSpread.js";
import { layOut } from "./layout.js";
import { ACCOUNT, DRAFT, FINAL } from "./quality.js";
import { patternOf } from "./screens/pattern.js";
import { readingOf } from "./screens/reading.js";
import { Survey } from "./Survey.js";

const { max, min } = Math;

const CELLS = { usual: 240, most: 20_000 };

/**
 * Waves change what lands, while the rest is known only as rays. The difference is booked against
 * the light that escapes or is absorbed elsewhere, and no reading is scaled to fit.
 */
function accountOf({ power, patches }, detected) {
  const { emitted, truncated } = power;
  const lostToDiffraction = sumOf(patches, ({ weight, landed, arrivals, exposure }) =>
    arrivals.some(({ isDiffracted, kept }) => isDiffracted || kept < 1)
      ? weight * (sumOf(landed, (arrival) => arrival.power) - exposure.stokes[0])
      : 0,
  );
  const dropped = clamp(emitted - truncated - detected, 0, power.dropped);
  const elsewhere = max(0, emitted - dropped - truncated - detected);
  const leaving = power.escaped + max(0, lostToDiffraction);
  const escaped = leaving > 0 ? (elsewhere * leaving) / (leaving + max(0, power.absorbed)) : 0;
  const lost = min(emitted, truncated);
  return {
    emitted,
    absorbed: max(0, emitted - escaped - dropped - lost),
    escaped,
    dropped,
    truncated: lost,
  };
}

const patchesOn = ({ patches, layout }, id) =>
  patches.filter(({ surface }) => layout.surfaces[surface].origin.id === id);

/** What is asked for after the survey has a budget of its own. */
const freshBudget = ({ layout }) =>
  (layout.budget = new Budget(layout.quality.work / 2, layout.surfaces.length));

function* patternOn(survey, hits, { elementId, fromMm, toMm, cells = CELLS.usual }) {
  const hit = hits.find((each) => each.elementId === elementId);
  if (hit === undefined) return null;
  const { enabled, props } = survey.layout.elements.find(({ id }) => id === elementId);
  const window = {
    from: fromMm ?? -props.lengthMm / 2,
    to: toMm ?? props.lengthMm / 2,
    cells: clamp(Math.round(cells), 1, CELLS.most),
  };
  const patches = window.to > window.from ? patchesOn(survey, elementId) : [];
  freshBudget(survey);
  yield* survey.addRipples();
  const light = yield* patternOf(patches, window, freshBudget(survey));
  return {
    elementId,
    fromMm: window.from,
    toMm: window.to,
    ...light,
    isCut: light.isCut || hit.isCut || (enabled && survey.isCut),
  };
}

/** Follows the continuous light of some elements. index.js describes what it returns. */
export function* followLight(elements, { isDraft = false } = {}) {
  const isSeen = elements.some((element) => takesReadings(element) && element.enabled !== false);
  const quality = isSeen ? (isDraft ? DRAFT : FINAL) : ACCOUNT;
  const survey = new Survey(layOut(elements, quality));
  const screens = survey.layout.elements.filter(takesReadings);
  yield* survey.followAll();

  const budget = freshBudget(survey);
  const hits = [];
  for (const screen of screens) {
    const patches = patchesOn(survey, screen.id);
    const isChecked = quality === FINAL && survey.firstSpread !== null;
    const isMended = isChecked && (yield* checkSpread(survey, screen, patches, screens.length));
    const hit = yield* readingOf(screen, patches, budget);
    hit.isCut ||= isMended || (screen.enabled && survey.mayHaveSpoilt(hit.intensity));
    hits.push(hit);
  }
  const detected = sumOf(hits, ({ intensity }) => intensity);
  const pattern = (request) => patternOn(survey, hits, request);
  return {
    hits,
    power: accountOf(survey, detected),
    isCut: hits.some((hit) => hit.isCut),
    pattern,
  };
}
