import assert from "node:assert/strict";
import { test } from "node:test";

import { roundToDecimals } from "../../modules/basics/index.js";
import {
  ENDED,
  trace,
  TRACE_LIMITS,
  traceInSlices,
  traceRays,
} from "../../modules/engine/index.js";
import { WHITE_LIGHT_NM } from "../../modules/materials/index.js";
import {
  assertBalanced,
  assertNear,
  crystal,
  detector,
  filter,
  indexOf,
  laser,
  lens,
  medium,
  mirror,
  prism,
  reading,
  screen,
  slit,
} from "../support/optics.js";

const panes = (count) =>
  Array.from({ length: count }, (_, i) => medium(`pane-${i}`, { x: 5 * i, thicknessMm: 2 }));
const beam = (fields) => laser({ rayCount: 64, beamWidthMm: 10, ...fields });
const END = detector("end", { x: 600 });

const launchesOf = (rays) =>
  [...rays.y1.filter((_, i) => rays.parent[i] < 0)].map((y) => roundToDecimals(y, 10));

test("a ray makes twenty bounces and no more", () => {
  const rays = traceRays([laser({ x: 0 }), mirror("a", { x: 10 }), mirror("b", { x: -10 })]);
  assert.equal(rays.count, 21);
  assert.deepEqual([rays.power.truncated, rays.truncated[20], rays.pruned], [1, 1, false]);
});

test("the cut-off is on a ray's intensity, whatever the ray count", () => {
  for (const rayCount of [1, 64]) {
    const behind = (transmittance) =>
      trace([beam({ rayCount }), filter("f", { transmittance }), END]);
    assertNear(behind(0.001).hits[0].intensity, 0.001);
    assertNear(behind(0.00099).power.dropped, 0.00099);
  }
});

test("a scene that just fits its budget is traced whole", () => {
  const elements = [beam({ rayCount: 5 }), ...panes(2), END];
  const whole = traceRays(elements);
  assert.deepEqual(traceRays(elements, { budget: whole.count }), whole);
  assert.equal(traceRays(elements, { budget: whole.count - 1 }).pruned, true);
});

test("over budget, the dimmest branches go first", () => {
  const elements = [beam(), ...panes(3), END];
  const bright = ({ intensity }) => intensity.filter((value) => value > 0.02).length;
  const whole = traceRays(elements);
  const cut = traceRays(elements, { budget: bright(whole) + 100 });
  assert.deepEqual([cut.pruned, cut.thinned, bright(cut)], [true, false, bright(whole)]);
  assertBalanced(cut);
  assertNear(
    cut.truncated.reduce((sum, share) => sum + share),
    cut.power.truncated,
  );
});

test("when direct rays do not fit, each source keeps some of its rays, edges included", () => {
  const elements = [beam(), beam({ id: "second", y: 0.01 }), filter("f"), END];
  const cut = traceRays(elements, { budget: 60 });
  const all = launchesOf(traceRays(elements));
  assert.equal(cut.thinned, true);
  assert.ok(launchesOf(cut).every((y) => all.includes(y)));
  assert.ok([-5, 5, 5.01].every((y) => launchesOf(cut).includes(y)));
  assert.equal(cut.source.filter((source) => source === 0).length, cut.count / 2);
  assertNear(cut.hits[0].intensity, 2);
});

test("fans get coarser on a small budget, and keep their power", () => {
  const dye = medium("dye", {
    glass: indexOf(1),
    absorptionPerMm: 1,
    fluorescent: true,
    emissionNm: 600,
  });
  for (const maker of [dye, slit("s", { count: 2, widthMm: 0.02 })]) {
    const elements = [beam({ beamWidthMm: 0.5, rayCount: 3 }), maker, screen("s", { x: 40 })];
    const cut = traceRays(elements, { budget: 500 });
    assert.ok(cut.count <= 500 && cut.thinned && cut.power.truncated === 0);
    assertNear(cut.hits[0].intensity / reading(elements), 1, 0.05);
  }
});

test("the heaviest light stays within the limit, and every beam still arrives", () => {
  const lamps = Array.from({ length: 20 }, (_, i) =>
    beam({ id: `lamp-${i}`, wavelengthsNm: WHITE_LIGHT_NM }),
  );
  const rays = traceRays([...lamps, ...panes(40), END]);
  assert.ok(rays.count <= TRACE_LIMITS.segments && rays.pruned && rays.thinned);
  assertBalanced(rays);
  const direct = rays.share.filter(
    (_, i) => rays.ended[i] === ENDED.DETECTED && rays.intensity[i] > 0.03,
  );
  assertNear(
    direct.reduce((sum, share) => sum + share),
    20 * 0.96 ** 80,
  );
});

test("light that branches without end is bounded at any budget", () => {
  const row = (make, fields) =>
    Array.from({ length: 30 }, (_, i) => make(`e-${i}`, { x: i, ...fields }));
  const cavity = [mirror("a", { x: -60 }), mirror("b", { x: 60 })];
  for (const inside of [
    row(mirror, { reflectance: 0.5 }),
    row(slit, { widthMm: 0.05 }),
    row(crystal, { thicknessMm: 0.5 }),
  ]) {
    for (const budget of [1, 50, 20_000]) {
      const rays = traceRays([beam({ beamWidthMm: 0.5 }), ...cavity, ...inside], { budget });
      assert.ok(rays.count <= budget);
      assertBalanced(rays);
    }
  }
});

test("a trace in slices, with others in between, equals the trace in one go", () => {
  const dye = medium("dye", { x: 60, absorptionPerMm: 0.1, fluorescent: true, emissionNm: 600 });
  const elements = [beam(), ...panes(2), dye, screen("s", { x: 100 })];
  for (const budget of [300, 30_000]) {
    const steps = traceInSlices(elements, 100, { budget });
    let step = steps.next();
    let slices = 1;
    for (; !step.done; slices++) {
      traceRays([laser(), prism("p")]);
      step = steps.next();
    }
    assert.ok(slices >= step.value.count / 150);
    assert.deepEqual(step.value, traceRays(elements, { budget }));
  }
});

test("a trace leaves its input and earlier results alone, and sees later changes", () => {
  const elements = [beam(), prism("p"), screen("s", { x: 60 })];
  const results = [trace(elements), traceRays(elements)];
  const before = structuredClone([elements, results]);
  trace([beam(), lens("l")]);
  traceRays([beam(), lens("l")]);
  assert.deepEqual([elements, results], before);
  elements[1].props.apexDeg = 20;
  assert.notDeepEqual(trace(elements).hits, results[0].hits);
});

test("a long trace among crowded surfaces, which refines the grid, reads like a short one", () => {
  const heap = Array.from({ length: 60 }, (_, i) =>
    (i % 10 ? prism : lens)(`e-${i}`, {
      x: i % 7,
      y: i % 11,
      angleDeg: 37 * i,
      coated: true,
      glass: { A: 1.01 + i / 1000, B: 0 },
    }),
  );
  const lit = (colours) =>
    traceRays([
      beam({ rayCount: 32, wavelengthsNm: new Array(colours).fill(550) }),
      ...heap,
      screen("s", { x: 90, lengthMm: 20 }),
    ]);
  const [short, long] = [lit(1), lit(32)];
  assert.ok(short.count < 3000 && long.count > 10_000 && short.hits[0].intensity > 0);
  assert.equal(long.count, 32 * short.count);
  assertNear(long.hits[0].intensity, short.hits[0].intensity);
});
