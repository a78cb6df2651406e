// A few rays can all miss a narrow slit that their light falls on. The nearest is then moved onto
// it, so that its fringes are drawn.
import { sumOf } from "../../basics/index.js";
import { ROLE } from "../../kinds/index.js";
import { isAmongOpenings } from "../optics/slits.js";
import { growTree } from "../trees/growTree.js";
import { TreeRun } from "../trees/TreeRun.js";

const INTERVALS = 32;
const MOST_HALVINGS = 24;
const MOST_SEARCHES = 6;
// Segments and the steps of their curves, which all sources share. Among many surfaces each costs more.
const WORK = { most: 12_000, upToSurfaces: 400, least: 200 };

const isSlit = ({ role }) => role === ROLE.DIFFRACTOR;

/** Equal for the segments of different rays that start alike, wherever they end. */
const startKey = ({ parent, branch }) => `${parent?.route} ${branch}`;

/** 1 if a slit's centre lies ahead of a segment and to its left, −1 to its right, and else 0. */
function sideOf(slit, segment) {
  if (segment === undefined) return 0;
  const [x, y] = [slit.x - segment.x1, slit.y - segment.y1];
  if (x * segment.dx + y * segment.dy <= 0) return 0;
  return y * segment.dx - x * segment.dy < 0 ? -1 : 1;
}

class SlitSearch {
  constructor(scene, startAt) {
    this.scene = scene;
    this.startAt = startAt;
    this.run = new TreeRun(scene);
    this.searches = 0;
    const part = Math.min(1, WORK.upToSurfaces / scene.surfaces.length) / scene.sources.length;
    this.workLeft = Math.max(WORK.least, part * WORK.most);
  }

  /** The bright segments of the ray at a place, as far as the first narrow slits, by how they start. */
  segmentsAt(t) {
    if (this.workLeft <= 0) return new Map();
    const stopsAt = ({ surface }) => surface >= 0 && isSlit(this.scene.surfaces[surface].part);
    const limits = { cutOff: 0.03, mostSegments: 40, hasPhase: false, stopsAt };
    const { segments } = growTree(this.run, this.startAt(t), limits);
    this.workLeft -= sumOf(segments, ({ bends }) => 1 + (bends?.length ?? 0));
    return new Map(segments.map((segment) => [startKey(segment), segment]));
  }

  lights(slit, segments) {
    const [surface] = slit.surfaces;
    return Array.from(segments.values()).some(
      ({ element, v }) => element === slit.index && isAmongOpenings({ surface, v }, true),
    );
  }

  /** Halves the stretch between two rays that pass a slit on its two sides. */
  placeBetween(slit, key, lowSide, stretch) {
    let [low, high] = stretch;
    for (let i = 0; i < MOST_HALVINGS; i++) {
      const t = (low + high) / 2;
      const segments = this.segmentsAt(t);
      if (this.lights(slit, segments)) return t;
      if (sideOf(slit, segments.get(key)) === lowSide) low = t;
      else high = t;
    }
    return null;
  }

  placeThatLights(slit, samples) {
    const lit = samples.find(({ segments }) => this.lights(slit, segments));
    if (lit) return lit.t;
    for (let i = 1; i < samples.length && this.searches < MOST_SEARCHES; i++) {
      const [low, high] = [samples[i - 1], samples[i]];
      for (const [key, segment] of low.segments) {
        const side = sideOf(slit, segment);
        if (side * sideOf(slit, high.segments.get(key)) >= 0) continue;
        this.searches += 1;
        const t = this.placeBetween(slit, key, side, [low.t, high.t]);
        if (t !== null) return t;
      }
    }
    return null;
  }
}

/**
 * For each narrow slit that a family of rays reaches: the place `t`, from −0.5 to 0.5, of one ray
 * that lights it, and `isLitBy(t)` for any other.
 */
export function aimsAtSlits(scene, startAt) {
  const slits = scene.parts.filter(isSlit);
  if (slits.length === 0) return [];
  const search = new SlitSearch(scene, startAt);
  const samples = Array.from({ length: INTERVALS + 1 }, (_, i) => {
    const t = i / INTERVALS - 0.5;
    return { t, segments: search.segmentsAt(t) };
  });
  return slits
    .map((slit) => ({
      t: search.placeThatLights(slit, samples),
      isLitBy: (t) => search.lights(slit, search.segmentsAt(t)),
    }))
    .filter(({ t }) => t !== null);
}
