import assert from "node:assert/strict";
import { test } from "node:test";

import { withDefaults } from "../../modules/kinds/index.js";
import { WHITE_LIGHT_NM } from "../../modules/materials/index.js";
import {
  assertNear,
  carried,
  crystal,
  degrees,
  detector,
  filter,
  FRAMES,
  laser,
  lens,
  medium,
  mirror,
  prism,
  screen,
  slit,
} from "../support/optics.js";
import { sceneOf, verticesOf } from "../support/viewerScene.js";

const beam = (fields) => laser({ beamWidthMm: 20, rayCount: 6, ...fields });

function turnedSources(elements) {
  const { rays, cones } = sceneOf({ elements }).plan;
  return [...new Set(rays.filter(cones.isTurned).map((ray) => ray.source.id))];
}

const ROUND = {
  "a centred lens": lens("part"),
  "a lens facing the other way": lens("part", { angleDeg: 180 }),
  "a curved mirror with a hole": mirror("part", { curvatureMm: -200, holeMm: 6 }),
  "a polarizer": filter("part", { mode: "polarizer", axisDeg: 30 }),
  "a stop": slit("part", { widthMm: 10 }),
  "a slab": medium("part"),
  "a shifted screen that catches the whole beam": screen("part", { y: 15 }),
};

const LOPSIDED = {
  "a shifted lens": lens("part", { y: 1 }),
  "a tilted lens": lens("part", { angleDeg: 2 }),
  "a folding mirror": mirror("part", { angleDeg: 45 }),
  "a card over half the beam": slit("part", { y: 20, count: 0 }),
  "two openings, even if no ray touches the plate": slit("part", {
    count: 2,
    widthMm: 12,
    pitchMm: 13,
  }),
  "a prism": prism("part"),
  "a crystal": crystal("part"),
  "a cylinder": medium("part", { shape: "disc" }),
};

for (const [parts, expected] of [
  [ROUND, ["laser"]],
  [LOPSIDED, []],
]) {
  for (const [name, part] of Object.entries(parts)) {
    test(`light that meets ${name} ${parts === ROUND ? "is turned" : "is not turned"}`, () => {
      for (const frame of FRAMES.slice(0, 3)) {
        assert.deepEqual(turnedSources(carried([beam(), part].map(withDefaults), frame)), expected);
      }
    });
  }
}

test("each source is judged by what its own light meets", () => {
  const sources = [beam({ id: "axial" }), beam({ id: "slanting", y: -5, angleDeg: 5 })];
  assert.deepEqual(turnedSources([...sources, lens("lens"), prism("unlit", { y: 200 })]), [
    "axial",
  ]);
});

test("turned rays narrow to the focus in every direction", () => {
  const elements = [
    beam({ rayCount: 2 }),
    lens("lens", { idealFocalMm: 100 }),
    detector("end", { x: 60 }),
  ];
  const ends = verticesOf(sceneOf({ elements }).light, "thread", "tip").filter(([x]) => x > 59);
  for (const [, y, z] of ends) assertNear(Math.hypot(y, z), 10 * (1 - 60 / 100), 1e-4);
  assertNear(Math.max(...ends.map(([, , z]) => z)), 4, 1e-4);
});

test("a round beam stays round behind a filter that passes 5%", () => {
  const elements = [beam(), filter("dark", { transmittance: 0.05 }), screen("end", { x: 60 })];
  const ends = verticesOf(sceneOf({ elements }).light, "thread", "tip").filter(([x]) => x > 59);
  assertNear(Math.max(...ends.map(([, , z]) => z)), 10, 1e-4);
});

test("a stray reflection that meets something lopsided does not flatten the beam", () => {
  const behindSource = mirror("mirror", { x: -80, angleDeg: 45 });
  assert.deepEqual(turnedSources([beam(), medium("slab"), behindSource]), ["laser"]);
});

test("a slanting beam is a round cone that closes on its own image point", () => {
  const elements = [
    beam({ x: -50, y: -5, angleDeg: degrees(Math.atan(0.1)) }),
    lens("lens", { idealFocalMm: 100 }),
    screen("end", { x: 100 }),
  ];
  const { plan, light } = sceneOf({ elements });
  const [before, after] = plan.cones.slanting.map(({ sections }) => sections);
  for (const [x, y, z] of before[0].rim) assertNear(Math.hypot(x + 50, y + 5, z), 10, 0.05);
  for (const [x, y, z] of after.at(-1).rim) assertNear(Math.hypot(x - 100, y - 10, z), 0, 1e-3);
  assertNear(Math.max(...verticesOf(light, "haze").map(([, , z]) => z)), 10, 0.05);
});

test("a beam that meets only a prism stays a sheet", () => {
  const { light } = sceneOf({ elements: [beam(), prism("prism")] });
  assert.ok(verticesOf(light, "thread", "tip").every(([, , z]) => z === 0));
});

test("a stop that the whole cone clears is still round", () => {
  const { elements, sizes } = sceneOf({ elements: [beam(), slit("stop", { widthMm: 30 })] }).plan;
  assert.ok(sizes.isRound(elements[1]));
});

test("a beam too crowded to draw whole still reaches its end", () => {
  const white = beam({ rayCount: 64, wavelengthsNm: WHITE_LIGHT_NM });
  const lenses = [0, 20, 40].map((x) => lens(`lens ${x}`, { x }));
  const { light } = sceneOf({ elements: [white, ...lenses, screen("end", { x: 70 })] });
  assert.ok(verticesOf(light, "thread", "tip").some(([x]) => Math.abs(x - 70) < 1e-3));
});
