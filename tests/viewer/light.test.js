import assert from "node:assert/strict";
import { test } from "node:test";

import { laser, medium, screen } from "../support/optics.js";
import { brightVertices, partsOf, sceneOf, verticesOf } from "../support/viewerScene.js";

test("a screen is lit where the light lands, in its colour", () => {
  const parts = partsOf(laser({ y: 12, wavelengthsNm: [640] }), screen("a"));
  const red = brightVertices(parts, "haze", 0, 0.5);
  assert.ok(red.length > 0 && red.every(([, y, z]) => Math.hypot(y - 12, z) < 1));
  assert.deepEqual(brightVertices(parts, "haze", 2, 0.5), []);
});

test("a green dye glows under violet light, and not under red", () => {
  const dye = medium("a", { fluorescent: true, absorptionPerMm: 0.1, emissionNm: 535 });
  const isGreen = ([red, green, blue]) => green > 0.05 && green > 2 * Math.max(red, blue);
  const glows = (nm) =>
    verticesOf(
      sceneOf({ elements: [laser({ wavelengthsNm: [nm] }), dye] }).light,
      "glow",
      "shade",
    ).some(isGreen);
  assert.deepEqual([glows(405), glows(650)], [true, false]);
});
