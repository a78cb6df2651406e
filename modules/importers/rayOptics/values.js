// The values of a scene's objects. Its y runs down the page, and one of its units is a millimetre.
import { distance, headingDeg, midpoint, remainder } from "../../basics/index.js";
import { ELEMENT_LIMITS } from "../../kinds/index.js";
import { refusal } from "../problems.js";

/** Thrown for one object, which the user may then choose to leave out. */
export const unusable = (id, values) => refusal(`scene.reasons.${id}`, values);

export function numberAt(object, name, fallback) {
  const given = object?.[name] ?? fallback;
  const value = typeof given === "string" && given.trim() !== "" ? Number(given) : given;
  if (!Number.isFinite(value)) throw unusable("badValue", { name });
  return value;
}

export function boardPoint(point) {
  const [x, y] = [numberAt(point, "x"), 0 - numberAt(point, "y")];
  if (Math.max(Math.abs(x), Math.abs(y)) > ELEMENT_LIMITS.distanceMm) throw unusable("offBoard");
  return [x, y];
}

export function pointsAt(object, ...names) {
  const missing = names.find((name) => !object?.[name]);
  if (missing) throw unusable("badValue", { name: missing });
  return names.map((name) => boardPoint(object[name]));
}

const LONGEST_LIST = 4000;

export function listAt(object, name) {
  const list = object[name];
  if (!Array.isArray(list)) throw unusable("badValue", { name });
  if (list.length > LONGEST_LIST) throw unusable("tooDetailed");
  return list;
}

/** A frame at the middle of a line, with its u along it. */
export function frameAlong(from, to) {
  const [x, y] = midpoint(from, to);
  return { x, y, angleDeg: headingDeg(from, to), lengthMm: distance(from, to) };
}

/** The frame of a sheet that lies along a line. It faces right, as the palette's do. */
export function frameAcross(from, to) {
  const frame = frameAlong(from, to);
  return { ...frame, angleDeg: remainder(frame.angleDeg + 90, 180) };
}
