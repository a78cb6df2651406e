// Where rays meet surfaces, with the normals and angles that a textbook would draw there.
import { groupBy, headingDeg, memoized, middleItem, turnDeg } from "../basics/index.js";
import { BEGAN, describeFace, ENDED, endOf } from "../engine/index.js";
import { isIdealOptic, isMirror } from "../kinds/index.js";
import { branchesOf, headingOf, pathFrom } from "./paths.js";

/**
 * @typedef {object} Incidence
 * @property {number} segment  the one that arrives
 * @property {number[]} point
 * @property {object} element
 * @property {object} face  as the engine's describeFace gives it
 * @property {number} normalDeg  the heading of the normal, toward the light
 * @property {{fromDeg: number, turnDeg: number}[]} angles  from the normal to the ray that arrives,
 *   and to the refracted ray, or the reflected one where none is refracted
 */

const MOST = { sources: 4, surfaces: 12 };

/** Whether the light goes on, but is not yet shown to. */
const isHeldBack = (rays, next) => rays.isPartial && next === undefined;

function incidenceAt(rays, i, next) {
  const element = rays.elements[rays.element[i]];
  const face = describeFace(rays, i);
  const backDeg = headingOf(rays, i) + 180;
  // An ideal mirror is drawn flat, but reflects as if its surface were turned to this normal.
  const normalDeg = isIdealOptic(element)
    ? backDeg + turnDeg(backDeg, headingOf(rays, next)) / 2
    : headingDeg([0, 0], face.normal);
  const turn = turnDeg(normalDeg, backDeg);
  const onward =
    face.refractionDeg === null
      ? { fromDeg: normalDeg, turnDeg: -turn }
      : { fromDeg: normalDeg + 180, turnDeg: Math.sign(turn) * face.refractionDeg };
  return {
    segment: i,
    point: endOf(rays, i),
    element,
    face: { ...face, incidenceDeg: isIdealOptic(element) ? Math.abs(turn) : face.incidenceDeg },
    normalDeg,
    angles: [{ fromDeg: normalDeg, turnDeg: turn }, ...(isHeldBack(rays, next) ? [] : [onward])],
  };
}

function incidencesFrom(rays, first) {
  const path = pathFrom(rays, first);
  function isReflected(i, next) {
    const element = rays.elements[rays.element[i]];
    const goesOn = isHeldBack(rays, next)
      ? rays.ended[i] === ENDED.SHEET && !isIdealOptic(element)
      : rays.began[next] === BEGAN.REFLECTED;
    return goesOn && isMirror(element);
  }
  return path
    .map((i, k) => [i, path[k + 1]])
    .filter(([i, next]) => rays.ended[i] === ENDED.FACE || isReflected(i, next))
    .slice(0, MOST.surfaces)
    .map(([i, next]) => incidenceAt(rays, i, next));
}

/**
 * A list of Incidences for each of a few rays, along its brightest way. Of each source these are
 * the middle and the two outer rays that meet anything, in its middle colour.
 * @type {(rays: object) => Incidence[][]}
 */
export const findIncidences = memoized((rays) => {
  const landing = branchesOf(rays, -1).filter((i) => rays.ended[i] !== ENDED.ESCAPED);
  return Array.from(groupBy(landing, (i) => rays.source[i]).values())
    .slice(0, MOST.sources)
    .flatMap((launched) => {
      const nm = middleItem([...new Set(launched.map((i) => rays.wavelengthNm[i]))]);
      const all = launched.filter((i) => rays.wavelengthNm[i] === nm);
      return [...new Set([middleItem(all), all[0], all.at(-1)])];
    })
    .map((first) => incidencesFrom(rays, first));
});
