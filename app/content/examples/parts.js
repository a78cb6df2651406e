// What examples are written with. docs/contributing/adding-an-example.md shows them in use.
import { headingDeg, toWorld, turnDeg } from "../../../modules/basics/index.js";
import { GLASSES } from "../../../modules/materials/index.js";

/** A builder of one kind of element, from its id and its place and props side by side. */
const builderOf =
  (kind) =>
  (id, { x, y, angleDeg, enabled, ...props } = {}) => ({
    id,
    kind,
    x,
    y,
    angleDeg,
    enabled,
    props,
  });

export const source = builderOf("source");
export const mirror = builderOf("mirror");
export const lens = builderOf("lens");
export const prism = builderOf("prism");
export const filter = builderOf("filter");
export const slit = builderOf("slit");
export const crystal = builderOf("crystal");
export const medium = builderOf("medium");
export const screen = builderOf("screen");
export const detector = builderOf("detector");

export const object = (id, fields) => source(id, { mode: "object", rayCount: 9, ...fields });
export const rayBox = (id, fields) => source(id, { mode: "rayBox", ...fields });
export const eye = (id, fields) => detector(id, { mode: "eye", ...fields });
export const wall = (id, fields) => slit(id, { count: 0, ...fields });
export const polarizer = (id, fields) => filter(id, { mode: "polarizer", ...fields });
export const wavePlate = (id, fields) => filter(id, { mode: "waveplate", ...fields });

export const label = (text, point) => ({ kind: "label", points: [point], text });
export const ruler = (from, to, text = "") => ({ kind: "ruler", points: [from, to], text });
export const protractor = (from, vertex, to, text = "") => ({
  kind: "protractor",
  points: [from, vertex, to],
  text,
});

/** Lists of one wavelength, far enough apart to tell bundles from each other. */
export const BLUE = [470];
export const CYAN = [490];
export const GREEN = [530];
export const YELLOW = [588];
export const ORANGE = [605];
export const RED = [640];

/** The overlays of a textbook's figure of an image. */
export const RAY_DIAGRAM = {
  axis: true,
  arrows: true,
  images: true,
  objectArrows: true,
  equation: true,
};

/** The props of a substance with one refractive index for all colours. */
export const ofIndex = (index) => ({ material: null, glass: { A: index, B: 0 } });

export const QUARTZ = { ordinaryN: 1.54421, extraordinaryN: 1.55331 };

export { madeOf } from "../../../modules/materials/index.js";

/** The Cauchy terms of a material in the catalog, such as "n-bk7" or "water". */
export function glass(id) {
  const { A, B } = GLASSES.find((entry) => entry.id === id);
  return { A, B };
}

// Three decimals are finer than a layout needs, and short numbers keep links short.
const rounded = (value) => Math.round(value * 1000) / 1000 + 0;

/** The point `distance` from [x, y] along a heading; a negative distance goes back. */
export const along = ([x, y], angleDeg, distance) =>
  toWorld({ x, y, angleDeg }, [distance, 0]).map(rounded);

/** The place of an element that stands `distance` past a point, square to a beam at that heading. */
export function past(point, angleDeg, distance) {
  const [x, y] = along(point, angleDeg, distance);
  return { x, y, angleDeg };
}

/** The place of a source that shines at a point, along a heading, from `distance` away. */
export const aimedAt = (point, angleDeg, distance) => past(point, angleDeg, -distance);

/** The place and spread of a point source whose rays fan out to just cover a line's two ends. */
export function fanningFrom([x, y], ...ends) {
  const [a, b] = ends.map((end) => headingDeg([x, y], end));
  const turn = turnDeg(a, b);
  return { x, y, angleDeg: rounded(a + turn / 2), spreadDeg: rounded(Math.abs(turn)) };
}
