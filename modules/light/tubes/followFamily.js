import { sumOf } from "../../basics/index.js";
import { ENDED } from "../../engine/index.js";
import { coarser, hurried } from "../quality.js";
import { COHERENT_WITHIN } from "../waves/pairSum.js";
import { BeamQueue } from "./BeamQueue.js";
import { addBranches } from "./branches.js";
import { Divider } from "./divide.js";
import { legsAfter } from "./legs.js";
import { widenedAtPlate } from "./loneRay.js";
import { endPowerOf, runningPowers, shareOf, startPowerOf, wholeOf } from "./samples.js";
import { fillIn, isEvenBeam, respaced, smooth } from "./spacing.js";
import { standInsFor } from "./standIns.js";
import { Stretch } from "./stretches.js";

/**
 * Where the light of one family goes, as rays. Its powers are parts of the family's.
 * @typedef {object} Tubes
 * @property {Strip[]} landings  on screens and detectors
 * @property {Strip[]} inOpenings  that end in a slit's opening
 * @property {Strip[]} spreading  that give off light in many directions
 * @property {Strip[]} strips  all of them, if the fineness `keepsStrips`
 * @property {Stretch[]} stretches  of all the strips that end on a surface, brightest first
 * @property {object} power  `{absorbed, escaped, dropped, truncated, cut}`. What lands is not in
 *   it, and `cut` is how much the limit on work may have lost or misplaced
 */

// Three partial mirrors make more echoes than can be followed, so after this many they are pooled.
const MOST_ECHOES = 5000;
// Once so many beams have been followed, the rest, which are fainter, are followed half as closely.
const COARSER_AFTER = [150, 300, 600, 1200];
const MANY_BEAMS = 2000;
// A beam with less of its family than this is faint for being narrow, and is no echo.
const NARROWEST_ECHO = 0.01;
// A stand-in is dropped at this part of the power at which beams are pooled.
const FAINTEST_STAND_IN = 2e-3;
// So are all that are left, once together they have this part of it.
const FAINTEST_POOL = 0.05;
const STAND_IN_BOUNCES = 200;
// Against the power that a reading can do without: a beam that is pooled, and a tube that is left whole.
const NEGLIGIBLE_TIMES = { pooled: 2, unsplit: 0.2 };

// Short of work, it stops splitting tubes so that the light still arrives, at this `risk` to it.
const HURRY = { after: 0.6, risk: 0.1 };

const isMainBranch = ({ intensity, parent }) => intensity > (parent?.endIntensity ?? 0) / 3;
const spreadBy = ({ segment }) => sumOf(segment.spread, ({ power }) => power);

function spreads({ samples }) {
  for (let i = 0; i < samples.length; i++)
    if (samples[i].leg.segment.spread.length > 0) return true;
  return false;
}

/** The group path between a ray's last two partial reflections. */
function echoMm(segment) {
  let [later, earlier] = [segment, segment];
  while (later.glassReflections === segment.glassReflections) later = later.parent;
  while (earlier.glassReflections >= later.glassReflections) earlier = earlier.parent;
  return later.groupMm - earlier.groupMm;
}

class Follower {
  constructor(layout, fineness, coherenceMm) {
    this.layout = layout;
    this.fineness = fineness;
    this.coherenceMm = coherenceMm;
    this.queue = new BeamQueue();
    this.pooled = [];
    this.divider = new Divider(layout);
    /** The strips of the last beam that wait, the first last. */
    this.divided = [];
    this.hurryAt = layout.budget.spent + HURRY.after * layout.budget.left();
    this.isHurried = false;
    this.taken = 0;
    this.echoes = 0;
    this.landed = layout.leastLanded;
    this.power = { absorbed: 0, escaped: 0, dropped: 0, truncated: 0, cut: 0 };
    this.landings = [];
    this.inOpenings = [];
    this.spreading = [];
    this.strips = [];
    this.stretches = [];
  }

