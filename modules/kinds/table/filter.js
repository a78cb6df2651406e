import { defineKind, variety } from "../defineKind.js";
import * as field from "../fields/types.js";
import { plate } from "../geometry/shapes.js";
import { ELEMENT_LIMITS } from "../limits.js";
import { ROLE } from "../roles.js";

const modes = {
  band: {
    variety: ({ dichroic }) => variety(dichroic ? "dichroic" : "colourFilter"),
    essentials: ({ dichroic }) => ["tint", dichroic ? "angle" : "transmittance"],
  },
  polarizer: {
    traits: { hasPolarizingAxis: true },
    variety: () => variety("polarizer"),
    essentials: () => ["axis", "x"],
    sample: { mode: "polarizer" },
  },
  waveplate: {
    traits: { hasPolarizingAxis: true },
    variety: () => variety("wavePlate"),
    essentials: () => ["axis", "retardance"],
    sample: { mode: "waveplate" },
  },
  film: {
    variety: () => variety("thinFilm"),
    essentials: () => ["filmThickness", "refractiveIndex", "angle"],
    sample: { mode: "film" },
  },
};

const FILM = { optional: true, usedWhen: ({ mode }) => mode === "film" };

export const filter = defineKind("filter", {
  fields: {
    mode: field.choice("filterMode", Object.keys(modes), { optional: true }),
    axisDeg: field.angle("axis", 0, {
      optional: true,
      span: [0, 180],
      usedWhen: ({ mode }) => mode === "polarizer" || mode === "waveplate",
    }),
    retardanceDeg: field.angle("retardance", 90, {
      optional: true,
      span: [0, 360],
      usedWhen: ({ mode }) => mode === "waveplate",
    }),
    filmNm: field.number("filmThickness", 100, {
      ...FILM,
      unit: "nm",
      min: 0,
      max: 20_000,
      span: [0, 1200],
      step: 2,
    }),
    filmIndex: { ...field.refractiveIndex("refractiveIndex", 1.33), ...FILM },
    passBandNm: field.band("passBand", [...ELEMENT_LIMITS.wavelengthNm]),
    invertBand: field.toggle("invertBand", false, { optional: true }),
    transmittance: field.fraction("transmittance", 1),
    dichroic: field.toggle("dichroic", false, { optional: true }),
    lengthMm: field.length("length", 40, { optional: true }),
  },
  role: ROLE.FILTER,
  shape: plate,
  traits: { isFilter: true },
  essentials: () => ["angle", "x"],
  pickMode: ({ mode }) => mode,
  modes,
});
