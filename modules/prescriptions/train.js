// From elements to a list of surfaces, and an edited list back onto the same elements.
import {
  asinDeg,
  between,
  groupBy,
  headingDeg,
  minus,
  originOf,
  RADIANS_PER_DEGREE,
  remainder,
  sameData,
  sinDeg,
  toLocal,
  toWorld,
} from "../basics/index.js";
import { footLightOf, lightOf } from "../engine/index.js";
import { lensRouteOf, workingWavelength } from "../instruments/index.js";
import {
  findProblem,
  followsPath,
  isFilter,
  isGlassLens,
  isIdealOptic,
  isIris,
  isMirror,
  isSource,
  takesReadings,
} from "../kinds/index.js";
import { elementAt } from "../scheme/index.js";
import { firstOrderOf } from "./firstOrder.js";
import { stationsOn } from "./stations.js";
import {
  createSurface,
  movedFrame,
  placeSurfaces,
  shapeAlong,
  sideOf,
  SURFACE,
} from "./surfaces.js";
import { lensBetween, tidy } from "./toElements.js";

/**
 * The optics that a scheme's first source shines through. Each surface but a break also has
 * `owners`: `{elementId, face, widthMm}` for its element, or for both in a cemented joint. A lens's
 * `face` is 1 or 2.
 * @typedef {object} Train
 * @property {import("./surfaces.js").Surface[]} surfaces
 * @property {{x: number, y: number, angleDeg: number}} start  Where the first one stands
 * @property {?object} objectSubstance
 */

const STRAIGHT_WITHIN = 1e-7;

const exact = (value) => (Math.abs(value) < STRAIGHT_WITHIN ? 0 : tidy(value));

/** Where an axis meets a flat surface, which has no vertex of its own. */
function meetingPoint(frame, station) {
  const [from, to] = [0, 1].map((u) => toLocal(station, toWorld(frame, [u, 0])));
  if (exact(from[0] - to[0]) === 0) return originOf(station);
  return toWorld(station, between(from, to, from[0] / (from[0] - to[0])));
}

/** A ball has an axis in every direction, and takes the one along the light. */
function alongAxis(station, { angleDeg }) {
  if (!station.ball) return station;
  const [x, y] = station.ball.centre;
  const side = Math.sign(toLocal({ x, y, angleDeg }, station.ball.point)[0]);
  const radiusMm = -side * Math.abs(station.surface.radiusMm);
  const vertex = movedFrame({ x, y, angleDeg }, [-radiusMm, 0]);
  return { ...station, ...vertex, surface: { ...station.surface, radiusMm } };
}

/** How far the axis turns from a tilted flat surface's normal to follow the light. */
function turnBeyond({ surface, indexRatio }, tiltDeg) {
  if (surface.role === SURFACE.MIRROR) return tiltDeg;
  return -asinDeg(indexRatio * sinDeg(tiltDeg));
}

const lightsAmong = (elements) =>
  elements
    .filter((element) => element.enabled && isSource(element))
    .flatMap((source) => [footLightOf(source, elements), lightOf(source, elements)]);

const isFar = ({ props }) => props.spreadDeg === 0;

const distanceOf = (light, start) =>
  isFar(light) ? Infinity : exact(-toLocal(start, originOf(light))[0]);

/** The stop is the surface that the light from the object's foot fills first. */
function markStop(system, nm) {
  const { heights } = firstOrderOf(system, nm);
  const fillings = system.surfaces.map(({ role, widthMm }, i) =>
    widthMm && role !== SURFACE.IMAGE ? Math.abs(heights[i]) / widthMm : -1,
  );
  system.surfaces[fillings.indexOf(Math.max(...fillings))].isStop = true;
}

/** @returns {?Train} for whole elements. It is null where they would have no lens report. */
export function trainOf(elements) {
  const route = lensRouteOf(elements);
  if (!route) return null;
  const { stations, objectSubstance } = stationsOn(route, elements);
  const { x, y, cos, sin } = route.start;
  let frame = { x, y, angleDeg: headingDeg([0, 0], [cos, sin]) };
  let start = null;
  const surfaces = [];
  function addBreak(shiftMm, turnDeg) {
    frame = movedFrame(frame, [0, shiftMm], turnDeg);
    if (shiftMm || turnDeg) surfaces.push(createSurface({ role: SURFACE.BREAK, shiftMm, turnDeg }));
  }
  for (const given of stations) {
    const station = alongAxis(given, frame);
    const [ahead, aside] = toLocal(
      frame,
      station.hasVertex ? originOf(station) : meetingPoint(frame, station),
    );
    frame = movedFrame(frame, [ahead, 0]);
    if (start) surfaces.at(-1).thicknessMm = exact(ahead);
    start ??= frame;
    const tiltDeg = exact(remainder(station.angleDeg - frame.angleDeg, 180));
    addBreak(exact(aside), tiltDeg);
    const side = sideOf(station, frame);
    const offsetMm = exact(toLocal(frame, originOf(station))[1]);
    surfaces.push({ ...station.surface, ...shapeAlong(station.surface, side), offsetMm });
    if (station.surface.role !== SURFACE.IMAGE) addBreak(0, exact(turnBeyond(station, tiltDeg)));
  }
  surfaces.forEach((surface, i) => (surface.label = String(i + 1)));
  const train = { surfaces, start, objectSubstance };
  const light = lightsAmong(elements)[0];
  markStop({ ...train, objectMm: distanceOf(light, start) }, workingWavelength(elements));
  return train;
}

