// Named materials, haze, graded index, optical activity and crystals as wave plates.
import assert from "node:assert/strict";
import { test } from "node:test";

import { sumOf } from "../../modules/basics/index.js";
import {
  BEGAN,
  createTracer,
  describeFace,
  ENDED,
  polarizationOf,
  trace,
  traceRays,
} from "../../modules/engine/index.js";
import { findProblem, withDefaults } from "../../modules/kinds/index.js";
import {
  abbeOf,
  GLASSES,
  groupIndexAt,
  indexAt,
  materialAbsorptionAt,
} from "../../modules/materials/index.js";
import { findLeak } from "../support/leaks.js";
import {
  assertBalanced,
  assertNear,
  crystal,
  detector,
  filter,
  headingOf,
  indexOf,
  inEveryFrame,
  laser,
  linear,
  mainPath,
  medium,
  mirror,
  radians,
  reading,
} from "../support/optics.js";

const { abs, cos, cosh, exp, hypot, PI, sin, sinh, sqrt } = Math;

const polarizer = (x, axisDeg) => filter(`at ${x}`, { x, mode: "polarizer", axisDeg });

/** What passes 10 mm of a medium, with no face in the way. */
const passedBy = (props, nm) =>
  reading([laser({ x: -5, wavelengthsNm: [nm] }), medium("m", props), detector("d", { x: 5 })]);

test("named materials have their published indices, also outside the visible", () => {
  for (const [material, nm, index] of [
    ["N-BK7", 1064, 1.5066],
    ["N-BK7", 365, 1.5363],
    ["F2", 404.7, 1.6506],
    ["Fused silica", 1550, 1.444],
    ["Water", 1600, 1.317],
  ]) {
    assertNear(indexAt({ material }, nm), index, 0.0001, material);
    const light = laser({ wavelengthsNm: [nm] });
    assertNear(describeFace(traceRays([light, medium("m", { material })]), 0).n2, index, 0.0001);
  }
  assertNear(groupIndexAt({ material: "Fused silica" }, 1550), 1.4626, 0.0001);
  for (const { name, nd, vd } of GLASSES) {
    assertNear(abbeOf({ material: name }).nd, nd, 0.0001, name);
    assertNear(abbeOf({ material: name }).vd / vd, 1, 0.03, name);
    for (let nm = 100; nm <= 5000; nm += 7) {
      const index = indexAt({ material: name }, nm);
      assert.ok(
        index > 0.9 && index < 3 && materialAbsorptionAt({ material: name }, nm) >= 0,
        `${name} at ${nm}`,
      );
    }
  }
});

test("named materials absorb as published, and pass nothing where they are opaque", () => {
  // SCHOTT's internal transmittance for 10 mm.
  assertNear(passedBy({ material: "N-BK7" }, 310), 0.574, 0.002);
  assertNear(passedBy({ material: "N-BK7" }, 2325), 0.793, 0.002);
  assertNear(passedBy({ material: "Water" }, 975), exp(-0.45), 0.015);
  assert.ok(passedBy({ material: "Water" }, 500) > 0.999);
  assert.ok(passedBy({ material: "Fused silica" }, 250) > 0.99);
  for (const [material, nm] of [
    ["Water", 1600],
    ["Water", 150],
    ["N-BK7", 250],
    ["N-BK7", 4500],
    ["Diamond", 200],
    ["Polycarbonate", 350],
  ]) {
    assert.ok(passedBy({ material }, nm) < 0.001, `${material} at ${nm}`);
  }
});

test("a scheme can carry a material that is not built in, but not its name alone", () => {
  const materialData = {
    formula: 3,
    terms: [2.25, 0.01, -2],
    rangeNm: [400, 900],
    absorption: [
      [400, 0.04],
      [600, 0.01],
    ],
  };
  const own = { material: "X-1", materialData };
  assert.equal(findProblem(withDefaults(medium("m", own))), null);
  assertNear(indexAt(own, 500), sqrt(2.29));
  assertNear(passedBy(own, 500), exp(-0.2));
  assert.equal(findProblem(withDefaults(medium("m", { material: "X-1" }))).field, "material");
  const unsorted = {
    ...own,
    materialData: {
      ...materialData,
      absorption: [
        [600, 0],
        [400, 0],
      ],
    },
  };
  assert.equal(findProblem(withDefaults(medium("m", unsorted))).field, "materialData");
});

