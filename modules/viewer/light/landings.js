import { middleItem, spreadOf, toLocal, toWorld } from "../../basics/index.js";
import { takesReadings } from "../../scheme/index.js";
import { dimmed, whitened } from "../palette.js";
import { groupsOf } from "../plan/rays.js";
import { apparent, colorOf, evenSteps } from "./strokes.js";

const SAMPLES = 320;
const RINGS = 28;
const SOFT_EDGE = [0, 0.7, 1, 0.7, 0];
const SPOT_RADIUS = 0.004;
const BLOOM = { radiusPt: 24, strength: 1.1, most: 48 };

/** Each ray as a patch that reaches to its neighbours, so that a beam lands without gaps. */
function patchesOf(rays, placeOf, leastWidth) {
  return groupsOf(rays, (ray) => `${ray.route} ${ray.nm}`).flatMap((group) => {
    const places = group.map(placeOf);
    const gap = group.length > 2 ? spreadOf(places) / (group.length - 1) : 0;
    const width = Math.max(leastWidth, group[0].isGlow ? spreadOf(places) / 4 : gap);
    const color = colorOf(group[0].nm).map((value) => value ** 2);
    return group.map((ray, i) => ({
      place: places[i],
      width,
      light: dimmed(color, (ray.share * ray.kept) / width),
    }));
  });
}

/** The colour at even steps from one place to another, with the brightest at `peak`. */
function profileOf(patches, from, to, steps, peak) {
  const sums = evenSteps(steps).map(() => [0, 0, 0]);
  const step = (to - from) / steps;
  for (const { place, width, light } of patches) {
    const last = Math.min(steps, (place + width - from) / step);
    for (let i = Math.max(0, Math.ceil((place - width - from) / step)); i <= last; i++) {
      const weight = Math.max(0, 1 - Math.abs(from + i * step - place) / width);
      light.forEach((value, channel) => (sums[i][channel] += value * weight));
    }
  }
  const greatest = Math.max(...sums.flat()) || 1;
  return sums.map((sum, i) => ({
    place: from + i * step,
    color: sum.map((value) => peak * (value / greatest) ** 0.55),
  }));
}

const peakOf = (rays) =>
  apparent(rays.reduce((most, ray) => Math.max(most, ray.intensity * ray.kept), 0));

/** Light that stays in the plane lands in a band: a thin one, or a tall one for fringes. */
function bandRows(rays, { target, halfHeight }, spot) {
  const half = target.props.lengthMm / 2;
  const least = Math.max((2 * half) / SAMPLES, rays[0].fanRoot ? 0 : spot);
  const patches = patchesOf(rays, (ray) => toLocal(target, ray.to)[1], least);
  const peak = peakOf(rays) ** (rays[0].fanRoot ? 0.5 : 1);
  const isLit = (sample) => sample?.color.some((value) => value > 0);
  const profile = profileOf(patches, -half, half, SAMPLES, peak).filter(
    (sample, i, all) => isLit(all[i - 1]) || isLit(sample) || isLit(all[i + 1]),
  );
  const reach = rays[0].fanRoot ? 0.9 * halfHeight : Math.min(halfHeight, 1.6 * spot);
  return SOFT_EDGE.map((strength, row) =>
    profile.map(({ place, color }) => ({
      v: place,
      z: reach * ((2 * row) / (SOFT_EDGE.length - 1) - 1),
      color: dimmed(color, strength),
    })),
  );
}

/** A cone lands in a disc, or a ring, about its axis. */
function discRows(rays, { target, halfHeight }, spot) {
  const [{ source }] = rays;
  const [, axisV] = toLocal(target, [source.x, source.y]);
  const patches = patchesOf(rays, (ray) => toLocal(source, ray.to)[1], spot);
  const edge = Math.min(halfHeight, spot + Math.max(...patches.map(({ place }) => place)));
  return profileOf(patches, 0, edge, RINGS, 0.72 * peakOf(rays)).map(({ place, color }, ring) =>
    evenSteps(RINGS).map((turn) => ({
      v: axisV + place * Math.cos(2 * Math.PI * turn),
      z: place * Math.sin(2 * Math.PI * turn),
      color: dimmed(color, Math.min(1, (RINGS - ring) / 3)),
    })),
  );
}

/** A beam that lands on one point dazzles. */
function paintBlooms(rays, spot, paint) {
  const foci = groupsOf(rays, (ray) => `${ray.route} ${ray.nm}`).filter(
    (group) =>
      !group[0].fanRoot && spreadOf(group.map((ray) => toLocal(ray.target, ray.to)[1])) < 4 * spot,
  );
  for (const group of foci.slice(0, BLOOM.most)) {
    const { to, nm, source } = middleItem(group);
    const strength = (BLOOM.strength * peakOf(group)) / source.props.wavelengthsNm.length ** 0.75;
    const color = dimmed(colorOf(nm), strength);
    paint.glint([...to, 0], dimmed(color, 0.6), { radiusPt: BLOOM.radiusPt });
    paint.glint([...to, 0], whitened(color), { radiusPt: BLOOM.radiusPt / 3 });
  }
}

/** The light on each screen and detector. It shows on both sides, as on ground glass. */
export function paintLandings({ rays, cones, box, sizes }, paint) {
  const spot = SPOT_RADIUS * box.span;
  const landed = rays.filter(({ target }) => target && takesReadings(target));
  for (const onTarget of groupsOf(landed, (ray) => ray.target)) {
    const [{ target }] = onTarget;
    const face = { target, halfHeight: sizes.halfHeightOf(target) };
    for (const group of groupsOf(onTarget, (ray) => `${Boolean(ray.fanRoot)} ${ray.source.id}`)) {
      const rows = (cones.isTurned(group[0]) ? discRows : bandRows)(group, face, spot);
      for (const u of [-sizes.skin, sizes.skin]) {
        const onFace = ({ v, z, color }) => ({ point: [...toWorld(target, [u, v]), z], color });
        paint.haze(rows.map((row) => row.map(onFace)));
      }
    }
  }
  paintBlooms(landed, spot, paint);
}
