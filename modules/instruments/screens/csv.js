import { roundToDigits } from "../../basics/index.js";
import { elementLabel } from "../../kinds/index.js";
import { amount, phrase, toCsv } from "../../text/index.js";
import { cellWidthOf, middleOfCell } from "./cells.js";

const DIGITS = 6;

/** A row for each cell: its place, all its light per length, and that of each source and wavelength. */
export function patternToCsv(pattern, elements, units) {
  const layers = pattern.layers.length > 1 ? pattern.layers : [];
  const labelOf = ({ sourceId, wavelengthNm }) =>
    phrase("measure:profile.layer", {
      name: elementLabel(
        elements.find(({ id }) => id === sourceId),
        elements,
      ),
      wavelength: amount(wavelengthNm, "nm"),
    });
  const columns = [
    { label: phrase("measure:figures.position"), unit: "mm" },
    ...[phrase("measure:figures.intensity"), ...layers.map(labelOf)].map((label) => ({
      label,
      unit: "/mm",
    })),
  ];
  const rows = Array.from(pattern.powers, (_, cell) => [
    middleOfCell(pattern, cell),
    ...[pattern, ...layers].map(({ powers }) =>
      roundToDigits(powers[cell] / cellWidthOf(pattern), DIGITS),
    ),
  ]);
  return toCsv(columns, rows, units);
}
