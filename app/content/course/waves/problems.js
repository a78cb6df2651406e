import { amountBetween, GIVEN_C, parameter } from "../parts.js";
import {
  FILM_INDEX,
  filmBench,
  inBlock,
  INDEX,
  polarizerBench,
  READING,
  THICKNESS,
  WAVE_BOUNDS,
  waveBench,
} from "./bench.js";
import {
  brewsterAngle,
  fringeSpacing,
  wavelengthFromFringes,
  wavelengthInside,
} from "./questions.js";
import { someWavelength, WAVELENGTH } from "./slitBench.js";

const FREQUENCY = ["THz", ["/", ["*", 1e5, GIVEN_C], WAVELENGTH]];

const someSlits = (random) => ({
  wavelengthNm: someWavelength(random),
  pitchMm: random.pick([0.25, 0.4, 0.5]),
  screenMm: random.pick([1000, 1200]),
});

const someBlock = (random) => ({
  wavelengthNm: someWavelength(random),
  index: amountBetween(random, 1.3, 1.9, 0.1),
});

const intoBlock = (random) => ({
  kind: "number",
  scheme: waveBench(someBlock(random)),
  bounds: WAVE_BOUNDS,
});

export default {
  "wavelength-inside": (random) => wavelengthInside(someBlock(random)),

  malus: (random) => {
    const angle = parameter("analyser", "axis");
    return {
      kind: "number",
      ...polarizerBench({ analyser: random.pick([20, 25, 30, 35, 40, 50, 55, 70]) }),
      light: "off",
      figures: { angle, part: ["square", ["cos", angle]], reading: READING },
      value: READING,
      mistakes: [
        { id: "notSquared", value: ["/", ["cos", angle], 2] },
        { id: "noHalf", value: ["*", 2, READING] },
      ],
    };
  },

  "fringe-spacing": (random) => fringeSpacing(someSlits(random)),

  frequency: (random) => ({
    ...intoBlock(random),
    figures: {
      c: GIVEN_C,
      wavelength: WAVELENGTH,
      nanometres: ["plain", WAVELENGTH],
      answer: FREQUENCY,
    },
    value: FREQUENCY,
  }),

  "bright-film": (random) => {
    const film = {
      wavelengthNm: someWavelength(random),
      filmIndex: random.pick([1.25, 1.33, 1.4, 1.5]),
    };
    return {
      kind: "number",
      ...filmBench({ ...film, filmNm: 0 }),
      light: "incident",
      reveal: {
        scheme: filmBench({ ...film, filmNm: film.wavelengthNm / film.filmIndex / 4 }).scheme,
      },
      figures: {
        wavelength: WAVELENGTH,
        n: FILM_INDEX,
        inside: ["/", WAVELENGTH, FILM_INDEX],
        t: THICKNESS,
      },
      value: THICKNESS,
      mistakes: [
        { id: "dark", value: ["*", 2, THICKNESS] },
        { id: "inAir", value: ["/", WAVELENGTH, 4] },
      ],
    };
  },

  "wavelength-from-fringes": (random) => wavelengthFromFringes(someSlits(random)),

  "index-from-wavelengths": (random) => ({
    ...intoBlock(random),
    figures: { outside: WAVELENGTH, inside: inBlock("wavelength"), n: INDEX },
    value: INDEX,
    mistakes: [{ id: "inverted", value: ["/", 1, INDEX] }],
  }),

  brewster: (random) => brewsterAngle(amountBetween(random, 1.4, 2.4, 0.05)),
};

export const taughtIn = {
  wavefronts: ["wavelength-inside", "frequency", "index-from-wavelengths"],
  polarization: ["malus", "brewster"],
  "double-slit": ["fringe-spacing", "wavelength-from-fringes"],
  "thin-films": ["bright-film"],
};
