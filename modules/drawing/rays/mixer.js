import { createLight, lightOfWavelength } from "./lights.js";

/** The colours of an exposure's segments, alone and summed over the members of a bundle. */
export function createMixer({ rays, levels, nextMember }) {
  const { wavelengthNm, share, endShare } = rays;

  const lightOf = (i) => lightOfWavelength(wavelengthNm[i]);

  /** A segment's level, the part t of the way along it. */
  const levelAt = (i, t) => (t === 0 ? levels[i] : levels[i] * (endShare[i] / share[i]) ** t);

  /** The summed `light` of the members from `first` until `stop`, and the highest `level` of any. */
  function mix(first, stop, t) {
    if (nextMember[first] === stop) return { light: lightOf(first), level: levelAt(first, t) };
    let r = 0;
    let g = 0;
    let b = 0;
    let highest = 0;
    for (let i = first; i !== stop; i = nextMember[i]) {
      const light = lightOf(i);
      const level = levelAt(i, t);
      r += level * light.r;
      g += level * light.g;
      b += level * light.b;
      if (level > highest) highest = level;
    }
    const peak = Math.max(r, g, b);
    return {
      light: createLight(r / peak, g / peak, b / peak, lightOf(first).band),
      level: highest,
    };
  }

  return { lightOf, mix };
}
