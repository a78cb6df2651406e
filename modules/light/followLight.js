import { clamp, groupBy, sumOf } from "../basics/index.js";
import { takesReadings, withDefaults } from "../kinds/index.js";
import { Budget } from "./Budget.js";
import { layOut } from "./layout.js";
import { ACCOUNT, DRAFT, FINAL, POWER } from "./quality.js";
import { patternOf } from "./screens/pattern.js";
import { readingOf } from "./screens/reading.js";
import { Survey } from "./Survey.js";

const { max, min } = Math;

// A reading is good while the light that the budget lost is under one of these parts.
const GOOD_WITHIN = { ofEmitted: 2e-4, ofReading: 5e-3 };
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
export function* followLight(given, { isDraft = false, powerOn = null } = {}) {
  const elements = given.map(withDefaults);
  const screens = elements.filter((it) => takesReadings(it) && (powerOn ?? it.id) === it.id);
  const isSeen = screens.some(({ enabled }) => enabled);
  const final = powerOn === null ? FINAL : POWER;
  const quality = isSeen ? (isDraft ? DRAFT : final) : ACCOUNT;
  const layout = layOut(elements, quality, powerOn);
  const survey = new Survey(layout);
  yield* survey.followAll();

  // What is asked for afterwards has a budget of its own.
  const freshBudget = () => (layout.budget = new Budget(quality.work / 2, layout.surfaces.length));
  const patchesOn = groupBy(
    survey.patches,
    ({ surface }) => elements[layout.surfaces[surface].element].id,
  );
  const { emitted, cut } = survey.power;
  const isRough = survey.isCut || layout.surfaces.some(({ plate }) => plate?.isCut);
  const budget = freshBudget();
  const hits = [];
  for (const { id, enabled, props } of screens) {
    const patches = patchesOn.get(id) ?? [];
    const reading = yield* readingOf(patches, props.lengthMm, budget, powerOn === null);
    const lostTooMuch =
      cut > max(GOOD_WITHIN.ofEmitted * emitted, GOOD_WITHIN.ofReading * reading.intensity);
    const isCut =
      enabled && (isRough || lostTooMuch || patches.some(({ exposure }) => exposure.isCut));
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
