// A telescope or a magnifier needs no screen. Its picture is what an eye would see.
import {
  axisOf,
  dot,
  groupBy,
  headingDeg,
  meanPoint,
  minus,
  originOf,
  plus,
  roundTo,
  times,
} from "../../basics/index.js";
import { ENDED, footLightOf } from "../../engine/index.js";
import { findRoutes } from "../../instruments/index.js";
import { hasOpticalAxis, isSource, withDefaults } from "../../kinds/index.js";
import { isLoneRay } from "../beams.js";

const RELIEF_MM = { least: 4, usual: 20 };
const READING_DISTANCE_MM = 270;
const AS_GOOD_AS_PARALLEL_MM = 3000;

const opticsOn = ({ crossings }) =>
  crossings.filter(({ element }) => hasOpticalAxis(element)).length;

const startOf = ({ x1, y1 }) => [x1, y1];
const headingOf = ({ dx, dy }) => [dx, dy];

/** The outermost two rays of each bundle that leaves the bench through the most optics. */
function leavingBundles({ bench, elements }) {
  const lights = elements.filter(isSource).map((source) => footLightOf(source, elements));
  const routes = lights.flatMap((light) =>
    isLoneRay(light)
      ? []
      : findRoutes(bench, light, bench.mostSegments / lights.length).filter(
          (route) =>
            route.last.ended === ENDED.ESCAPED &&
            (light.props.spreadDeg > 0 ? route.crossings.length : opticsOn(route)) > 0,
        ),
  );
  const most = Math.max(...routes.map(opticsOn));
  const kept = routes.filter((route) => opticsOn(route) === most).sort((a, b) => a.place - b.place);
  return Array.from(groupBy(kept, ({ leg }) => leg).values(), (alike) => ({
    rays: [alike[0].last, alike.at(-1).last],
    optic: alike[0].crossings.at(-1).element,
  }));
}

/** The axis of the last lens, or else the mean of the rays: where they `start` on it, and its `heading`. */
function lineOfSight(bundles) {
  const rays = bundles.flatMap((bundle) => bundle.rays);
  const [start, mean] = [startOf, headingOf].map((of) => meanPoint(rays.map(of)));
  const [{ optic }] = bundles;
  if (!hasOpticalAxis(optic)) return { start, heading: times(mean, 1 / Math.hypot(...mean)) };
  const { cos, sin } = axisOf(optic);
  const heading = times([cos, sin], Math.sign(dot(mean, [cos, sin])));
  const depthOf = (ray) => dot(minus(startOf(ray), originOf(optic)), heading);
  const depthMm = Math.max((optic.props.thicknessMm ?? 0) / 2, ...rays.map(depthOf));
  return { start: plus(originOf(optic), times(heading, depthMm)), heading };
}

/** An eye at the exit pupil, or far enough back to focus on the image. Null if no image leaves. */
export function impliedEye(stage) {
  const bundles = leavingBundles(stage);
  if (bundles.length === 0) return null;
  const { start, heading } = lineOfSight(bundles);
  const left = [-heading[1], heading[0]];
  const lines = bundles.map(({ rays }) =>
    rays.map((ray) => {
      const from = minus(startOf(ray), start);
      const slope = dot(headingOf(ray), left) / dot(headingOf(ray), heading);
      return { slope, height: dot(from, left) - slope * dot(from, heading) };
    }),
  );
  const isNear = (mm) => Math.abs(mm) < AS_GOOD_AS_PARALLEL_MM;
  const images = lines.map(([a, b]) => (b.height - a.height) / (a.slope - b.slope)).filter(isNear);
  const pupils = lines
    .filter(([a, b]) => hasOpticalAxis(bundles[0].optic) && Math.abs(a.slope + b.slope) > 0.01)
    .map(([a, b]) => -(a.height + b.height) / (a.slope + b.slope));
  const rangeMm = Math.max(
    RELIEF_MM.least,
    pupils[0] ?? RELIEF_MM.usual,
    ...images.map((mm) => mm + READING_DISTANCE_MM),
  );
  const [x, y] = plus(start, times(heading, rangeMm)).map((mm) => roundTo(mm, 0.01));
  const angleDeg = roundTo(headingDeg([0, 0], heading), 0.01);
  const eye = { id: "implied-eye", kind: "detector", x, y, angleDeg, props: { mode: "eye" } };
  return Number.isFinite(x + y) ? withDefaults(eye) : null;
}
