import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { traceRays } from "../../modules/engine/index.js";
import { importText } from "../../modules/importers/index.js";
import { parseScheme, SchemeError, serializeScheme } from "../../modules/scheme/index.js";
import { fold, INDEX_1_5, OPTICAL_BENCH, singlet, zemax } from "./support/lenses.js";
import { at, block, LINK, object, rayAt, sceneText, upright } from "./support/scenes.js";

const RUNS = 80;
const AGREED = { enlarge: true, leaveOut: true, anyway: true };

const ZEMAX = zemax(
  [
    [0, 5, "CLAP 1 9", "OBDC 0 0.5", "DIAM 9 1"],
    ...singlet("GLAS BK7 0 0 1.5 40", "TYPE EVENASPH", "PARM 2 1e-6", "CONI -1"),
    ...fold(-20),
    [0, -2, "TYPE TILTSURF", "PARM 2 0.1", INDEX_1_5],
    [0, -9, "TYPE DGRATING", "PARM 1 0.1", "PARM 2 1"],
    [0, -30, "TYPE PARAXIAL", "PARM 1 15"],
  ],
  { header: ["FTYP 2 0 2 1", "YFLN 0 1"], footer: ["MNUM 2 1", "THIC 1 1 5", "THIC 1 2 6"] },
);

// prettier-ignore
const SCENE = sceneText(
  [
    rayAt(3, { wavelength: 450 }),
    upright("Beam", -50, 20, { emisAngle: 5, brightness: 0.3 }),
    block(0, 30, 20, { refIndex: 1.4 }),
    object("CircleGlass", [[30, 0], [40, 0]]),
    object("PlaneGlass", [[0, 90], [10, 90]]),
    upright("CustomGlass", 60, 9, { eqn1: "0", eqn2: "0.5+0.1x^3" }),
    object("ArcMirror", [[90, -20], [90, 20], [95, 0]], { filter: true }),
    object("Aperture", [[80, -9], [80, 9], [80, -2], [80, 2]]),
    upright("DiffractionGrating", 85, 5, { lineDensity: 900 }),
    { ...block(-40, -30, 9), type: "GrinGlass", refIndexFn: "1.5-0.001y^2" },
    { type: "TextLabel", ...at(0, 50), text: "Words", fontSize: 12 },
    { type: "Drawing", strokes: [[0, 0, 1, 1, 2, 0]] },
    { type: "ModuleObj", module: "Row", params: { N: 2 } },
  ],
  {
    simulateColors: true,
    modules: { Row: { params: ["N=1:1:9"], objs: [{ for: "i=1:1:N", ...upright("IdealMirror", "`99+i`", 9) }] } },
  },
);

const NUMBERS = [
  "0",
  "-1",
  "1",
  "0.5",
  "90",
  "180",
  "1e-9",
  "1e-320",
  "99999",
  "1e9",
  "1e308",
  "-1e308",
];
const WORDS = [
  ...NUMBERS,
  "",
  "INFINITY",
  "NaN",
  "MIRROR",
  "STOP",
  "SURF",
  "AS",
  "constructor",
  "\n",
];
const VALUES = [
  ...NUMBERS,
  "null",
  "true",
  "[]",
  "[null]",
  "{}",
  '""',
  '"x"',
  '"__proto__"',
  '"`1/0`"',
  '{"toString":1}',
];

/** The text with up to four of the pieces that a pattern finds replaced. */
function damaged(text, pattern, replacements) {
  const count = text.match(pattern).length;
  const edit = fc.tuple(fc.nat(count - 1), fc.constantFrom(...replacements));
  return fc.noBias(fc.array(edit, { minLength: 1, maxLength: 4 })).map((edits) => {
    const byPlace = new Map(edits);
    let place = 0;
    return text.replace(pattern, (piece) => byPlace.get(place++) ?? piece);
  });
}

async function opensOrIsRefused(text) {
  const { scheme, notes, error } = await importText(text, AGREED).catch((reason) => ({
    error: reason,
  }));
  if (error && !(error instanceof SchemeError)) throw error;
  assert.doesNotMatch(error?.message ?? notes.join(), /undefined|\[object|\{\{/);
  if (error) return;
  const { elements } = parseScheme(serializeScheme(scheme)).scheme;
  assert.ok(Number.isFinite(traceRays(elements, { budget: 300 }).power.absorbed));
}

const SAMPLES = {
  "Zemax file": [ZEMAX, /\S+/g, WORDS],
  "Optical Bench file": [OPTICAL_BENCH, /[^\t\n]+/g, WORDS],
  "Ray Optics Simulation scene": [
    SCENE,
    /(?<=[:[,])(?:-?[\d.]+|true|"[^"]*"|\{"x":0,[^{}]*\})(?!:)/g,
    VALUES,
  ],
  "Ray Optics Simulation link": [LINK, /(?<=#.*)./g, ["", "A", "_", "g", "zz"]],
};

for (const [name, sample] of Object.entries(SAMPLES)) {
  test(`a damaged ${name} gives a scheme or a clear error`, async () => {
    await importText(sample[0]);
    await fc.assert(fc.asyncProperty(damaged(...sample), opensOrIsRefused), {
      seed: 24,
      numRuns: RUNS,
    });
  });
}