const HAZE = { glass: indexOf(1), scatterPerMm: 0.02 };

test("a haze takes light from a beam as 1/λ⁴, and absorbs none of it", () => {
  for (const nm of [450, 550, 700]) {
    const bench = [laser({ wavelengthsNm: [nm] }), medium("haze", HAZE)];
    assertNear(mainPath(bench)[2].intensity, exp(-0.4 * (550 / nm) ** 4));
    const result = trace(bench);
    assertBalanced(result);
    assertNear(result.power.absorbed, 0);
    assert.ok(result.power.escaped > 0.99);
  }
});

test("scattered light goes as 1 + cos² θ, and is polarized by sin² θ / (1 + cos² θ)", () => {
  const rays = traceRays([laser(), medium("haze", HAZE)]);
  const once = Array.from(rays.began.keys()).filter(
    (i) => rays.began[i] === BEGAN.SCATTERED && rays.parent[i] === 1,
  );
  const cosOf = (i) =>
    (rays.x2[i] - rays.x1[i]) / hypot(rays.x2[i] - rays.x1[i], rays.y2[i] - rays.y1[i]);
  for (const i of once) assertNear(-rays.s1[i], (1 - cosOf(i) ** 2) / (1 + cosOf(i) ** 2), 1e-6);
  const sideways = once.filter((i) => abs(cosOf(i)) < Math.SQRT1_2);
  assertNear(sumOf(sideways, (i) => rays.share[i]) / (1 - exp(-0.4)), 1 / 2 - 1 / (3 * PI), 0.005);
});

test("in a linear gradient a ray is a catenary, with the catenary's optical path", () => {
  const [n, slope, lengthMm] = [1.3, 0.004, 80];
  const bench = [
    medium("m", { glass: indexOf(n), indexSlopePerMm: slope, thicknessMm: 200, widthMm: 60 }),
    detector("d", { x: lengthMm, lengthMm: 50 }),
  ];
  const reach = (slope * lengthMm) / n;
  const height = (n / slope) * (cosh(reach) - 1);
  assertNear(mainPath([laser({ x: 0 }), ...bench]).at(-1).y2, height, 1e-6);

  const { segments } = createTracer(bench).launch({ x: 0, y: 0, dx: 1, dy: 0, wavelengthNm: 550 });
  assert.equal(segments.length, 1);
  assertNear(segments[0].y2, height, 1e-6);
  assertNear(segments[0].kx, n, 1e-8);
  assertNear(
    segments[0].pathMm,
    (n * lengthMm) / 2 + (n * n * sinh(2 * reach)) / (4 * slope),
    1e-5,
  );
});

test("a mirage turns a ray back where n = n₀·cos θ, and it leaves as it came", () => {
  const air = medium("air", {
    glass: indexOf(1.0003),
    indexSlopePerMm: 1e-7,
    thicknessMm: 80_000,
    widthMm: 2000,
  });
  const path = mainPath([laser({ x: -39_000, angleDeg: -0.2 }), air]);
  const lowest = Math.min(...path.map(({ y2 }) => y2));
  assertNear(lowest, (1.0003 * (cos(radians(0.2)) - 1)) / 1e-7, 0.3);
  assert.ok(headingOf(path.at(-1)) > 0.2);
});

test("a graded fibre brings rays back to its axis every π·√(n₀ / 2·fall)", () => {
  const fibre = medium("fibre", {
    x: 90,
    glass: indexOf(1.5),
    indexFallPerMm2: 0.003,
    thicknessMm: 200,
    widthMm: 10,
  });
  for (const angleDeg of [0.2, -0.5]) {
    const meter = detector("d", { x: 3 * PI * sqrt(1.5 / 0.006) });
    assertNear(mainPath([laser({ x: 0, angleDeg }), fibre, meter]).at(-1).y2, 0, 1e-4);
  }
});

test("in a graded disc n·r·sin φ is constant, and a trapped ray is cut short", () => {
  const disc = medium("disc", {
    shape: "disc",
    widthMm: 60,
    glass: indexOf(3),
    indexFallPerMm2: 0.002,
  });
  const rays = traceRays([laser({ y: 12 }), disc]);
  const exit = rays.ended.findIndex((ended, i) => ended === ENDED.FACE && rays.medium[i] === 1);
  const { n1, incidenceDeg } = describeFace(rays, exit);
  assertNear(n1 * 30 * sin(radians(incidenceDeg)), 12, 0.01);
  assertNear(trace([laser({ x: 0, y: 15 }), disc]).power.truncated, 1);
});

