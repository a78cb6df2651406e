import { note } from "../problems.js";
import { SOURCES, USUAL_NM } from "./sources.js";
import { unusable } from "./values.js";

/**
 * What the readers of a scene's objects share.
 * @typedef {object} Reading
 * @property {boolean} hasColours  Without them, all light is of one colour and glass does not disperse
 * @property {number[]} wavelengthsNm  Those of its sources
 * @property {boolean} hidesRays  It shows only where images form
 * @property {number} density  Of its rays, with the `lengthScale` that a beam's is divided by
 * @property {number[][]} landmarks  Points that show how far the scene reaches
 * @property {object} overlays  The scheme's, which a reader may change
 * @property {(id: string, values?: object) => void} note  Adds to its `notes`
 * @property {(points: number) => void} spend  Throws once its curves have taken too much work
 * @property {string} [type]  That of the object being read
 */

const MOST_POINTS = 300_000;

const positive = (value, fallback) => (Number.isFinite(value) && value > 0 ? value : fallback);

function landmarksOf(object) {
  const lists = [object.path, object.points].filter(Array.isArray).flat();
  const points = [
    object,
    object.p1,
    object.p2,
    object.p3,
    object.p4,
    ...lists.map((node) => node?.a1 ?? node),
  ]
    .filter((point) => Number.isFinite(point?.x) && Number.isFinite(point.y))
    .map(({ x, y }) => [x, -y]);
  if (points.length !== 2 || !["CircleGlass", "CircleBlocker", "Protractor"].includes(object.type))
    return points;
  const [[x, y], rim] = points;
  const radius = Math.hypot(rim[0] - x, rim[1] - y);
  return [-radius, radius].flatMap((reach) => [[x + reach, y], [x, y + reach]]); // prettier-ignore
}

/** @returns {Reading} */
export function createReading(scene, objects) {
  const hasColours = Boolean(scene.simulateColors);
  const sources = objects.filter(
    ({ type }) => typeof type === "string" && Object.hasOwn(SOURCES, type),
  );
  const colours = hasColours ? sources.map(({ wavelength }) => positive(wavelength, USUAL_NM)) : [];
  const showsImages = (scene.mode ?? "rays") !== "rays";
  const notes = [];
  let spent = 0;
  const reading = {
    hasColours,
    wavelengthsNm: colours.length > 0 ? [...new Set(colours)] : [USUAL_NM],
    hidesRays: scene.mode === "images",
    density: positive(scene.rayModeDensity, 0.1),
    lengthScale: positive(scene.lengthScale, 1),
    landmarks: objects.flatMap(landmarksOf),
    // A scene is drawn to scale, with its words among its parts.
    overlays: { images: showsImages, arrows: Boolean(scene.showRayArrows), stretch: 1 },
    notes,
    note: (id, values) => void notes.push(note(`scene.notes.${id}`, values)),
    spend(points) {
      if ((spent += points) > MOST_POINTS) throw unusable("tooDetailed");
    },
  };
  if (showsImages) reading.note(scene.mode === "observer" ? "observer" : "imageView");
  if (scene.backgroundImage) reading.note("background");
  if (Number.isFinite(scene.maxRayDepth)) reading.note("rayDepth");
  return reading;
}
