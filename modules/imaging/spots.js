import { clamp, groupBy, runToEnd } from "../basics/index.js";
import { lightOf } from "../engine/index.js";
import { isSource, takesReadings } from "../kinds/index.js";
import { beamsOf, isLoneRay, isSent } from "./beams.js";
import { sunflower } from "./rays/starts.js";
import { courseOf, forwardPath } from "./routes/course.js";
import { isCurved, stageOf, waysTo } from "./routes/ways.js";

const RAYS = 8192;
const FEWEST_RAYS = 32;
const RAYS_PER_SLICE = 256;
// Shared among all pairs of a source and a target.
const MOST_RAYS = 32 * RAYS;

function addBeam(sums, { pupil, share }, tuning, count, power) {
  const points = sunflower(count);
  for (let i = 0; i < points.length; i += 2) {
    const ray =
      isSent(pupil, points[i], points[i + 1]) && pupil.trace(points[i], points[i + 1], tuning);
    if (!ray || !ray.isClear()) continue;
    // Squares are taken about a point of the spot, or a fine one far off the axis would lose its digits.
    sums.origin ??= ray.v;
    const [weight, v] = [(ray.weight * share * power) / count, ray.v - sums.origin];
    sums.power += weight;
    sums.v += weight * v;
    sums.squares += weight * (v * v + ray.z * ray.z);
  }
}

/** The spot of each source among some Ways to one target, from about so many `rays` on each way. */
export function* spotsAlong(ways, stage, rays = RAYS) {
  const spots = [];
  for (const [source, own] of groupBy(
    ways.filter((way) => !isCurved(way)),
    (way) => way.source,
  )) {
    const light = lightOf(source, stage.elements);
    const { wavelengthsNm, power } = light.props;
    const sums = { origin: null, power: 0, v: 0, squares: 0 };
    const slices = Math.ceil(rays / RAYS_PER_SLICE);
    for (const way of own) {
      const path = forwardPath(courseOf(way, stage));
      for (const tuning of wavelengthsNm.map((nm) => path.tunedTo(nm))) {
        const beams =
          tuning.gain > 0 ? beamsOf(light, way.pilot.place, path, tuning, { slices }) : [];
        const each = Math.max(FEWEST_RAYS, Math.ceil(rays / wavelengthsNm.length / beams.length));
        for (const beam of beams) {
          addBeam(sums, beam, tuning, isLoneRay(light) ? 1 : each, power / wavelengthsNm.length);
        }
        yield;
      }
    }
    if (sums.power === 0) continue;
    const meanV = sums.v / sums.power;
    spots.push({
      sourceId: source.id,
      elementId: stage.elements[own[0].pilot.last.element].id,
      rmsMm: Math.sqrt(Math.max(0, sums.squares / sums.power - meanV * meanV)),
      centroidMm: sums.origin + meanV,
      share: sums.power,
    });
  }
  return spots;
}

/**
 * Each source as a round beam, on each screen and detector that it reaches: the RMS radius about its
 * centroid, that centroid along the screen's v, and the share of the light by area.
 * @returns {{sourceId: string, elementId: string, rmsMm: number, centroidMm: number, share: number}[]}
 */
export function spotsOf(elements) {
  const stage = stageOf(elements);
  const [sources, targets] = [isSource, takesReadings].map((is) => stage.elements.filter(is));
  const rays = clamp(MOST_RAYS / sources.length / targets.length, RAYS_PER_SLICE, RAYS);
  return targets.flatMap((target) =>
    runToEnd(spotsAlong(runToEnd(waysTo(target, stage, [1])), stage, rays)),
  );
}
