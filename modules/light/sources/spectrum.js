// Many even wavelengths stand for a continuous band, in which each has the stretch around it.
import { groupBy } from "../../basics/index.js";
import { isInBand } from "../../engine/index.js";

const { floor, max, min } = Math;

const CLEAR_OF_EDGE_NM = 1e-6;

/** The bands that a layout's filters pass and its mirrors reflect. */
const selectedBandsOf = ({ surfaces }) =>
  surfaces.map(({ props }) => props.passBandNm ?? props.reflectBandNm).filter(Boolean);

/** Whether a filter or a mirror selects only some of a band. */
export const isDivided = (layout, [from, to]) =>
  selectedBandsOf(layout).some((ends) => ends.some((nm) => nm > from && nm < to));

/** Some wavelengths, in the sets that a layout's filters and mirrors treat alike. */
export function setsOf(layout, wavelengthsNm) {
  const bands = selectedBandsOf(layout);
  const sidesOf = (nm) => bands.map((band) => isInBand(band, nm) || Math.sign(nm - band[0])).join();
  return [
    ...groupBy(
      [...wavelengthsNm].sort((a, b) => a - b),
      sidesOf,
    ).values(),
  ];
}

/**
 * The wavelength at a part, 0 to 1, of a band's power. Each line is spread toward its neighbours, but
 * never across the edge of a filter, so that a filter passes just what it does of the lines.
 */
export function wavelengthIn(layout, band, wavelengthsNm, part) {
  const lines = [...wavelengthsNm].sort((a, b) => a - b);
  const k = floor(part * lines.length);
  const line = lines[k];
  let from = k > 0 ? (lines[k - 1] + line) / 2 : band[0];
  let to = k + 1 < lines.length ? (line + lines[k + 1]) / 2 : band[1];
  for (const [low, high] of selectedBandsOf(layout)) {
    if (line < low) to = min(to, low - CLEAR_OF_EDGE_NM);
    else if (line > high) from = max(from, high + CLEAR_OF_EDGE_NM);
    else [from, to] = [max(from, low), min(to, high)];
  }
  return from + (part * lines.length - k) * (to - from);
}
