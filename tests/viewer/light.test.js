import assert from "node:assert/strict";
import { test } from "node:test";

import { WHITE_LIGHT_NM } from "../../modules/materials/index.js";
import { assertNear, laser, lens, medium, screen, slit } from "../support/optics.js";
import { brightVertices, lightAt, partsOf, sceneOf, verticesOf } from "../support/viewerScene.js";

const RED = { wavelengthsNm: [633] };

test("a screen is lit where the light lands, in its colour", () => {
  const parts = partsOf(laser({ y: 12, ...RED }), screen("a"));
  const [red, , blue] = lightAt(parts, [0, 12, 0]);
  assert.ok(red > 0.5 && blue < 0.3);
  assert.deepEqual(
    [lightAt(parts, [0, 10, 0]), lightAt(parts, [0, 12, 2])].flat(),
    Array(6).fill(0),
  );
});

test("a screen has fringes λD/s apart, however many rays are drawn", () => {
  const spacing = (633e-6 * 500) / 0.1;
  for (const rayCount of [2, 8]) {
    const parts = partsOf(
      laser({ ...RED, beamWidthMm: 4, rayCount }),
      slit("slits", { count: 2, widthMm: 0.01, pitchMm: 0.1 }),
      screen("screen", { x: 500 }),
    );
    const isBright = (order) => lightAt(parts, [500, order * spacing, 0])[0] > 0.5;
    assert.deepEqual([0, 0.5, 1, 1.5, 2].map(isBright), [true, false, true, false, true]);
  }
});

test("a round beam lands in a disc", () => {
  const beam = laser({ ...RED, beamWidthMm: 20, rayCount: 3 });
  const parts = partsOf(beam, lens("lens", { idealFocalMm: 100 }), screen("screen", { x: 50 }));
  const isLit = ([y, z]) => lightAt(parts, [50, y, z])[0] > 0.5;
  // prettier-ignore
  assert.deepEqual([[4.5, 0.1], [0.1, 4.5], [4.5, 4.5], [5.5, 0.1]].map(isLit), [true, true, false, false]);
});

test("one laser's spill on the other's screen is as faint as it really is", () => {
  const row = (y, pitchMm, lengthMm) => [
    laser({ id: `laser ${y}`, x: -30, y, wavelengthsNm: [633] }),
    slit(`slits ${y}`, { y, count: 2, pitchMm, widthMm: pitchMm / 4 }),
    screen(`screen ${y}`, { x: 200, y, lengthMm }),
  ];
  const { elements } = sceneOf({
    elements: [...row(50, 0.05, 40), ...row(-30, 0.01, 100)],
    overlays: { brightness: 1 },
  });
  // The first dark fringe of the closer pair, half of λD/s from its middle.
  const dark = -30 + (0.5 * 633e-6 * 200) / 0.01;
  assertNear(lightAt(elements, [200, -30, 0])[0], 1, 0.1);
  assert.ok(lightAt(elements, [200, dark, 0])[0] < 0.15);
});

test("a slit's fan is lit only as far out as its side lobes can be seen", () => {
  const elements = [laser(RED), slit("slit", { widthMm: 0.05 }), screen("screen", { x: 1000 })];
  const lit = brightVertices(sceneOf({ elements }).light, "haze", 0, 0.06).filter(([x]) => x > 1);
  const lobes = Math.max(...lit.map(([x, y]) => Math.abs(y / x) / (633e-6 / 0.05)));
  // Lobe m has 1/(πm)² of the middle's irradiance, which is 0.5% at m = 4.5.
  assert.ok(lobes > 2 && lobes < 5, `${lobes} lobes`);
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

test("white light glows blue where it enters a haze, and redder where it leaves", () => {
  const haze = medium("haze", { thicknessMm: 60, scatterPerMm: 0.04 });
  const { light } = sceneOf({ elements: [laser({ wavelengthsNm: WHITE_LIGHT_NM }), haze] });
  const sizes = light.getObjectByName("glow").geometry.attributes.corner;
  const halo = verticesOf(light, "glow", "shade").filter((_, i) => sizes.getW(i) > 0);
  assert.deepEqual(
    [halo[0], halo.at(-1)].map(([red, , blue]) => blue > red),
    [true, false],
  );
});
