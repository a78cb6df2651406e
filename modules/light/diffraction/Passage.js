import { groupBy, nearest, spreadOf, sumOf } from "../../basics/index.js";
import { diffractedArrival, rippleArrival } from "./patterns.js";
import { Piece } from "./Piece.js";
import { Pupil } from "./Pupil.js";
import { centralWave, fresnelNumber, isAtImage, isEven, partPassed, viewOf } from "./views.js";

const { max, min } = Math;

/** From this Fresnel number up, light is its tubes and a ripple from each edge. */
const SHARP_SHADOW = 16;
// Under this one, the far pattern is wider than the opening or its image.
const FAR_FIELD = 0.25;
// An edge whose own Fresnel number is under this is at a caustic, where it has no such ripple.
const SHARP_EDGE = 4;
// Light that stops short of an edge by this part of the opening still lights it.
const AT_EDGE = 2.5e-3;
export const NARROW_MM = 1;
// The dimmest light that is diffracted, as a part of the brightest, in narrow and in wide openings.
export const FAINTEST = { narrow: 1e-4, wide: 0.02 };
// Up to so many wavelengths wide, two fans are enough, and then three.
const WAVELENGTHS = { twoFans: 100, threeFans: 1000 };
const FAN_PLACES = [0, 0.96, -0.96, 0.5, -0.5];
const NARROWEST_PIECE = 0.004;
const MOST_CUTS = 6;

const fanFineness = (slice, faintest) => ({
  ...slice,
  // A fan's beams hold only a part of its angles, so they are fainter than their rays.
  faintest: faintest / 20,
  mostStandIns: 0,
  ofReading: 0,
});

const wholeViewOf = (piece, wave) => viewOf(piece, piece.fans[0], wave, piece.fans.slice(1));

/** From the middle fan alone, which takes the piece to be far away. */
const farViewOf = (piece, wave) => viewOf(piece, piece.fans[0], wave, []);

/** The heights in an opening between which its rays are parted by something further on. */
function cutsAcross({ layout, spans }, wave) {
  const cuts = [];
  const { rays } = wave;
  const narrowestMm = NARROWEST_PIECE * (wave.to - wave.from);
  const addCut = (t) => {
    const i = rays.findIndex((ray, j) => j > 0 && (rays[j - 1].t - t) * (ray.t - t) <= 0);
    if (i < 0 || cuts.length === MOST_CUTS) return;
    const [a, b] = [rays[i - 1], rays[i]];
    const v = a.place + ((b.place - a.place) * (t - a.t)) / (b.t - a.t);
    if ([wave.from, wave.to, ...cuts].every((cut) => Math.abs(cut - v) > narrowestMm)) cuts.push(v);
  };
  // The spans are in the order in which the light took their ways, so each comes after its `before`.
  const direct = new Set([wave.way]);
  spans.forEach((stretches, way) => {
    if (!direct.has(way.before) || way.isGhost) return;
    direct.add(way);
    if (!layout.surfaces[way.surface].isScreen) stretches.flat().forEach(addCut);
  });
  return cuts.sort((a, b) => a - b);
}

/** The light of one way through one opening. */
export class Passage {
  constructor(diffraction, way, lit) {
    const { layout, colour } = diffraction;
    const waves = lit.flatMap((arrival) => arrival.waves().map((wave) => ({ arrival, wave })));
    this.diffraction = diffraction;
    this.way = way;
    this.intensity = max(...lit.map(({ intensity }) => intensity));
    this.widthMm = spreadOf(lit.flatMap(({ from, to }) => [from, to]));
    const wavelengths = this.widthMm / colour.wavelengthMm;
    this.fewestFans = wavelengths < WAVELENGTHS.twoFans ? 2 : 3;
    this.mostFans = wavelengths < WAVELENGTHS.threeFans ? this.fewestFans : FAN_PLACES.length;
    const faintest = this.widthMm <= NARROW_MM ? FAINTEST.narrow : FAINTEST.wide;
    const fineness = fanFineness(layout.quality.slice, faintest);
    this.pieces = waves.flatMap(({ arrival, wave }) => {
      const isCut = this.fewestFans > 2 && !arrival.isDiffracted;
      const ends = [wave.from, ...(isCut ? cutsAcross(diffraction, wave) : []), wave.to];
      const pieceTo = (to, i) =>
        new Piece({ layout, colour, fineness }, arrival, wave, ends[i], to);
      return ends.slice(1).map(pieceTo);
    });
    /** What it does to the arrivals of each later way, once it is known to be affordable. */
    this.changes = new Map();
    this.sharpWays = 0;
  }

  *traceFans(count) {
    for (const piece of this.pieces) yield* piece.traceFans(FAN_PLACES.slice(0, count));
  }

  /** The view of the piece that sends most light a way. */
  mainView(rest) {
    const views = this.pieces.flatMap((piece) => {
      const wave = centralWave(piece, piece.fans[0], rest);
      return wave === null ? [] : [wholeViewOf(piece, wave)];
    });
    return nearest(views, ({ missedLobes, piece }) => (1 + missedLobes) / piece.halfMm, Infinity);
  }

