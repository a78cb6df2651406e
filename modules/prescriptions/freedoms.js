// What an optimiser may change in a lens without moving a locked part or changing what a part is.
import { isFlat, SURFACE } from "./surfaces.js";

/** @typedef {{kind: "curvatures" | "gaps" | "thicknesses" | "conics" | "focus", row: import("./rows.js").Row}} Freedom */

/** The kinds of Freedom, each with whether it is taken unless one says otherwise. */
export const USUALLY_VARIED = Object.freeze({
  curvatures: true,
  gaps: true,
  focus: true,
  thicknesses: false,
  conics: false,
});

export const USUALLY_HELD = Object.freeze({ focalLength: true, length: true, distortion: true });

export const isFocusing = (row) => !isFlat(row) || row.role === SURFACE.IDEAL;

const isLocked = ({ parts }) => parts.some(({ locked }) => locked);

/** The widest gap behind the last lens and the last fold. A cover glass moves with its sensor. */
export function focusingRowOf(rows) {
  const gaps = rows.slice(0, -1);
  const lastFold = gaps.slice(0, -1).findLastIndex(({ isInLine }) => !isInLine);
  return gaps
    .slice(Math.max(gaps.findLastIndex(isFocusing), lastFold + 1))
    .filter(({ editable, lens }) => editable.thicknessMm && !lens)
    .sort((a, b) => Math.abs(b.thicknessMm) - Math.abs(a.thicknessMm))[0];
}

/** @returns {Freedom[]} of rows that end on a screen, which stays where it is unless it `mayMove` */
export function freedomsOf(rows, mayMove) {
  const optics = rows.slice(0, -1);
  const focusing = focusingRowOf(rows);
  const isPinned = (row, later) =>
    later.slice(row.number).some((it) => isLocked(it) || it.firstMet <= row.number);
  const isScreenFree = focusing !== undefined && !isPinned(focusing, rows);
  // A screen that stays needs the last gap to make up for the others, which it cannot do round a fold.
  const canShift = (row) =>
    row.number < focusing?.number &&
    !isPinned(row, optics) &&
    ((isScreenFree && mayMove) || optics.slice(row.number - 1).every(({ isInLine }) => isInLine));
  // Windows and fold mirrors stay flat.
  const isOfCurvedPart = ({ parts }) =>
    parts.every((part) => rows.some((it) => it.parts.includes(part) && !isFlat(it)));
  const canBend = (row) =>
    row.editable.conic &&
    !isLocked(row) &&
    isOfCurvedPart(row) &&
    rows.every((it) => it === row || it.firstMet !== row.number);

  const rules = {
    curvatures: canBend,
    gaps: (row) => canShift(row) && !row.lens,
    focus: (row) => isScreenFree && row === focusing,
    thicknesses: (row) => canShift(row) && row.lens && isOfCurvedPart({ parts: [row.lens] }),
    conics: (row) => canBend(row) && row.radiusMm !== null,
  };
  return Object.entries(rules).flatMap(([kind, isFree]) =>
    optics.filter(isFree).map((row) => ({ kind, row })),
  );
}
