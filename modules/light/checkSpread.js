// In a light guide, tubes run out of work or of reflections long before a glow has all come out.
// Bands then tell each screen's true power, and the tubes give only its shape.
import { intensityOf } from "./screens/reading.js";
import { BANDS_ERROR, powerByBands } from "./sources/bands.js";

// As a part of a reading.
const LOST_UNNOTICED = 0.005;
const MOST_SCREENS = 6;

/**
 * Corrects the spread light among the `patches` on a screen, which is one of so many `screens`, and
 * returns whether it had to.
 */
export function* checkSpread(survey, screen, patches, screens) {
  const { layout, firstSpread, power } = survey;
  const spread = patches.filter(({ isSpread }) => isSpread);
  const [reading, byTubes] = [patches, spread].map(intensityOf);
  if (byTubes === 0 || screens > MOST_SCREENS || firstSpread.lost <= LOST_UNNOTICED * reading)
    return false;
  const wanted = { elementId: screen.id, known: reading - byTubes, scale: 0 };
  const bands = yield* layout.budget.within(
    1 / screens,
    powerByBands(layout, firstSpread.origins, wanted),
  );
  if (bands === null || bands.isCut) return false;
  if (Math.abs(bands.power - byTubes) <= BANDS_ERROR * reading) return false;
  for (const patch of spread) patch.weight *= bands.power / byTubes;
  power.truncated = Math.max(0, power.truncated - Math.max(0, bands.power - byTubes));
  return true;
}
