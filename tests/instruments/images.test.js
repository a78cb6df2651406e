import assert from "node:assert/strict";
import { test } from "node:test";

import { designElements } from "../../app/content/designElements.js";
import * as designs from "../../app/content/designs/index.js";
import { createFrame, fitView, isOnScreen, toScreen } from "../../modules/drawing/index.js";
import {
  findFoci,
  findImages,
  landmarksOfReport,
  lensReport,
  snapPoint,
} from "../../modules/instruments/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import { WHITE_LIGHT_NM } from "../../modules/materials/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import {
  assertNear,
  filter,
  indexOf,
  laser,
  lens,
  medium,
  mirror,
  prism,
  screen,
  sheetBetween,
} from "../support/optics.js";
import { assertAt, ideal, lit, objectAt } from "./support/bench.js";

const imagesOf = (...elements) => findImages(lit(elements)).images;
const fociOf = (...elements) => findFoci(elements.map(withDefaults)).foci;

function onlyImageOf(...elements) {
  const images = imagesOf(...elements);
  assert.equal(images.length, 1);
  return images[0];
}

test("a lens's image, real or virtual, lies where 1/u + 1/v = 1/f puts it", () => {
  // prettier-ignore
  for (const [f, u] of [[100, 150], [100, 105], [50, 35], [-100, 200]]) {
    const v = 1 / (1 / f - 1 / u);
    const image = onlyImageOf(objectAt(-u, 10), ideal("lens", f));
    assertAt(image.point, [v, (-10 * v) / u]);
    assertAt(image.foot, [v, 0]);
    assertNear(image.magnification, Math.abs(v / u), 1e-6);
    assert.equal(image.isReal, v > 0);
    assert.equal(image.extendedFrom.length, v > 0 ? 0 : 5);
  }
});

test("stray reflections, colours and filters add no images", () => {
  const lamp = objectAt(-200, 5, { wavelengthsNm: WHITE_LIGHT_NM });
  const uncoated = lens("lens", { glass: { A: 1.5, B: 0.004 } });
  assert.ok(onlyImageOf(lamp, filter("a", { x: -100 }), uncoated, filter("b", { x: 300 })).isReal);
  assert.deepEqual(imagesOf(laser({ wavelengthsNm: WHITE_LIGHT_NM }), prism("prism")), []);
});

test("an object at the focus has no image, and a screen that is too near does not move one", () => {
  assert.deepEqual(imagesOf(objectAt(-100, 10), ideal("lens", 100)), []);
  const image = onlyImageOf(objectAt(-200, 10), ideal("lens", 100), screen("screen", { x: 120 }));
  assertAt(image.point, [200, -10]);
});

test("a microscope has a real image inside it and a virtual one of that", () => {
  const [inner, seen] = imagesOf(objectAt(-17.6, 0.1), ideal("a", 16), ideal("b", 25, { x: 196 }));
  assertAt(inner.point, [176, -1]);
  assertAt(seen.point, [96, -5]);
  assert.deepEqual([inner.isReal, seen.isReal], [true, false]);
});

test("a concave mirror images at f = R/2, and a fold carries the axis with it", () => {
  const narrow = objectAt(-300, 1, { spreadDeg: 0.2 });
  assertAt(onlyImageOf(narrow, mirror("mirror", { curvatureMm: -200 })).point, [-150, -0.5], 0.01);
  const folded = onlyImageOf(
    objectAt(-200, 5),
    ideal("lens", 100),
    mirror("fold", { x: 80, angleDeg: -45 }),
  );
  assertAt(folded.foot, [80, 120]);
  assertNear(folded.magnification, 1, 1e-6);
});

test("mirrors at 60° show five images", () => {
  const images = imagesOf(
    laser({ x: 50, y: 25, rayCount: 64, spreadDeg: 360 }),
    mirror("a", sheetBetween([0, 0], [200, 0])),
    mirror("b", sheetBetween([0, 0], [100, 100 * Math.sqrt(3)])),
  );
  assert.equal(images.length, 5);
  for (const { point } of images) assertNear(Math.hypot(...point), Math.hypot(50, 25), 1e-6);
});

