import { sumOf } from "../../basics/index.js";
import { ENDED } from "../../engine/index.js";
import { coarser, hurried } from "../quality.js";
import { BeamQueue } from "./BeamQueue.js";
import { Divider, filledIn, isEvenBeam, respaced, smooth } from "./divide.js";
import { legsAfter } from "./legs.js";
import { widenedAtPlate } from "./loneRay.js";
import { atEnd, atStart, beamLike, powerOf, sampleOf, shareOf } from "./samples.js";
import { standInsFor } from "./standIns.js";

/**
 * Where the light of one family goes, as rays. Its powers are parts of the family's.
 * @typedef {object} Tubes
 * @property {Strip[]} landings  on screens and detectors
 * @property {Strip[]} inOpenings  that end in a slit's opening
 * @property {Strip[]} spreading  that give off light in many directions
 * @property {Strip[]} strips  all of them, if the fineness `keepsStrips`
 * @property {Map<Way, number[][]>} spans  the stretches of t that go each way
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

// Short of work, it stops splitting tubes so that the light still arrives, at this `risk` to it.
const HURRY = { after: 0.6, risk: 0.1 };

const isMainBranch = ({ intensity, parent }) => intensity > (parent?.endIntensity ?? 0) / 3;
const spreadBy = ({ segment: { spread } }) =>
  spread.length === 0 ? 0 : sumOf(spread, ({ power }) => power);
const spreads = ({ leg }) => leg.segment.spread.length > 0;
const lostOnTheWay = (leg) => atStart(leg) - atEnd(leg) - spreadBy(leg);
const unspread = (leg) => atStart(leg) - spreadBy(leg);

/** The group path between a ray's last two partial reflections. */
function echoMm(segment) {
  let [later, earlier] = [segment, segment];
  while (later.glassReflections === segment.glassReflections) later = later.parent;
  while (earlier.glassReflections >= later.glassReflections) earlier = earlier.parent;
  return later.groupMm - earlier.groupMm;
}

const beamOn = (beams, { branch }) => beams.find((beam) => beam.branch === branch);

/** A beam for the branch of a `leg`, which has no rays yet. */
function emptyBeam(model, before, places, leg) {
  const samples = places.map(({ t, share, isPinned }) => sampleOf(t, share, null, isPinned));
  const beam = beamLike(model, null, samples);
  beam.before = before;
  beam.branch = leg.branch;
  beam.steps = null;
  beam.dimmest = atStart(leg) / 4;
  return beam;
}

class Follower {
  constructor(layout, fineness, coherenceMm) {
    this.layout = layout;
    this.fineness = fineness;
    this.coherenceMm = coherenceMm;
    this.queue = new BeamQueue();
    this.pooled = [];
    /** The beam that is being divided, and then its strips that wait, the first last. */
    this.divider = null;
    this.divided = [];
    this.hurryAt = layout.budget.spent + HURRY.after * layout.budget.left();
    this.isHurried = false;
    this.taken = 0;
    this.echoes = 0;
    this.power = { absorbed: 0, escaped: 0, dropped: 0, truncated: 0, cut: 0 };
    this.landings = [];
    this.inOpenings = [];
    this.spreading = [];
    this.strips = [];
    this.spans = new Map();
  }

  /** Whether a faint beam adds in field to a brighter one, which makes it count for much more. */
  isEcho(beam, { segment }) {
    if (beam.isStandIn || shareOf(beam) * beam.gain < NARROWEST_ECHO * beam.scale) return false;
    if (segment.glassReflections < 2) return true;
    return beam.before.interferesWith(beam.before) && echoMm(segment) < this.coherenceMm;
  }

  enqueue(beam, brightness) {
    this.queue.push(beam, brightness);
    if (COARSER_AFTER.includes(++this.taken)) this.fineness = coarser(this.fineness);
  }

  /** Returns the beam's power. */
  offer(beam) {
    const { fineness, power } = this;
    const { leg } = beam.samples.find((sample) => sample.leg !== null);
    const own = powerOf(beam, atStart);
    const brightness = own / beam.scale;
    const least = fineness.faintest * (1 + this.taken / MANY_BEAMS);
    const mayEcho = brightness >= fineness.faintestEcho && this.echoes < MOST_ECHOES;
    const mostBounces = Math.min(fineness.bounces, beam.isStandIn ? STAND_IN_BOUNCES : Infinity);
    const isBright = brightness >= least || (this.isHurried && isMainBranch(leg.segment));
    if (leg.segment.bounces > mostBounces) {
      power.truncated += own;
    } else if (isBright && !beam.isStandIn) {
      this.enqueue(beam, brightness);
    } else if (mayEcho && this.isEcho(beam, leg)) {
      this.echoes += 1;
      this.queue.push(beam, brightness);
    } else if (fineness.mostStandIns > 0 && own > 0) {
      this.pooled.push({ beam, power: own, segment: leg.segment });
    } else {
      power.dropped += own;
    }
    return own;
  }

  queueStandIns() {
    const { fineness } = this;
    const pooled = this.pooled.splice(0);
    if (
      sumOf(pooled, ({ beam, power }) => power / beam.scale) <
      FAINTEST_POOL * fineness.faintest
    ) {
      this.power.dropped += sumOf(pooled, ({ power }) => power);
      return;
    }
    for (const { beam, power } of standInsFor(pooled, fineness)) {
      if (power < FAINTEST_STAND_IN * fineness.faintest * beam.scale) this.power.dropped += power;
      else this.enqueue(beam, power / beam.scale);
    }
  }

