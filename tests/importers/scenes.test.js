import assert from "node:assert/strict";
import { test } from "node:test";

import { trace } from "../../modules/engine/index.js";
import { importText } from "../../modules/importers/index.js";
import { measure } from "../../modules/instruments/index.js";
import { isLens } from "../../modules/kinds/index.js";
import { decodeFragment, encodeFragment } from "../../modules/scheme/index.js";
import { assertNear } from "../support/optics.js";
import {
  at,
  block,
  LINK,
  object,
  openScene,
  rayAt,
  SWOLLEN_LINK,
  upright,
} from "./support/scenes.js";

const CLEAR = { partialReflect: false };

const elementsOf = async (...scene) => (await openScene(...scene)).scheme.elements;
const lastSegment = async (...scene) => trace(await elementsOf(...scene)).segments.at(-1);
const crossingOf = ({ x1, y1, x2, y2 }, y = 0) => x1 + ((y - y1) * (x2 - x1)) / (y2 - y1);
const sineOf = ({ x1, y1, x2, y2 }) => Math.abs(y2 - y1) / Math.hypot(x2 - x1, y2 - y1);
const refuses = (objs, message, parts) =>
  assert.rejects(openScene(objs, parts), { name: "SchemeError", message });

test("a detector reads the power that it does there, whatever the number of rays", async () => {
  const beam = upright("Beam", 0, 50, { brightness: 0.4 });
  const { scheme, notes } = await openScene([beam, upright("Detector", 90, 10)], {
    rayModeDensity: 20,
  });
  assertNear(measure(scheme.elements).hits[0].intensity, 0.4 * 20, 1e-3);
  assert.deepEqual([scheme.elements[0].props.rayCount, scheme.overlays.light], [64, "glow"]);
  assert.match(notes.join(), /at most 64 rays.*Detector stops the light/);
  const lamp = await elementsOf([
    { type: "PointSource", ...at(0, 0) },
    upright("Detector", 40, 40),
  ]);
  assertNear(measure(lamp).hits[0].intensity, (500 * 0.5) / 4, 0.01);
});

test("a lens stays a lens, and a formula that is a conic is exact", async () => {
  const params = { d: 6, r1: 50, r2: -80 };
  const [{ props }] = await elementsOf([upright("SphericalLens", 0, 10, { params })]);
  assertNear(Math.hypot(props.r1Mm - 50, props.r2Mm + 80, props.thicknessMm - 6), 0, 1e-7);
  // A hyperbola whose eccentricity is the index has no spherical aberration: a = 80, c = 120.
  const eqn2 = "1.5-\\sqrt{\\frac{0.8+x^2}{1.25}}";
  for (const y of [10, 80]) {
    const objs = [rayAt(y), upright("CustomGlass", 0, 100, { eqn2, ...CLEAR })];
    assert.ok((await elementsOf(objs)).some(isLens));
    assertNear(crossingOf(await lastSegment(objs)), 150 + 120, 1e-4);
  }
});

test("any other formula is followed by arcs", async () => {
  // An off-axis piece of x = −(y − 200)²/1000, whose focal length is 250.
  const mirror = upright("CustomMirror", 0, 100, { eqn: "-0.1\\left(x-2\\right)^2" });
  for (const y of [-71, 3, 88])
    assertNear(crossingOf(await lastSegment([rayAt(y), mirror]), -200), -250, 0.05);
});

test("overlapping glasses multiply their indices", async () => {
  const ray = object("SingleRay", [[-10, -10], [0, 0]]); // prettier-ignore
  const [outer, inner, across] = [
    [0, 60, 200],
    [10, 20, 100],
    [40, 90, 150],
  ].map((size, i) =>
    // prettier-ignore
    block(...size, { refIndex: [1.5, 0.8, 1.2][i], ...CLEAR }),
  );
  const { segments } = trace(await elementsOf([ray, inner, outer, across]));
  const indices = segments.map((segment) => (Math.SQRT1_2 / sineOf(segment)).toFixed(6));
  assert.deepEqual(indices.map(Number), [1, 1.5, 1.2, 1.5, 1.8, 1.2, 1]);
});