test("a ray that hops along the dense side of a graded block stays inside it", () => {
  const block = medium("block", { indexSlopePerMm: 0.02, thicknessMm: 100 });
  inEveryFrame(
    [laser({ x: -45, y: 19.999 }), block, detector("d", { x: -35, lengthMm: 60 })],
    (bench) => {
      assertNear(reading(bench), 1);
      assert.equal(findLeak(traceRays(bench, { budget: 60 })), null);
    },
  );
});

test("sugar turns polarization as 1/λ², and a mirror sends it back unturned", () => {
  const sugar = medium("sugar", { glass: indexOf(1), rotationDegPerMm: 0.665, thicknessMm: 50 });
  for (const nm of [589, 450]) {
    const light = laser({ wavelengthsNm: [nm], ...linear(0) });
    assertNear(mainPath([light, sugar]).at(-1).polAngleDeg, 33.25 * (589 / nm) ** 2);
    const { stokes } = describeFace(traceRays([light, sugar]), 1);
    assertNear(polarizationOf(...stokes).angleDeg, 33.25 * (589 / nm) ** 2);
    assertNear(mainPath([light, sugar, mirror("m", { x: 40 })]).at(-1).polAngleDeg, 0);
  }
});

const QUARTZ = { ordinaryN: 1.54421, extraordinaryN: 1.55331, rotationDegPerMm: 21.7 };
const SODIUM = { wavelengthsNm: [589], coherenceMm: 1000 };

test("quartz turns sodium light by 21.7° a millimetre along its axis, and still does near it", () => {
  const turned = (axisDeg) =>
    mainPath([
      laser({ ...SODIUM, ...linear(0) }),
      crystal("q", { ...QUARTZ, axisDeg, thicknessMm: 2 }),
    ]).at(-1).polAngleDeg;
  assertNear(turned(0), 43.4);
  assertNear(turned(1), 43.4, 0.1);
  assertNear(turned(90), 0);
});

test("between crossed polarizers a crystal passes sin²(π·Δn·d/λ), and nothing along its axis", () => {
  const passed = (plate, light = SODIUM) => {
    const path = mainPath([
      laser({ ...light, ...linear(45) }),
      crystal("c", plate),
      polarizer(30, 135),
    ]);
    return path.length < 4 ? 0 : path[3].intensity / path[2].intensity;
  };
  for (const thicknessMm of [0.0162, 0.0324, 0.25]) {
    const expected = sin((PI * 0.0091 * thicknessMm) / 589e-6) ** 2;
    assertNear(passed({ ...QUARTZ, axisDeg: 90, thicknessMm }), expected, 1e-5);
    assertNear(passed({ ...QUARTZ, axisOutOfPlane: true, thicknessMm }), expected, 1e-5);
  }
  // Waves further apart than the coherence length add in power.
  assertNear(passed({ axisDeg: 90 }, { coherenceMm: 0.2 }), 0.5);
  assert.equal(
    reading([
      laser(linear(45)),
      crystal("c", { axisDeg: 0 }),
      polarizer(30, 135),
      detector("d", { x: 40 }),
    ]),
    0,
  );
});

test("white light leaves a haze along shared lines, each colour with what it lost", () => {
  const wavelengthsNm = [450, 550, 650];
  const rays = traceRays([laser({ wavelengthsNm }), medium("haze", HAZE)]);
  const once = Array.from(rays.began.keys()).filter(
    (i) => rays.began[i] === BEGAN.SCATTERED && rays.began[rays.parent[i]] === BEGAN.TRANSMITTED,
  );
  assert.equal(new Set(once.map((i) => rays.x1[i].toFixed(6))).size, once.length / 3);
  for (const nm of wavelengthsNm) {
    const share = sumOf(
      once.filter((i) => rays.wavelengthNm[i] === nm),
      (i) => rays.share[i],
    );
    assertNear(3 * share, 1 - exp(-0.4 * (550 / nm) ** 4), 0.002);
  }
  assertBalanced(rays);
});

test("a haze in a graded medium loses little to the cut-off, though its steps are short", () => {
  const { power } = trace([
    laser(),
    medium("haze", { ...HAZE, scatterPerMm: 0.0003, indexSlopePerMm: 1e-6 }),
  ]);
  assertNear(power.escaped, 1, 0.0005);
});
