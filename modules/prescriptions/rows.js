// A Train as the rows of a table: what each lets one change, and whether a change can be built.
import { JOINT_MM } from "../engine/index.js";
import {
  depthAt,
  elementLabel,
  followsPath,
  isBlock,
  isGlassLens,
  isIdealOptic,
  isLens,
  isMirror,
} from "../kinds/index.js";
import { phrase } from "../text/index.js";
import { curveOf, placeSurfaces, SURFACE } from "./surfaces.js";
import { withSurfaces } from "./train.js";

/**
 * A PlacedSurface whose `thicknessMm` runs to the next one, past any breaks, and:
 * @typedef {object} Row
 * @property {number} number  From 1
 * @property {number} at  Its index among the Train's surfaces. `gapAt` is that of its thickness
 * @property {number} onward  1 or −1: the sign of its thickness
 * @property {object[]} parts  Its element, or both of a joint
 * @property {object} [lens]  The one whose glass follows it
 * @property {number} firstMet  The number of the row that settles its place. That is an earlier one
 *   for the far side of a block, and for a face that the light comes back to
 * @property {boolean} isInLine  Whether the next row shares its axis. There is none if it `isLast`
 * @property {Object<string, boolean>} editable  By the name of each value
 */

const TOUCHING_MM = 1e-6;

const areOfOneFace = (a, b) =>
  a.owners.some((own) =>
    b.owners.some((it) => it.elementId === own.elementId && it.face === own.face),
  );

const canBend = (part) => isGlassLens(part) || (isMirror(part) && !followsPath(part));

/** @returns {Row[]} */
export function rowsOf(train, elements) {
  const surfaces = train.surfaces.map((surface, at) => ({ ...surface, at }));
  const placed = placeSurfaces({ ...train, surfaces });
  const firsts = placed.map((surface) => placed.findIndex((it) => areOfOneFace(it, surface)));
  return placed.map((surface, i) => {
    const next = placed[i + 1];
    const parts = surface.owners.map(({ elementId }) =>
      elements.find(({ id }) => id === elementId),
    );
    const gap = surfaces.slice(surface.at, next?.at).find((it) => it.thicknessMm) ?? surface;
    const lens = parts.find(
      (part) => isGlassLens(part) && next?.owners.some(({ elementId }) => elementId === part.id),
    );
    const isFirst = firsts[i] === i;
    const bends = isFirst && parts.every(canBend);
    return {
      ...surface,
      number: i + 1,
      thicknessMm: gap.thicknessMm,
      gapAt: gap.at,
      onward: surface.role === SURFACE.MIRROR ? -surface.way : surface.way,
      parts,
      lens,
      firstMet: firsts[i] + 1,
      isLast: !next,
      isInLine: next?.at === surface.at + 1,
      editable: {
        radiusMm: bends,
        conic: bends && !parts.some(isIdealOptic),
        focalMm: isFirst && surface.role === SURFACE.IDEAL,
        thicknessMm: firsts[i + 1] === i + 1,
        substance: isFirst && lens !== undefined,
        widthMm: isFirst && !parts.some((part) => isBlock(part) || followsPath(part)),
      },
    };
  });
}

const outerWidthOf = ({ parts }) =>
  Math.max(...parts.map((part) => (isLens(part) ? 0 : (part.props.lengthMm ?? 0))));

/**
 * The room after a row, at several heights from the axis to the rim, once the Train has these
 * `surfaces`. It is negative where two cross.
 */
export function roomAfter(rows, { number }, surfaces) {
  const [row, next] = [rows[number - 1], rows[number]];
  const { thicknessMm } = surfaces[row.gapAt];
  if (!row.isInLine) return [row.onward * thicknessMm];
  const widthOf = (it) => surfaces[it.at].widthMm;
  // A lens is as wide as its wider face, and the other face has a flat rim.
  const wholeWidthOf = (it) => {
    const [before, after] = [rows[it.number - 2], rows[it.number]];
    return Math.max(
      outerWidthOf(it),
      ...[it, it.lens && after, before?.lens && before].filter(Boolean).map(widthOf),
    );
  };
  const clear = Math.min(widthOf(row), widthOf(next)) / 2;
  const rim = Math.min(wholeWidthOf(row), wholeWidthOf(next)) / 2;
  const [front, back] = [row, next].map((it) => {
    const curve = curveOf(surfaces[it.at]);
    return (height) => depthAt(curve, Math.min(height, widthOf(it) / 2));
  });
  return [0, clear / 2, 0.8 * clear, clear, rim].map(
    (height) => row.onward * (thicknessMm + back(height) - front(height)),
  );
}

/** Whether two lenses cut into each other within the part of them that carries most of the light. */
export const haveOverlap = (rows, surfaces) =>
  rows
    .slice(0, -1)
    .filter((row) => [row, rows[row.number]].every(({ parts }) => parts.every(isGlassLens)))
    .some((row) => Math.min(...roomAfter(rows, row, surfaces).slice(0, -2)) < -JOINT_MM);

function partsChangedBy(rows, row, name) {
  if (name === "thicknessMm") return rows.slice(row.number).flatMap(({ parts }) => parts);
  return name === "substance" ? [row.lens] : row.parts;
}

/** Sets one editable value of the row with that `number`: `{elements}`, or `{problem}` as a phrase. */
export function withRowValue(elements, train, { number, name, value }) {
  const rows = rowsOf(train, elements);
  const row = rows[number - 1];
  const locked = partsChangedBy(rows, row, name).find((part) => part.locked);
  if (locked) {
    return {
      problem: phrase("prescriptions:edits.locked", { name: elementLabel(locked, elements) }),
    };
  }
  const at = name === "thicknessMm" ? row.gapAt : row.at;
  const surfaces = train.surfaces.map((it, i) => (i === at ? { ...it, [name]: value } : it));
  const leastRoom = (it, list) => Math.min(...roomAfter(rows, it, list));
  const crossed = rows
    .slice(0, -1)
    .find(
      (it) => leastRoom(it, surfaces) < Math.min(0, leastRoom(it, train.surfaces)) - TOUCHING_MM,
    );
  const edited = withSurfaces(elements, train, surfaces);
  if (edited.problem || !crossed) return edited;
  const pair = { first: crossed.number, second: crossed.number + 1 };
  return { problem: phrase("prescriptions:edits.crossed", pair) };
}
