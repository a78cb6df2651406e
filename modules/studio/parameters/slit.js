import { clamp, roundToDigits } from "../../basics/index.js";
import { FEWEST_GRATING_OPENINGS, field, KINDS } from "../../kinds/index.js";
import { derived } from "./builders.js";

const { count: COUNT, widthMm: WIDTH } = KINDS.slit.fields;

// The separation is not shown for one slit, so it must not stand in the way of a second.
export const slitCount = derived(
  COUNT,
  (props) => props.count,
  (count, { count: before, widthMm, pitchMm }) => ({
    count,
    pitchMm: before < 2 && pitchMm <= widthMm ? 2 * widthMm : pitchMm,
  }),
);

/** Rules the same strip anew. As much of it stays open, so that the orders keep their brightness. */
function ruled(lines, { count, widthMm, pitchMm }) {
  const finer = lines * pitchMm;
  return {
    pitchMm: 1 / lines,
    widthMm: clamp(widthMm / finer, WIDTH.min, 1 / lines),
    count: clamp(Math.round(count * finer), FEWEST_GRATING_OPENINGS, COUNT.max),
  };
}

export const linesPerMm = derived(
  field.number("linesPerMm", 500, {
    unit: "lines/mm",
    min: 1,
    max: 10_000,
    span: [50, 1800],
    step: 10,
    usedWhen: ({ count }) => count >= FEWEST_GRATING_OPENINGS,
  }),
  ({ pitchMm }) => roundToDigits(1 / pitchMm, 12),
  ruled,
);
