import { sumOf } from "../../basics/index.js";

/** Where all the light went, as parts of what was emitted that add up to 1; null without light. */
export function lightBudget({ power, hits }) {
  if (power.emitted === 0) return null;
  const detected = sumOf(hits, ({ intensity }) => intensity);
  const part = (amount) => Math.max(0, amount) / power.emitted;
  return {
    detected: part(detected),
    absorbed: part(power.absorbed - detected),
    escaped: part(power.escaped),
    untraced: part(power.dropped + power.truncated),
  };
}
