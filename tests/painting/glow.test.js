import assert from "node:assert/strict";
import { test } from "node:test";

import { filter, lens, medium, mirror, slit, wall } from "../../app/content/examples/parts.js";
import { SMOOTH_WHITE_NM, WHITE_LIGHT_NM } from "../../modules/materials/index.js";
import { say } from "../../modules/text/index.js";
import {
  assertWithin,
  beam,
  bulb,
  lamp,
  meter,
  michelson,
  ray,
  read,
  WAVE_MM,
} from "../light/support/benches.js";
import { linearGlow, paint, pixelAt } from "./support/painted.js";

const stepsOf = (from, to, step) =>
  Array.from({ length: (to - from) / step + 1 }, (_, i) => from + i * step);

/** The light of a whole source of green. */
const WHOLE = linearGlow([beam(18)]).across(0, -20, 20);

test("a bulb's light falls as 1/r in every direction, with no seam or spoke", () => {
  const { at } = linearGlow([bulb(), wall("far", { x: 70, y: 5, angleDeg: 20 })]);
  for (const x of stepsOf(-44.75, 45, 0.5)) {
    for (const y of [-30.25, 20.25]) {
      assertWithin(at([x, y]), WHOLE / (2 * Math.PI * 2 * Math.hypot(x, y)), 0.015);
    }
  }
});

test("the light that crosses a line is what a detector there reads", () => {
  const benches = {
    iris: [beam(18), slit("iris", { widthMm: 10 })],
    lens: [beam(18), lens("lens", { r1Mm: -60, r2Mm: 60, thicknessMm: 3 })],
    shadow: [lamp(10, 20, { x: -90 }), wall("card", { y: 22 })],
    tint: [beam(18), medium("ink", { thicknessMm: 30, absorptionPerMm: 0.03 })],
    "one ray": [ray(), medium("glass", { thicknessMm: 10, angleDeg: 20 })],
  };
  for (const [name, elements] of Object.entries(benches)) {
    const reading = read([...elements, meter(60)]);
    assertWithin(linearGlow(elements).across(60, -10, 10) / WHOLE, reading, 0.015, 0, name);
  }
});

test("a penumbra is as wide as similar triangles say, and brightens evenly across it", () => {
  const [widthMm, lampMm, behindMm] = [8, 80, 60];
  const { at } = linearGlow([lamp(widthMm, 40, { x: -lampMm }), wall("card", { y: -20 })], {
    view: { zoom: 10, cx: behindMm, cy: 0 },
  });
  const penumbraMm = (widthMm * behindMm) / lampMm;
  for (const y of stepsOf(-4.95, 5, 0.1)) {
    const lit = Math.min(1, Math.max(0, 0.5 + y / penumbraMm));
    assertWithin(at([behindMm, y]) / at([behindMm, 5]), lit, 0, 0.01, `at ${y}`);
  }
});

test("light fades in a tinted liquid by the Beer–Lambert law", () => {
  const { at } = linearGlow([
    beam(18),
    medium("ink", { thicknessMm: 60, absorptionPerMm: 0.05, glass: { A: 1, B: 0 } }),
  ]);
  for (const depthMm of [5.25, 20.25, 50.25]) {
    assertWithin(at([depthMm - 30, 2]) / at([-35, 2]), Math.exp(-0.05 * depthMm), 0.005);
  }
});

test("the caustic of a round mirror is brightest at half its radius", () => {
  const { at } = linearGlow([beam(70), mirror("cup", { x: 40, curvatureMm: -40, lengthMm: 78 })]);
  const brightest = stepsOf(0.25, 38, 0.5).reduce((a, b) => (at([b, 0.1]) > at([a, 0.1]) ? b : a));
  assertWithin(brightest, 20, 0, 1.5);
});

test("red and green add up to yellow, and with blue to white", () => {
  const red = beam(30, { id: "red", y: 10, wavelengthsNm: [635] });
  const green = beam(30, { id: "green", y: -10 });
  const blue = beam(30, { id: "blue", x: 50, y: -45, angleDeg: 90, wavelengthsNm: [460] });
  const { rgbAt } = linearGlow([red, green, blue]);
  rgbAt([0, 0]).forEach((value, i) =>
    assertWithin(value, rgbAt([0, 15])[i] + rgbAt([0, -15])[i], 1e-4),
  );

  const painted = paint("glow", [red, green, blue]);
  const [r, g, b] = pixelAt(painted, [0, 0]);
  assert.ok(r > 235 && g > 235 && b < 90, `${[r, g, b]} is not yellow`);
  assert.ok(pixelAt(painted, [50, 0]).every((value) => value > 200));
});