  /** `viewFor(piece, wave)` gives the View of each wave of each middle fan. */
  patternBy(rest, viewFor) {
    const { layout, references } = this.diffraction;
    const way = this.way.followedBy(rest);
    return this.pieces.flatMap((piece) => {
      const waves = piece.fans[0].wavesBy(rest);
      return waves.map((wave) => {
        // An ideal lens has no true paths, so those of one plate are all reckoned from one place.
        const isReckoned = rest.hasIdealLens && waves.length === 1;
        const pupil = new Pupil(viewFor(piece, wave), isReckoned ? references.get(rest) : null);
        if (isReckoned && !references.has(rest)) references.set(rest, pupil);
        return diffractedArrival(
          pupil,
          way,
          this.intensity,
          !layout.surfaces[way.surface].isScreen,
        );
      });
    });
  }

  /** The image of the opening, which has only the light that the optics on the way have caught. */
  imageBy(rest, arrivals) {
    if (arrivals.length === 0)
      return this.widthMm <= NARROW_MM ? this.patternBy(rest, farViewOf) : [];
    const seen = this.pieces.filter(({ fans }) => fans[0].strips.has(rest));
    const passed = max(...seen.map((piece) => partPassed(piece, rest)));
    for (const arrival of arrivals) arrival.dim?.(passed);
    return arrivals;
  }

  *settleWay(rest) {
    const { widthMm, pieces } = this;
    const sharpFrom = SHARP_SHADOW + sumOf(pieces, ({ lobes }) => lobes);
    // A fan that lands in one point has no wave to view it by.
    const numberOf = (view) => (view === null ? Infinity : fresnelNumber(view, widthMm));
    if (numberOf(this.mainView(rest)) < sharpFrom) yield* this.traceFans(this.mostFans);
    const view = this.mainView(rest);
    const change = (how) => this.changes.set(this.way.followedBy(rest), how);
    if (view === null || isAtImage(view, widthMm)) {
      if (numberOf(view) < FAR_FIELD) change(() => this.patternBy(rest, farViewOf));
      else change((arrivals) => this.imageBy(rest, arrivals));
    } else if (numberOf(view) >= sharpFrom) {
      this.sharpWays += 1;
    } else if (isFolded(view.piece.fans[0].wavesBy(rest))) {
      // Fans cannot be compared where they fold, so the whole pattern is that of its middle.
      const { tilt, offsets } = view;
      change(() =>
        this.patternBy(rest, (piece, wave) => ({
          ...farViewOf(piece, wave),
          ...(piece === view.piece && { tilt, offsets }),
        })),
      );
    } else {
      change(() => this.patternBy(rest, wholeViewOf));
    }
  }

  *addRipples(opening) {
    const { layout } = this.diffraction;
    const ripples = [];
    for (const side of [-1, 1]) {
      const piece = this.pieces.find((each) => lightsEdge(each, opening, side));
      if (piece === undefined) continue;
      const fan = yield* piece.fanFrom(side);
      const twin = nearest(piece.fans, ({ x }) => Math.abs(x - side), Infinity);
      for (const rest of fan.strips.keys()) {
        const way = this.way.followedBy(rest);
        if (this.changes.has(way) || !layout.surfaces[way.surface].isScreen) continue;
        const wave = centralWave(piece, fan, rest);
        const view = wave && viewOf(piece, fan, wave, [twin]);
        const isSharp = view?.fans.length === 2 && fresnelNumber(view, this.widthMm) > SHARP_EDGE;
        if (isSharp && isEven(view)) ripples.push({ way, view });
      }
    }
    groupBy(ripples, ({ way }) => way).forEach((ofWay, way) => {
      this.changes.set(way, (arrivals) => {
        const beams = arrivals.filter(({ pathsAt }) => pathsAt).flatMap((each) => each.waves());
        if (isFolded(beams)) return arrivals;
        return [
          ...arrivals,
          ...ofWay.map(({ view }) => rippleArrival(view, way, this.intensity, beams)),
        ];
      });
    });
  }

  *settle(opening) {
    yield* this.traceFans(this.fewestFans);
    const ways = new Set(this.pieces.flatMap(({ fans }) => Array.from(fans[0].strips.keys())));
    for (const rest of ways) yield* this.settleWay(rest);
    if (this.sharpWays > 0 || this.fewestFans > 2) yield* this.addRipples(opening);
  }
}

const isFolded = (waves) =>
  waves.some((a) =>
    waves.some((b) => a.beam === b.beam && a.fold !== b.fold && a.from < b.to && b.from < a.to),
  );

export function lightsEdge({ from, to }, opening, side) {
  const gapMm = side < 0 ? from - opening.from : opening.to - to;
  return to > from && gapMm < AT_EDGE * min(opening.to - opening.from, 10 * (to - from));
}
