import { axisOf, headingDeg, roundToDecimals, sumOf } from "../../basics/index.js";
import { ENDED, startOnSource } from "../../engine/index.js";
import { elementLabel, findProblem } from "../../kinds/index.js";
import { phrase } from "../../text/index.js";
import { across, along, axisThrough, pointOn } from "../axes.js";
import { originOfLight } from "../images/imaging.js";
import { stagesAlong } from "../images/stages.js";
import { onePointOf } from "../onePoint.js";
import { createBench, crossAlike, followRoute } from "../paraxial/bench.js";
import { distinctRoutes, findRoutes, firstPass } from "../paraxial/routes.js";
import { hasAxis } from "../paraxial/steps.js";
import { firstSource } from "./testLight.js";

const RAYS = 400;
const PARALLEL_BELOW = 1e-14;
const FACING_ABOVE = Math.SQRT1_2;
const DECIMALS = 4;

const beginsWith = (crossings, start) =>
  crossings.length >= start.length && start.every((it, i) => crossAlike(it, crossings[i]));

const routesOnto = (screen, bench, routes) =>
  routes.filter(({ last }) => bench.elements[last.element] === screen);

/** Each real paraxial image of a source, as its `point`, the `route` to it, and the light's `axis`. */
function realFoci(bench, source) {
  const object = { tip: originOfLight(source), foot: null };
  const routes = findRoutes(bench, source).sort((a, b) => Math.abs(a.place) - Math.abs(b.place));
  return distinctRoutes(routes).flatMap(({ crossings }) =>
    stagesAlong(firstPass(crossings), object)
      .filter(({ image, isFormed }) => isFormed && image.isReal)
      .map(({ image: { point }, crossingCount }) => {
        const route = crossings.slice(0, crossingCount);
        const { dx, dy } = route.at(-1).next;
        return { point, route, axis: axisThrough(point, [dx, dy]) };
      }),
  );
}

/**
 * The focus of the light that the screen catches now; else the last one that this light would come
 * to; else the last of all.
 */
function focusFor(foci, caught) {
  const leadsTo = (focus) => caught.filter(({ crossings }) => beginsWith(focus.route, crossings));
  const rankOf = (focus) => [
    Number(leadsTo(focus).some(({ crossings }) => crossings.length === focus.route.length)),
    Number(leadsTo(focus).length > 0),
    focus.route.filter(hasAxis).length,
  ];
  const byRank = (a, b) => b.rank.map((value, i) => value - a.rank[i]).find(Boolean) ?? 0;
  return foci.map((focus) => ({ focus, rank: rankOf(focus) })).sort(byRank)[0]?.focus;
}

/** The last segments of an even fan of the source's rays that keep to a route and are not stopped. */
function* fanAlong(route, bench, source, pilots) {
  const places = pilots.filter((it) => beginsWith(it.crossings, route)).map(({ place }) => place);
  const all = pilots.map(({ place }) => place);
  const low = Math.max(-0.5, ...all.filter((place) => place < Math.min(...places)));
  const high = Math.min(0.5, ...all.filter((place) => place > Math.max(...places)));
  const segments = [];
  for (let i = 0; i < RAYS; i++) {
    const start = startOnSource(source, low + ((i + 0.5) * (high - low)) / RAYS);
    for (const wavelengthNm of source.props.wavelengthsNm) {
      const last = followRoute(bench, { ...start, wavelengthNm }, route)?.last;
      if (last && last.ended !== ENDED.ABSORBED) segments.push(last);
      yield;
    }
  }
  return segments;
}

/** Where the lines of some segments pass closest together, as a focus; null if they are parallel. */
function waistOf(segments, { point }) {
  const power = sumOf(segments, ({ endIntensity }) => endIntensity);
  const mean = (valueOf) => sumOf(segments, (it) => it.endIntensity * valueOf(it)) / power;
  const [dx, dy] = [mean((it) => it.dx), mean((it) => it.dy)];
  const axis = axisThrough(
    point,
    [dx, dy].map((part) => part / Math.hypot(dx, dy)),
  );
  const slopeOf = (it) =>
    (it.dy * axis.cos - it.dx * axis.sin) / (it.dx * axis.cos + it.dy * axis.sin);
  const heightOf = (it) => across(axis, it.x1, it.y1) - slopeOf(it) * along(axis, it.x1, it.y1);
  const [slope, heightMm] = [mean(slopeOf), mean(heightOf)];
  const variance = mean((it) => (slopeOf(it) - slope) ** 2);
  if (!(variance > PARALLEL_BELOW)) return null;
  const aheadMm = -mean((it) => (slopeOf(it) - slope) * (heightOf(it) - heightMm)) / variance;
  return { point: pointOn(axis, aheadMm, heightMm + slope * aheadMm), axis };
}

/** It slides along its own axis if that catches the light, and is otherwise set square across it. */
function movedTo({ point, axis }, screen) {
  const own = axisOf(screen);
  const catches =
    Math.abs(own.cos * axis.cos + own.sin * axis.sin) > FACING_ABOVE &&
    Math.abs(across(own, ...point)) < screen.props.lengthMm / 2;
  const [x, y] = catches ? pointOn(own, along(own, ...point)) : point;
  return {
    ...screen,
    x: roundToDecimals(x, DECIMALS),
    y: roundToDecimals(y, DECIMALS),
    angleDeg: catches
      ? screen.angleDeg
      : roundToDecimals(headingDeg([0, 0], [axis.cos, axis.sin]), DECIMALS),
  };
}

/**
 * Finds where the first source's light makes its smallest spot, and yields as it works. Returns the
 * screen or detector `{moved}` there, or the `{problem}` as a phrase. It need not be among the elements.
 */
export function* findBestFocus(elements, screen) {
  if (!firstSource(elements)) return { problem: phrase("measure:lens.problems.noLight") };
  const source = onePointOf(firstSource(elements));
  const others = elements.filter(({ id }) => id !== screen.id);
  const all = others.length < elements.length ? elements : [...elements, screen];
  const names = { source: elementLabel(source, all), screen: elementLabel(screen, all) };
  const refusal = (id) => ({ problem: phrase(`measure:focus.${id}`, names) });
  function lightWith(target) {
    const bench = createBench([...others, target]);
    const pilots = findRoutes(bench, source);
    return { bench, pilots, caught: routesOnto(target, bench, pilots) };
  }

  const foci = realFoci(createBench(others), source);
  yield;
  const focus = focusFor(foci, all === elements ? lightWith(screen).caught : []);
  if (!focus) return refusal("none");
  const { bench, pilots } = lightWith(movedTo(focus, screen));
  const fan = yield* fanAlong(focus.route, bench, source, pilots);
  if (fan.length === 0) return refusal("blocks");
  const moved = movedTo(waistOf(fan, focus) ?? focus, screen);
  return findProblem(moved) ? refusal("offBoard") : { moved };
}
