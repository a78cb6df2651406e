// Calculations that lessons ask, and that practice sets again with other numbers.
import { RADIANS_PER_DEGREE } from "../../../../modules/basics/index.js";
import { parameter } from "../parts.js";
import {
  PROFILE,
  SCREEN_DISTANCE,
  SEPARATION,
  SLIT_WIDTH,
  slitBench,
  WAVELENGTH,
  WAVELENGTH_MM,
} from "../waves/slitBench.js";
import { FIRST_MINIMUM, CENTRAL_WIDTH, gratingBench, LINES, starBench } from "./bench.js";

const UNLIT = { kind: "number", light: "off", reveal: { instrument: PROFILE } };

export const SLIT_FIGURES = {
  wavelength: WAVELENGTH,
  inMm: WAVELENGTH_MM,
  a: SLIT_WIDTH,
  distance: SCREEN_DISTANCE,
  y: FIRST_MINIMUM,
  width: ["*", 2, FIRST_MINIMUM],
};

export const GRATING_FIGURES = {
  wavelength: WAVELENGTH,
  lines: LINES,
  d: ["nm", ["*", 1e6, SEPARATION]],
};

export const centralWidth = (layout) => ({
  ...UNLIT,
  ...slitBench(layout),
  figures: SLIT_FIGURES,
  value: CENTRAL_WIDTH,
  mistakes: [
    { id: "half", value: FIRST_MINIMUM },
    { id: "slit", value: SLIT_WIDTH },
  ],
});

const MISSING_ORDER = ["/", SEPARATION, SLIT_WIDTH];

export const missingOrder = (layout) => ({
  ...UNLIT,
  ...slitBench({ count: 2, screenMm: 500, spanMm: 20, ...layout }),
  figures: { a: SLIT_WIDTH, s: SEPARATION, order: MISSING_ORDER },
  value: MISSING_ORDER,
  mistakes: [
    { id: "lastSeen", value: ["-", MISSING_ORDER, 1] },
    { id: "whole", value: ["*", 2, MISSING_ORDER] },
  ],
});

const MOST_WAVES = ["/", SEPARATION, WAVELENGTH_MM];

export const highestOrder = (wavelengthNm, linesPerMm) => ({
  kind: "number",
  ...gratingBench({ wavelengthsNm: [wavelengthNm], linesPerMm }),
  light: "incident",
  figures: { ...GRATING_FIGURES, ratio: MOST_WAVES, order: ["floor", MOST_WAVES] },
  value: ["floor", MOST_WAVES],
  within: 0.05,
  mistakes: [
    { id: "roundedUp", value: ["+", ["floor", MOST_WAVES], 1] },
    { id: "fraction", value: MOST_WAVES },
  ],
});

/** Once it is answered, the aperture is the narrowest that resolves the stars. */
export function leastAperture(wavelengthNm, radians) {
  const stars = { wavelengthNm, apartDeg: radians / RADIANS_PER_DEGREE };
  const wavelength = parameter("upper", "wavelengths.0");
  return {
    ...UNLIT,
    ...starBench({ ...stars, widthMm: wavelengthNm / 1e6 / radians }),
    figures: { wavelength, inMm: ["fineMm", ["/", wavelength, 1e6]], radians, a: SLIT_WIDTH },
    value: SLIT_WIDTH,
    mistakes: [
      { id: "round", value: ["*", 1.22, SLIT_WIDTH] },
      { id: "double", value: ["*", 2, SLIT_WIDTH] },
    ],
  };
}
