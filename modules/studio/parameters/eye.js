import { fallbackOf, field, KINDS } from "../../kinds/index.js";
import { NAMED_SIGHTS } from "../named.js";
import { derived, oneOf, stored } from "./builders.js";

const { mode, lengthMm, nearPointMm } = KINDS.detector.fields;
const isEye = nearPointMm.usedWhen;

/** A meter's length would make no pupil, so each mode starts at its own. */
export const detectorMode = derived(
  mode,
  (props) => props.mode,
  (chosen) => ({ mode: chosen, lengthMm: fallbackOf(lengthMm, { mode: chosen }) }),
);

export const detectorLengths = [
  stored("lengthMm", { ...lengthMm, usedWhen: (props) => !isEye(props) }),
  stored("lengthMm", { ...lengthMm, ...field.named("pupil"), span: [1, 12], usedWhen: isEye }),
];

export const sight = oneOf("sight", NAMED_SIGHTS);
