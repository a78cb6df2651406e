import assert from "node:assert/strict";
import { test } from "node:test";

import { seededRandom, sumOf } from "../../modules/basics/index.js";
import { startOnSource, traceRays } from "../../modules/engine/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import {
  assertNear,
  detector,
  filter,
  laser,
  linear,
  medium,
  mirror,
  prism,
} from "../support/optics.js";

const BENCHES = Number(process.env.BENCHES ?? 150);
const MEASURES = [
  "x1",
  "y1",
  "intensity",
  "share",
  "endShare",
  "truncated",
  "s1",
  "s2",
  "s3",
  "source",
  "medium",
  "element",
  "wave",
];

const FLAT_PIECES = [
  (id, place) => mirror(id, { ...place, lengthMm: 30 }),
  (id, place) => mirror(id, { ...place, lengthMm: 30, holeMm: 4, opaqueBack: true }),
  (id, place) => mirror(id, { ...place, reflectance: 0.5 }),
  (id, place) => mirror(id, { ...place, lengthMm: 2 }),
  (id, place) => prism(id, { ...place, sideMm: 30 }),
  (id, place) => medium(id, { ...place, thicknessMm: 40, widthMm: 1 }),
  (id, place) => medium(id, { ...place, thicknessMm: 20, widthMm: 20 }),
  (id, place) => filter(id, { ...place, mode: "waveplate", axisDeg: 20, lengthMm: 10 }),
  (id, place) => filter(id, { ...place, mode: "film" }),
  (id, place) => detector(id, { ...place, lengthMm: 6 }),
];

/** Every other bench lies on a grid, so that rays run along faces and into corners. */
function flatBench(seed) {
  const { between, pick } = seededRandom(seed);
  const any = (low, high, step) =>
    seed % 2 ? between(low, high) : step * Math.round(between(low, high) / step);
  const pieces = Array.from({ length: 6 }, (_, i) =>
    pick(FLAT_PIECES)(`piece-${i}`, {
      x: 50 * (i % 2),
      y: 50 * ((i % 3) - 1) + any(-5, 5, 5),
      angleDeg: any(0, 360, 45),
    }),
  );
  const light = { rayCount: 21, beamWidthMm: any(10, 60, 10), wavelengthsNm: [450, 650] };
  return [laser({ ...light, ...pick([{}, linear(30)]), angleDeg: any(-20, 20, 45) }), ...pieces];
}

/** Each segment's number, by the ray that it belongs to and the way that it has come. */
function byRoute({ count, parent, began, ended, surface, wavelengthNm }, firstRay = 0) {
  const routes = [];
  for (let i = 0, roots = 0; i < count; i++) {
    const before = routes[parent[i]] ?? `${firstRay + (roots++ >> 1)} at ${wavelengthNm[i]} nm`;
    routes.push(`${before}/${began[i]}:${surface[i]}:${ended[i]}`);
  }
  return new Map(routes.map((route, i) => [route, i]));
}

test("among flat surfaces, a beam is the sum of its rays, each traced alone", () => {
  for (let seed = 1; seed <= BENCHES; seed++) {
    const [lamp, ...pieces] = flatBench(seed).map(withDefaults);
    const beam = traceRays([lamp, ...pieces]);
    const inBeam = byRoute(beam);
    const { rayCount } = lamp.props;
    const singles = Array.from({ length: rayCount }, (_, ray) => {
      const { x, y } = startOnSource(lamp, ray / (rayCount - 1) - 0.5);
      const props = { ...lamp.props, rayCount: 1, power: 1 / rayCount };
      return traceRays([{ ...lamp, x, y, props }, ...pieces]);
    });
    const total = (measure) => sumOf(singles, measure);
    assert.equal(
      beam.count,
      total(({ count }) => count),
      `seed ${seed}`,
    );
    for (const name in beam.power)
      assertNear(
        beam.power[name],
        total(({ power }) => power[name]),
      );
    beam.hits.forEach((hit, i) =>
      assertNear(
        hit.intensity,
        total(({ hits }) => hits[i].intensity),
      ),
    );
    singles.forEach((alone, ray) =>
      byRoute(alone, ray).forEach((i, route) => {
        const ends = alone.surface[i] < 0 ? [] : ["x2", "y2"];
        for (const name of [...MEASURES, ...ends])
          assertNear(beam[name][inBeam.get(route)], alone[name][i], 1e-8, `seed ${seed}, ${name}`);
      }),
    );
  }
});
