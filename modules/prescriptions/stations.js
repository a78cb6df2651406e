// What one ray meets on its way through a lens, each as a surface in a frame of its own.
import {
  between,
  distance,
  headingDeg,
  midpoint,
  originOf,
  toLocal,
  withoutNoise,
} from "../basics/index.js";
import { hasOpticalAxis, isGlassLens, isIris, isStraight, takesReadings } from "../kinds/index.js";
import { areOneFace, createSurface, isFlat, movedFrame, SURFACE } from "./surfaces.js";

/**
 * @typedef {object} Station
 * @property {number} x  with `y` and `angleDeg`: its vertex and axis, or a flat one's middle and normal
 * @property {boolean} hasVertex
 * @property {{centre: number[], point: number[]}} [ball]  If it is round, with where the ray met it
 * @property {number} indexRatio  The refractive index before it, over that after
 * @property {import("./surfaces.js").Surface} surface
 */

const FAR_MM = 1e7;

function substanceOf(body) {
  if (!body) return null;
  const { glass, material = null, materialData = null, ordinaryN } = body.props;
  return { glass: glass ?? { A: ordinaryN, B: 0 }, material, materialData };
}

function stationOf(element, frame, { face, ...parts }) {
  const owners = [{ elementId: element.id, face, widthMm: parts.widthMm }];
  const surface = createSurface({ clips: true, owners, ...parts });
  const hasVertex = hasOpticalAxis(element) || surface.radiusMm !== null;
  return { ...movedFrame(frame, [0, 0]), hasVertex, indexRatio: 1, surface };
}

function faceStation({ element, face, segment }, parts) {
  const { from, to, curvature, conic, asphere } = face;
  const lensFace = isGlassLens(element) && { face: from[1] > to[1] ? 1 : 2 };
  const frame = isStraight(face)
    ? movedFrame(element, midpoint(from, to), headingDeg(from, to) - 90)
    : movedFrame(element, [face.vertexU, 0]);
  const radiusMm = curvature ? withoutNoise(1 / curvature) : null;
  const shape = { radiusMm, conic, asphere, widthMm: distance(from, to) };
  const ball = curvature !== 0 &&
    !lensFace && { centre: originOf(element), point: [segment.x2, segment.y2] };
  return { ...stationOf(element, frame, { ...shape, ...lensFace, ...parts }), ball };
}

function sheetStation({ element }, parts) {
  const { curvatureMm = null, conic = 0, holeMm = 0, idealFocalMm = null } = element.props;
  const widthMm = element.props.lengthMm ?? element.props.widthMm;
  // An ideal mirror focuses as a paraboloid does.
  const shape = { radiusMm: curvatureMm, conic: element.props.ideal ? -1 : conic, holeMm, widthMm };
  const ideal = idealFocalMm && { role: SURFACE.IDEAL, focalMm: idealFocalMm };
  return stationOf(element, element, { ...shape, ...parts, ...ideal });
}

const fits = (...pair) =>
  pair.every(({ surface }) => isFlat(surface)) ||
  areOneFace(...pair.map((station) => ({ ...station.surface, ...station })));

function cemented(first, second) {
  const owners = [...first.surface.owners, ...second.surface.owners];
  const widthMm = Math.min(first.surface.widthMm, second.surface.widthMm);
  const surface = { ...second.surface, owners, widthMm };
  return { ...second, surface, indexRatio: first.indexRatio * second.indexRatio };
}

/** The sheets whose planes a straight run crosses within their `reachOf`, the nearest first. */
function crossedBy(from, to, sheets, reachOf) {
  return sheets
    .map((sheet) => {
      const [a, b] = [from, to].map((point) => toLocal(sheet, point));
      const part = a[0] / (a[0] - b[0]);
      return { sheet, part, heightMm: Math.abs(between(a, b, part)[1]) };
    })
    .filter(
      ({ sheet, part, heightMm }) => part > 0 && part <= 1 + 1e-9 && heightMm <= reachOf(sheet),
    )
    .sort((a, b) => a.part - b.part)
    .map(({ sheet }) => sheet);
}

/** `{stations, objectSubstance}` along a route of modules/instruments, with its irises and its screen. */
export function stationsOn({ route, media }, elements) {
  const present = elements.filter(({ enabled }) => enabled);
  const unmet = new Set(present.filter(isIris));
  const substanceIn = ({ medium }) => substanceOf(media[medium]);
  const stations = [];
  let from = [route[0].segment.x1, route[0].segment.y1];

  function passIrises(to, segment) {
    for (const iris of crossedBy(from, to, [...unmet], ({ props }) => props.widthMm)) {
      unmet.delete(iris);
      const parts = { widthMm: iris.props.widthMm, substance: substanceIn(segment) };
      stations.push(stationOf(iris, iris, parts));
    }
    from = to;
  }

  route.forEach((crossing, i) => {
    const { segment, next, reflects, n1, n2 } = crossing;
    // A joint is two crossings, with air of no thickness between them.
    const isJoined = route[i + 1]?.segment === segment;
    passIrises([segment.x2, segment.y2], segment);
    const parts = {
      role: reflects ? SURFACE.MIRROR : SURFACE.FACE,
      substance: isJoined ? null : substanceIn(next),
    };
    const station = (crossing.face ? faceStation : sheetStation)(crossing, parts);
    station.indexRatio = n1 / n2;
    const touched = route[i - 1]?.segment === segment && stations.at(-1);
    stations.push(touched && fits(touched, station) ? cemented(stations.pop(), station) : station);
  });

  const last = route.at(-1).next;
  const far = [from[0] + FAR_MM * last.dx, from[1] + FAR_MM * last.dy];
  const [screen] = crossedBy(
    from,
    far,
    present.filter(takesReadings),
    ({ props }) => props.lengthMm,
  );
  const depthOf = (point) => toLocal(screen, point)[0];
  passIrises(
    screen ? between(from, far, depthOf(from) / (depthOf(from) - depthOf(far))) : far,
    last,
  );
  if (screen) {
    stations.push(
      stationOf(screen, screen, { role: SURFACE.IMAGE, widthMm: screen.props.lengthMm }),
    );
  }
  return { stations, objectSubstance: substanceIn(route[0].segment) };
}
