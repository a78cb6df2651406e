import { memoized, sameData } from "../basics/index.js";
import { needsLight, readQuantities } from "../quantities/index.js";
import { SIGN_CONVENTIONS } from "../text/index.js";
import { revealedSetup } from "./setup.js";

/** Whether a number that a step asks for has another sign in another convention. */
export const dependsOnConvention = memoized((step) => {
  const asked = step.kind === "number" ? [step] : (step.columns ?? []).filter((it) => it.isAsked);
  const formulas = asked.map(({ value }) => value).filter((formula) => !needsLight(formula));
  const [one, other] = SIGN_CONVENTIONS.map((signConvention) =>
    readQuantities(formulas, revealedSetup(step).scheme.elements, {
      before: step.scheme.elements,
      signConvention,
    }),
  );
  return !sameData(one, other);
});
