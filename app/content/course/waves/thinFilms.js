import { nameAt } from "../marks.js";
import { aimedAt, detector, medium, mirror, parameter } from "../parts.js";
import { FILM_INDEX, filmBench, INDEX, THICKNESS } from "./bench.js";
import { growthOf, laser, WAVELENGTH } from "./slitBench.js";

const REFLECTED = ["intensity", "reflected"];
const TRANSMITTED = ["intensity", "transmitted"];
const IS_DARK = ["<", REFLECTED, 0.001];
const INSIDE = ["/", WAVELENGTH, FILM_INDEX];
const FILM_FIGURES = { t: THICKNESS, extra: ["*", 2, THICKNESS], inside: INSIDE };

const thicknessControl = (range, step) => ({ of: "film", set: "filmThickness", range, step });

/** Thick enough for its two reflections to be seen apart. */
const ENLARGED_FILM = {
  scheme: {
    elements: [
      laser(532, aimedAt([0, 0], -55, 70)),
      medium("slab", { x: 20, y: -20, thicknessMm: 260, widthMm: 40, glass: { A: 1.33, B: 0 } }),
    ],
    overlays: { arrows: true, brightness: 1 },
  },
  // prettier-ignore
  bounds: [[-80, -60], [120, 82]],
  marks: [nameAt([-45, -20], "film")],
};

const ARM_MM = 60;
const OUTPUT = ["intensity", "output"];
const SHIFT = ["nm", ["*", 1e6, ["-", parameter("moving", "x"), ARM_MM]]];

const michelson = (wavelengthNm) => ({
  scheme: {
    elements: [
      laser(wavelengthNm, { x: -50, beamWidthMm: 6 }),
      mirror("splitter", { angleDeg: -45, reflectance: 0.5 }),
      mirror("moving", { x: ARM_MM, lengthMm: 30, opaqueBack: true }),
      mirror("fixed", { y: ARM_MM, angleDeg: 90, lengthMm: 30, opaqueBack: true }),
      detector("output", { y: -45, angleDeg: -90 }),
      detector("back", { x: -100 }),
    ],
    overlays: { light: "glow" },
  },
  // prettier-ignore
  bounds: [[-120, -66], [105, 68]],
  marks: [nameAt([ARM_MM, 26], "movingMirror")],
});

export default {
  id: "thin-films",
  syllabi: ["ap"],
  cover: ENLARGED_FILM.scheme,
  steps: [
    {
      id: "brightest",
      kind: "reach",
      phase: "explore",
      ...filmBench({ filmNm: 420 }),
      showsReadings: false,
      readouts: [{ value: REFLECTED, label: "reflected" }],
      controls: [thicknessControl([400, 600], 20)],
      until: [">", REFLECTED, 0.075],
      solution: [500],
      mistakes: [
        { id: "thin", when: ["<", THICKNESS, 500], example: [440] },
        { id: "thick", when: [">", THICKNESS, 500], example: [580] },
      ],
    },
    {
      id: "thinnest",
      kind: "choose",
      phase: "predict",
      ...filmBench({ filmNm: 4 }),
      figures: FILM_FIGURES,
      right: "dark",
      options: [
        { id: "bright", holds: [">", REFLECTED, 0.07] },
        { id: "half", holds: ["near", REFLECTED, 0.04, 0.02] },
        { id: "dark", holds: IS_DARK },
      ],
    },
    {
      ...ENLARGED_FILM,
      id: "why",
      kind: "choose",
      phase: "explain",
      right: "one",
      options: [{ id: "distance" }, { id: "one" }, { id: "both" }],
    },
    {
      id: "next-dark",
      kind: "reach",
      ...filmBench({ filmNm: 50 }),
      light: "incident",
      showsReadings: false,
      reveal: { readouts: [{ value: REFLECTED, label: "reflected" }] },
      controls: [thicknessControl([50, 350], 25)],
      figures: FILM_FIGURES,
      until: IS_DARK,
      solution: [200],
      mistakes: [
        { id: "bright", when: [">", REFLECTED, 0.075], example: [100] },
        { id: "partly", when: ["not", IS_DARK], example: [150] },
      ],
    },
    {
      id: "energy",
      kind: "choose",
      phase: "predict",
      ...filmBench({ filmNm: 100 }),
      light: "on",
      reveal: {
        scheme: filmBench({ filmNm: 200 }).scheme,
        controls: [thicknessControl([0, 400], 20)],
      },
      figures: { dark: ["nm", 200] },
      right: "rises",
      options: [
        { id: "rises", holds: ["near", TRANSMITTED, 1, 0.001] },
        { id: "stays", holds: ["near", growthOf(TRANSMITTED), 1, 0.01] },
        { id: "falls", holds: ["<", growthOf(TRANSMITTED), 0.99] },
      ],
    },
    {
      id: "coating",
      kind: "reach",
      ...filmBench({ wavelengthNm: 552, filmNm: 0, filmIndex: 1.38, isOnGlass: true }),
      light: "incident",
      controls: [thicknessControl([0, 250], 25)],
      figures: {
        ...FILM_FIGURES,
        n: FILM_INDEX,
        glass: INDEX,
        bare: ["before", REFLECTED],
        coated: REFLECTED,
      },
      until: ["<", REFLECTED, 0.015],
      solution: [100],
      mistakes: [
        { id: "inPhase", when: [">", REFLECTED, 0.039], example: [200] },
        { id: "partly", when: [">", REFLECTED, 0.015], example: [50] },
      ],
    },
    {
      id: "michelson",
      kind: "reach",
      ...michelson(600),
      controls: [
        {
          of: "moving",
          set: "shift",
          about: [ARM_MM, 0],
          range: [0, 400],
          step: 25,
          label: "shift",
        },
      ],
      figures: { wavelength: WAVELENGTH, shift: SHIFT },
      until: ["<", OUTPUT, 0.01],
      solution: [150],
      mistakes: [
        { id: "half", when: ["near", SHIFT, ["/", WAVELENGTH, 2], 1], example: [300] },
        { id: "partly", when: [">", OUTPUT, 0.01], example: [75] },
      ],
    },
  ],
};
