import { Hit } from "../scene/Hit.js";
import { CurveStep } from "./CurveStep.js";
import { Fresnel } from "./fresnel.js";
import { IndexSurface } from "./IndexSurface.js";
import { Ray } from "./Ray.js";

// Rounding must not drop a ray that is exactly at the cut-off, nor choose between equal halves.
const JUST_UNDER = 1 - 1e-12;
const CLEARLY_BRIGHTER = 1 + 1e-9;

// Room that holds nothing from one surface or step to the next, so all runs share it.
const incident = new Ray();
const otherWave = new Ray();
const waves = new IndexSurface();
const farWaves = new IndexSurface();
const fresnel = new Fresnel();
const curveStep = new CurveStep();

/**
 * What surfaces and media act through: the current ray, all the room that they work in, and the
 * account of where the light goes. A kind of run adds:
 *   postpone(ray)            queues a ray as it is now, if it `admits` it
 *   passesPlate(ray, hit)    whether a slit's plate lets the ray through
 *   meetOpenings(ray, hit)   what then becomes of it
 *   spread(origin)           takes light that leaves in many directions: a Streak or a Patch
 */
export class Run {
  constructor(scene, isDrawn) {
    this.scene = scene;
    /** Whether a crystal's waves stay one ray where they go one way. */
    this.joinsWaves = isDrawn;
    /** The ray being followed, and room for a second one where it splits. */
    this.ray = new Ray();
    this.twin = new Ray();
    this.hit = new Hit(isDrawn);
    this.power = { absorbed: 0, escaped: 0, dropped: 0, truncated: 0 };
    this.faintest = NaN;
    this.mostBounces = 0;

    this.incident = incident;
    this.otherWave = otherWave;
    this.waves = waves;
    this.farWaves = farWaves;
    this.fresnel = fresnel;
    this.curveStep = curveStep;
  }

  setLimits(cutOff, bounces) {
    this.faintest = cutOff * JUST_UNDER;
    this.mostBounces = bounces;
  }

  /** Absorbs all of a ray but the part `kept`. */
  absorb(ray, kept) {
    if (kept === 1) return;
    this.power.absorbed += (1 - kept) * ray.intensity * ray.weight;
    ray.dim(kept);
  }

  detect(ray) {
    this.power.absorbed += ray.intensity * ray.weight;
    ray.intensity = 0;
  }

  /** Whether a ray is within the cut-off and the bounce limit. If not, it is written off. */
  admits(ray) {
    if (ray.intensity < this.faintest) this.power.dropped += ray.intensity * ray.weight;
    else if (ray.bounces > this.mostBounces) this.truncate(ray.intensity * ray.weight, ray.parent);
    else return true;
    return false;
  }

  truncate(share) {
    this.power.truncated += share;
  }

  /** After a split into `ray` and `twin`, goes on with the brighter and queues the other. */
  keepBrighter() {
    const { ray, twin } = this;
    if (twin.intensity > ray.intensity * CLEARLY_BRIGHTER) {
      this.ray = twin;
      this.twin = ray;
    }
    this.postpone(this.twin);
  }

  /** The same for any two rays: `kept` becomes the brighter. */
  keepBrighterOf(kept, other) {
    const swaps = other.intensity > kept.intensity * CLEARLY_BRIGHTER;
    this.postpone(swaps ? kept : other);
    if (swaps) kept.copy(other);
  }
}
