import { ENDED, lightOf } from "../engine/index.js";
import { findRoutes } from "../instruments/index.js";
import { isSource } from "../kinds/index.js";
import { beamsOf, isLoneRay, isSent } from "./beams.js";
import { createSurface } from "./rays/surface.js";
import { courseOf, forwardPath } from "./routes/course.js";
import { isCurved, stageOf, waysAmong } from "./routes/ways.js";

const INWARD_STEPS = 12;
const HALVINGS = 6;
const MOST_WAYS = 8;

const runsFree = ({ last }) => last.ended === ENDED.ESCAPED || last.ended === ENDED.DETECTED;

/** The corners of the outermost ray that gets through on one side of a pupil, or null. */
function rimRay(pupil, tuning, angle) {
  const [x, y] = [Math.cos(angle), Math.sin(angle)];
  const passes = (r) => isSent(pupil, r * x, r * y) && pupil.trace(r * x, r * y, tuning)?.isClear();
  let [radius, step] = [1, 1 / INWARD_STEPS];
  while (radius > 0 && !passes(radius)) radius -= step;
  if (radius <= 0) return null;
  for (let i = 0; i < HALVINGS; i++) if (passes(radius + (step /= 2))) radius += step;
  const ray = pupil.launch(radius * x, radius * y);
  const corners = (ray.corners = [[ray.x, ray.y, ray.z]]);
  pupil.path.trace(tuning);
  ray.corners = null;
  return corners;
}

/**
 * The light of each source as true cones, one for each way that ends on a screen or runs free for
 * `freeMm`, up to the `most`. Each has `count` rays round its rim, as [x, y, z] corners; null where that side is dark.
 * @returns {{sourceId: string, wavelengthNm: number, intensity: number, rays: ?number[][][]}[]}
 */
export function conesOf(elements, { count = 24, freeMm = 200, most = Infinity } = {}) {
  const stage = stageOf(elements);
  const lights = stage.elements.filter(isSource).map((source) => lightOf(source, stage.elements));
  return lights
    .filter((light) => !isLoneRay(light))
    .flatMap((light) => {
      const routes = findRoutes(stage.bench, light, stage.bench.mostSegments / lights.length);
      return waysAmong(
        routes.filter(runsFree).sort((a, b) => a.place - b.place),
        light,
      ).slice(0, MOST_WAYS);
    })
    .filter((way) => !isCurved(way))
    .slice(0, most)
    .map((way) => {
      const course = courseOf(way, stage);
      const { x1, y1, dx, dy, wavelengthNm, intensity } = course.last;
      const far = createSurface({ x: x1 + freeMm * dx, y: y1 + freeMm * dy, cos: dx, sin: dy });
      const path = forwardPath({ ...course, end: course.end ?? far });
      const tuning = path.tunedTo(wavelengthNm);
      const [{ pupil }] = beamsOf(way.source, way.pilot.place, path, tuning);
      const rays = Array.from({ length: count }, (_, i) =>
        rimRay(pupil, tuning, (2 * Math.PI * i) / count),
      );
      return { sourceId: way.source.id, wavelengthNm, intensity, rays };
    });
}
