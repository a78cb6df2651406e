import {
  CustomBlending,
  DoubleSide,
  LessDepth,
  MaxEquation,
  OneFactor,
  OneMinusSrcAlphaFactor,
  OneMinusSrcColorFactor,
  ShaderMaterial,
} from "three";

import { BENCH, ROOM } from "../palette.js";
import { BENCH_TOP, BLUR, SHADOW } from "./shaders/bench.js";
import { HAZE, PICTURE, RIBBON } from "./shaders/light.js";
import { GLASS, SOLID } from "./shaders/surfaces.js";

/** The lamp stands behind the bench and to the left, so that shadows fall toward the opening view. */
export const TO_LAMP = [-0.3, 0.42, 0.856];

const FIRST_VALUES = {
  toLamp: TO_LAMP,
  steel: BENCH,
  room: ROOM,
  // Set for each bench.
  patchPlace: [0, 0, 1],
  pool: [0, 0, 1, 1],
  holePitch: 1,
  benchZ: 0,
  spill: null,
  shadows: null,
  shadowStrength: 1,
  lowDown: 1,
  // Set while its shadows are made, and for each picture.
  weights: [1, 1],
  picture: null,
  reach: 0,
  // Set for each frame.
  viewSize: [1, 1],
  lineScale: 1,
  near: 1,
  focus: 1,
};

const asUniforms = (entries) =>
  Object.fromEntries(entries.map(([name, value]) => [name, { value }]));

// Materials that differ only by one of these share a program, and compiling is slow.
const SWITCHES = ["isGlow", "isOneSided", "refracts", "reflects"];

const blended = (blendDst) => ({ blending: CustomBlending, blendSrc: OneFactor, blendDst });
const veil = (blendDst) => ({ ...blended(blendDst), transparent: true, depthWrite: false });

const BEHIND_ITS_SHEEN = { polygonOffset: true, polygonOffsetFactor: 0.5, polygonOffsetUnits: 4 };
const SCREENED = veil(OneMinusSrcColorFactor);
// Where the colours of a ray lie on one line, the brightest of each channel makes white.
const BRIGHTEST = { ...veil(OneFactor), blendEquation: MaxEquation };

/** Every material of the bench. They share their uniforms, which `set` changes by name. */
export function createMaterials() {
  const uniforms = asUniforms(Object.entries(FIRST_VALUES));
  const material = (shader, options, switchedOn) =>
    new ShaderMaterial({
      ...shader,
      ...options,
      side: DoubleSide,
      uniforms: {
        ...uniforms,
        ...asUniforms(SWITCHES.map((name) => [name, name === switchedOn])),
      },
    });

  return {
    bench: material(BENCH_TOP),
    refraction: material(BENCH_TOP, { depthWrite: false }, "refracts"),
    mirror: material(BENCH_TOP, BEHIND_ITS_SHEEN, "reflects"),
    shadow: material(SHADOW, { ...blended(OneFactor), depthFunc: LessDepth }),
    blur: material(BLUR, { depthTest: false }),
    solid: material(SOLID),
    facing: material(SOLID, {}, "isOneSided"),
    thread: material(RIBBON, BRIGHTEST),
    spectrum: material(HAZE, BRIGHTEST),
    glass: material(GLASS, veil(OneMinusSrcAlphaFactor)),
    haze: material(HAZE, SCREENED),
    picture: material(PICTURE, SCREENED),
    glow: material(RIBBON, SCREENED, "isGlow"),
    set(values) {
      for (const name in values) uniforms[name].value = values[name];
    },
  };
}
