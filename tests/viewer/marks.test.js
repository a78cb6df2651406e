import assert from "node:assert/strict";
import { test } from "node:test";

import { label, protractor, ruler } from "../../app/content/examples/parts.js";
import { assertNear, laser, lens, medium } from "../support/optics.js";
import { sceneOf } from "../support/viewerScene.js";

const captionsOf = (parts, notation) => sceneOf(parts, notation).plan.marks.captions;
const textsOf = (parts, notation) => captionsOf(parts, notation).map(({ text }) => text);

test("a label beside a lens stands above it, and any other stays where it is", () => {
  const annotations = [label("Objective", [0, 24]), label("Beam", [-35, 4])];
  const [beside, apart] = captionsOf({ elements: [laser(), lens("lens")], annotations });
  assert.deepEqual(beside.point, [0, 0, 20]);
  assert.deepEqual(apart.point, [-35, 4, 0]);
});

test("measures read what they do on the board, in the chosen unit", () => {
  const annotations = [ruler([0, 0], [30, 40]), protractor([10, 0], [0, 0], [0, 10])];
  const [length, angle] = textsOf({ elements: [laser()], annotations }, { angleUnit: "rad" });
  assert.match(length, /^50\smm$/);
  assert.match(angle, /^1\.57\d*\srad$/);
});

test("sources and lit dyes name their wavelengths only when asked to", () => {
  const dye = medium("dye", { fluorescent: true, absorptionPerMm: 0.1, emissionNm: 520 });
  const parts = { elements: [laser({ wavelengthsNm: [450, 405] }), dye] };
  assert.deepEqual(textsOf(parts), []);
  assert.deepEqual(textsOf(parts, { wavelengthLabels: true }), ["405 + 450 nm", "520 nm"]);
});

test("a virtual image is marked where the lens equation puts it", () => {
  const object = laser({ y: 2, rayCount: 5, spreadDeg: 10 });
  const elements = [object, lens("lens", { idealFocalMm: 100 })];
  const [{ text, point }] = captionsOf({ elements, overlays: { images: true } });
  assert.equal(text, "Virtual image");
  assertNear(point[0], 1 / (1 / 100 - 1 / 50), 1e-3);
});
