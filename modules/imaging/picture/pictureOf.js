import { groupBy, sumOf } from "../../basics/index.js";
import { isSelected, MM_PER_NM } from "../../engine/index.js";
import { isBall, measureInSlices, segmentsOf } from "../../instruments/index.js";
import {
  FEWEST_GRATING_OPENINGS,
  hasOpenings,
  hasOpticalAxis,
  isBlock,
  isDiffractor,
  isEye,
  isFilter,
  isObject,
  isScreen,
  isSource,
  takesReadings,
} from "../../kinds/index.js";
import { isLoneRay } from "../beams.js";
import { isPinhole } from "../routes/shapes.js";
import { isCurved, stageOf, waysTo } from "../routes/ways.js";
import { fitInScenes } from "../scenes.js";
import { spotsAlong } from "../spots.js";
import { aimImage, imagePicture } from "./image.js";
import { impliedEye } from "./impliedEye.js";
import { noteOf } from "./notes.js";
import { patchPicture } from "./patch.js";
import { patternPicture } from "./pattern.js";

/**
 * @typedef {object} Picture
 * @property {"image" | "patch" | "pattern" | "none"} kind
 * @property {{id: string}} finding  what can be said of it, or why there is none, with any figures
 * @property {object} note  the same as a phrase; `remedies` are the ids of presets that would help
 * @property {?string} targetId  with `isEye`; `impliedEye` is that element, if it is not on the board
 * @property {import("../../pixels/index.js").Pixels} [pixels]  square
 * @property {object} [hold]  its exposure and scale, to hand back as `hold`
 * @property {number} [stops]  by how many it is brighter than when that exposure was set
 * @property {number} [widthMm]  of the screen that it shows; for an eye, `widthDeg`
 * @property {?number} [share]  of its sources' light that lands, by area
 * @property {string} [subject]  the id of the one shown, with `isUpright`
 * @property {number[][]} [corners]  the [x, y, z] of its top left, top right and bottom left
 * @property {{sourceIds: string[], corners: ?number[][]}[]} [subjects]  where each subject stands
 */

const SIZE = { draft: 128, final: 512 };
const SHARE_RAYS = { draft: 256, final: 4096 };
/** An opening with a smaller Fresnel number than this shows fringes. */
const FEWEST_ZONES = 4;
const MOST_TARGETS_TRIED = 6;
const MOST_WAYS_TO_A_PATCH = 24;

const metBy = ({ pilot }, { elements }) =>
  segmentsOf(pilot).map(({ element }) => elements[element]);

const isRuled = ({ props }) => props.linesPerMm > 0 || props.count >= FEWEST_GRATING_OPENINGS;

/** An Object is taken to look through a pinhole, however fine. */
function diffracts(way, stage) {
  const { last } = way.pilot;
  return segmentsOf(way.pilot).some(({ element: index, pathMm }) => {
    const element = stage.elements[index];
    if (!hasOpenings(element) || isRuled(element)) return false;
    if (isPinhole(element) && isObject(way.source)) return false;
    const zones =
      (element.props.widthMm / 2) ** 2 / (last.wavelengthNm * MM_PER_NM * (last.pathMm - pathMm));
    return isDiffractor(element) || (zones > 0 && zones < FEWEST_ZONES);
  });
}

/** Whether a screen's light is split into orders or colours, or comes two ways that may interfere. */
function needsPattern(ways, stage) {
  const isSplit = (way) => {
    const met = metBy(way, stage);
    const isSlanted = ({ element, segment }) => isBlock(element) && segment.cos < 0.9999;
    const hasColours = !isObject(way.source) && way.source.props.wavelengthsNm.length > 1;
    return met.some(isRuled) || (hasColours && way.pilot.crossings.some(isSlanted));
  };
  const mayInterfere = ([source, own]) =>
    !isObject(source) &&
    new Set(own.map(({ pilot }) => pilot.leg)).size > 1 &&
    (isLoneRay(source) || source.props.coherenceMm > 1);
  return (
    ways.some((way) => isCurved(way) || diffracts(way, stage) || isSplit(way)) ||
    [...groupBy(ways, ({ source }) => source)].some(mayInterfere)
  );
}

/** Those through a lens or a curved mirror, or else through a pinhole from more than one point. */
function imagingWays(ways, stage) {
  const isFocused = ({ source, pilot }) =>
    (isObject(source) || !isLoneRay(source)) &&
    pilot.crossings.some(({ element }) => hasOpticalAxis(element) || isBall(element));
  if (ways.some(isFocused)) return { by: "lens", ways: ways.filter(isFocused) };
  const through = ways.filter((way) => metBy(way, stage).some(isPinhole));
  const isScene = ({ source, key }) =>
    isObject(source) || through.some((other) => other.key === key && other.source !== source);
  return { by: "pinhole", ways: through.filter(isScene) };
}

/** The same for a screen, or null if its light must be shown as a pattern. */
function imagingOnScreen(ways, stage) {
  if (ways.length === 0 || needsPattern(ways, stage)) return null;
  const imaging = imagingWays(ways, stage);
  // A screen with some of its images missing would be false, so too many are shown as their light.
  return fitInScenes(imaging.ways) ? imaging : null;
}