test("a half-plane lies to the right of its line, and sends nothing back from its far sides", async () => {
  const objs = [object("SingleRay", [[0, -50], [50, 0]]), object("PlaneGlass", [[0, 0], [10, 0]], CLEAR)]; // prettier-ignore
  const { segments } = trace(await elementsOf(objs));
  assert.equal(segments.length, 2);
  assertNear(Math.sqrt(1 - sineOf(segments[1]) ** 2), Math.SQRT1_2 / 1.5, 1e-9);
});

test("a Luneburg lens focuses on its far side", async () => {
  const refIndexFn = "\\sqrt{2-\\frac{x^2+y^2}{100^2}}";
  const lens = object("CircleGrinGlass", [[0, 0], [100, 0]], { refIndexFn }); // prettier-ignore
  const { x1, y1 } = await lastSegment([rayAt(60), lens]);
  assertNear(Math.hypot(x1 - 100, y1), 0, 0.2);
});

test("an ideal mirror focuses light from whichever side it comes", async () => {
  const fromRight = object("SingleRay", [[200, 5], [190, 5]]); // prettier-ignore
  const mirror = upright("IdealMirror", 0, 20, { focalLength: 40 });
  assertNear(crossingOf(await lastSegment([rayAt(5), mirror])), -40, 1e-9);
  assertNear(crossingOf(await lastSegment([fromRight, mirror])), 40, 1e-9);
});

test("colours count only in a scene that simulates them", async () => {
  const dichroic = object("ArcMirror", [[0, -20], [0, 20], [2, 0]], { filter: true, wavelength: 450 }); // prettier-ignore
  const objs = [
    rayAt(1, { wavelength: 450 }),
    rayAt(1, { wavelength: 650 }),
    dichroic,
    upright("Detector", 50, 9),
  ];
  const coloured = await elementsOf(objs, { simulateColors: true });
  assert.deepEqual(coloured[0].props.wavelengthsNm, [450, 650]);
  assert.equal(trace(coloured).hits[0].intensity, 1);
  assert.equal(trace(await elementsOf(objs)).hits[0].intensity, 0);
});

test("text, rulers and arrows are kept, also through a link", async () => {
  const label = { type: "TextLabel", ...at(5, 40), text: "<b>Focus</b>\nhere", fontSize: 20 };
  const { scheme } = await openScene([
    label,
    upright("Ruler", 0, 30),
    upright("LineArrow", 9, 5, { arrow: true }),
  ]);
  assert.deepEqual(
    scheme.annotations.map(({ kind }) => kind),
    ["label", "ruler", "arrow"],
  );
  const { text, heightMm, anchor } = scheme.annotations[0];
  assert.deepEqual([text, heightMm, anchor], [label.text, 16.4, "start"]);
  assert.deepEqual(decodeFragment(encodeFragment(scheme)).scheme.annotations, scheme.annotations);
});

test("modules are expanded, and old scenes are read by their old names", async () => {
  const lens = { for: "i=1:1:N", if: "i!=2", ...object("IdealLens", [["`x_1+2i`", 0], ["`x_1+2i`", 9]]) }; // prettier-ignore
  const modules = { Row: { numPoints: 1, params: ["N=1:1:9:4"], objs: [lens] } };
  const row = await elementsOf([{ type: "ModuleObj", module: "Row", points: [at(10, 0)] }], {
    modules,
  });
  assert.deepEqual(
    row.map(({ x }) => x),
    [12, 16, 18],
  );
  const [old] = await elementsOf([upright("lens", 0, 9, { p: -70 })], { version: 2 });
  assert.equal(old.props.idealFocalMm, -70);
});

test("mirrors that touch are joined when there are too many, and else the scene is refused", async () => {
  const zigzag = Array.from({ length: 120 }, (_, i) => object("Mirror", [[i, i % 2], [i + 1, 1 - (i % 2)]])); // prettier-ignore
  assert.equal((await elementsOf(zigzag)).length, 2);
  await refuses(
    zigzag.map((_, i) => upright("Mirror", i, 5)),
    /needs 120 elements/,
  );
});

