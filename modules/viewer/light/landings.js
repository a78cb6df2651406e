import {
  clamp,
  groupBy,
  middleItem,
  spreadOf,
  sumOf,
  toLocal,
  toWorld,
} from "../../basics/index.js";
import { patternColours } from "../../drawing/index.js";
import { hitOn } from "../../instruments/index.js";
import { isScreen, takesReadings } from "../../kinds/index.js";
import { dimmed, TINTS, whitened } from "../palette.js";
import { groupsOf } from "../plan/rays.js";
import { depthNear } from "../plan/slanting.js";
import { apparent, colorOf, evenSteps, shareOf } from "./strokes.js";

// The measured pattern gives the light along a screen. The drawn rays only say how it spreads across.

const LIT_FROM_LEVEL = 0.02;
const MOST_PATCHES = 48;
const DISC = { rings: evenSteps(16), turns: evenSteps(32) };
const BAND_STEPS = evenSteps(24);
const SOFT_EDGE = [0, 0.7, 1, 0.7, 0];
const SPOT_RADIUS = 0.004;
const BLOOM = { radiusPt: 24, strength: 1.1, most: 48 };

/** One source's part of a pattern: a row of `pixels` that runs `from` one v `to` another, if it shows. */
function stripOf(layers, pattern) {
  const powers = pattern.powers.map((_, cell) => sumOf(layers, (layer) => layer.powers[cell]));
  const all = patternColours({ powers, layers }, Infinity, pattern);
  const lit = all.flatMap(({ level }, cell) => (level > LIT_FROM_LEVEL ? cell : []));
  if (lit.length === 0) return null;
  const [first, end] = [Math.max(0, lit[0] - 1), Math.min(all.length, lit.at(-1) + 2)];
  const data = Uint8Array.from(
    all.slice(first, end).flatMap(({ hue, level }) => [...dimmed(hue, level), 255]),
  );
  const placeOf = (cell) => pattern.fromMm + ((pattern.toMm - pattern.fromMm) * cell) / all.length;
  return {
    from: placeOf(first),
    to: placeOf(end),
    pixels: { width: end - first, height: 1, data },
  };
}

/** A band whose half height is `reachAt(part)`, a part of the way along. A speck is enlarged. */
function bandRows({ from, to }, spot, reachAt) {
  const width = Math.max(to - from, 2 * spot);
  return SOFT_EDGE.map((strength, row) =>
    BAND_STEPS.map((part) => ({
      v: (from + to) / 2 + (part - 0.5) * width,
      z: reachAt(part) * ((2 * row) / (SOFT_EDGE.length - 1) - 1),
      part,
      strength,
    })),
  );
}

/** The pattern turned about a cone's axis, as far as the face reaches. */
function discRows({ from, to }, spot, { target, source }, halfHeight) {
  const [, axisV] = toLocal(target, [source.x, source.y]);
  const half = target.props.lengthMm / 2;
  const toEdge = (axisV < (from + to) / 2 ? to : from) - axisV;
  const radius = Math.max(spot, Math.abs(toEdge));
  // Light that overfills the face reaches into its corners.
  const reach = to - from > 1.99 * half ? 2 * radius : radius;
  return DISC.rings.map((ring) =>
    DISC.turns.map((turn) => {
      const v = clamp(axisV + ring * reach * Math.cos(2 * Math.PI * turn), -half, half);
      const z = clamp(ring * reach * Math.sin(2 * Math.PI * turn), -halfHeight, halfHeight);
      const place = axisV + (toEdge * Math.hypot(v - axisV, z)) / radius;
      return { v, z, part: (place - from) / (to - from), strength: 0.8 };
    }),
  );
}

/** A cone lands in a disc or an oval, other rays in a thin band, and fringes and glows in a tall one. */
function rowsOf(strip, rays, halfHeight, { cones, box }) {
  const spot = SPOT_RADIUS * box.span;
  const direct = rays.filter((ray) => !ray.fanRoot);
  if (rays.length > 0 && cones.isTurned(rays[0])) return discRows(strip, spot, rays[0], halfHeight);
  if (2 * shareOf(direct) <= shareOf(rays)) return bandRows(strip, spot, () => 0.9 * halfHeight);
  const depth = depthNear(cones.slanting, direct[0].source, middleItem(direct).to);
  const ovalAt = (part) => 2 * depth * Math.sqrt(part * (1 - part));
  return bandRows(strip, spot, (part) => Math.min(halfHeight, ovalAt(part) + 1.6 * spot));
}

const landedOf = (rays) => rays.filter(({ target }) => target && takesReadings(target));

/** A beam that lands on one point dazzles. */
export function paintBlooms({ rays, box }, paint) {
  const spot = SPOT_RADIUS * box.span;
  const foci = groupsOf(landedOf(rays), (ray) => `${ray.route} ${ray.nm}`).filter(
    (group) =>
      !group[0].fanRoot && spreadOf(group.map((ray) => toLocal(ray.target, ray.to)[1])) < 4 * spot,
  );
  for (const group of foci.slice(0, BLOOM.most)) {
    const { to, nm, source } = middleItem(group);
    const peak = apparent(Math.max(...group.map((ray) => ray.intensity * ray.kept)));
    const strength = (BLOOM.strength * peak) / source.props.wavelengthsNm.length ** 0.75;
    const color = dimmed(colorOf(nm), strength);
    paint.glint([...to, 0], dimmed(color, 0.6), { radiusPt: BLOOM.radiusPt });
    paint.glint([...to, 0], whitened(color), { radiusPt: BLOOM.radiusPt / 3 });
  }
}

/** The light on each screen and detector. It shows on both sides, as on ground glass. */
export function* paintLandings(plan, readings, paint) {
  const { elements, rays, pictures, sizes } = plan;
  const raysOn = groupBy(landedOf(rays), ({ target }) => target);
  const patches = readings.patterns
    .filter(({ elementId }) => !pictures.some(({ targetId }) => targetId === elementId))
    .flatMap((pattern) =>
      groupsOf(pattern.layers, ({ sourceId }) => sourceId).map((layers) => ({ pattern, layers })),
    );

  let patchesLeft = MOST_PATCHES;
  for (const { pattern, layers } of patches) {
    yield;
    const strip = stripOf(layers, pattern);
    if (!strip) continue;
    if (patchesLeft-- === 0) break;
    const target = elements.find(({ id }) => id === pattern.elementId);
    const own = raysOn.get(target)?.filter(({ source }) => source.id === layers[0].sourceId) ?? [];
    const rows = rowsOf(strip, own, sizes.halfHeightOf(target), plan);
    // A screen is exposed for its brightest place, as on the board. A detector shows how much it gets.
    const exposure = isScreen(target) ? 1 : apparent(hitOn(target, readings).intensity);
    const onFace =
      (u) =>
      ({ v, z, part, strength }) => ({
        point: [...toWorld(target, [u, v]), z],
        color: dimmed(TINTS.white, exposure * strength),
        uv: [part, 0.5],
      });
    const faces = [-sizes.skin, sizes.skin].map((u) => rows.map((row) => row.map(onFace(u))));
    paint.picture(faces, strip.pixels);
  }
}
