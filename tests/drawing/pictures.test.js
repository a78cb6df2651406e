import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { lens, screen, source } from "../../app/content/examples/parts.js";
import { distance } from "../../modules/basics/index.js";
import {
  drawScheme,
  elementShapes,
  fitView,
  fromScreen,
  isOnScreen,
  movedView,
  PALETTES,
  revealingView,
  scaleBarOf,
  shapesToSvg,
  textBox,
  toScreen,
} from "../../modules/drawing/index.js";
import { KIND_NAMES, withDefaults, worldOutlineOf } from "../../modules/kinds/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import { arbitraryScheme } from "../support/arbitrarySchemes.js";
import { frameOf, rgbOf } from "./support/picture.js";

const SIZE = { width: 360, height: 480 };
const label = (text, point) => ({ id: "label", kind: "label", points: [point], text });
const bench = (annotations = []) =>
  createScheme({
    elements: [source("lamp", { x: -80 }), lens("lens", {}), screen("screen", { x: 100 })],
    annotations,
  });

test("any valid scheme is drawn with finite numbers, and framed whole", () => {
  const property = fc.property(
    arbitraryScheme,
    fc.constantFrom("dark", "light"),
    (scheme, palette) => {
      for (const { text, ...shape } of drawScheme(scheme, { ...SIZE, palette, budget: 500 })) {
        assert.doesNotMatch(Object.values(shape).join(), /NaN|Infinity|undefined/);
      }
      const frame = frameOf({ ...SIZE, view: fitView(scheme, SIZE) });
      for (const point of scheme.elements.flatMap(worldOutlineOf).flat()) {
        assert.ok(isOnScreen(frame, toScreen(frame, point)));
      }
    },
  );
  fc.assert(property, { seed: 7, numRuns: 200 });
});

test("a fitted scheme fills the view, and its labels stay inside", () => {
  assert.ok(180 * fitView(bench(), SIZE).zoom > 0.8 * SIZE.width);
  const shapes = drawScheme(bench([label("A long name at the edge", [100, 40])]), SIZE);
  const { left, right } = textBox(shapes.find(({ type }) => type === "text"));
  assert.ok(left >= 0 && right <= SIZE.width);
});

test("zooming keeps the point under the fingers where it is", () => {
  const before = frameOf();
  const after = frameOf({ view: movedView(before, [100, 50], [130, 90], 3) });
  assert.equal(after.zoom, 6);
  assert.ok(distance(fromScreen(before, [100, 50]), fromScreen(after, [130, 90])) < 1e-9);
});

test("revealing moves the view only when it must, and no further than it must", () => {
  const frame = frameOf();
  assert.equal(revealingView(bench().elements, frame), null);
  const view = revealingView([withDefaults(lens("far", { x: 500 }))], frame);
  assert.deepEqual([view.zoom, view.cy], [frame.zoom, frame.cy]);
  const [x] = toScreen(frameOf({ view }), [500, 0]);
  assert.ok(x > 0.8 * frame.width && x < frame.width);
});

test("every kind and mode has a picture of its own", () => {
  const variants = [
    ...KIND_NAMES.map((kind) => ({ kind })),
    { kind: "lens", enabled: false },
    ...Object.entries({
      source: [
        { beamWidthMm: 20 },
        { spreadDeg: 30, rayCount: 5 },
        { spreadDeg: 360, rayCount: 5 },
      ],
      lens: [{ coated: true }, { idealFocalMm: 50 }, { idealFocalMm: -50 }],
      mirror: [{ reflectance: 0.5 }, { opaqueBack: true }, { holeMm: 10 }],
      filter: [
        { mode: "polarizer" },
        { mode: "waveplate" },
        { passBandNm: [600, 700] },
        { dichroic: true },
      ],
      slit: [{ count: 0 }, { count: 2, widthMm: 0.01 }, { count: 600, widthMm: 0.001 }],
      crystal: [{ axisOutOfPlane: true }, { axisDeg: 10 }],
      medium: [{ fluorescent: true }, { absorptionPerMm: 0.1 }, { glass: { A: 1, B: 0 } }],
    }).flatMap(([kind, list]) => list.map((props) => ({ kind, props }))),
  ];
  const pictures = variants.map((variant) =>
    JSON.stringify(elementShapes(withDefaults(variant), frameOf())),
  );
  assert.equal(new Set(pictures).size, variants.length);
});

test("the board's own colours leave amber to the light", () => {
  const colors = Object.values(PALETTES)
    .flatMap(Object.values)
    .filter((value) => typeof value === "string");
  const isAmber = ([r, g, b]) => r > g && g > b + 40;
  assert.deepEqual(
    colors.filter((color) => isAmber(rgbOf(color))),
    [],
  );
});

test("the scale bar is a round length, drawn to scale", () => {
  assert.deepEqual(scaleBarOf(2), { name: "20 mm", width: 40 });
  assert.deepEqual(scaleBarOf(0.01), { name: "5 m", width: 50 });
  assert.deepEqual(scaleBarOf(2000), { name: "20 µm", width: 40 });
});

test("labels and titles stay text in an SVG", () => {
  const words = `</text><script>alert("x")</script>\u0000 & 🌈`;
  const svg = shapesToSvg(drawScheme(bench([label(words, [0, 30])]), { width: 900, height: 600 }), {
    ...SIZE,
    title: words,
  });
  const tags = new Set(Array.from(svg.matchAll(/<\/?(\w+)/g), ([, name]) => name));
  assert.deepEqual([...tags].sort(), ["linearGradient", "path", "stop", "svg", "text", "title"]);
  assert.ok(svg.includes("🌈") && !svg.includes("\u0000"));
});