  /** Queues a beam for each branch that some samples' rays take, and returns their power. */
  offerBranches(model, before, places, legsOf) {
    const beams = [];
    for (let i = 0; i < places.length; i++) {
      const legs = legsOf(places[i]);
      for (let j = 0; j < legs.length; j++) {
        const leg = legs[j];
        // Neighbours nearly always list their branches in the same order.
        let beam =
          j < beams.length && beams[j].branch === leg.branch ? beams[j] : beamOn(beams, leg);
        if (beam === undefined) beams.push((beam = emptyBeam(model, before, places, leg)));
        beam.samples[i].leg = leg;
      }
    }
    let offered = 0;
    for (let i = 0; i < beams.length; i++) offered += this.offer(beams[i]);
    return offered;
  }

  goOn(given) {
    const { layout } = this;
    const strip = respaced(layout, given, this.fineness);
    const onward = this.offerBranches(strip, strip.way, strip.samples, ({ leg }) =>
      legsAfter(layout, leg),
    );
    this.power.absorbed += powerOf(strip, unspread) - onward;
    return strip;
  }

  end(strip, ended) {
    const { power } = this;
    power.absorbed += powerOf(strip, lostOnTheWay);
    if (ended === ENDED.DETECTED) this.landings.push(strip);
    else if (ended === ENDED.ESCAPED) power.escaped += powerOf(strip, atEnd);
    else if (ended === ENDED.ABSORBED) power.absorbed += powerOf(strip, atEnd);
    else power.truncated += powerOf(strip, atEnd);
    return strip;
  }

  note({ way, samples }) {
    const span = [samples[0].t, samples[samples.length - 1].t];
    if (this.spans.has(way)) this.spans.get(way).push(span);
    else this.spans.set(way, [span]);
  }

  /** Gives a strip the rays that it needs for whatever will be read from it. */
  refine(strip, lands, glows) {
    const { layout, fineness } = this;
    if (fineness.findsWaysOnly || isEvenBeam(strip)) return;
    if (strip.family.isParallel && !strip.isStandIn)
      strip.samples = filledIn(layout, strip, strip.samples, 1.5 / fineness.intervals);
    const isRead = lands && layout.surfaces[strip.way.surface].isRead;
    const isPlaced = fineness.keepsStrips || (isRead && layout.powerOn === null);
    if (isRead || glows || isPlaced) smooth(layout, strip, fineness, isPlaced);
  }

  take(strip) {
    const { layout, fineness } = this;
    const { ended, opening, isLoneRay } = strip.samples[0].leg.segment;
    const glows = strip.samples.some(spreads);
    this.refine(strip, ended === ENDED.DETECTED, glows);
    if (fineness.keepsStrips) this.strips.push(strip);
    const widened = isLoneRay ? widenedAtPlate(layout, strip) : null;
    if (widened !== null) {
      this.end(strip, ENDED.ABSORBED);
      this.power.absorbed -= sumOf(widened, (each) => powerOf(each, atStart));
      if (glows) this.spreading.push(strip);
      widened.forEach((each) => this.take(each));
      return;
    }
    this.note(strip);
    if (opening >= 0 && !isLoneRay) this.inOpenings.push(strip);
    const goesOn = ended === ENDED.FACE || ended === ENDED.SHEET;
    const met = goesOn ? this.goOn(strip) : this.end(strip, ended);
    // What a rough mirror gives off is known only for the rays that have met it.
    const origin = glows && ended !== ENDED.SHEET ? strip : met;
    if (origin.samples.some(spreads)) this.spreading.push(origin);
  }

  hurry() {
    const waiting = [...this.queue.beams(), ...this.pooled.map(({ beam }) => beam)];
    this.power.cut += HURRY.risk * sumOf(waiting, (beam) => powerOf(beam, atStart));
    this.fineness = hurried(this.fineness);
    this.isHurried = true;
  }

  startOnBeam() {
    const { layout, power } = this;
    if (!this.isHurried && layout.budget.spent > this.hurryAt) this.hurry();
    const beam = this.queue.pop();
    if (layout.budget.isSpent()) {
      power.truncated += powerOf(beam, atStart);
      power.cut += powerOf(beam, atStart);
    } else {
      layout.budget.spent += 2;
      this.divider = new Divider(layout, beam, this.fineness);
    }
  }

  divideOn() {
    const strips = this.divider.advance();
    if (strips === null) return;
    this.divided = strips.reverse();
    this.divider = null;
  }

  /** Follows beams until a pause is due, and returns whether it has followed them all. */
  advance() {
    while (!this.layout.budget.takesPause()) {
      if (this.divided.length > 0) {
        const strip = this.divided.pop();
        if (shareOf(strip) > 0) this.take(strip);
      } else if (this.divider !== null) this.divideOn();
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
  const whole = { family, gain: 1, scale: 1, isStandIn: false };
  follower.offerBranches(whole, family.root, places, ({ t }) => family.legsAt(t));
  while (!follower.advance()) yield;
  family.launched.clear();
  const { landings, inOpenings, spreading, strips, spans, power } = follower;
  return { landings, inOpenings, spreading, strips, spans, power };
}
