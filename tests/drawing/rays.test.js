import assert from "node:assert/strict";
import { test } from "node:test";

import { glass, lens, medium, mirror, screen, source } from "../../app/content/examples/parts.js";
import { examples } from "../../app/content/index.js";
import { distance } from "../../modules/basics/index.js";
import {
  paintRays,
  PICTURE_BUDGET,
  rayShapes,
  truncationShapes,
  wavelengthLabelShapes,
} from "../../modules/drawing/index.js";
import { traceRays } from "../../modules/engine/index.js";
import { WHITE_LIGHT_NM } from "../../modules/materials/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import { drawnLines, frameOf, linesThrough } from "./support/picture.js";

const WHITE = [255, 255, 255];
const AIR = { A: 1, B: 0 };
const laser = (nm, more) => source(`laser-${nm}`, { x: -100, wavelengthsNm: [nm].flat(), ...more });
const texts = (shapes) => shapes.filter(({ type }) => type === "text").map(({ text }) => text);
const traced = (elements) => traceRays(createScheme({ elements }).elements);

function onlyLineThrough(lines, point) {
  const found = linesThrough(lines, point);
  assert.equal(found.length, 1);
  return found[0];
}

test("white light enters a prism as one white line and leaves as a spectrum", () => {
  const { elements } = examples.find(({ id }) => id === "white-light").scheme;
  const lamp = elements.find(({ kind }) => kind === "source");
  const lines = drawnLines(elements);
  assert.deepEqual(onlyLineThrough(lines, [lamp.x, lamp.y]).rgb, WHITE);
  const leads =
    (channel) =>
    ({ rgb }) =>
      rgb.every((value, i) => i === channel || value < rgb[channel] / 2);
  for (const channel of [0, 1, 2]) assert.ok(lines.some(leads(channel)));
});

test("white light stays white behind a lens that parts it by less than a line's width", () => {
  const elements = [
    laser(WHITE_LIGHT_NM, { y: 5 }),
    lens("lens", { glass: glass("n-bk7"), coated: true }),
    screen("screen", { x: 90 }),
  ];
  for (const { rgb } of drawnLines(elements)) assert.deepEqual(rgb, WHITE);
  const closeUp = drawnLines(elements, { view: { zoom: 300, cx: 89, cy: 0.4 } });
  assert.ok(new Set(closeUp.map(({ rgb }) => String(rgb))).size >= 10);
});

test("red and green joined by a splitter look yellow", () => {
  const lines = drawnLines([
    laser(650),
    laser(532, { x: 0, y: -100, angleDeg: 90 }),
    mirror("splitter", { angleDeg: -45, reflectance: 0.5 }),
  ]);
  const [r, g, b] = onlyLineThrough(lines, [50, 0]).rgb;
  assert.ok(r > 230 && g > 230 && b < 100);
});

test("beams that share only part of their way are mixed only there", () => {
  const lines = drawnLines([laser(650), laser(532, { x: 0 })]);
  assert.ok(onlyLineThrough(lines, [-50, 0]).rgb[1] < 80);
  assert.ok(Math.min(...onlyLineThrough(lines, [50, 0]).rgb.slice(0, 2)) > 230);
});

test("an escaping ray reaches the edge of any view", () => {
  const [line] = drawnLines([laser(532)], { view: { zoom: 2, cx: 90_000, cy: 0 } });
  assert.ok(line.ends[0][0] <= 89_800 && line.ends[1][0] >= 90_200);
});

test("ultraviolet and infrared are dashed, each in its own way", () => {
  const [ultraviolet, green, infrared] = [350, 532, 900].map(
    (nm) => drawnLines([laser(nm)])[0].dash,
  );
  assert.equal(green, undefined);
  assert.ok(ultraviolet[0] < infrared[0]);
});

test("a ray fades along its way through an absorber", () => {
  const lines = drawnLines([
    laser(532),
    medium("tint", { thicknessMm: 100, glass: AIR, absorptionPerMm: 0.03 }),
  ]);
  const inks = [-60, -31, 1, 41].map((x) => onlyLineThrough(lines, [x, 0]).ink);
  inks.slice(1).forEach((ink, i) => assert.ok(ink < 0.85 * inks[i]));
});

