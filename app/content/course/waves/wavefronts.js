import { dashedLine, nameAt, ringAt, rulerAlong } from "../marks.js";
import { along } from "../parts.js";
import { inAir, inBlock, INDEX, WAVE_BOUNDS, waveBench } from "./bench.js";
import { wavelengthInside } from "./questions.js";
import { laser, WAVELENGTH } from "./slitBench.js";

const alone = (source) => ({ elements: [source], overlays: { light: "waves", stretch: 1 } });

const ratioOf = (name) => ["/", inBlock(name), inAir(name)];
const NAMES = [nameAt([-50, 54], "air"), nameAt([56, 54], "glass")];
const INTO_GLASS = { scheme: waveBench({}), marks: NAMES };
const RINGS = [...NAMES, ringAt([-50, 0]), ringAt([50, 0])];

const LAMP = [-90, -30];
const RING = along(LAMP, 25, 100);

// With sin i = 0.75 and n = 1.5, r = 30°. The wavefront AB has 60 mm left to go from B to C.
const SLANTING = { inwardDeg: -90, incidenceDeg: 48.59 };
// prettier-ignore
const [A, M, C] = [[-40, 0], [0, 0], [40, 0]];
const B = along(C, SLANTING.incidenceDeg - 90, -60);
const RADIUS = ["/", 60, INDEX];
const REFRACTION = ["refraction", "laser"];

export default {
  id: "wavefronts",
  syllabi: ["gcse", "cbse12", "ap", "aLevel", "ib"],
  cover: waveBench(SLANTING),
  everyStep: { bounds: WAVE_BOUNDS },
  steps: [
    {
      id: "wavelength",
      kind: "reach",
      phase: "explore",
      scheme: alone(laser(450, { x: -100, beamWidthMm: 53 })),
      controls: [{ of: "laser", set: "wavelengths.0", range: [400, 700], step: 25 }],
      until: [">", WAVELENGTH, 620],
      solution: [650],
      mistakes: [{ id: "short", when: ["<", WAVELENGTH, 620] }],
    },
    {
      id: "ray",
      kind: "draw",
      phase: "predict",
      scheme: alone(laser(600, { x: LAMP[0], y: LAMP[1], angleDeg: 10, spreadDeg: 90 })),
      light: "on",
      marks: [ringAt(RING)],
      parts: [
        {
          id: "path",
          kind: "line",
          from: along(RING, 25, -50),
          to: along(RING, 25, 70),
          within: 10,
          mistakes: [
            { id: "alongCrest", points: [along(RING, 115, -40), along(RING, 115, 40)] },
            { id: "level", points: [along(RING, 0, -50), along(RING, 0, 70)] },
          ],
        },
      ],
    },
    {
      ...INTO_GLASS,
      id: "into-glass",
      kind: "choose",
      phase: "predict",
      figures: { outside: inAir("wavelength"), inside: inBlock("wavelength") },
      right: "closer",
      options: [
        { id: "closer", holds: ["<", ratioOf("wavelength"), 0.99] },
        { id: "same", holds: ["near", ratioOf("wavelength"), 1, 0.01] },
        { id: "further", holds: [">", ratioOf("wavelength"), 1.01] },
      ],
    },
    {
      id: "measure",
      kind: "table",
      phase: "measure",
      scheme: waveBench({ index: 1.2 }),
      controls: [{ of: "block", set: "refractiveIndex", range: [1.1, 2], step: 0.1 }],
      figures: { outside: WAVELENGTH },
      rows: 3,
      columns: [{ value: INDEX }, { value: inBlock("wavelength") }],
    },
    {
      ...INTO_GLASS,
      id: "count",
      kind: "number",
      phase: "predict",
      marks: RINGS,
      figures: { n: INDEX },
      value: ["*", 6, ratioOf("frequency")],
      mistakes: [
        { id: "fewer", value: ["/", 6, INDEX] },
        { id: "more", value: ["*", 6, INDEX] },
      ],
    },
    {
      ...INTO_GLASS,
      id: "why",
      kind: "choose",
      phase: "explain",
      marks: RINGS,
      right: "slower",
      options: [
        { id: "frequency", holds: [">", ratioOf("frequency"), 1.01] },
        { id: "slower", holds: ["near", ratioOf("speed"), ratioOf("wavelength"), 0.001] },
        { id: "wiggle" },
      ],
    },
    {
      id: "huygens",
      kind: "draw",
      scheme: waveBench(SLANTING),
      // prettier-ignore
      bounds: [[-100, -72], [90, 62]],
      light: "off",
      marks: [
        dashedLine(A, B, "b"),
        ringAt(A, "a"),
        ringAt(M, "m"),
        ringAt(C, "c"),
        rulerAlong(C, B),
        rulerAlong([A[0], -60], A),
      ],
      reveal: { marks: [dashedLine(A, B)] },
      figures: { n: INDEX, air: ["mm", 60], radius: ["mm", RADIUS] },
      parts: [
        {
          id: "first",
          kind: "wavelet",
          from: A,
          to: [A[0], ["-", RADIUS]],
          mistakes: [{ id: "sameSpeed", points: [[A[0], -60]] }],
        },
        {
          id: "second",
          kind: "wavelet",
          from: M,
          to: [M[0], ["/", RADIUS, -2]],
          mistakes: [{ id: "sameTime", points: [[M[0], ["-", RADIUS]]] }],
        },
        {
          id: "front",
          kind: "line",
          from: C,
          to: [
            ["+", A[0], ["*", RADIUS, ["sin", REFRACTION]]],
            ["*", -1, RADIUS, ["cos", REFRACTION]],
          ],
        },
      ],
    },
    { id: "in-water", ...wavelengthInside({ wavelengthNm: 532, index: 1.33 }) },
  ],
};
