// Every colour of the bench. Surfaces are in linear light, as [r, g, b] from 0 to 1.

export const ROOM = [0.0005, 0.0007, 0.0012];
export const BENCH = [0.044, 0.052, 0.068];

/** `metal` and `gloss` run from 0 to 1. A surface that `emits` ignores the room's light. */
const finish = (color, metal, gloss, emits = 0) => ({ color, surface: [metal, gloss, emits] });

export const FINISHES = {
  anodized: finish([0.011, 0.012, 0.016], 0.25, 0.5),
  blackened: finish([0.03, 0.032, 0.038], 0.3, 0.25),
  felt: finish([0.004, 0.004, 0.006], 0, 0.25),
  steel: finish([0.6, 0.62, 0.66], 0.88, 0.58),
  brass: finish([0.42, 0.3, 0.12], 0.85, 0.55),
  groundGlass: finish([0.08, 0.11, 0.115], 0.1, 0.3),
  paper: finish([0.085, 0.088, 0.098], 0, 0),
  sclera: finish([0.5, 0.48, 0.45], 0, 0.75),
  iris: finish([0.01, 0.2, 0.15], 0, 0.5),
  silicon: finish([0.012, 0.045, 0.055], 0.35, 0.8),
};

export const matt = (tint, roughness) =>
  finish(
    tint.map((value) => 0.3 * value ** 2),
    1 - roughness,
    0.3 * (1 - roughness),
  );

export const lit = (color) => finish(color, 0, 0, 1);

/** It shines in a colour of the screen, and is shaded enough to look solid. */
export const luminous = (color) =>
  finish(
    color.map((value) => value ** 2),
    0,
    0.4,
    0.45,
  );

// Glass and light are in screen values from 0 to 1, as they are laid over the finished picture.
export const TINTS = {
  crown: [0.46, 0.74, 1],
  flint: [0.5, 0.9, 0.9],
  crystal: [0.78, 0.8, 1],
  sensor: [0.1, 0.9, 0.65],
  silver: [0.76, 0.85, 1],
  smoke: [0.5, 0.55, 0.64],
  white: [1, 1, 1],
};

export const fromBytes = (rgb) => rgb.map((value) => value / 255);

export const fromHex = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

export const dimmed = ([r, g, b], factor) => [r * factor, g * factor, b * factor];

export const blend = (from, to, t) => from.map((value, i) => value + (to[i] - value) * t);

/** Light too bright for a camera loses some of its colour. */
export const whitened = (color) => blend(color, dimmed(TINTS.white, Math.max(...color)), 0.45);