test("a pool looks 1/n as deep, even when the lamp's fan is too wide for a sharp image", () => {
  const pool = medium("pool", { y: -60, widthMm: 120, thicknessMm: 600, glass: indexOf(4 / 3) });
  for (const spreadDeg of [4, 80]) {
    assertAt(
      onlyImageOf(objectAt(0, -100, { spreadDeg, rayCount: 41 }), pool).point,
      [0, -75],
      0.1,
    );
  }
});

test("a compound lens has one pair of foci, and a telescope a pair for each lens", () => {
  for (const design of Object.values(designs)) {
    const { lenses, lastVertexX } = designElements(design);
    const foci = fociOf(...lenses);
    assert.equal(foci.length, 2, design.title);
    assertAt(foci[1].point, [lastVertexX + design.bflMm, 0], 0.001);
  }
  const telescope = fociOf(ideal("a", 30), ideal("b", 20, { x: 50 }));
  assertAt(
    telescope.map(({ point }) => point[0]),
    [-30, 30, 30, 70],
  );
});

test("a spherical mirror has its focus halfway to its centre", () => {
  assert.deepEqual(fociOf(mirror("mirror", { angleDeg: 90, curvatureMm: 80 })), [
    { name: "F", elementId: "mirror", point: [0, 40] },
    { name: "C", elementId: "mirror", point: [0, 80] },
  ]);
});

test("a ruler's end snaps to landmarks first, then to hits, then to rays and faces", () => {
  const rays = lit([
    objectAt(-150, 30, { rayCount: 3, spreadDeg: 10 }),
    ideal("lens", 100, { widthMm: 80 }),
  ]);
  const scheme = { elements: rays.elements, overlays: { axis: true, objectArrows: true } };
  const snap = (point) => snapPoint(point, { scheme, rays, reachMm: 3 });
  const rimRayHeight = 30 - 150 * Math.tan(Math.atan(0.2) - Math.PI / 36);
  // prettier-ignore
  const cases = [
    [[1, 1], "centre", [0, 0]],
    [[101, 2], "focus", [100, 0]],
    [[298, -61], "image", [300, -60]],
    [[298, 1], "image", [300, 0]],
    [[-149, 1], "object", [-150, 0]],
    [[1, 14], "hit", [0, rimRayHeight]],
    [[-49.8, 11], "ray", [-50, 10]],
    [[2, 30], "face", [0, 30]],
  ];
  for (const [point, kind, expected] of cases) {
    assert.equal(snap(point).kind, kind);
    assertAt(snap(point).point, expected);
  }
  assert.equal(snap([50, 80]), null);
});

test("a ruler's end snaps to no hidden focus or image, and to the principal planes that are shown", () => {
  const rays = lit([objectAt(-200, 30), lens("lens", { r1Mm: 50, r2Mm: null, thicknessMm: 18 })]);
  const scheme = { elements: rays.elements, overlays: {} };
  const snap = (point, landmarks) => snapPoint(point, { scheme, rays, landmarks, reachMm: 1 });
  const landmarks = landmarksOfReport(lensReport(rays.elements));
  assert.equal(snap([97, 0]), null);
  assert.equal(snap(findImages(rays).images[0].foot), null);
  assertAt(snap([97.5, 0], landmarks).point, [97, 0]);
  assertAt(snap([-2.5, 0], landmarks).point, [9 - 18 / 1.5, 0]);
});

test("Fit all shows the marked foci and a far image, which the opening view leaves out", () => {
  const rays = lit([objectAt(-65, 2), ideal("lens", 60)]);
  function shows(point, overlays, landmarks) {
    const size = { width: 390, height: 400 };
    const view = fitView(createScheme({ elements: rays.elements, overlays }), {
      ...size,
      rays,
      landmarks,
    });
    const frame = createFrame({ ...size, view });
    return isOnScreen(frame, toScreen(frame, point));
  }
  assert.ok(!shows([780, -24], { images: true }) && shows([780, -24], { images: true }, []));
  assert.ok(!shows([60, 0], {}, []) && shows([60, 0], { axis: true }, []));
  assert.ok(shows([60, 0], {}, landmarksOfReport(lensReport(rays.elements))));
});
