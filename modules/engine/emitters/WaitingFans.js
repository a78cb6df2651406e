import { groupBy, sumOf } from "../../basics/index.js";
import { BEGAN } from "../constants.js";
import { Ray } from "../optics/Ray.js";
import { RayStack } from "../tracing/RayStack.js";
import { Fringes } from "./Fringes.js";
import { Glow } from "./Glow.js";
import { MixedGlow } from "./MixedGlow.js";

// More than a source has rays, so this limits only the fans that another fan makes.
const MOST_FRINGES_OF_A_COLOUR = 128;
const GOLDEN_STEP = (Math.sqrt(5) - 1) / 2;

const groupKey = (source, { index }, cause) => (source * 65536 + index) * 8 + cause;

const glowOf = (origins) => new (origins[0].cause === BEGAN.FLUORESCED ? Glow : MixedGlow)(origins);

const totalShare = (fans) => sumOf(fans, (fan) => fan.share);

/** Cuts the fans' light into `count` equal lots, and lets one fan from each carry the whole lot. */
function representatives(fans, count) {
  const lot = totalShare(fans) / count;
  let passed = 0;
  let next = 0;
  for (const fan of fans) {
    passed += fan.share;
    fan.share = 0;
    // The place moves from lot to lot, or like lots would all be sent the same way.
    for (; (next + (((next + 1) * GOLDEN_STEP) % 1)) * lot < passed; next++) fan.share += lot;
  }
  return fans.filter((fan) => fan.share > 0);
}

/** The fringes of one source at one plate: few enough to trace each finely, and interleaved. */
function arrange(landings, fringesOf) {
  const colours = groupBy(landings, ({ wavelengthNm }) => wavelengthNm);
  return Array.from(colours.values()).flatMap((all) => {
    const isCrowded = all.length > MOST_FRINGES_OF_A_COLOUR;
    const fans = (isCrowded ? representatives(all, MOST_FRINGES_OF_A_COLOUR) : all).map(fringesOf);
    fans.forEach((fan, i) => (fan.stagger = i / fans.length));
    return fans;
  });
}

/**
 * Glows and fringe patterns wait here until the light that feeds them has been traced. Then all
 * that one source makes at one element share a ration of rays, however many rays the source has.
 */
export class WaitingFans {
  constructor() {
    this.shareSoFar = new Map();
    this.clear();
  }

  clear() {
    this.streaks = [];
    /** A fan may send a hundred thousand rays to a slit, so they stay packed until a few are chosen. */
    this.landedRays = null;
    this.landings = [];
    /** The intensity of the brightest one; 0 when none waits. */
    this.brightest = 0;
  }

  addStreak(streak) {
    this.streaks.push(streak);
    if (streak.intensity > this.brightest) this.brightest = streak.intensity;
  }

  addFringes(ray) {
    (this.landedRays ??= new RayStack()).push(ray);
    this.landings.push({
      place: this.landings.length,
      key: groupKey(ray.source, ray.surface.part, ray.began),
      wavelengthNm: ray.wavelengthNm,
      share: ray.intensity * ray.weight,
    });
    if (ray.intensity > this.brightest) this.brightest = ray.intensity;
  }

  /** Hands over all that wait, as emitters. */
  take(scene) {
    const groups = groupBy(this.landings, ({ key }) => key);
    const fringesOf = ({ place, share }) =>
      new Fringes(this.landedRays.readInto(new Ray(), place, scene), share);
    groups.forEach((landings, key) => groups.set(key, arrange(landings, fringesOf)));
    const glows = groupBy(this.streaks, ({ source, part, cause }) => groupKey(source, part, cause));
    glows.forEach((streaks, key) => groups.set(key, [glowOf(streaks)]));
    groups.forEach((fans, key) => {
      const total = totalShare(fans) + (this.shareSoFar.get(key) ?? 0);
      this.shareSoFar.set(key, total);
      fans.forEach((fan) => fan.plan(fan.share / total));
    });
    this.clear();
    return Array.from(groups.values())
      .flat()
      .filter((fan) => fan.share > 0);
  }
}
