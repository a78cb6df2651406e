// Measurements of the cells that `bench.pattern` gives.

const NOISE = 1e-9;

const cellMmOf = ([first, second]) => second.atMm - first.atMm;

export const peakOf = (cells) => Math.max(...cells.map(({ power }) => power));

export const powerAt = (cells, mm) => cells.find(({ atMm }) => atMm >= mm).power;

/** How much of a screen has less than a `part` of its brightest light. */
export const widthBelow = (cells, part) =>
  cells.filter(({ power }) => power < part * peakOf(cells)).length * cellMmOf(cells);

/** The places of the dark bands. */
export function minimaOf(cells) {
  const dim = 0.3 * peakOf(cells);
  const isMinimum = ({ power }, i) =>
    power < dim && power < (1 - NOISE) * cells[i - 1]?.power && power <= cells[i + 1]?.power;
  return cells.filter(isMinimum).map(({ atMm }) => atMm);
}
