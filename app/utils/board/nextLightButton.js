import { OVERLAY_FIELDS } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";

/** The props of one button for Rays, Glow and Waves in turn, where three would take too much room. */
export function nextLightButton(light, onChange) {
  const { label, choices } = OVERLAY_FIELDS.light;
  const ids = Object.keys(choices);
  const value = say(choices[light]);
  return {
    label: value,
    "aria-label": t("common:labelled", { label: say(label), value }),
    onPress: () => onChange(ids[(ids.indexOf(light) + 1) % ids.length]),
  };
}
