// What the figures and experiments of a note are written with.
import { amount } from "../../../modules/text/index.js";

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

export const setting = (id, field) => ({ setting: [id, field] });
export const sizeOf = (id, field) => ({ setting: [id, field], isSize: true });
export const apart = (...ids) => ({ apart: ids });
export const indexOf = (id) => ({ indexOf: id });

/** An experiment's `changes`, where several elements get the same. */
export const forEach = (ids, fields) => Object.fromEntries(ids.map((id) => [id, fields]));
