import { cosDeg, sinDeg } from "../../basics/index.js";
import { LIMITS } from "../../scheme/index.js";
import { BEGAN } from "../constants.js";
import { partIntoWaves } from "../optics/faces.js";
import { stokesOfSource } from "../optics/polarization.js";
import { Ray } from "../optics/Ray.js";

/** A source element as an emitter (see tracing/schedule.js). */
export class Lamp {
  constructor({ element, index }) {
    this.element = element;
    this.fullRayCount = Math.min(element.props.rayCount, LIMITS.raysPerSource);
    this.cos = cosDeg(element.angleDeg);
    this.sin = sinDeg(element.angleDeg);
    this.rayCount = 0;
    this.colourCount = 0;
    this.next = Object.assign(new Ray(), stokesOfSource(element.props));
    this.next.beginAs(BEGAN.EMITTED, index, -1);
    this.next.intensity = 1;
  }

  /** Thinning takes rays first, and wavelengths only from a source that is down to one ray. */
  countAt(density) {
    const { wavelengthsNm } = this.element.props;
    const rays = this.fullRayCount * density;
    if (rays >= 1) return Math.floor(rays) * wavelengthsNm.length;
    return Math.max(1, Math.floor(rays * wavelengthsNm.length));
  }

  prepare(density) {
    const count = this.countAt(density);
    this.colourCount = Math.min(count, this.element.props.wavelengthsNm.length);
    this.rayCount = count / this.colourCount;
    this.next.weight = 1 / count;
    return count;
  }

  launch(run, i) {
    const { next, colourCount } = this;
    const { wavelengthsNm } = this.element.props;
    const colour = i % colourCount;
    if (colour === 0) this.aim(run.scene, i / colourCount);
    next.wavelengthNm = wavelengthsNm[(((colour + 0.5) * wavelengthsNm.length) / colourCount) | 0];
    run.ray.copy(next);
    if (next.medium.crystal !== null) partIntoWaves(run, null, 0);
  }

  /** Thinned rays are some of the full set, so that a picture only gains lines as it refines. */
  aim(scene, i) {
    const { next, rayCount, cos, sin } = this;
    const { x, y, angleDeg, props } = this.element;
    const ends = props.spreadDeg >= 360 ? 0 : 1;
    const gaps = this.fullRayCount - ends;
    const t = rayCount === 1 ? 0 : Math.round((i * gaps) / (rayCount - ends)) / gaps - 0.5;
    next.x = x - t * props.beamWidthMm * sin;
    next.y = y + t * props.beamWidthMm * cos;
    next.dx = props.spreadDeg === 0 ? cos : cosDeg(angleDeg + t * props.spreadDeg);
    next.dy = props.spreadDeg === 0 ? sin : sinDeg(angleDeg + t * props.spreadDeg);
    next.medium = scene.mediumAhead(next);
  }
}
