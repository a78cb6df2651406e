import { toWorld } from "../../basics/index.js";
import { entryFor } from "../../kinds/index.js";
import { dyeBrightness } from "../light/dyes.js";
import { blend, dimmed, TINTS } from "../palette.js";
import { buildEye } from "./eye.js";
import { buildFilm, buildFilter, buildPolarizer, buildWavePlate } from "./filters.js";
import { buildCrystal, buildIdealLens, buildLens, buildMedium, buildPrism } from "./glass.js";
import { buildObject } from "./object.js";
import { buildFromOutline } from "./outline.js";
import { buildDetector, buildMirror, buildScreen, buildSlit } from "./plates.js";
import { buildPosts } from "./posts.js";
import { buildSource } from "./sources.js";
import { buildSubjectFrames } from "./subjects.js";

/** By kind, or by kind and mode. What is not listed is built from its outline. */
const MODELS = {
  source: buildSource,
  "source.object": buildObject,
  mirror: buildMirror,
  "mirror.path": buildFromOutline,
  "lens.glass": buildLens,
  "lens.ideal": buildIdealLens,
  prism: buildPrism,
  filter: buildFilter,
  "filter.film": buildFilm,
  "filter.polarizer": buildPolarizer,
  "filter.waveplate": buildWavePlate,
  slit: buildSlit,
  "slit.path": buildFromOutline,
  crystal: buildCrystal,
  medium: buildMedium,
  screen: buildScreen,
  "detector.meter": buildDetector,
  "detector.eye": buildEye,
};

const EDGE_RADIUS_PT = 1;
const SHEEN_RADIUS_PT = 7;
const ARROW = {
  radiusPt: 1.5,
  color: dimmed(TINTS.white, 0.95),
  headLength: 0.13,
  headWidth: 0.06,
};

/** Mounts are built below an element, at −z. These turn them about u, to the side that is gripped. */
function createMountKit(element, { sizes, stance }, paint, seats) {
  const grip = stance.gripOf(element);
  const rolled = (form) => (grip === 0 ? form : form.rotateX((grip * Math.PI) / 2));
  return {
    grip,
    mount: (forms, finish) => paint.solid([forms].flat().map(rolled), finish, element),
    /** Where a post should end, under something that extends `reach` from it. */
    seat([u, v, z], reach) {
      const [across, out] = grip === 0 ? [v, z] : [-grip * z, grip * v];
      const point = stance.toRoom([...toWorld(element, [u, across]), out]);
      const isFromBehind = stance.isUpright && grip === 0;
      if (!sizes.isNested(element)) seats.push({ point, reach, isFromBehind });
    },
  };
}

/** What a builder is handed: the element's measures, and ways to add parts in its own frame. */
function createKit(element, sizes, paint) {
  const inWorld = ([u, v, z]) => [...toWorld(element, [u, v]), z];
  const stations = (points, color) => points.map((point) => ({ point: inWorld(point), color }));
  const line = (points, color, radiusPt) => paint.thread(stations(points, color), radiusPt);

  return {
    gauge: sizes.gauge,
    skin: sizes.skin,
    isNested: sizes.isNested(element),
    isRound: sizes.isRound(element),
    halfHeight: sizes.halfHeightOf(element),
    darkSide: sizes.darkSideOf(element),
    solid: (forms, finish) => paint.solid(forms, finish, element),
    facing: (form, finish) => paint.facing(form, finish, element),
    mirror: (form) => paint.mirror(form, element),
    glass: (forms, look) => paint.glass(forms, look, element),
    edge: (points, color) => line(points, color, EDGE_RADIUS_PT),
    sheen: (points, color) => paint.glow(stations(points, color), { radiusPt: SHEEN_RADIUS_PT }),
    glint: (point, color, size) => paint.glint(inWorld(point), color, size),
    /** A line with a head at both ends, which spread along the unit vector `across`. */
    arrow([a, b], across) {
      const width = ARROW.headWidth * Math.hypot(...a.map((value, i) => value - b[i]));
      const barb = (tip, tail, side) =>
        blend(tip, tail, ARROW.headLength).map((value, i) => value + side * width * across[i]);
      const head = (tip, tail) => [barb(tip, tail, -1), tip, barb(tip, tail, 1)];
      for (const run of [[a, b], head(a, b), head(b, a)]) line(run, ARROW.color, ARROW.radiusPt);
    },
  };
}

/** Adds every element on its mount, and returns the level of the bench. */
export function* buildElements(plan, paint) {
  const { elements, rays, sizes } = plan;
  const glows = dyeBrightness(rays);
  const seats = buildSubjectFrames(plan, paint);
  for (const element of elements) {
    const kit = {
      ...createKit(element, sizes, paint),
      ...createMountKit(element, plan, paint, seats),
      glow: glows.get(element) ?? 0,
      hasPicture: plan.pictures.some(({ sourceIds }) => sourceIds?.includes(element.id)),
    };
    const build = entryFor(MODELS, element) ?? buildFromOutline;
    build(kit, element);
    yield;
  }
  const lowestZ = Math.min(0, plan.stance.toRoom([...plan.box.low, 0])[2]);
  return buildPosts(seats, lowestZ, sizes.gauge, paint.solidInRoom);
}
