import assert from "node:assert/strict";
import { test } from "node:test";

import { BEGAN, traceRays } from "../../modules/engine/index.js";
import { say, SIGN_CONVENTIONS } from "../../modules/text/index.js";
import { equationText, quantityText } from "../../modules/textbook/index.js";
import { examples } from "../../app/content/index.js";
import { preset } from "../instruments/support/bench.js";
import { assertNear, degrees, radians } from "../support/optics.js";
import { lens, mirror, object, setUp, worked } from "./support/diagram.js";

const written = ({ equations }, units) =>
  equations.flatMap((it) => [equationText(it), equationText(it, { isFilled: true, units })]);

const verdictsOf = (elements, options) =>
  worked(elements, options).map(({ verdict }) => say(verdict));

const IN_BASE_UNITS = { nm: 1e-6, deg: radians(1) };

/** One side of an equation as a pupil would work it out. It takes the terms off the list. */
function sum(terms) {
  function factor() {
    const term = terms.shift();
    if (term === "−") return -factor();
    if (term === "sin" || term === "tan") return Math[term](factor());
    if (term === "(") return sum(terms);
    if (term.top) return sum([...term.top]) / sum([...term.bottom]);
    return term.id ? (term.value ?? Infinity) * (IN_BASE_UNITS[term.unit] ?? 1) : Number(term);
  }
  let value = factor();
  for (let sign = terms.shift(); sign && sign !== ")"; sign = terms.shift()) {
    if (sign === "×") value *= factor();
    else value += sign === "+" ? factor() : -factor();
  }
  return value;
}

function assertTrue(equation) {
  const sides = [[]];
  const relation = equation.terms.find((term) => ["=", "<", ">"].includes(term));
  for (const term of equation.terms) {
    if (term === relation) sides.push([]);
    else sides.at(-1).push(term);
  }
  const [left, ...rights] = sides.map(sum);
  const holds = (right) =>
    ({
      "=": Math.abs(left - right) <= 5e-3 * Math.abs(left) + 1e-9,
      "<": left < right,
      ">": left > right,
    })[relation];
  assert.ok(rights.length > 0 && rights.every(holds), equationText(equation, { isFilled: true }));
}

test("a lens and a mirror are worked in either sign convention, in mm or cm", () => {
  const cartesian = { signConvention: "cartesian" };
  const cm = { lengthUnit: "cm" };
  assert.deepEqual(written(worked([object(-150), lens(0, 60)])[0]), [
    "1/u + 1/v = 1/f",
    "1/(150 mm) + 1/(100 mm) = 1/(60 mm)",
    "m = −v/u = h′/h",
    "m = −(100 mm)/(150 mm) = (−20 mm)/(30 mm) = −0.6667",
  ]);
  assert.deepEqual(written(worked([object(-150), lens(0, 60)], cartesian)[0], cm).slice(0, 3), [
    "1/v − 1/u = 1/f",
    "1/(10 cm) − 1/(−15 cm) = 1/(6 cm)",
    "m = v/u = h′/h",
  ]);
  assert.deepEqual(written(worked([object(-150), mirror(60)], cartesian)[0], cm).slice(0, 3), [
    "1/v + 1/u = 1/f",
    "1/(−10 cm) + 1/(−15 cm) = 1/(−6 cm)",
    "m = −v/u = h′/h",
  ]);
});

test("the image changes at 2F and at F as the textbook's table says", () => {
  for (const optic of [lens(0, 60), mirror(60)]) {
    assert.deepEqual(
      [200, 120, 90, 60, 30].flatMap((u) => verdictsOf([object(-u), optic])),
      [
        "Real, inverted, diminished",
        "Real, inverted, same size",
        "Real, inverted, magnified",
        "Image at infinity",
        "Virtual, upright, magnified",
      ],
    );
    assert.deepEqual(verdictsOf([object(-90, { atInfinity: true }), optic]), ["Real, inverted"]);
  }
  for (const name of ["Diverging lens", "Convex mirror"]) {
    assert.deepEqual(verdictsOf(setUp([["Object"], [name]])), ["Virtual, upright, diminished"]);
  }
  assert.deepEqual(verdictsOf(setUp([["Object"], ["Plane mirror"]])), [
    "Virtual, upright, same size",
  ]);
});

test("instruments have the angular magnifications of the books", () => {
  const angular = (...elements) => worked(elements).at(-1).quantities.angularMagnification.value;
  const star = object(-50, { atInfinity: true, angularSizeDeg: 1 });
  // A magnifier: D/f relaxed, and 1 + D/f with its image at the near point.
  assertNear(angular(object(-50), lens(0, 50)), 5);
  assertNear(angular(object(-250 / 6), lens(0, 50)), 6);
  // Kepler's and Galileo's telescopes: −f₁/f₂. A microscope: −(L/f₁)(D/f₂).
  assertNear(angular(star, lens(0, 300), lens(350, 50)), -6);
  assertNear(angular(star, lens(0, 300), lens(250, -50)), 6);
  assertNear(angular(object(-17.6), lens(0, 16), lens(201, 25)), -100, 1e-6);
});