test("an object that cannot be traced is left out only if the user agrees", async () => {
  const objs = [rayAt(0), upright("CustomSurface", 0, 9), { type: "Wormhole" }];
  await refuses(objs, /2 objects of this scene: CustomSurface, Wormhole/);
  const { scheme, notes } = await openScene(objs, {}, { leaveOut: true });
  assert.equal(scheme.elements.length, 1);
  assert.equal(notes[1], "Left out: one Wormhole. Its type is not known.");
});

test("a formula reaches only arithmetic, and a module cannot run on", async () => {
  for (const eqn of [
    "constructor(1)",
    "\\constructor(x)",
    "x.toString",
    "99999999999!",
    `${"(".repeat(400)}x${")".repeat(400)}`,
  ]) {
    await refuses([upright("CustomMirror", 0, 9, { eqn })], /formula “.*” cannot be read/);
  }
  const use = { type: "ModuleObj", module: "Loop" };
  for (const item of [
    use,
    { for: "i=0:1:1e12", type: "CropBox" },
    { for: "i=0:0:0", type: "CropBox" },
  ]) {
    await refuses([use], /too much detail/, { modules: { Loop: { objs: [item] } } });
  }
});

test("a link opens from a message, unless it is cut or swells too far", async () => {
  const { scheme } = await importText(`Try ${LINK.slice(0, 70)}\n> ${LINK.slice(70)} at home.`);
  assert.deepEqual(
    [scheme.name, scheme.elements[0].x, scheme.elements[0].y],
    ["Linked", 10.5, -20],
  );
  await assert.rejects(importText(LINK.slice(0, -30)), /incomplete/);
  await assert.rejects(importText(SWOLLEN_LINK), /more than 1 MB/);
  await assert.rejects(
    importText("https://phydemo.app/ray-optics/gallery/prisms"),
    /does not hold the scene/,
  );
});

test("a detector in the middle of the light's way is switched off, so that the rest is lit", async () => {
  const detectors = [0, 10, 20].map((x) => upright("Detector", x, 5));
  const { scheme, notes } = await openScene([rayAt(1), ...detectors]);
  assert.deepEqual(
    trace(scheme.elements).hits.map(({ intensity }) => intensity),
    [0, 0, 1],
  );
  assert.match(notes.at(-1), /switched off/);
});

test("a polygonal curve keeps its flat sides, or is named as smoothed", async () => {
  const circle = { eqnX: "50\\cos(t)", eqnY: "50\\sin(t)", tMin: 0, tMax: 2 * Math.PI };
  const polygon = (type, sides) => ({
    type,
    curveType: "polygonal",
    pieces: [{ ...circle, tStep: (2 * Math.PI) / sides }],
    ...CLEAR,
  });
  // A square that stands on a corner meets a level ray at 45°.
  assertNear(sineOf(await lastSegment([rayAt(10), polygon("ParamMirror", 4)])), 1, 1e-9);
  const { scheme, notes } = await openScene([rayAt(10), polygon("ParamGlass", 4)]);
  assertNear(
    sineOf(trace(scheme.elements).segments[1]),
    Math.sin(Math.PI / 4 - Math.asin(Math.SQRT1_2 / 1.5)),
    1e-9,
  );
  assert.deepEqual(notes, []);
  // The corners are at ±25 and ±50, so the middle side is upright.
  const coarse = { curveType: "polygonal", curveStepSize: 50, ...CLEAR };
  for (const type of ["CustomMirror", "CustomGlass"])
    assertNear(sineOf(await lastSegment([rayAt(20), upright(type, 0, 50, coarse)])), 0, 1e-9);
  for (const fine of [
    polygon("ParamMirror", 500),
    upright("CustomMirror", 0, 50, { curveType: "polygonal" }),
  ])
    assert.match((await openScene([fine])).notes[0], /polygonal \w+ with too many sides/);
});
