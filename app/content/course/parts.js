// What lessons are written with, beside the builders of examples.
import { headingDeg, roundTo } from "../../../modules/basics/index.js";
import { findPreset } from "../../../modules/studio/index.js";

export * from "../examples/parts.js";

export const ALL_SYLLABI = ["gcse", "cbse10", "cbse12", "ap", "aLevel", "ib"];

/** One of Studio's presets, such as "converging-lens", with its place and props side by side. */
export function preset(
  presetId,
  id,
  { x = 0, y = 0, angleDeg = 0, enabled = true, ...props } = {},
) {
  const { element } = findPreset(presetId);
  return { ...element, id, x, y, angleDeg, enabled, props: { ...element.props, ...props } };
}

/** An eye with its pupil at one point, which looks toward another. */
export const eyeLookingAt = (id, [x, y], toward, props) =>
  preset("eye", id, { x, y, angleDeg: headingDeg(toward, [x, y]), ...props });

/** The formula of one of an element's numbers in the inspector. */
export const parameter = (elementId, id) => ["parameter", elementId, id];

/** The speed of light as a question gives it, so that its working adds up to the last digit. */
export const GIVEN_C = ["× 10⁸ m/s", 3];

/** A practice problem's number: a multiple of `step` from `least` to `most`. */
export const amountBetween = (random, least, most, step) =>
  roundTo(random.between(least, most), step);
