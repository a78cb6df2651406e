import { isObject, isSource, wholeOf, withDefaults } from "../../kinds/index.js";
import { JOINT_MM } from "../constants.js";
import { lightOf } from "../objects/light.js";
import { boxAround } from "./Box.js";
import { Grid } from "./Grid.js";
import { Part } from "./Part.js";

const SAME_AREA = 1e-12;
const ESCAPE_STEP_MM = 1000;
const BESIDE_MM = 1e-10;
// So few are searched sooner without a grid.
const FEW_SURFACES = 8;

// Room for `mediumAhead` to work in.
const besideRay = { left: { x: NaN, y: NaN }, right: { x: NaN, y: NaN } };

/** The medium outside every body. */
export const AIR = new Part(
  withDefaults({ id: "", kind: "medium", props: { glass: { A: 1, B: 0 } } }),
  -1,
);

const givesLight = ({ rayCount, wavelengthsNm }) => rayCount >= 1 && wavelengthsNm.length > 0;

const byId = (a, b) => (a.id < b.id ? -1 : Number(a.id > b.id));

function byPrecedence(a, b) {
  if (a.role !== b.role) return a.role - b.role;
  return Math.abs(a.area - b.area) > SAME_AREA * a.area ? a.area - b.area : byId(a, b);
}

const isImmutable = (value) =>
  typeof value !== "object" ||
  value === null ||
  (Object.isFrozen(value) && Object.values(value).every(isImmutable));

/**
 * Elements made ready to trace. A part's `order` settles every tie without regard to list order:
 * sheets come first, in the order in which they act, then bodies from the smallest to the largest.
 * It takes over the parts of a `spare` scene that were made from the same frozen elements.
 */
export class Scene {
  constructor(elements, spare = null) {
    this.frozenElements = [];
    /** Those that it prepared itself, with their defaults. */
    this.wholeElements = [];
    this.partsByIndex = [];
    this.parts = [];
    this.bodies = [];
    this.sources = [];
    this.coherences = [];
    this.surfaces = [];
    for (let index = 0; index < elements.length; index++) {
      const given = elements[index];
      const isSame = spare !== null && spare.frozenElements[index] === given;
      const part = (isSame && spare.partsByIndex[index]) || this.admit(given, index);
      this.partsByIndex.push(part);
      if (part !== null && part.curves.length > 0) this.parts.push(part);
      if (spare !== null) this.frozenElements.push(isSame || isImmutable(given) ? given : null);
    }
    if (this.sources.length > 1) this.sources.sort(byId);
    this.parts.sort(byPrecedence).forEach((part, order) => this.place(part, order));
    this.aimObjects();
    this.findNeighbours();
    this.grid = this.surfaces.length > FEW_SURFACES ? new Grid(this.surfaces) : null;
    this.escapeMm = this.measureEscape();
  }

  /** Returns an element's part, or null for a source or one that is switched off. */
  admit(given, index) {
    const element = wholeOf(given);
    this.wholeElements.push(element);
    if (!element.enabled) return null;
    if (!isSource(element)) return new Part(element, index);
    if (!givesLight(element.props)) return null;
    this.sources.push({ id: element.id, index, element, object: null });
    this.coherences[index] = element.props.coherenceMm;
    return null;
  }

  /** An Object's light depends on the bench, and is traced as that of a plain source. */
  aimObjects() {
    for (const source of this.sources) {
      if (!isObject(source.element)) continue;
      const elements = this.parts.map(({ element }) => element);
      source.object = source.element;
      source.element = lightOf(source.object, elements);
    }
  }

  place(part, order) {
    part.order = order;
    part.isAlone = !part.isIntricate;
    part.largerNeighbours = [];
    if (part.isBody) this.bodies.push(part);
    for (let i = 0; i < part.surfaces.length; i++) {
      const surface = part.surfaces[i];
      surface.order = order;
      surface.id = this.surfaces.length;
      this.surfaces.push(surface);
    }
  }

  findNeighbours() {
    const { parts } = this;
    for (let i = 0; i < parts.length; i++) {
      const part = parts[i];
      const { left, right, bottom, top } = part.box;
      for (let j = i + 1; j < parts.length; j++) {
        const other = parts[j];
        const { box } = other;
        if (box.left > right || box.right < left || box.bottom > top || box.top < bottom) continue;
        if ((part.isAlone || other.isAlone) && part.isClearOf(other)) continue;
        part.isAlone = false;
        other.isAlone = false;
        if (part.isBody) part.largerNeighbours.push(other);
      }
    }
  }

  /** A length that takes any ray clear of the scene, in round steps so that it seldom changes. */
  measureEscape() {
    const box = boxAround(this.parts);
    for (let i = 0; i < this.sources.length; i++) box.reachTo(this.sources[i].element);
    const diagonal = Math.sqrt((box.right - box.left) ** 2 + (box.top - box.bottom) ** 2 + 1);
    return ESCAPE_STEP_MM * Math.ceil((1.5 * diagonal) / ESCAPE_STEP_MM);
  }

  /** The surfaces that may pass through a hit's point. */
  surfacesAt(hit) {
    return this.grid === null ? this.surfaces : (this.grid.surfacesAt(hit) ?? []);
  }

  /** A ray that no source sent carries its own phase, and its launcher judges coherence. */
  coherenceOf({ source }) {
    return source < 0 ? Infinity : this.coherences[source];
  }

  /** The body with an index in the list of elements; −1 is the air. */
  mediumOf(index) {
    return index < 0 ? AIR : this.partsByIndex[index];
  }

  /** The medium that a ray sets out in. On a face that is the one ahead; along a face, the body. */
  mediumAhead({ x, y, dx, dy }, except = null) {
    const { left, right } = besideRay;
    left.x = x + JOINT_MM * dx - BESIDE_MM * dy;
    left.y = y + JOINT_MM * dy + BESIDE_MM * dx;
    right.x = x + JOINT_MM * dx + BESIDE_MM * dy;
    right.y = y + JOINT_MM * dy - BESIDE_MM * dx;
    const { bodies } = this;
    for (let i = 0; i < bodies.length; i++) {
      const body = bodies[i];
      if (body === except || !body.box.holds(left)) continue;
      if (body.contains(left) || body.contains(right)) return body;
    }
    return AIR;
  }
}
