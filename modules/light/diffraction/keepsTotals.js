// Diffraction only moves light about. Where nothing cuts into what an opening's edges spread, it
// changes the pattern on a screen and not the reading, so it can wait until a pattern is asked for.
import { memoized } from "../../basics/index.js";
import { followFamily } from "../tubes/followFamily.js";
import { sineOn } from "../tubes/legs.js";
import { FAINTEST, fanFineness, lightsEdge, NARROW_MM } from "./Passage.js";
import { angleOfSine, fanFamily, reachOf } from "./Piece.js";

const MOST_STRIPS = 4;

const finenessFor = memoized((slice) => ({
  ...fanFineness(slice, FAINTEST.wide),
  findsWaysOnly: true,
}));

/** Whether all of the wavelet from the end of a segment goes the same ways. */
function* staysWhole(layout, segment, widthMm, { wavelengthMm, coherenceMm }) {
  const { index, v } = segment;
  const reach = reachOf(wavelengthMm / widthMm / index);
  const angles = (layout.isFlat ? [-reach, reach] : [-reach, 0, reach]).map((aside) =>
    angleOfSine(sineOn(segment) / index + aside),
  );
  const places = angles.map((t, i) => ({ t, share: i / (angles.length - 1), isPinned: true }));
  const fineness = finenessFor(layout.quality.slice);
  const fan = yield* followFamily(
    layout,
    fanFamily(layout, segment, v),
    places,
    fineness,
    coherenceMm,
  );
  const isWhole = ([[from, to]]) => from === angles[0] && to === angles.at(-1);
  return fan.power.cut === 0 && Array.from(fan.spans.values()).every(isWhole);
}

/** Whether a family passes openings, and gives each screen the same power with their diffraction as without. */
export function* keepsTotals(layout, { inOpenings }, colour) {
  if (inOpenings.length === 0 || inOpenings.length > MOST_STRIPS) return false;
  for (const { way, samples } of inOpenings) {
    const opening = layout.surfaces[way.surface].plate.openings.get(way.opening);
    const ends = [samples[0], samples.at(-1)].map(({ leg }) => leg.segment);
    if (ends[0].v > ends[1].v) ends.reverse();
    const lit = { from: ends[0].v, to: ends[1].v };
    if (opening === undefined || lit.to - lit.from <= NARROW_MM) return false;
    for (const side of [0, 1]) {
      if (!lightsEdge(lit, opening, 2 * side - 1)) continue;
      if (!(yield* staysWhole(layout, ends[side], lit.to - lit.from, colour))) return false;
    }
  }
  return true;
}
