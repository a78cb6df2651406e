// The light on a screen in its own colours, for the board, Profile and 3D alike.
import { groupBy } from "../basics/index.js";
import { resampled } from "../instruments/index.js";
import { hueOfSum, lightColor, linearRgb } from "./colour.js";
import { PALETTES } from "./palette.js";

/** The eye sees faint light as brighter than it is. */
const GAMMA = 0.55;
// Cells of nearly one colour are one shape, and each laps its neighbours so that no hairline shows.
const HUE_STEP = 17;
const LAP = 0.3;

/**
 * A Pattern from its `fromMm` to its `toMm`, in at most `mostCells` equal cells, with no false
 * fringes. Each is `{hue, level}`: [r, g, b] from 0 to 255, and how bright it looks, from 0 to 1.
 * A part of the light is as bright as it looks within the `whole` Pattern.
 */
export function patternColours({ powers, layers }, mostCells = Infinity, whole = null) {
  const count = Math.max(1, Math.floor(mostCells));
  const fitted = (values) => (count < values.length ? resampled(values, count) : values);
  const channels = [0, 1, 2].map(() => new Float64Array(powers.length));
  for (const layer of layers) {
    linearRgb(layer.wavelengthNm).forEach((value, channel) => {
      for (let i = 0; i < powers.length; i++) channels[channel][i] += value * layer.powers[i];
    });
  }
  const [totals, r, g, b] = [powers, ...channels].map(fitted);
  const peak = Math.max(...(whole ? fitted(whole.powers) : totals)) || 1;
  return Array.from(totals, (total, i) => ({
    hue: hueOfSum(r[i], g[i], b[i]),
    level: (total / peak) ** GAMMA,
  }));
}

function fillOf({ hue, level }, shades) {
  const shade = Math.round(shades * level) / shades;
  return lightColor(
    hue.map((value) => shade * HUE_STEP * Math.round(value / HUE_STEP)),
    PALETTES.dark,
  );
}

/** Those colours in so many `shades`, each as a unit square in a row. Place them with a `matrix`. */
export function bandShapes(colours, shades) {
  const runs = [];
  colours.forEach((colour, cell) => {
    const fill = fillOf(colour, shades);
    if (runs.at(-1)?.fill === fill) runs.at(-1).to++;
    else runs.push({ fill, from: cell, to: cell + 1 });
  });
  const outlineOf = ({ from, to }) =>
    `M${Math.max(0, from - LAP)} 0V1H${Math.min(colours.length, to + LAP)}V0Z`;
  return Array.from(
    groupBy(runs, ({ fill }) => fill),
    ([fill, alike]) => ({
      type: "path",
      d: alike.map(outlineOf).join(""),
      fill,
    }),
  ).sort((a, b) => (a.fill < b.fill ? -1 : 1));
}
