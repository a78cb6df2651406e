import assert from "node:assert/strict";
import { test } from "node:test";

import { drawScheme, imagePointers } from "../../modules/drawing/index.js";
import { handlesOf, startDrag } from "../../modules/editing/index.js";
import { traceRays } from "../../modules/engine/index.js";
import { findConstruction, findFoci, imagesOf, measure } from "../../modules/instruments/index.js";
import { focalLengthOf, isIdealOptic, isSource } from "../../modules/kinds/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import { shownWith } from "../../modules/studio/index.js";
import { assertAt, preset } from "../instruments/support/bench.js";
import { HOME } from "../studio/support/bench.js";
import { assertNear } from "../support/optics.js";
import { lens, object, setUp, worked } from "./support/diagram.js";

const schemeOf = (elements) => createScheme({ elements, ...shownWith(elements.find(isSource)) });

const wordsOn = (elements) =>
  drawScheme(schemeOf(elements), { width: 900, height: 600 }).flatMap(({ text }) => text ?? []);

test("an Object and a lens, in either order, land as the whole figure", () => {
  for (const steps of [
    [["Object"], ["Converging lens"]],
    [["Converging lens"], ["Object"]],
  ]) {
    assert.deepEqual(wordsOn(setUp(steps)), [
      "F",
      "F",
      "2F",
      "2F",
      "u",
      "v",
      "Real image, 0.67×",
      "Object",
    ]);
  }
  assert.deepEqual(wordsOn(setUp([["Object"], ["Concave mirror"]])).slice(0, 2), ["F", "C"]);
  const pair = findFoci([object(-90), lens(0, 60), lens(20, 40)]).foci;
  assert.deepEqual(
    pair.map(({ name, point }) => `${name} ${point[0]}`),
    ["F₁ -60", "F₁ 60", "F₂ -20", "F₂ 60"],
  );
});

test("a screen lands on the image, and reads the tip's light whatever rays are drawn", () => {
  const bench = (props) => setUp([["Object"], props, ["Converging lens"], ["Screen"]]);
  for (const props of [{}, { "Rays drawn": "fan" }, { "Rays drawn": "fan", Rays: "2" }]) {
    const [{ intensity, centroidMm, spotMm }] = measure(bench(props)).hits;
    assertAt([intensity, centroidMm, spotMm], [1, -20, 0], 1e-4);
  }
  const cover = preset("wall", -0.001, { y: 20 });
  assertNear(measure([...bench({ Height: "0" }), cover]).hits[0].intensity, 0.5, 1e-3);
});

test("a lens's plane is extended to a ray that passes over it, and a diverging lens's rays to F", () => {
  const { planes } = findConstruction(traceRays([object(-150, { heightMm: 48 }), lens(0, 60)]));
  assertAt(planes.flat(2), [0, 35, 0, 48]);
  const { toFoci } = findConstruction(traceRays([object(-120), lens(0, -60)]));
  assertAt(toFoci.flat(2), [0, 30, -60, 0, 0, 10, 60, 0]);
});

test("an image off the screen has a pointer at the edge that it lies beyond", () => {
  const pointersFor = (u) => {
    const scheme = schemeOf([object(-u, { heightMm: 2 }), lens(0, 30)]);
    return imagePointers({ ...scheme, rays: traceRays(scheme.elements) }, HOME);
  };
  assert.deepEqual(pointersFor(75), []);
  assert.ok(pointersFor(32)[0].at[0] > 0.9 * HOME.width);
  assert.ok(pointersFor(28)[0].at[0] < 0.1 * HOME.width);
});

test("an Object's foot is caught at F and 2F, and its tip goes where it is taken", () => {
  const scheme = schemeOf([object(-150, { heightMm: 5 }), lens(0, 53)]);
  const dragged = (id, shift) => {
    const handle = handlesOf(scheme, ["object"], HOME).find((it) => it.id === id);
    const drag = startDrag({ scheme, selection: ["object"], handle, zoom: 2, snapping: true });
    const [{ x, y, props }] = drag(shift).changes.elements;
    return [x, y, props.heightMm];
  };
  assert.deepEqual(dragged("move", [98.6, 2]), [-53, 0, 5]);
  assert.deepEqual(dragged("move", [45, -1]), [-106, 0, 5]);
  assert.deepEqual(dragged("tip", [3, 20.2]), [-150, 0, 25]);
  assert.deepEqual(dragged("tip", [40.3, -15]), [-110, 0, -10]);
});

test("any textbook optic turns real at the same focal length, and then blurs the image", () => {
  for (const name of ["Converging lens", "Concave mirror"]) {
    for (const focalMm of [60, -60, 3, -8, 25, 1000]) {
      const steps = [["Object"], [name], { "Focal length": `${focalMm}`, Model: "real" }];
      const real = setUp(steps);
      const [{ quantities }] = worked(real);
      assert.ok(!isIdealOptic(real[1]) && quantities.aberration.value > 0, `${name} ${focalMm}`);
      assertNear(quantities.focalLength.value, focalMm, 1e-6);
      const { props } = setUp([...steps, { Model: "textbook" }])[1];
      assert.equal(props.curvatureMm ? -props.curvatureMm / 2 : focalLengthOf(props), focalMm);
    }
  }
});

test("a typed object distance is the u of the equation, for a thick lens too", () => {
  const [{ quantities }] = worked(
    setUp([["Object"], ["Plano-convex"], { "Object distance": "200" }]),
  );
  assertNear(quantities.objectDistance.value, 200, 1e-6);
});

test("a semicircle images through its curved face by n₁/u + n₂/v = (n₂ − n₁)/R", () => {
  const block = preset("semicircular-block", 0, {
    angleDeg: 0,
    material: null,
    glass: { A: 1.5, B: 0 },
  });
  // From 160 before the face, v = 240 in glass. That is 200 past the flat face, and 200/1.5 in air.
  assertNear(imagesOf([object(-200), block])[0].x, 200 / 1.5, 1e-6);
});

test("normals and angles are drawn where a ray meets glass or a mirror", () => {
  const elements = setUp([["Ray box"], ["Semicircular block"], { "Refractive index": "1.5" }]);
  assert.deepEqual(wordsOn(elements), ["30°", "48.6°"]);
  assert.deepEqual(wordsOn(setUp([["Ray box"], ["Plane mirror"]])), ["45°", "45°"]);
});
