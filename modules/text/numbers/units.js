import { RADIANS_PER_DEGREE } from "../../basics/index.js";
import { t } from "../translator.js";

/**
 * How a reader wants numbers. Any part may be left out, and a drawing's frame is one of these.
 * @typedef {object} Units
 * @property {"deg" | "rad"} [angleUnit]
 * @property {"mm" | "cm"} [lengthUnit]
 * @property {string} [locale] For the decimal mark. Without it, that of the user's language
 */

export const RADIAN = 1 / RADIANS_PER_DEGREE;

const LENGTHS = { mm: 1, cm: 10, m: 1000, um: 0.001, nm: 1e-6, in: 25.4 };
const PER_LENGTH = { "/mm": 1, "/cm": 0.1, "/m": 0.001 };
const ANGLES = { "°": 1, deg: 1, rad: RADIAN, mrad: RADIAN / 1000 };

// The units that values are kept in. `sizes` has the units that may be typed, in lower case, and
// `shown` picks one of them. A symbol that differs by language is a `message`. A unit with no row is
// shown and typed as it is named.
const KEPT_UNITS = {
  mm: { sizes: LENGTHS, shown: ({ lengthUnit = "mm" }) => lengthUnit },
  // Books give a slit's width in millimetres even where its screen is in centimetres.
  fineMm: { sizes: LENGTHS, shown: () => "mm" },
  nm: { sizes: { nm: 1, um: 1000, mm: 1e6, cm: 1e7, m: 1e9 } },
  deg: { sizes: ANGLES, shown: ({ angleUnit }) => (angleUnit === "rad" ? "rad" : "°") },
  "/mm": {
    sizes: PER_LENGTH,
    shown: ({ lengthUnit = "mm" }) => `/${lengthUnit}`,
  },
  D: { sizes: { d: 1, dpt: 1, "/m": 1 }, message: "common:units.dioptres" },
  "lines/mm": {
    sizes: { ...PER_LENGTH, "lines/mm": 1, "lines/cm": 0.1, "lines/m": 0.001 },
    message: "common:units.linesPerMm",
  },
  "µm²": { sizes: { "um²": 1, um2: 1 } },
  share: { sizes: { "%": 0.01 }, shown: () => "%" },
};

export const typedSizesOf = (unit) => KEPT_UNITS[unit]?.sizes ?? { [unit.toLowerCase()]: 1 };

/** Whether values of this unit are millimetres. */
export const isLength = (unit) => KEPT_UNITS[unit]?.sizes === LENGTHS;

/** The unit that a kept `unit` is shown in: its `symbol`, and its `size` in the kept one. */
export function shownUnit(unit, units = {}) {
  const message = KEPT_UNITS[unit]?.message;
  if (message) return { symbol: t(message, { lng: units.locale }), size: 1 };
  const symbol = KEPT_UNITS[unit]?.shown?.(units) ?? unit;
  return { symbol, size: KEPT_UNITS[unit]?.sizes[symbol] ?? 1 };
}

const OFFERED_SYMBOLS = { mm: ["mm", "cm", "m"], fineMm: ["mm", "cm", "m"], deg: ["°", "rad"] };

/** The units that an answer may be given in at a tap, as shownUnit gives them. */
export const unitsOffered = (unit) =>
  (OFFERED_SYMBOLS[unit] ?? []).map((symbol) => ({ symbol, size: KEPT_UNITS[unit].sizes[symbol] }));
