import { nearest, sumOf } from "../../basics/index.js";
import { cellWidthOf, medianCell, middleOfCell } from "./cells.js";
import { pathSlopeAt, patternIn, rangeOn } from "./patterns.js";

const MIDDLE_OF_SPECTRUM_NM = 550;
const SURVEY_CELLS = 97;
const CHECK = { fringes: 5, cells: 161, within: 0.1 };
const LEAST_CONTRAST = 0.03;

/** The layer for which figures are given: of the brightest source, the colour nearest to green. */
export function mainLayer({ layers }) {
  const brightest = nearest(layers, ({ powers }) => -sumOf(powers), Infinity);
  const own = layers.filter(({ sourceId }) => sourceId === brightest.sourceId);
  return nearest(
    own,
    ({ wavelengthNm }) => Math.abs(wavelengthNm - MIDDLE_OF_SPECTRUM_NM),
    Infinity,
  );
}

/** The cells at which the light falls, and then rises again, by enough to be seen. */
function darkFringes(powers) {
  const isBrighter = (a, b) => a - b > LEAST_CONTRAST * (a + b);
  const dark = [];
  let [peak, lowest] = [powers[0], -1];
  powers.forEach((power, cell) => {
    if (lowest < 0) {
      peak = Math.max(peak, power);
      if (isBrighter(peak, power)) lowest = cell;
    } else if (power < powers[lowest]) {
      lowest = cell;
    } else if (isBrighter(power, powers[lowest])) {
      dark.push(lowest);
      [peak, lowest] = [power, -1];
    }
  });
  return dark;
}

/**
 * The fringes at the middle of the light in a range, as `{spacingMm, middleMm, wavelengthNm}`, or
 * null. From one to the next the path difference grows by a wavelength; but incoherent or crossed
 * light has a path difference too, so the pattern must also be dark at that spacing.
 */
export function* findFringes(light, screen, range) {
  const survey = yield* patternIn(light, screen.id, range, SURVEY_CELLS);
  const { sourceId, wavelengthNm } = mainLayer(survey) ?? {};
  const spacingAt = (pattern, cell) => (1e-6 * wavelengthNm) / pathSlopeAt(pattern, cell);
  const middleMm = middleOfCell(survey, medianCell(survey));
  const expectedMm = spacingAt(survey, medianCell(survey));
  if (!(expectedMm < screen.props.lengthMm)) return null;

  const near = rangeOn(screen, middleMm, CHECK.fringes * expectedMm);
  const closeUp = yield* patternIn(light, screen.id, near, CHECK.cells);
  const spacingMm = spacingAt(closeUp, Math.floor((middleMm - near[0]) / cellWidthOf(closeUp)));
  const layer = closeUp.layers.find(
    (it) => it.sourceId === sourceId && it.wavelengthNm === wavelengthNm,
  );
  const dark = darkFringes(layer.powers).map((cell) => middleOfCell(closeUp, cell));
  const isSeen = dark.some((a) =>
    dark.some((b) => Math.abs((b - a) / spacingMm - 1) < CHECK.within),
  );
  return isSeen ? { spacingMm, middleMm, wavelengthNm } : null;
}
