import { test } from "node:test";

import { PRESETS } from "../../modules/studio/index.js";
import { assertReading, assertWithin, hitOf, read } from "./support/benches.js";

const { atan, PI, sqrt } = Math;

function at(x, id, props = {}, y = 0) {
  const { element } = Object.values(PRESETS)
    .flat()
    .find((preset) => preset.id === id);
  return { ...element, id: `${id} ${x}`, x, y, props: { ...element.props, ...props } };
}

const slits = (widthMm, count = 1, pitchMm = 1) =>
  at(0, "double-slit", { widthMm, count, pitchMm });
const BEAM = at(-40, "beam");
const THIN_BEAM = at(-40, "beam", { beamWidthMm: 1 });
const LASER = at(-40, "laser");

const BENCHES = {
  "an iris": [[BEAM, at(0, "iris"), at(40, "detector")], 10 / 18],
  "a narrow iris": [[BEAM, slits(0.25), at(40, "detector")], 0.25 / 18],
  "a far bulb": [[at(0, "bare-bulb"), at(1000, "detector")], atan(10 / 1000) / PI],
  "a single slit": [[BEAM, slits(0.004), at(100, "screen")], 0.000211],
  "a slit of 0.21": [[THIN_BEAM, slits(0.21), at(100, "screen")], 0.21],
  "a slit of 0.2": [[THIN_BEAM, slits(0.2), at(100, "screen")], 0.2],
  "a coarse grating": [[LASER, slits(0.03, 20), at(20, "wide-screen")], 0.03],
  "a far slit": [[LASER, slits(0.25), at(2000, "detector", { lengthMm: 1 })], 0.231],
  "the shadow of a bar": [
    [LASER, slits(0.1, 2, 0.5), at(5, "detector", { lengthMm: 0.2 })],
    0.2 * 0.0059,
  ],
};

for (const [name, [bench, expected]] of Object.entries(BENCHES)) {
  test(`the presets read ${name} as the textbook does`, () => assertReading(bench, expected, 0.01));
}

test("the Beam's spot is that of an even beam", () => {
  assertWithin(hitOf([BEAM, at(100, "screen")]).spotMm, 18 / sqrt(12), 1e-6);
});

test("the Beam's two-slit fringes have full contrast", () => {
  const [bright, dark] = [0, 0.532].map((y) =>
    read([THIN_BEAM, slits(0.04, 2, 0.5), at(1000, "detector", { lengthMm: 0.1 }, y)]),
  );
  assertWithin((bright - dark) / (bright + dark), 0.985, 0.002);
});

test("a spectrometer puts each order's share of its slit's light in that order's line", () => {
  const collimator = [at(-40, "lamp", { wavelengthsNm: [532] }), slits(0.05), at(60, "ideal-lens")];
  const camera = (y) => [at(90, "ideal-lens"), at(150, "detector", { lengthMm: 1 }, y)];
  const grating = at(80, "grating", { widthMm: 0.001, pitchMm: 0.002, count: 20_000 });
  const line = 60 * Math.tan(Math.asin(0.266));
  assertReading(
    [...collimator, grating, ...camera(line)],
    read([...collimator, ...camera(0)]) / PI ** 2,
    0.01,
  );
});
