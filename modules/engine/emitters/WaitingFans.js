import { groupBy } from "../groupBy.js";
import { Fringes } from "./Fringes.js";
import { Glow, Streak } from "./Glow.js";

const pairKey = (source, element) => source * 65536 + element;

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
    this.fringes = [];
    /** The intensity of the brightest one; 0 when none waits. */
    this.brightest = 0;
  }

  addGlow(ray, intensity, absorptance) {
    this.streaks.push(new Streak(ray, intensity, absorptance));
    if (intensity > this.brightest) this.brightest = intensity;
  }

  addFringes(ray, hit) {
    this.fringes.push(new Fringes(ray, hit));
    if (ray.intensity > this.brightest) this.brightest = ray.intensity;
  }

  /** Hands over all that wait, as emitters. */
  take(scene) {
    const groups = groupBy(this.fringes, ({ ray }) => pairKey(ray.source, ray.surface.part.index));
    const glows = groupBy(this.streaks, ({ source, dye }) => pairKey(source, dye.index));
    glows.forEach((streaks, key) => groups.set(key, [new Glow(streaks)]));
    groups.forEach((fans, key) => {
      const total = fans.reduce((sum, fan) => sum + fan.share, this.shareSoFar.get(key) ?? 0);
      this.shareSoFar.set(key, total);
      fans.forEach((fan) => fan.plan(scene, fan.share / total));
    });
    this.clear();
    return Array.from(groups.values())
      .flat()
      .filter((fan) => fan.share > 0);
  }
}
