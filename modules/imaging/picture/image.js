import { atanDeg, spreadOf } from "../../basics/index.js";
import { isEye, RETINA_MM } from "../../kinds/index.js";
import { Field } from "../Field.js";
import { scenesOf } from "../scenes.js";
import { colourSpreadMm } from "./bands.js";
import { expose } from "./expose.js";
import { cornersOf, develop, underLoupe } from "./film.js";
import { aimGrid } from "./grid.js";
import { inEye, isUpright, onScreen } from "./viewpoints.js";
import { layoutOf, viewOf } from "./views.js";

// An eye sees the edges of things, which need a finer grid than a screen's smooth image.
const NODES = { screenDraft: 9, eyeDraft: 17, final: 33 };
/** A subject of no stated size looks this wide to an eye, in radians. */
const USUAL_ANGLE = 0.09;
const TELESCOPIC_BELOW = { stated: 0.25, assumed: 0.06 };
const UNSEEN_FRINGE_PIXELS = 0.6;

function usualSubject({ scene, course }, layout, target) {
  const isAided = course.turns.length > 0;
  if (isEye(target) && !isAided) return "eyeChart";
  if (!scene.isFar) return isEye(target) ? "letter" : "candle";
  if (scene.heights.length === 1)
    return layout.width < TELESCOPIC_BELOW.assumed ? "moon" : "testChart";
  return layout.width < TELESCOPIC_BELOW.stated ? "moon" : "landscape";
}

/** One plain beam, far out of focus, is meant as a beam and not as a view of something. */
function isMereBeam({ field: { scene }, places }, { blurMm, isAtLens }) {
  return scene.isFar && scene.heights.length === 1 && (isAtLens || blurMm > spreadOf(places) / 2);
}

/** An eye looks through an instrument before it looks past one, and along its own axis. */
const meritFor = (target) => (way) => {
  const { crossings, last } = way.pilot;
  return isEye(target)
    ? last.cos + 0.05 * Math.sign(crossings.length)
    : crossings.length + last.cos / 2;
};

const keyOf = ({ sources, isFar }) => `${sources[0].id} ${isFar}`;

function* viewsOf(ways, stage, target, held) {
  const scenes = scenesOf(ways, stage, meritFor(target));
  const wanted = isEye(target) ? USUAL_ANGLE : target.props.lengthMm / scenes.length;
  const views = [];
  for (const scene of scenes) {
    const fields = scene.courses.map((course) => Field.along(scene, course)).filter(Boolean);
    const layout = fields[0] && layoutOf(fields[0], wanted, held?.layouts[keyOf(scene)]);
    for (const field of fields) {
      views.push(viewOf(field, layout));
      yield;
    }
  }
  return views.filter(({ places }) => places.every(Number.isFinite));
}

function* gridsOf(views, frame, target, { size, isDraft }) {
  const draftCount = isEye(target) ? NODES.eyeDraft : NODES.screenDraft;
  const count = isDraft ? draftCount : NODES.final;
  const aimed = [];
  for (const view of views) {
    const { field, middle, ends } = view;
    const spreadMm = colourSpreadMm([middle, ...ends].map((height) => field.pupilAt(height)));
    const partsColours = (spreadMm * size) / frame.widthMm > UNSEEN_FRINGE_PIXELS;
    const landing = (field.pupilAt(middle) ?? field.known).trace(0, 0, field.tuning);
    const grid = landing && aimGrid(field, { ...landing }, frame, { count, partsColours });
    if (grid) aimed.push({ view: { ...view, partsColours }, grid });
    yield;
  }
  return aimed;
}

function standsOf(views) {
  const layouts = new Map(views.map(({ field, layout }) => [field.scene, layout]));
  return Array.from(layouts, ([{ sources, isFar, plane }, { middle, width, up }]) => ({
    sourceIds: sources.map(({ id }) => id),
    corners: isFar ? null : cornersOf({ v: middle, z: 0, widthMm: width, up, right: -up }, plane),
  }));
}

/**
 * The image of a subject that some Ways make on a screen or in an eye, or null if they make none.
 * It is a Picture without its pixels, which are most of the work: the generator `pixelsOf` makes them.
 */
export function* aimImage(ways, stage, target, options) {
  const { loupe, held, isWhole } = options;
  const found = yield* viewsOf(ways, stage, target, held);
  if (found.length === 0) return null;
  const [main] = found;
  const viewpoint = isEye(target) ? inEye(target, found, held) : onScreen(found, held, isWhole);
  if (!held && isMereBeam(main, viewpoint.finding)) return null;
  const frame = underLoupe(viewpoint.frame, loupe);
  const aimed = yield* gridsOf(viewpoint.views, frame, target, options);
  if (aimed.length === 0) return null;

  const [{ grid: mainGrid, view: mainView }] = aimed;
  const hold = {
    white: mainGrid.white,
    starArea: mainView.field.known.area,
    ...held,
    widthMm: viewpoint.frame.widthMm,
    isWhole: viewpoint.isWhole,
    layouts: Object.fromEntries(found.map(({ field, layout }) => [keyOf(field.scene), layout])),
  };
  const subject = options.subject ?? usualSubject(main.field, main.layout, target);
  const exposure = { ...options, subject, seesRoom: isEye(target) };

  const widthDeg = 2 * atanDeg(frame.widthMm / 2 / RETINA_MM);
  return {
    *pixelsOf() {
      return develop(yield* expose(aimed, frame, hold, exposure));
    },
    hold,
    finding: viewpoint.finding,
    subject: typeof subject === "string" ? subject : "own",
    isUpright: isUpright(main, isEye(target)),
    stops: Math.log2(mainGrid.white / hold.white),
    subjects: standsOf(found),
    ...(isEye(target)
      ? { widthDeg }
      : { widthMm: frame.widthMm, corners: cornersOf(frame, main.field.course.end) }),
  };
}

/** The same with its pixels. */
export function* imagePicture(ways, stage, target, options) {
  const image = yield* aimImage(ways, stage, target, options);
  if (!image) return null;
  const { pixelsOf, ...facts } = image;
  return { ...facts, pixels: yield* pixelsOf() };
}
