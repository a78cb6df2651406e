import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { sumOf } from "../../modules/basics/index.js";
import {
  createTracer,
  ENDED,
  startOnSource,
  trace,
  traceRays,
} from "../../modules/engine/index.js";
import { Ray, RAY_SIZE } from "../../modules/engine/optics/Ray.js";
import { Scene } from "../../modules/engine/scene/Scene.js";
import { assertNear, laser, medium, mirror } from "../support/optics.js";
import { looseBenches, reversibleBenches } from "../support/randomBenches.js";

const check = (numRuns, ...property) =>
  fc.assert(fc.property(...property), { seed: 1801, numRuns });

function launchFirst(elements, options) {
  const tracer = createTracer(elements);
  const { element } = tracer.sources[0];
  const start = { ...startOnSource(element, 0), wavelengthNm: element.props.wavelengthsNm[0] };
  return { start, ...tracer.launch(start, { mostSegments: 300, ...options }) };
}

test("every field of a ray survives a copy, and all but its phase survive the queue", () => {
  const scene = new Scene([mirror("mirror"), medium("block", { x: 50 })]);
  const objects = { medium: scene.bodies[0], surface: scene.surfaces[2], jones: [1, 2, 3] };
  const ray = new Ray();
  Object.keys(ray).forEach((name, i) => (ray[name] = objects[name] ?? 101 + i));
  assert.deepEqual(new Ray().copy(ray), ray);

  const numbers = new Float64Array(RAY_SIZE);
  ray.writeTo(numbers, 0);
  const queued = new Ray();
  queued.readFrom(numbers, 0, scene);
  assert.deepEqual({ ...queued }, { ...ray, jones: null });
});

test("the short ways across a face give what the general one gives", () => {
  check(300, fc.oneof(reversibleBenches, looseBenches), (elements) => {
    // Light that carries a phase always takes the general way.
    const [short, general] = [false, true].map((hasPhase) => launchFirst(elements, { hasPhase }));
    if (general.segments.length === 300) return;
    const byRoute = ({ segments }) => {
      const routeOf = (s) => (s === null ? "" : `${routeOf(s.parent)}/${s.branch}:${s.surface}`);
      return new Map(segments.map((segment) => [routeOf(segment), segment]));
    };
    const expected = byRoute(general);
    assert.equal(short.segments.length, general.segments.length);
    byRoute(short).forEach((segment, route) => {
      for (const name of ["dx", "dy", "endIntensity", "s1", "s2", "s3"]) {
        assertNear(segment[name], expected.get(route)[name], 1e-6, name);
      }
    });
  });
});

test("a launched ray's Jones matrix gives its power, and its account balances", () => {
  check(200, looseBenches, ([light, ...pieces]) => {
    const unpolarized = { ...light, props: { ...light.props, polarization: "none" } };
    const { segments, power } = launchFirst([unpolarized, ...pieces]);
    assertNear(sumOf(Object.values(power)), 1);
    for (const { jones, endIntensity } of segments) {
      assertNear(sumOf(jones, (part) => part * part) / 2, endIntensity);
    }
  });
});

test("the optical path is n·d, and the group path (n − λ·dn/dλ)·d", () => {
  const glass = { A: 1.5, B: 0.01 };
  const { segments } = launchFirst([laser({ wavelengthsNm: [500] }), medium("pane", { glass })]);
  const inside = segments.find((segment) => segment.medium === 1 && segment.ended === ENDED.FACE);
  assertNear(inside.pathMm, 40 + 20 * 1.54);
  assertNear(inside.groupMm, 40 + 20 * 1.62, 1e-6);
});

test("a partial mirror has rp = √R, rs = −√R and t = i√T, from both sides", () => {
  for (const angleDeg of [30, 210]) {
    const { segments } = launchFirst([laser(), mirror("m", { angleDeg, reflectance: 0.64 })]);
    const [, reflected, passed] = segments;
    [0.8, 0, 0, 0, 0, 0, -0.8, 0].forEach((part, i) => assertNear(reflected.jones[i], part));
    [0, 0.6, 0, 0, 0, 0, 0, 0.6].forEach((part, i) => assertNear(passed.jones[i], part));
  }
});

test("trace lists the segments of traceRays", () => {
  check(20, reversibleBenches, (elements) => {
    const rays = traceRays(elements);
    assert.deepEqual(
      trace(elements).segments.map(({ share }) => share),
      Array.from(rays.share),
    );
  });
});