test("white light is white, and a grating spreads it with no gaps between its wavelengths", () => {
  const grating = slit("grating", { x: -90, count: 10_000, widthMm: 0.0007, pitchMm: 0.002 });
  const elements = [ray({ x: -99, wavelengthsNm: WHITE_LIGHT_NM }), grating];
  const white = pixelAt(paint("glow", [beam(18, { wavelengthsNm: WHITE_LIGHT_NM })]), [0, 0]);
  assert.ok(
    white.slice(0, 3).every((value) => value > 240),
    `${white} is not white`,
  );

  const { at, rgbAt } = linearGlow(elements, { view: { zoom: 6, cx: 80, cy: 48 } });
  const pointFor = (nm) => [80, 170 * Math.tan(Math.asin((nm * 1e-6) / 0.002))];
  for (const nm of stepsOf(420, 670, 2)) assertWithin(at(pointFor(nm + 2)), at(pointFor(nm)), 0.1);
  const strongest = (nm) => rgbAt(pointFor(nm)).indexOf(Math.max(...rgbAt(pointFor(nm))));
  assert.deepEqual([650, 535, 450].map(strongest), [0, 1, 2]);
});

test("a filter passes its share of white light's wavelengths, as a detector reads, however narrow", () => {
  for (const wavelengthsNm of [WHITE_LIGHT_NM, SMOOTH_WHITE_NM]) {
    // prettier-ignore
    for (const [from, to] of [[536, 542], [532, 536], [535, 559], [500, 570]]) {
      const passed = wavelengthsNm.filter((nm) => nm >= from && nm <= to);
      const share = passed.length / wavelengthsNm.length;
      const elements = [beam(18, { wavelengthsNm }), filter("filter", { passBandNm: [from, to] })];
      assertWithin(read([...elements, meter(60)]), share, 1e-6);
      const alone = share && linearGlow([beam(18, { wavelengthsNm: passed.slice(0, 6) })]).across(60, -10, 10);
      assertWithin(linearGlow(elements).across(60, -10, 10), share * alone, 0.05, 1e-6, `${from}`);
    }
  }
});

test("a narrow filter passes the same share of a wide white lamp", () => {
  const glowOf = (wavelengthsNm, ...others) =>
    linearGlow([lamp(10, 10, { x: -40, wavelengthsNm }), ...others]).across(30, -30, 30);
  for (const nm of WHITE_LIGHT_NM.slice(2, 8)) {
    const narrow = filter("filter", { passBandNm: [nm - 0.1, nm + 0.1] });
    assertWithin(glowOf(WHITE_LIGHT_NM, narrow), glowOf([nm]) / WHITE_LIGHT_NM.length, 0.015);
  }
});

test("behind two slits it is bright where d sin θ = mλ, and says that it is brightened", () => {
  const elements = [
    beam(18, { x: -99 }),
    slit("slits", { x: -90, count: 2, widthMm: 0.001, pitchMm: 0.008 }),
  ];
  const { at } = linearGlow(elements);
  const order = (m) => at([90, 180 * Math.tan(Math.asin((m * WAVE_MM) / 0.008))]);
  for (const m of [0, 1, 2, -3]) assert.ok(order(m) > 50 * order(m + 0.5), `order ${m}`);
  assertWithin(order(0.25) / order(0), 0.5, 0.15);
  assert.match(say(paint("glow", elements, { isDraft: true }).notes[0]), /brighter than it is/);
  assert.deepEqual(paint("glow", [beam(18)]).notes, []);
});

test("a Michelson's output follows cos² of its mirror's shift, and the rest goes back", () => {
  for (const waves of [0, 0.1, 0.25]) {
    const elements = michelson(beam(10), waves * WAVE_MM);
    const { at, across } = linearGlow(elements);
    const output = Math.cos(2 * Math.PI * waves) ** 2;
    assertWithin((20 * at([0, -30])) / WHOLE, output, 0, 0.005);
    assertWithin(across(-50, -10, 10) / WHOLE, 1 - output, 0, 0.005);
  }
});

test("a haze glows blue, and reddens the light that passes", () => {
  const haze = medium("haze", { thicknessMm: 60, scatterPerMm: 0.008, glass: { A: 1, B: 0 } });
  const { rgbAt } = linearGlow([beam(10, { wavelengthsNm: WHITE_LIGHT_NM }), haze], {
    isDraft: true,
  });
  const redness = (point) => rgbAt(point)[0] / rgbAt(point)[2];
  assert.ok(redness([0, 40]) < 0.8);
  assert.ok(redness([80, 0]) > 1.5);
});

test("a board with no light is clear", () => {
  for (const elements of [[], [beam(18, { enabled: false })]]) {
    assert.ok(paint("glow", elements).pixels.data.every((value) => value === 0));
  }
});
