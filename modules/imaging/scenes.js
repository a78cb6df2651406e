// What stands where the light comes from. An Object is a scene of its own. Other sources that share
// a route are points of one scene: at infinity if they are parallel beams, and else on a plane.
import { axisOf, groupBy, RADIANS_PER_DEGREE } from "../basics/index.js";
import { hasOpticalAxis, isExtendedSource, isNearlyParallel, isObject } from "../kinds/index.js";
import { alongDirection, fromPoint } from "./rays/starts.js";
import { createSurface } from "./rays/surface.js";
import { courseOf, withSheet } from "./routes/course.js";
import { isPinhole } from "./routes/shapes.js";

/**
 * Heights on it are millimetres along its plane's v, or at infinity tangents of angles from its u.
 * @typedef {object} Scene
 * @property {object[]} sources  the one nearest to the axis first
 * @property {import("./routes/course.js").Course[]} courses  the main one first
 * @property {{x: number, y: number, cos: number, sin: number}} plane  light leaves it along u
 * @property {boolean} isFar
 * @property {boolean} hasAxis  whether its u is the axis of a lens, a curved mirror or a pinhole
 * @property {number[]} heights  of its sources; of an Object, its foot and its tip
 */

const ALONG_AXIS_ABOVE = 0.5;
const STEEPEST_EDGE = 80 * RADIANS_PER_DEGREE;
const MOST_COURSES = 12;

function isFar(source) {
  const { atInfinity, spreadDeg, beamWidthMm } = source.props;
  if (isObject(source)) return atInfinity;
  return (
    spreadDeg === 0 || (isExtendedSource(source) && beamWidthMm > 0 && isNearlyParallel(source))
  );
}

/** The rays of a beam that has both width and spread seem to come from a point behind it. */
function apexOf(source) {
  const { x, y, cos, sin } = axisOf(source);
  const { beamWidthMm, spreadDeg } = source.props;
  const isCone = spreadDeg > 0 && !isExtendedSource(source);
  const behindMm = isCone ? beamWidthMm / (spreadDeg * RADIANS_PER_DEGREE) : 0;
  return { x: x - behindMm * cos, y: y - behindMm * sin, cos, sin };
}

const alongOf = ({ x, y, cos, sin }, point) => (point.x - x) * cos + (point.y - y) * sin;
const acrossOf = ({ x, y, cos, sin }, point) => (point.y - y) * cos - (point.x - x) * sin;
const slopeOf = ({ cos, sin }, dx, dy) => (dy * cos - dx * sin) / (dx * cos + dy * sin);

function groupsOf(ways) {
  let groups = [];
  for (const [source, own] of groupBy(ways, (way) => way.source)) {
    const isLike = (other) => ![source, other].some(isObject) && isFar(source) === isFar(other);
    const joins = (group) =>
      group.some((way) => isLike(way.source) && own.some(({ key }) => key === way.key));
    groups = [...groups.filter((it) => !joins(it)), [...groups.filter(joins).flat(), ...own]];
  }
  return groups;
}

const namedAmong = (elements) => (surface) => elements.find(({ id }) => id === surface.elementId);

const irisesOn = (legs, named) =>
  legs.flatMap(({ sheets }) => sheets).filter((it) => !it.blocks && isPinhole(named(it)));

/** The axis of the first thing that the light meets, if that has one and the light runs along it. */
function axisAlong({ turns: [turn], legs, first }, named) {
  const element = turn ? named(turn) : irisesOn(legs, named).map(named)[0];
  if (!element || (turn && !hasOpticalAxis(element))) return null;
  const { x, y, cos, sin } = axisOf(element);
  const onward = first.dx * cos + first.dy * sin;
  const way = Math.sign(onward);
  return Math.abs(onward) > ALONG_AXIS_ABOVE ? { x, y, cos: way * cos, sin: way * sin } : null;
}

function headingOf(source, { first }) {
  const apex = apexOf(source);
  return source.props.spreadDeg < 120 ? apex : { ...apex, cos: first.dx, sin: first.dy };
}

/** With no iris, the stop is the beam's own width where it meets the first surface. */
function ownStop(source, plane, { turns: [turn] }) {
  const { beamWidthMm, spreadDeg } = source.props;
  const apex = apexOf(source);
  const tilt = Math.atan(slopeOf(plane, apex.cos, apex.sin));
  const halfSpread = isFar(source) ? 0 : (spreadDeg * RADIANS_PER_DEGREE) / 2;
  if (!turn || Math.abs(tilt) + halfSpread > STEEPEST_EDGE) return null;
  const { cos, sin } = plane;
  const rangeMm = alongOf({ ...apex, cos, sin }, turn);
  const [low, high] = [-1, 1].map((side) => rangeMm * Math.tan(tilt + side * halfSpread));
  const [middle, outerMm] = [(low + high) / 2, (isFar(source) ? beamWidthMm : high - low) / 2];
  const [x, y] = [apex.x + rangeMm * cos - middle * sin, apex.y + rangeMm * sin + middle * cos];
  return outerMm > 0 ? createSurface({ x, y, cos, sin, outerMm, zScale: 1 }) : null;
}

