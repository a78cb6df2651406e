import { crystal } from "./crystal.js";
import { detector } from "./detector.js";
import { filter } from "./filter.js";
import { lens } from "./lens.js";
import { medium } from "./medium.js";
import { mirror } from "./mirror.js";
import { prism } from "./prism.js";
import { screen } from "./screen.js";
import { slit } from "./slit.js";
import { source } from "./source.js";

/** In the palette's order. */
export const KINDS = {
  source,
  mirror,
  lens,
  prism,
  filter,
  slit,
  crystal,
  medium,
  screen,
  detector,
};

export const KIND_NAMES = Object.keys(KINDS);

/** @returns {import("../defineKind.js").Mode} */
export function modeOf({ kind, props }) {
  const { modes, pickMode } = KINDS[kind];
  const mode = modes[pickMode(props)];
  if (!mode) throw new Error(`There is no mode ${kind}.${pickMode(props)}`);
  return mode;
}

/** What a registry holds for an element: under `"kind.mode"`, or else under `"kind"`. */
export const entryFor = (registry, element) =>
  registry[`${element.kind}.${modeOf(element).id}`] ?? registry[element.kind];