function apertureOf(light, { surfaces }, objectMm) {
  const { beamWidthMm, spreadDeg } = light.props;
  const firstMm = surfaces.find(({ widthMm }) => widthMm).widthMm;
  const litMm = isFar(light)
    ? beamWidthMm
    : 2 * objectMm * Math.tan((spreadDeg / 2) * RADIANS_PER_DEGREE);
  if (!(litMm > 0 && litMm <= firstMm && spreadDeg < 180)) return { kind: "stop", value: 0 };
  return isFar(light)
    ? { kind: "pupil", value: litMm }
    : { kind: "objectNa", value: sinDeg(spreadDeg / 2) };
}

/** A Train with its light, as a whole Prescription; null if there is none. */
export function prescriptionOf(elements) {
  const train = trainOf(elements);
  if (!train) return null;
  const lights = lightsAmong(elements);
  const fieldOf = (light) =>
    exact(
      isFar(light)
        ? remainder(light.angleDeg - train.start.angleDeg, 360)
        : toLocal(train.start, originOf(light))[1],
    );
  const objectMm = distanceOf(lights[0], train.start);
  const alike = lights.filter((light) => distanceOf(light, train.start) === objectMm);
  return {
    ...train,
    objectMm,
    aperture: apertureOf(lights[0], train, objectMm),
    fields: {
      kind: isFar(lights[0]) ? "angle" : "objectHeight",
      values: [...new Set(alike.map(fieldOf))],
    },
    wavelengthsNm: [...new Set(alike.flatMap(({ props }) => props.wavelengthsNm))],
  };
}

/** An element that goes with a surface from its old place to its new one. */
function carried(element, from, to) {
  const frame = movedFrame(to, toLocal(from, originOf(element)), element.angleDeg - from.angleDeg);
  const { radiusMm, conic } = shapeAlong(to, sideOf(to, frame));
  if (followsPath(element)) return { frame, props: {} };
  if (isMirror(element)) {
    const shape = { curvatureMm: radiusMm, ...(!isIdealOptic(element) && { conic }) };
    return { frame, props: { ...shape, lengthMm: to.widthMm } };
  }
  if (takesReadings(element)) return { frame, props: { lengthMm: to.widthMm } };
  if (to.focalMm) return { frame, props: { idealFocalMm: to.focalMm, widthMm: to.widthMm } };
  if (!isIris(element)) return { frame, props: {} };
  const lengthMm = element.props.lengthMm + Math.max(0, to.widthMm - from.widthMm);
  return { frame, props: { widthMm: to.widthMm, lengthMm } };
}

/** A filter is no surface of a Train. One that stands in a gap keeps its share of that gap. */
function keptInGap(filter, before, after) {
  for (let i = 1; i < before.length; i++) {
    const [from, to] = [i - 1, i].map((at) => toLocal(filter, originOf(before[at])));
    const part = from[0] / (from[0] - to[0]);
    if (part > 0 && part < 1 && Math.abs(between(from, to, part)[1]) <= filter.props.lengthMm) {
      const placeIn = (list) => between(originOf(list[i - 1]), originOf(list[i]), part);
      const [dx, dy] = minus(placeIn(after), placeIn(before)).map(tidy);
      return { ...filter, x: filter.x + dx, y: filter.y + dy };
    }
  }
  return filter;
}

/**
 * The same elements, with the same ids, after a Train's surfaces have been edited: `{elements}`, or
 * `{problem}` as a phrase. The list keeps its rows. Joints stay cemented, and later parts move along.
 */
export function withSurfaces(elements, train, surfaces) {
  const [placed, moved] = [train, { ...train, surfaces }].map(placeSurfaces);
  // The lenses of a joint keep their own widths until the joint's is edited.
  const asOwned = (surface, i) =>
    surface.owners.map((owner) =>
      surface.widthMm === placed[i].widthMm ? { ...surface, ...owner } : { ...owner, ...surface },
    );
  const [before, after] = [placed, moved].map((list) =>
    groupBy(list.flatMap(asOwned), ({ elementId }) => elementId),
  );
  function changesTo(element) {
    const own = after.get(element.id);
    const faces = [1, 2].map((number) => own.find(({ face }) => face === number));
    if (!isGlassLens(element) || faces.includes(undefined) || !own[0].substance) {
      return carried(element, before.get(element.id)[0], own[0]);
    }
    const { frame, props } = lensBetween(...faces, own[0].substance);
    const ahead = toLocal(own[0], originOf(own[1]))[0];
    return { frame, props: own[0].way * ahead > 0 ? props : { ...props, thicknessMm: 0 } };
  }
  const changed = elements.map((element) => {
    if (!after.has(element.id))
      return isFilter(element) && !element.locked ? keptInGap(element, placed, moved) : element;
    const facesIn = (faces) => faces.get(element.id).map((face) => ({ ...face, thicknessMm: 0 }));
    if (sameData(facesIn(before), facesIn(after))) return element;
    const { frame, props } = changesTo(element);
    const { x, y, angleDeg } = elementAt(frame, element.kind, element.props);
    const isTurned = exact(remainder(angleDeg - element.angleDeg, 360)) !== 0;
    return {
      ...element,
      x,
      y,
      ...(isTurned && { angleDeg }),
      props: { ...element.props, ...props },
    };
  });
  const problem = changed.map(findProblem).find(Boolean);
  return problem ? { problem: problem.phrase } : { elements: changed };
}