test("the brightness control hides or lifts a faint reflection and leaves the beam alone", () => {
  const elements = [laser(532), mirror("pane", { angleDeg: 45, reflectance: 0.04 })];
  const inkAt = (point, brightness) =>
    linesThrough(drawnLines(elements, { overlays: { brightness } }), point)[0]?.ink ?? 0;
  assert.equal(inkAt([0, -50], -1), 0);
  assert.ok(inkAt([0, -50], 0) > 0 && inkAt([0, -50], 1) > 2 * inkAt([0, -50], 0));
  assert.ok(Math.abs(inkAt([-50, 0], -1) - inkAt([-50, 0], 1)) < 0.01);
});

test("a glow keeps most of its ink in a draft with far fewer rays", () => {
  const elements = [
    laser(450),
    medium("dye", { glass: AIR, fluorescent: true, absorptionPerMm: 0.1 }),
  ];
  const [draft, full] = [500, undefined].map((budget) =>
    drawnLines(elements, { budget }).reduce(
      (sum, { ink, ends }) => sum + ink * distance(...ends),
      0,
    ),
  );
  assert.ok(draft / full > 0.5 && draft / full < 1.2, `${draft} against ${full}`);
});

test("on the light palette white and yellow rays have a contrast of 3 to the paper", () => {
  for (const nm of [WHITE_LIGHT_NM, 570, 589]) {
    const [r, g, b] = drawnLines([laser(nm)], { palette: "light" })[0].rgb.map(
      (value) => ((value / 255 + 0.055) / 1.055) ** 2.4,
    );
    assert.ok(1.05 / (0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05) >= 3, `${nm} nm`);
  }
});

const train = (wavelengthsNm) =>
  createScheme({
    elements: [
      laser(wavelengthsNm, { rayCount: 64, beamWidthMm: 20 }),
      ...[0, 20, 40].map((x) => lens(`lens-${x}`, { x, glass: glass("n-bk7") })),
    ],
  });

test("thousands of segments of one colour are drawn as a few paths", () => {
  const scheme = train(532);
  const rays = traceRays(scheme.elements);
  assert.ok(rays.count > 2000);
  assert.ok(rayShapes(scheme, rays, frameOf()).length <= 16);
});

test("a trace too large for one frame is drawn in many slices", () => {
  const scheme = train(WHITE_LIGHT_NM);
  const rays = traceRays(scheme.elements);
  assert.ok(rays.count > PICTURE_BUDGET);
  assert.ok([...paintRays(scheme, rays, frameOf())].length > 50);
});

test("wavelength labels name a laser, a mixture and white light", () => {
  const labelsOf = (nm) => texts(wavelengthLabelShapes(traced([laser(nm)]), frameOf()));
  assert.deepEqual(labelsOf(632.8), ["633 nm"]);
  assert.deepEqual(labelsOf([532, 650]), ["532 + 650 nm"]);
  assert.deepEqual(labelsOf(WHITE_LIGHT_NM), ["410–685 nm"]);
});

test("a wavelength label slides along its ray, clear of other words", () => {
  const rays = traced([laser(532)]);
  const first = wavelengthLabelShapes(rays, frameOf());
  const second = wavelengthLabelShapes(rays, frameOf(), first);
  assert.equal(second.at(-1).y, first.at(-1).y);
  assert.ok(Math.abs(second.at(-1).x - first.at(-1).x) > 38);
});

test("light that meets the bounce limit is marked with its share", () => {
  const cavity = (reflectance) => [
    source("laser", {}),
    mirror("left", { x: -50 }),
    mirror("right", { x: 50, reflectance }),
  ];
  // The 21st reflection would be the 11th from the right-hand mirror: 0.9¹¹ = 0.314.
  assert.deepEqual(texts(truncationShapes(traced(cavity(0.9)), frameOf())), ["31% not traced"]);
  assert.deepEqual(truncationShapes(traced(cavity(0)), frameOf()), []);
});