  /** Whether a faint beam adds in field to a brighter one, which makes it count for much more. */
  isEcho(beam, segment) {
    if (beam.isStandIn || shareOf(beam) * beam.gain < NARROWEST_ECHO * beam.scale) return false;
    if (segment.glassReflections < 2) return true;
    return (
      beam.before.interferesWith(beam.before) &&
      echoMm(segment) < COHERENT_WITHIN * this.coherenceMm
    );
  }

  /** The power that is too little to matter to the reading, whatever its beam's scale. */
  negligible() {
    return this.fineness.ofReading * this.landed;
  }

  /** The power under which a beam is pooled. */
  faintest(scale) {
    return Math.max(this.fineness.faintest * scale, NEGLIGIBLE_TIMES.pooled * this.negligible());
  }

  enqueue(beam, brightness) {
    this.queue.push(beam, brightness);
    if (++this.taken % COARSER_AFTER[0] === 0 && COARSER_AFTER.includes(this.taken))
      this.fineness = coarser(this.fineness);
  }

  /** Returns the beam's power. */
  offer(beam) {
    const { fineness, power } = this;
    let i = 0;
    while (beam.samples[i].leg === null) i++;
    const { segment } = beam.samples[i].leg;
    const own = startPowerOf(beam);
    const brightness = own / beam.scale;
    const least = this.faintest(beam.scale) * (1 + this.taken / MANY_BEAMS);
    const mayEcho = brightness >= fineness.faintestEcho && this.echoes < MOST_ECHOES;
    const mostBounces = beam.isStandIn
      ? Math.min(fineness.bounces, STAND_IN_BOUNCES)
      : fineness.bounces;
    const isBright = own >= least || (this.isHurried && isMainBranch(segment));
    if (segment.bounces > mostBounces) {
      power.truncated += own;
    } else if (segment.glassReflections > fineness.glassReflections) {
      power.dropped += own;
    } else if (isBright && !beam.isStandIn) {
      this.enqueue(beam, brightness);
    } else if (mayEcho && this.isEcho(beam, segment)) {
      this.echoes += 1;
      this.queue.push(beam, brightness);
    } else if (fineness.mostStandIns > 0 && own > 0) {
      this.pooled.push({ beam, power: own, segment });
    } else {
      power.dropped += own;
    }
    return own;
  }

  queueStandIns() {
    const { mostStandIns } = this.fineness;
    const pooled = this.pooled.splice(0);
    const faintest = (scale) => this.faintest(scale);
    const inAll = sumOf(pooled, ({ power }) => power);
    const brightness = sumOf(pooled, ({ beam, power }) => power / beam.scale);
    if (brightness < FAINTEST_POOL * this.fineness.faintest || inAll < this.negligible()) {
      this.power.dropped += inAll;
      return;
    }
    for (const { beam, power } of standInsFor(pooled, faintest, mostStandIns)) {
      if (power < FAINTEST_STAND_IN * faintest(beam.scale)) this.power.dropped += power;
      else this.enqueue(beam, power / beam.scale);
    }
  }

  /** Returns their power. */
  offerAll(beams) {
    let offered = 0;
    for (let i = 0; i < beams.length; i++) offered += this.offer(beams[i]);
    return offered;
  }

  /** Queues a beam for each branch that a strip's rays take, and returns their power. */
  goOn(strip) {
    const { samples } = strip;
    const beams = [];
    for (let i = 0; i < samples.length; i++)
      addBranches(beams, strip, i, legsAfter(this.layout, samples[i].leg));
    return this.offerAll(beams);
  }

  /** Books the light that reaches the end of a strip that goes no further, and returns what is not absorbed. */
  end(strip, ended) {
    if (ended === ENDED.ABSORBED) return 0;
    const { layout, power } = this;
    const left = endPowerOf(strip);
    if (ended === ENDED.ESCAPED) power.escaped += left;
    else if (ended !== ENDED.DETECTED) power.truncated += left;
    else if (layout.surfaces[strip.way.surface].isRead) {
      this.landings.push(strip);
      this.landed += left;
    }
    return left;
  }

