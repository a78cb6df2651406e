// Diffraction only moves light about. Where nothing cuts into what an opening's edges spread, it
// changes the pattern on a screen and not the reading, so it can wait until a pattern is asked for.
import { ENDED } from "../../engine/index.js";
import { cornerBetween } from "../tubes/corners.js";
import { firstLegs, legOn, legsAfter, sineOn } from "../tubes/legs.js";
import { endPowerOf } from "../tubes/samples.js";
import { lightsEdge, NARROW_MM } from "./Passage.js";
import { angleOfSine, reachOf, startInOpening } from "./Piece.js";

const { min, PI } = Math;

// The part of a reading that one edge may move unnoticed.
const NEGLIGIBLE = 5e-4;
const FAINTEST_BRANCH = 1e-3;
const MOST_STEPS = 1000;

/** The least power that a family's rays bring to any screen that is read. */
function leastReadingOf({ surfaces }, { landings }) {
  let least = Infinity;
  for (let surface = 0; surface < surfaces.length; surface++) {
    if (!surfaces[surface].isScreen || !surfaces[surface].isRead) continue;
    let power = 0;
    for (const strip of landings) if (strip.way.surface === surface) power += endPowerOf(strip);
    least = min(least, power);
  }
  return least;
}

/** Whether all the rays that leave the end of a segment, within `reach` of its sine, go the same ways. */
function staysWhole(layout, segment, reach, faintest) {
  const legsAt = (aside) => {
    const angle = angleOfSine(sineOn(segment) / segment.index + aside);
    return firstLegs(layout, startInOpening(segment, segment.v, angle), false);
  };
  const lows = [legsAt(-reach)];
  const highs = [legsAt(reach)];
  for (let step = 0; step < lows.length; step++) {
    if (step === MOST_STEPS || lows[step].length !== highs[step].length) return false;
    for (const low of lows[step]) {
      const high = legOn(highs[step], low.branch);
      if (high === null) return false;
      const [a, b] = [low.segment, high.segment];
      if (a.intensity + b.intensity < 2 * faintest) continue;
      if (low.ending !== high.ending || cornerBetween(layout, layout.corners, a, b)) return false;
      if (a.ended !== ENDED.FACE && a.ended !== ENDED.SHEET) continue;
      lows.push(legsAfter(layout, low));
      highs.push(legsAfter(layout, high));
    }
  }
  return true;
}

/** Whether a family passes openings, and gives each screen the same power with their diffraction as without. */
export function keepsTotals(layout, tubes, { wavelengthMm }) {
  if (tubes.inOpenings.length === 0) return false;
  const unnoticed = NEGLIGIBLE * leastReadingOf(layout, tubes);
  return tubes.inOpenings.every((strip) => {
    const { way, samples } = strip;
    const opening = layout.surfaces[way.surface].plate.openings.get(way.opening);
    if (opening === undefined || opening.to - opening.from <= NARROW_MM) return false;
    const power = endPowerOf(strip);
    if (power < unnoticed || strip.isStandIn) return true;
    const first = samples[0].leg.segment;
    const last = samples[samples.length - 1].leg.segment;
    const low = first.v < last.v ? first : last;
    const high = low === first ? last : first;
    const lit = { from: low.v, to: high.v };
    const lobe = wavelengthMm / (high.v - low.v) / low.index;
    // One edge sends 1/(4π²m) of the light further than m lobes.
    const reach = min(reachOf(lobe), (lobe * power) / (4 * PI * PI * unnoticed));
    const faintest = unnoticed / power || FAINTEST_BRANCH;
    return (
      (!lightsEdge(lit, opening, -1) || staysWhole(layout, low, reach, faintest)) &&
      (!lightsEdge(lit, opening, 1) || staysWhole(layout, high, reach, faintest))
    );
  });
}