test("a ray box and a semicircular block show refraction, then total internal reflection", () => {
  const practical = [["Ray box"], ["Semicircular block"], { "Refractive index": "1.5" }];
  const [refracted] = worked(setUp(practical));
  assert.deepEqual(written(refracted), [
    "n₁ sin i = n₂ sin r",
    "1.5 × sin 30° = 1 × sin 48.59°",
    "sin c = n₂/n₁",
    "sin 41.81° = 1/1.5",
  ]);
  const verdictAt = (angle) => verdictsOf(setUp([...practical, { Angle: angle }]));
  assert.deepEqual(["41.8", "41.9", "-150", "0"].flatMap(verdictAt), [
    "Refracted away from the normal",
    "Total internal reflection",
    "Refracted towards the normal",
    "Along the normal: no change of direction",
  ]);
  const [blockFirst] = worked(setUp([["Semicircular block"], ["Ray box"]]));
  assertNear(blockFirst.quantities.incidence.value, 30, 1e-6);
});

test("a grating's angles are those of the traced orders, and a double slit gives w = λD/s", () => {
  const elements = [preset("laser", -50), preset("grating", 0, { pitchMm: 0.002, widthMm: 0.001 })];
  const { began, x1, y1, x2, y2 } = traceRays(elements);
  const traced = [...began.keys()]
    .filter((i) => began[i] === BEGAN.DIFFRACTED)
    .map((i) => degrees(Math.atan2(y2[i] - y1[i], x2[i] - x1[i])));
  const [{ quantities, verdict }] = worked(elements);
  assertNear(quantities.maximum3.value, Math.max(...traced));
  assert.equal(say(verdict), "The highest order is 3");

  const young = [
    ["Laser"],
    ["Double slit"],
    { "Slit separation": "0.25" },
    ["Screen"],
    { "Screen distance": "2 m" },
  ];
  assert.deepEqual(written(worked(setUp(young))[0]).slice(0, 2), [
    "w = (λ D)/s",
    "w = (532 nm × 2000 mm)/(0.25 mm) = 4.256 mm",
  ]);
});

test("every equation that is written is true as arithmetic, and has its words", () => {
  const firsts = [lens(0, 60), lens(0, -60), mirror(60), mirror(-60)]
    .concat(
      ["biconvex", "spherical-mirror", "plane-mirror", "block", "drop", "equilateral"].map((id) =>
        preset(id, 0),
      ),
    )
    .concat(
      preset("semicircular-block", 10, { angleDeg: 0 }),
      preset("semicircular-block", 0, { angleDeg: 180 }),
    );
  const sources = [150, 60, 35]
    .map((u) => object(-u))
    .concat(object(-90, { atInfinity: true }), preset("lamp", -90), preset("beam", -90));
  const diagrams = sources.flatMap((source) =>
    firsts.flatMap((first) =>
      [[], [lens(70, 25)], [lens(85, 25)]].map((more) => [source, first, ...more]),
    ),
  );
  const plates = ["grating", "reflection-grating", "double-slit", "single-slit"].flatMap((id) =>
    [0, 25].map((angleDeg) => [
      preset("mercury-lamp", -50),
      preset(id, 0, { angleDeg }),
      preset("screen", 90),
    ]),
  );
  let count = 0;
  for (const elements of [
    ...diagrams,
    ...plates,
    ...examples.map(({ scheme }) => scheme.elements),
  ]) {
    for (const signConvention of SIGN_CONVENTIONS) {
      for (const working of worked(elements, { signConvention, showsNormals: true })) {
        const { title, verdict, notes, equations, quantities, highlights } = working;
        equations.forEach(assertTrue);
        const names = [
          ...equations.map((it) => it.title),
          ...Object.values(quantities).map((it) => it.name),
        ];
        const words = [title, verdict, ...notes, ...names].map((it) => say(it));
        assert.doesNotMatch(
          [...words, ...highlights.map((id) => quantityText(quantities[id]))].join(),
          /NaN|undefined|\de-/,
        );
        count += equations.length;
      }
    }
  }
  assert.ok(count > 1000);
});

test("all the optics together are all of them, however many there are", () => {
  // Each of the first fourteen turns the image over at the same size, and the last has u = 1.5f.
  const relays = Array.from({ length: 14 }, (_, i) => lens(100 * i, 25));
  const workings = worked([object(-50), ...relays, lens(1380, 20)]);
  assertNear(workings.at(-1).quantities.totalMagnification.value, -2, 1e-9);
  assertNear(workings.at(-2).quantities.imageDistance.value, 60, 1e-9);
});

test("a cinema's picture is 30 m away, and not at infinity", () => {
  const [{ quantities }] = worked([object(-1 / (1 / 50 - 1 / 30_000)), lens(0, 50)]);
  assertNear(quantities.imageDistance.value, 30_000, 1e-3);
});