  /** Gives a strip the rays that it needs for whatever will be read from it. */
  refine(strip, lands, glows) {
    const { layout, fineness } = this;
    if (isEvenBeam(strip)) return;
    if (strip.family.startsAsEdges && !strip.isStandIn) fillIn(layout, strip, fineness);
    const isRead = lands && layout.surfaces[strip.way.surface].isRead;
    const isPlaced = fineness.keepsStrips || (isRead && layout.powerOn === null);
    if (isRead || glows || isPlaced) smooth(layout, strip, fineness, isPlaced);
  }

  take(strip) {
    const { layout, fineness } = this;
    const { ended, opening, isLoneRay } = strip.samples[0].leg.segment;
    const glows = spreads(strip);
    this.refine(strip, ended === ENDED.DETECTED, glows);
    if (fineness.keepsStrips) this.strips.push(strip);
    const widened = isLoneRay ? widenedAtPlate(layout, strip) : null;
    let met = strip;
    let kept;
    if (widened !== null) {
      kept = sumOf(widened, startPowerOf);
    } else if (ended === ENDED.FACE || ended === ENDED.SHEET) {
      met = respaced(layout, strip, fineness);
      kept = this.goOn(met);
    } else {
      kept = this.end(strip, ended);
    }
    if (widened === null && strip.way.surface >= 0) this.stretches.push(new Stretch(strip));
    if (opening >= 0 && !isLoneRay) this.inOpenings.push(strip);
    // What a rough mirror gives off is known only for the rays that have met it.
    const origin = ended === ENDED.SHEET ? met : strip;
    if (ended === ENDED.SHEET ? spreads(met) : glows) {
      this.spreading.push(origin);
      kept += runningPowers(met, spreadBy).at(-1);
    }
    this.power.absorbed += startPowerOf(met) - kept;
    for (let i = 0; i < (widened?.length ?? 0); i++) this.take(widened[i]);
  }

  hurry() {
    const waiting =
      sumOf(this.queue.beams(), startPowerOf) + sumOf(this.pooled, ({ power }) => power);
    this.power.cut += HURRY.risk * waiting;
    this.fineness = hurried(this.fineness);
    this.isHurried = true;
  }

  startOnBeam() {
    const { layout, power } = this;
    if (!this.isHurried && layout.budget.spent > this.hurryAt) this.hurry();
    const beam = this.queue.pop();
    if (layout.budget.isSpent()) {
      power.truncated += startPowerOf(beam);
      power.cut += startPowerOf(beam);
    } else {
      layout.budget.spent += 2;
      this.divider.begin(beam, this.fineness, NEGLIGIBLE_TIMES.unsplit * this.negligible());
    }
  }

  /** Follows beams until a pause is due, and returns whether it has followed them all. */
  advance() {
    const { divider, divided } = this;
    while (!this.layout.budget.takesPause()) {
      if (divided.length > 0) {
        const strip = divided.pop();
        if (shareOf(strip) > 0) this.take(strip);
      } else if (divider.beam !== null) divider.advance(divided);
      else if (this.queue.size > 0) this.startOnBeam();
      else if (this.pooled.length > 0) this.queueStandIns();
      else return true;
    }
    return false;
  }
}

/**
 * Follows a family from its first `places`, each `{t, share, isPinned}`, brightest light first.
 * @returns {Generator<undefined, Tubes>}
 */
export function* followFamily(layout, family, places, fineness, coherenceMm) {
  const follower = new Follower(layout, fineness, coherenceMm);
  const whole = wholeOf(family, places);
  const beams = [];
  for (let i = 0; i < places.length; i++) addBranches(beams, whole, i, family.legsAt(places[i].t));
  follower.offerAll(beams);
  while (!follower.advance()) yield;
  family.launched.clear();
  const { landings, inOpenings, spreading, strips, stretches, power } = follower;
  return { landings, inOpenings, spreading, strips, stretches, power };
}
