// What the figures and experiments of a note are written with.
import { keyedBy, roundToDigits } from "../../../modules/basics/index.js";
import { amount, formatFigure, shownUnit } from "../../../modules/text/index.js";

/**
 * The value of a placeholder. An Amount is written out, and the tests compare it with the engine.
 * The other kinds are read from the scheme.
 * @typedef {Amount | {setting: string[], isSize?: true} | {apart: string[]} | {indexOf: string}} Figure
 */

export const mm = (value) => amount(value, "mm");
export const fineMm = (value) => amount(value, "fineMm");
export const nm = (value) => amount(value, "nm");
export const deg = (value) => amount(value, "deg");
export const dioptres = (value) => amount(value, "D");
export const percent = (value) => amount(value / 100, "share");
export const plain = (value) => amount(value);

/** An Amount in a sentence. An angle that was rounded in degrees is good for only three digits in radians. */
export function sayFigure({ amount: value, unit }, units) {
  const { symbol, size } = shownUnit(unit, units);
  const honest = symbol === "rad" ? roundToDigits(value / size, 3) * size : value;
  return formatFigure(honest, unit, units);
}

export const setting = (id, field) => ({ setting: [id, field] });
export const sizeOf = (id, field) => ({ setting: [id, field], isSize: true });
export const apart = (...ids) => ({ apart: ids });
export const indexOf = (id) => ({ indexOf: id });

/** An experiment's `changes`, where several elements get the same. */
export const forEach = (ids, fields) => keyedBy(ids, () => fields);
