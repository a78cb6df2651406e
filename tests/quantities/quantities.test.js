import assert from "node:assert/strict";
import { test } from "node:test";

import {
  aimedAt,
  medium,
  preset,
  screen,
  slit,
  source,
  wall,
} from "../../app/content/course/parts.js";
import { cosDeg, RADIANS_PER_DEGREE, sinDeg } from "../../modules/basics/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import {
  formulaProblem,
  labelOf,
  quantitiesOf,
  readQuantities,
  unitOf,
} from "../../modules/quantities/index.js";
import { say } from "../../modules/text/index.js";

const whole = (...elements) => elements.map(withDefaults);
const asinDeg = (sine) => Math.asin(sine) / RADIANS_PER_DEGREE;

/** Each row is a formula, its value, and the share by which it may differ. */
function expectValues(elements, rows, options) {
  for (const [formula, expected, within = 1e-4] of rows) {
    assert.equal(
      formulaProblem(formula, elements, { isTruth: typeof expected === "boolean" }),
      null,
    );
    const [value] = readQuantities([formula], elements, options);
    const agrees =
      typeof expected === "number"
        ? value !== null && Math.abs(value - expected) <= within * Math.abs(expected)
        : value === expected;
    assert.ok(agrees, `${JSON.stringify(formula)} is ${value}, and not ${expected}`);
  }
}

const BLOCK = whole(
  source("ray", { ...aimedAt([-15, 0], 50, 40), wavelengthsNm: [600] }),
  medium("block", { thicknessMm: 30, widthMm: 120, glass: { A: 1.5, B: 0 } }),
);
const LENS = whole(
  preset("object", "object", { x: -40, heightMm: 10 }),
  preset("converging-lens", "lens"),
);

test("a ray through a block obeys Snell’s law", () => {
  const r = asinDeg(sinDeg(50) / 1.5);
  expectValues(BLOCK, [
    [["incidence", "ray"], 50],
    [["reflection", "ray"], 50],
    [["refraction", "ray", { surface: 2 }], 50],
    [["/", ["sin", ["incidence", "ray"]], ["sin", ["refraction", "ray"]]], 1.5],
    [["criticalAngle", "ray"], null],
    [["criticalAngle", "ray", { surface: 2 }], asinDeg(1 / 1.5)],
    [["displacement", "ray"], (30 * sinDeg(50 - r)) / cosDeg(r)],
    [["opticalPath", "ray"], 40 + 45 / cosDeg(r)],
    [["wavelength", "ray", { surface: 2 }], 400],
    [["speed", "ray", { surface: 2 }], 2.99792458 / 1.5],
    [["isTotallyReflected", "ray", { surface: 2 }], false],
    [["reflections", "ray", { reflectsAt: 2 }], 1],
    [["incidence", "ray", { surface: 3 }], null],
  ]);
});

test("a raindrop turns the rainbow’s ray by 180° + 2i − 4r", () => {
  const drop = whole(
    source("sun", { x: -60, beamWidthMm: 40, rayCount: 5 }),
    medium("drop", { shape: "disc", widthMm: 40, glass: { A: 1.333, B: 0 } }),
  );
  const options = { through: [0, 20 * sinDeg(59)], reflectsAt: 2 };
  expectValues(drop, [
    [["deviation", "sun", options], 180 + 2 * 59 - 4 * asinDeg(sinDeg(59) / 1.333)],
  ]);
});

test("a magnifier’s distances follow the sign convention", () => {
  const either = [
    [["imageDistance", "lens"], -120],
    [["magnification", "lens"], 3],
    [["imageY", "lens"], 30],
    [["isVirtual", "lens"], true],
  ];
  expectValues(LENS, [[["objectDistance", "lens"], 40], ...either]);
  expectValues(LENS, [[["objectDistance", "lens"], -40], ...either], {
    signConvention: "cartesian",
  });
});

test("shadows have the sizes of similar triangles", () => {
  const lit = (lamp) =>
    whole(
      source("lamp", { x: -100, spreadDeg: 70, ...lamp }),
      wall("card", { lengthMm: 20 }),
      screen("screen", { x: 100, lengthMm: 120 }),
    );
  expectValues(lit({}), [
    [["shadowWidth", "screen"], 40, 1e-4],
    [["shadowTop", "screen"], 20, 1e-4],
    [["landingY", "lamp", { through: [0, 10.01] }], 20.02],
  ]);
  expectValues(lit({ mode: "extended", beamWidthMm: 16 }), [
    [["umbraWidth", "screen"], 24, 0.02],
    [["shadowWidth", "screen"], 56, 0.02],
  ]);
});

test("fringes are λD/s apart, and a central maximum is 2λD/a wide", () => {
  const behind = (plate) =>
    whole(
      preset("laser", "laser", { x: -50, wavelengthsNm: [600] }),
      slit("plate", plate),
      screen("screen", { x: 200, lengthMm: 60 }),
    );
  expectValues(behind({ count: 2, widthMm: 0.005, pitchMm: 0.04 }), [
    [["fringeSpacing", "screen"], 3, 0.01],
    [["pathDifference", "screen", { atMm: 3 }], 600, 0.01],
    [["<", ["brightness", "screen", { atMm: 1.5 }], 0.01], true],
    [["orderAngle", "plate", { order: 2 }], asinDeg(0.03)],
  ]);
  expectValues(behind({ count: 1, widthMm: 0.02 }), [[["centralWidth", "screen"], 12, 0.01]]);
});

test("a formula can compare a scheme with what it was before", () => {
  const nearer = [{ ...LENS[0], x: -30 }, LENS[1]];
  expectValues(
    nearer,
    [[["-", ["before", ["magnification", "lens"]], ["magnification", "lens"]], 1]],
    { before: LENS },
  );
});

test("arithmetic keeps track of units", () => {
  const u = ["objectDistance", "lens"];
  const formulas = [
    ["*", 2, u],
    ["/", u, u],
    ["/", 1, u],
    ["atan", 1],
    ["nm", 5],
    ["parameter", "lens", "lensPower"],
  ];
  assert.deepEqual(
    formulas.map((formula) => unitOf(formula, LENS)),
    ["mm", "", "/mm", "deg", "nm", "D"],
  );
});

test("every quantity of every sort of element has a name, and a value or none", () => {
  const elements = [
    ...LENS,
    ...whole(
      preset("grating", "grating", { y: 200 }),
      preset("eye", "eye", { x: 40 }),
      screen("screen", { x: 90 }),
    ),
  ];
  const formulas = quantitiesOf(elements);
  for (const [i, value] of readQuantities(formulas, elements).entries()) {
    assert.ok(value === null || typeof value === "boolean" || Number.isFinite(value));
    assert.match(say(labelOf(formulas[i], elements, { namesElement: true })), /\w \(\w+\)$/);
  }
});

test("what is not a formula is refused with its cause", () => {
  const deep = Array.from({ length: 50_000 }).reduce((inner) => ["abs", inner], 1);
  const causes = [
    ["1 + 1", "notFormula"],
    [["constructor", "lens"], "unknownName"],
    [["sin", 1, 2], "notFormula"],
    [["incidence", "nobody"], "noElement"],
    [["incidence", "lens"], "unsuited"],
    [["incidence", "object", { surface: 1e9 }], "notFormula"],
    [["+", 1, ["isReal", "lens"]], "notNumber"],
    [deep, "tooLong"],
  ];
  for (const [data, cause] of causes) assert.equal(formulaProblem(data, LENS), cause);
});
