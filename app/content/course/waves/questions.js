// Calculations that a lesson ends with, and that practice sets again with other numbers.
import { atanDeg } from "../../../../modules/basics/index.js";
import { glareBench, inBlock, INDEX, WAVE_BOUNDS, waveBench } from "./bench.js";
import {
  FRINGE_SPACING,
  PROFILE,
  SCREEN_DISTANCE,
  SEPARATION,
  slitBench,
  WAVELENGTH,
  WAVELENGTH_MM,
} from "./slitBench.js";

export const wavelengthInside = (layout) => ({
  kind: "number",
  scheme: waveBench(layout),
  bounds: WAVE_BOUNDS,
  light: "off",
  figures: { wavelength: WAVELENGTH, n: INDEX, answer: inBlock("wavelength") },
  value: inBlock("wavelength"),
  mistakes: [
    { id: "multiplied", value: ["*", WAVELENGTH, INDEX] },
    { id: "same", value: WAVELENGTH },
  ],
});

export const brewsterAngle = (index) => ({
  kind: "number",
  ...glareBench(index, 30),
  light: "off",
  reveal: { scheme: glareBench(index, atanDeg(index)).scheme },
  figures: { n: INDEX, answer: ["incidence", "lamp"] },
  value: ["incidence", "lamp"],
  mistakes: [{ id: "inverse", value: ["refraction", "lamp"] }],
});

export const youngBench = (layout) => slitBench({ count: 2, widthMm: 0.03, ...layout });

const YOUNG_FIGURES = {
  wavelength: WAVELENGTH,
  inMm: WAVELENGTH_MM,
  s: SEPARATION,
  distance: SCREEN_DISTANCE,
  w: FRINGE_SPACING,
};

export const fringeSpacing = (layout) => ({
  kind: "number",
  ...youngBench(layout),
  light: "off",
  reveal: { instrument: PROFILE },
  figures: YOUNG_FIGURES,
  value: FRINGE_SPACING,
  mistakes: [{ id: "half", value: ["/", FRINGE_SPACING, 2] }],
});

export const wavelengthFromFringes = (layout) => ({
  kind: "number",
  ...youngBench(layout),
  instrument: PROFILE,
  figures: { ...YOUNG_FIGURES, span: ["*", 4, FRINGE_SPACING] },
  value: WAVELENGTH,
  mistakes: [
    { id: "whole", value: ["*", 4, WAVELENGTH] },
    { id: "five", value: ["*", 4 / 5, WAVELENGTH] },
  ],
});