function* shareOf(ways, stage, isDraft) {
  const sources = new Set(ways.map(({ source }) => source));
  const rays = Math.ceil((isDraft ? SHARE_RAYS.draft : SHARE_RAYS.final) / sources.size);
  const spots = yield* spotsAlong(ways, stage, rays);
  // An Object's light is its tip's, which says nothing once that misses the screen.
  if (spots.length === 0) return null;
  return sumOf(spots, ({ share }) => share) / sumOf([...sources], ({ props }) => props.power);
}

/** Makes a picture of one `sort`. A hold lasts as long as the target and the sort do. */
function* held(sort, target, options, make) {
  const key = `${target.id} ${sort}`;
  const picture = yield* make({
    ...options,
    held: options.hold?.key === key ? options.hold : undefined,
  });
  return picture && { ...picture, hold: { ...picture.hold, key } };
}

const noPicture = (id) => ({ kind: "none", finding: { id } });

function whyDark({ elements }, otherwise) {
  const sent = elements.filter(isSource).flatMap(({ props }) => props.wavelengthsNm);
  const stopsAll = ({ props }) =>
    !sent.some((nm) => isSelected(props.passBandNm, props.invertBand, nm));
  return elements.some((it) => isFilter(it) && !it.props.dichroic && stopsAll(it))
    ? "filtered"
    : otherwise;
}

function* seenBy(eye, ways, stage, options) {
  const straight = ways.filter((way) => !isCurved(way) && !diffracts(way, stage));
  const image = yield* held("sight", eye, options, (it) => imagePicture(straight, stage, eye, it));
  if (image) return { kind: "image", ...image };
  if (ways.length > straight.length)
    return noPicture(ways.some(isCurved) ? "curved" : "diffracted");
  const { hits } = yield* measureInSlices(stage.elements, { isDraft: true });
  const isLit = hits.some(({ elementId, intensity }) => elementId === eye.id && intensity > 0);
  return noPicture(isLit ? "scattered" : whyDark(stage, "unseen"));
}

function* caughtBy(screen, ways, stage, options) {
  const { by, ways: imaging } = imagingOnScreen(ways, stage) ?? {};
  if (imaging) {
    const image = yield* held(by, screen, options, (it) =>
      imagePicture(imaging, stage, screen, it),
    );
    const patchOf = (it) => patchPicture(ways, stage, it);
    const picture =
      image ??
      (ways.length <= MOST_WAYS_TO_A_PATCH && (yield* held("patch", screen, options, patchOf)));
    const share =
      picture && !options.loupe
        ? yield* shareOf(image ? imaging : ways, stage, options.isDraft)
        : null;
    if (picture) return { kind: image ? "image" : "patch", ...picture, share };
  }
  const pattern = yield* held("pattern", screen, options, (it) =>
    patternPicture(stage, screen, it),
  );
  return pattern ? { kind: "pattern", ...pattern } : noPicture(whyDark(stage, "dark"));
}

/** The one asked for; or the first lit one among eyes, screens and detectors; or an implied eye. */
function* chooseTarget(stage, targetId) {
  const all = stage.elements.filter(takesReadings);
  const rankOf = (it) => (isEye(it) ? 0 : isScreen(it) ? 1 : 2);
  const asked = all.filter(({ id }) => id === targetId);
  const targets = asked.length > 0 ? asked : all.sort((a, b) => rankOf(a) - rankOf(b));
  for (const target of targets.slice(0, MOST_TARGETS_TRIED)) {
    const ways = yield* waysTo(target, stage);
    if (ways.length > 0) return { target, ways, stage };
  }
  if (targets.length > 0) return { target: targets[0], ways: [], stage };
  const eye = impliedEye(stage);
  if (!eye) return {};
  const withEye = stageOf([...stage.elements, eye]);
  const target = withEye.elements.at(-1);
  return { target, ways: yield* waysTo(target, withEye), stage: withEye, eye };
}

/**
 * What lands on a screen or detector, or what an eye sees. It yields as it works.
 *   targetId   of that element; without it the likeliest is taken
 *   subject    the id of a drawing, or any Pixels; without it one is chosen to suit the bench
 *   size       in pixels, a multiple of 32; without it 512, or 128 if it `isDraft`
 *   hold       of an earlier Picture, whose exposure and scale are then kept
 *   loupe      `{x, y, width}`, in parts of that picture's width, shows only so much of it
 *   isWhole    shows the whole screen even where the image is small
 * @returns {Generator<undefined, Picture>}
 */
export function* pictureOf({ elements, targetId, ...given }) {
  const options = { ...given, size: given.size ?? (given.isDraft ? SIZE.draft : SIZE.final) };
  const bare = stageOf(elements);
  const none = (id) => ({
    ...noPicture(id),
    ...noteOf({ id }),
    targetId: null,
    isEye: false,
  });
  if (!bare.elements.some(isSource)) return none("noSource");
  const { target, ways, stage, eye } = yield* chooseTarget(bare, targetId);
  if (!target) return none("noTarget");
  const picture = yield* (isEye(target) ? seenBy : caughtBy)(target, ways, stage, options);
  return {
    ...picture,
    ...noteOf(picture.finding),
    targetId: target.id,
    isEye: isEye(target),
    impliedEye: eye ?? null,
  };
}

/** A screen's image as `aimImage` gives it, to place long before its pixels are made; or null. */
export function* imageOn({ elements, targetId, ...options }) {
  const { target, ways, stage } = yield* chooseTarget(stageOf(elements), targetId);
  const imaging = imagingOnScreen(ways, stage);
  return imaging && (yield* aimImage(imaging.ways, stage, target, options));
}