function planeThrough(point, axis) {
  const depthMm = alongOf(axis, point);
  return { ...axis, x: axis.x + depthMm * axis.cos, y: axis.y + depthMm * axis.sin };
}

function sceneOfObject(object, courses) {
  const { atInfinity, angularSizeDeg, heightMm } = object.props;
  const tip = atInfinity ? Math.tan(angularSizeDeg * RADIANS_PER_DEGREE) : heightMm;
  return {
    sources: [object],
    courses,
    plane: axisOf(object),
    isFar: atInfinity,
    hasAxis: true,
    heights: [0, tip],
  };
}

function sceneOfLamps(lamps, courses, named) {
  const far = isFar(lamps[0]);
  const opticAxis = axisAlong(courses[0], named);
  const axis = opticAxis ?? headingOf(lamps[0], courses[0]);
  const heightOf = (lamp) => {
    const apex = apexOf(lamp);
    return far ? -slopeOf(axis, apex.cos, apex.sin) : acrossOf(axis, apex);
  };
  const sources = [...lamps].sort((a, b) => Math.abs(heightOf(a)) - Math.abs(heightOf(b)));
  const plane = planeThrough(apexOf(sources[0]), axis);
  const stopped = (course) => {
    const isOpen = course.end.isSquare && irisesOn(course.legs, named).length === 0;
    const stop = isOpen && ownStop(sources[0], plane, course);
    return stop ? withSheet(course, 0, stop) : course;
  };
  return {
    sources,
    courses: courses.map(stopped),
    plane,
    isFar: far,
    hasAxis: opticAxis !== null,
    heights: sources.map(heightOf),
  };
}

/** Whether scenesOf would keep all of some Ways. */
export const fitInScenes = (ways) => new Set(ways.map(({ key }) => key)).size <= MOST_COURSES;

/** @returns {Scene[]} of some Ways to one target. `meritOf(way)` says which is the main one */
export function scenesOf(ways, stage, meritOf) {
  const named = namedAmong(stage.elements);
  const byMerit = (a, b) => meritOf(b) - meritOf(a);
  let room = MOST_COURSES;
  return groupsOf(ways)
    .map((group) => group.sort(byMerit))
    .sort((a, b) => byMerit(a[0], b[0]))
    .flatMap((group) => {
      const alike = [...groupBy(group, ({ key }) => key).values()].slice(0, room);
      room -= alike.length;
      if (alike.length === 0) return [];
      const courses = alike.map((same) =>
        courseOf({ ...same[0], pilots: same.flatMap(({ pilots }) => pilots) }, stage),
      );
      const sources = [...new Set(group.map(({ source }) => source))];
      return isObject(sources[0])
        ? sceneOfObject(sources[0], courses)
        : sceneOfLamps(sources, courses, named);
    });
}

/** An Object's Scene with its heights measured from the axis of its optics, wherever its foot stands. */
export function aboutAxis(scene, { elements }) {
  const axis = isObject(scene.sources[0]) && axisAlong(scene.courses[0], namedAmong(elements));
  if (!axis) return scene;
  const { plane, isFar: far, heights } = scene;
  const foot = far ? -slopeOf(axis, plane.cos, plane.sin) : acrossOf(axis, plane);
  return { ...scene, plane: planeThrough(plane, axis), heights: heights.map((it) => it + foot) };
}

/** The height on a scene from which a course's pilot comes. */
export function pilotHeight({ plane, isFar: far, heights }, { first: { x1, y1, dx, dy } }) {
  if (far) return -slopeOf(plane, dx, dy);
  const start = { x: x1, y: y1 };
  const offPlaneMm = alongOf(plane, start);
  const isOnPlane = heights.length === 1 || Math.abs(offPlaneMm) < 1e-6;
  return acrossOf(plane, start) - (isOnPlane ? 0 : offPlaneMm * slopeOf(plane, dx, dy));
}

/** The Start of the light that one point of a scene sends along a course. Its pilot is at (0, 0). */
export function startAt({ plane, isFar: far }, { first }, v, z) {
  const { x, y, cos, sin } = plane;
  if (far)
    return alongDirection(cos + v * sin, sin - v * cos, -z, { x: first.x1, y: first.y1, cos, sin });
  return fromPoint(x - v * sin, y + v * cos, z, { cos: first.dx, sin: first.dy });
}
