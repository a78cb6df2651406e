import assert from "node:assert/strict";
import { test } from "node:test";

import { source } from "../../app/content/examples/parts.js";
import { runToEnd, sumOf } from "../../modules/basics/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import { assemble, lightScreens } from "../../modules/viewer/render/assemble.js";
import { createMaterials } from "../../modules/viewer/render/materials.js";
import { assertNear, detector, lens, screen } from "../support/optics.js";
import { lightAt, sceneOf, verticesOf } from "../support/viewerScene.js";

const arrow = (id, y) => source(id, { x: -120, y, mode: "object", heightMm: 15 });

/** An object 2f from a lens, and a screen at its image, all at one height on the board. */
const benchAt = (y) => [
  arrow(`object ${y}`, y),
  lens(`lens ${y}`, { y, idealFocalMm: 60 }),
  screen(`screen ${y}`, { x: 120, y }),
];

test("an image lies to one side of a flat scheme, and below the axis of an upright one", () => {
  for (const [upright, expected] of [
    [false, [-15, 0]],
    [true, [0, -15]],
  ]) {
    const { light } = sceneOf({ elements: benchAt(0), upright });
    const ends = verticesOf(light, "thread", "tip").filter(([x]) => x > 119);
    assert.ok(ends.length > 0);
    for (const [, y, z] of ends) assertNear(Math.hypot(y - expected[0], z - expected[1]), 0, 1e-3);
  }
});

test("the picture on the object is on the screen too, upside down and left to right", () => {
  const { elements, plan } = sceneOf({ elements: benchAt(0), upright: true });
  const redAt = (point) => lightAt(elements, plan.stance.toRoom(point))[0];
  const places = [1, 4, 7, 10, 13].flatMap((y) => [-3, -0.1, 3].map((z) => [y, z]));
  const differenceWith = (side) =>
    sumOf(places, ([y, z]) => Math.abs(redAt([-119.5, y, z]) - redAt([120, side * y, side * z])));
  assert.ok(differenceWith(-1) < 0.25 * differenceWith(1), `${differenceWith(-1)}`);
});

test("a first frame has room for the pictures and readings, which come after it", () => {
  const meter = detector("meter", { x: 100, y: 200 });
  const scheme = createScheme({ elements: [...benchAt(0), meter], upright: true });
  const materials = createMaterials();
  const scene = runToEnd(assemble(scheme, {}, materials));
  const shown = () => [
    scene.elements.getObjectsByProperty("name", "picture").length,
    scene.plan.marks.captions.filter(({ text }) => /\d/.test(text)).length,
  ];
  assert.equal(scene.subject.hasPictures, true);
  assert.deepEqual(shown(), [0, 0]);
  runToEnd(lightScreens(scene, materials));
  assert.deepEqual(shown(), [2, 1]);
});

test("an upright lens stands on a post, wherever it is on the board", () => {
  const { elements, benchZ } = sceneOf({ elements: benchAt(3000), upright: true });
  const mount = verticesOf(elements, "solid").filter(([x]) => Math.abs(x) < 20);
  assertNear(Math.min(...mount.map(([, , z]) => z)), benchZ, 1e-3);
  assert.ok(mount.every(([, y, z]) => z < 0 && Math.hypot(y, z) > 19.9));
});

test("the posts of one upright bench pass behind another that lies below it", () => {
  const { elements } = sceneOf({ elements: [...benchAt(50), ...benchAt(-50)], upright: true });
  const feet = verticesOf(elements, "solid").filter(([x, , z]) => Math.abs(x) < 1 && z < -75);
  assert.ok(feet.some(([, y]) => y > 21));
  const inLowerLens = ([x, y, z]) => Math.abs(x) < 20 && Math.hypot(y, z + 50) < 19.9;
  assert.deepEqual(verticesOf(elements, "solid").filter(inLowerLens), []);
});
