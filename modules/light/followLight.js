import { clamp, groupBy, sumOf } from "../basics/index.js";
import { takesReadings, wholeOf } from "../kinds/index.js";
import { Budget } from "./Budget.js";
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

/** Follows the continuous light of some elements. index.js describes what it returns. */
export function* followLight(given, { isDraft = false } = {}) {
  const elements = given.map(wholeOf);
  const screens = elements.filter(takesReadings);
  const isSeen = screens.some(({ enabled }) => enabled);
  const quality = isSeen ? (isDraft ? DRAFT : FINAL) : ACCOUNT;
  const layout = layOut(elements, quality);
  const survey = new Survey(layout);
  yield* survey.followAll();

  // What is asked for afterwards has a budget of its own.
  const freshBudget = () => (layout.budget = new Budget(quality.work / 2, layout.surfaces.length));
  const patchesOn = groupBy(
    survey.patches,
    ({ surface }) => elements[layout.surfaces[surface].element].id,
  );
  const budget = freshBudget();
  const hits = [];
  for (const { id, enabled, props } of screens) {
    const patches = patchesOn.get(id) ?? [];
    const reading = yield* readingOf(patches, props.lengthMm, budget);
    const isCut =
      enabled &&
      (survey.mayHaveSpoilt(reading.intensity) || patches.some(({ exposure }) => exposure.isCut));
    hits.push({ elementId: id, ...reading, isCut });
  }

  function* pattern({ elementId, fromMm, toMm, cells = CELLS.usual }) {
    const i = screens.findIndex(({ id }) => id === elementId);
    if (i < 0) return null;
    const halfMm = screens[i].props.lengthMm / 2;
    const window = {
      from: fromMm ?? -halfMm,
      to: toMm ?? halfMm,
      cells: clamp(Math.round(cells), 1, CELLS.most),
    };
    const patches = window.to > window.from ? (patchesOn.get(elementId) ?? []) : [];
    freshBudget();
    yield* survey.addRipples();
    const light = yield* patternOf(patches, window, freshBudget());
    return {
      elementId,
      fromMm: window.from,
      toMm: window.to,
      ...light,
      isCut: light.isCut || hits[i].isCut || (screens[i].enabled && survey.isCut),
    };
  }

  return {
    hits,
    power: accountOf(
      survey,
      sumOf(hits, ({ intensity }) => intensity),
    ),
    isCut: hits.some((hit) => hit.isCut),
    pattern,
  };
}
