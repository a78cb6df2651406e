import { cosDeg, sinDeg, toWorld } from "../../basics/index.js";
import { arc, curvatureOf, enclosedArea, line, sag, sampleCurve } from "./curves.js";
import { slitCurves } from "./slits.js";

const sheet = (curves) => ({ isBody: false, curves });
const body = (curves) => ({ isBody: true, curves });

export const flatSheet = (lengthMm) =>
  sheet([line("sheet", [0, -lengthMm / 2], [0, lengthMm / 2])]);

function polygon(corners) {
  const edgesOf = (points) =>
    points
      .map((point, i) => line("face", point, points[(i + 1) % points.length]))
      .filter(({ from, to }) => from[0] !== to[0] || from[1] !== to[1]);
  const edges = edgesOf(corners);
  return body(enclosedArea(edges) >= 0 ? edges : edgesOf([...corners].reverse()));
}

/** The height at which two circles meet whose vertices are `thickness` apart. */
function knifeEdgeHeight(front, back, thickness) {
  const chordSquared =
    (thickness * (back * thickness + 2)) / (front * back * thickness + front - back);
  return Math.sqrt(chordSquared - ((front * chordSquared) / 2) ** 2);
}

function lens({ widthMm, thicknessMm, r1Mm, r2Mm, idealFocalMm }) {
  if (idealFocalMm !== null) return flatSheet(widthMm);
  const front = curvatureOf(r1Mm);
  const back = curvatureOf(r2Mm);
  const rimHeight = Math.min(widthMm / 2, Math.abs(r1Mm || Infinity), Math.abs(r2Mm || Infinity));
  const rimThickness = thicknessMm + sag(back, 0, rimHeight) - sag(front, 0, rimHeight);
  const height = rimThickness >= 0 ? rimHeight : knifeEdgeHeight(front, back, thicknessMm);
  const frontFace = arc("face", -thicknessMm / 2, front, 0, height, -height);
  const backFace = arc("face", thicknessMm / 2, back, 0, -height, height);
  if (rimThickness <= 0) return body([frontFace, backFace]);
  return body([
    frontFace,
    line("rim", frontFace.to, backFace.from),
    backFace,
    line("rim", backFace.to, frontFace.from),
  ]);
}

function mirror({ lengthMm, curvatureMm, conic, holeMm }) {
  const curvature = curvatureOf(curvatureMm);
  const closes = curvature !== 0 && conic > -1;
  const reach = closes ? Math.abs(curvatureMm) / Math.sqrt(1 + conic) : Infinity;
  const edge = Math.min(lengthMm / 2, reach);
  const piece = (fromV, toV) => arc("sheet", 0, curvature, conic, fromV, toV);
  if (holeMm === 0) return sheet([piece(-edge, edge)]);
  return sheet(holeMm / 2 < edge ? [piece(-edge, -holeMm / 2), piece(holeMm / 2, edge)] : []);
}

function prism({ apexDeg, sideMm }) {
  const halfBase = sideMm * sinDeg(apexDeg / 2);
  const height = sideMm * cosDeg(apexDeg / 2);
  return polygon([
    [0, (2 * height) / 3],
    [-halfBase, -height / 3],
    [halfBase, -height / 3],
  ]);
}

function block({ shape, thicknessMm, widthMm, vertices }) {
  if (shape === "polygon") return polygon(vertices);
  const u = thicknessMm / 2;
  const v = widthMm / 2;
  if (shape === "disc") {
    return body([arc("face", -v, 1 / v, 0, v, -v), arc("face", v, -1 / v, 0, -v, v)]);
  }
  // prettier-ignore
  return polygon([[-u, v], [-u, -v], [u, -v], [u, v]]);
}

const plate = ({ lengthMm }) => flatSheet(lengthMm);

const SHAPE_BY_KIND = {
  source: ({ beamWidthMm }) => flatSheet(beamWidthMm),
  mirror,
  lens,
  prism,
  filter: plate,
  slit: (props) => sheet(slitCurves(props)),
  crystal: block,
  medium: block,
  screen: plate,
  detector: plate,
};

export const shapeOf = ({ kind, props }) => SHAPE_BY_KIND[kind](props);

export function outlineOf(element) {
  const { isBody, curves } = shapeOf(element);
  const runs = curves.map(sampleCurve);
  return isBody ? [runs.flatMap((points) => points.slice(0, -1))] : runs;
}

export const worldOutlineOf = (element) =>
  outlineOf(element).map((points) => points.map((point) => toWorld(element, point)));
