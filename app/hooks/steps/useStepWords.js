import { useMemo } from "react";

import { labelOf, unitOf } from "../../../modules/quantities/index.js";
import { revealedSetup, sayText, withValues } from "../../../modules/steps/index.js";
import { formatFigure, say } from "../../../modules/text/index.js";
import { useQuantities } from "../compute/useQuantities.js";
import { useSetting } from "../useSetting.js";
import { useUnits } from "../useUnits.js";

/**
 * Says a step's texts, with figures in the reader's units and sign convention. `before(text)` takes
 * them from the scheme as it starts, and `after(text)` from the scheme that an `answer` leaves.
 * `nameOf` and `unitOf` are for whatever has a formula as its `value`.
 */
export function useStepWords(step, answer) {
  const units = useUnits();
  const [signConvention] = useSetting("signConvention");
  const values = answer?.values;
  const formulas = useMemo(() => Object.values(step.figures), [step]);
  const layouts = useMemo(() => {
    const { scheme } = revealedSetup(step);
    return [step.scheme, values ? withValues({ ...step, scheme }, values) : scheme].map(
      ({ elements }) => elements,
    );
  }, [step, values]);
  const rows = useQuantities(formulas, layouts, step.scheme.elements);

  return useMemo(() => {
    const elements = layouts.flat();
    const [before, after] = rows.map((row) => {
      const figureAt = (i) =>
        row[i] === undefined ? "…" : formatFigure(row[i], unitOf(formulas[i], elements), units);
      const figures = Object.fromEntries(
        Object.keys(step.figures).map((name, i) => [name, figureAt(i)]),
      );
      return (text) => sayText(text, figures, signConvention);
    });
    return {
      before,
      after,
      nameOf: ({ label, value }) => (label ? before(label) : say(labelOf(value, elements))),
      unitOf: ({ value }) => unitOf(value, elements),
    };
  }, [step, formulas, layouts, rows, units, signConvention]);
}
