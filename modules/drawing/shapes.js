// Shapes are plain objects in screen points, with y down.
import { sumOf } from "../basics/index.js";
import { widthInEms } from "./lettering.js";

/**
 * Nothing is filled or stroked unless it has a colour.
 * @typedef {object} PathShape
 * @property {"path"} type
 * @property {string} d
 * @property {string} [fill]
 * @property {number} [fillOpacity]
 * @property {boolean} [sheen] shades the fill like polished glass
 * @property {string} [stroke]
 * @property {number} [strokeWidth]
 * @property {number} [strokeOpacity]
 * @property {number[]} [dash] the lengths of dashes and gaps
 * @property {"butt" | "round"} [cap]
 * @property {number[]} [matrix] a transform
 * @property {number[]} [rgb] the colour of the light that it stands for, on any ground
 * @property {boolean} [isPattern] it is part of what lands on a screen
 * @property {boolean} [isHairline] its strokes are a pixel wide, and should add up where they overlap
 */

/**
 * @typedef {object} TextShape
 * @property {"text"} type
 * @property {number} x
 * @property {number} y the middle of the line
 * @property {string} text
 * @property {string} fill
 * @property {number} fontSize
 * @property {"start" | "middle" | "end"} anchor
 * @property {?string} halo the colour of its outline
 */

/** @typedef {{type: "image", href: string, x: number, y: number, width: number, height: number}} ImageShape */

/** @typedef {PathShape | TextShape | ImageShape} Shape */

/** @typedef {{left: number, right: number, top: number, bottom: number}} Box */

const TEXT_SIZE = 12;

export const hundredths = (value) => Math.round(value * 100) / 100;

const DECIMALS = Array.from({ length: 100 }, (_, count) => String(count / 100).slice(1));

/** The digits of `hundredths`. Hermes prints integers far faster than decimals. */
function digitsOf(value) {
  const count = Math.round(value * 100);
  if (count >= 0 && count < 2 ** 31) return ((count / 100) | 0) + DECIMALS[count % 100];
  return String(count / 100);
}

export const pair = (point) => digitsOf(point[0]) + " " + digitsOf(point[1]);
const through = (points) => `M${points.map(pair).join("L")}`;
const path = (d, style) => ({ type: "path", d, ...style });

export const polyline = (points, style) => path(through(points), style);

/** Several polylines in one shape. */
export const polylines = (runs, style) => path(runs.map(through).join(""), style);

export const polygon = (points, style) => path(`${through(points)}Z`, style);

/** Several polygons in one shape. */
export const polygons = (outlines, style) =>
  path(outlines.map((points) => `${through(points)}Z`).join(""), style);

export function circle([x, y], radius, style) {
  const half = `A${pair([radius, radius])} 0 1 0 `;
  const left = pair([x - radius, y]);
  return path(`M${left}${half}${pair([x + radius, y])}${half}${left}Z`, style);
}

/** Less than a full turn. Angles are the board's own: radians, counter-clockwise from +x. */
export function arc([x, y], radius, from, sweep, style) {
  const at = (angle) => pair([x + radius * Math.cos(angle), y - radius * Math.sin(angle)]);
  const flags = `${Math.abs(sweep) > Math.PI ? 1 : 0} ${sweep > 0 ? 0 : 1}`;
  return path(`M${at(from)}A${pair([radius, radius])} 0 ${flags} ${at(from + sweep)}`, style);
}

/** One line of text in the frame's ink and text size, outlined so that it reads over rays. */
export function text(frame, [x, y], content, { fontSize = TEXT_SIZE, ...style } = {}) {
  return {
    type: "text",
    x,
    y,
    text: content,
    fontSize: fontSize * frame.textScale,
    fill: frame.colors.ink,
    halo: frame.colors.ground,
    anchor: "middle",
    ...style,
  };
}

/** About where a text shape lies. */
export function textBox({ x, y, text: content, fontSize, anchor }) {
  const width = widthInEms(content) * fontSize;
  const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
  return { left, right: left + width, top: y - 0.65 * fontSize, bottom: y + 0.65 * fontSize };
}

/** The boxes of the text among some shapes. */
export const textBoxesIn = (shapes) => shapes.filter(({ type }) => type === "text").map(textBox);

/** Whether a text shape meets none of the `boxes`. */
export function isClearOf(boxes, label) {
  const box = textBox(label);
  return !boxes.some((other) => boxesOverlap(box, other));
}

/** A text shape on a plate of the ground's colour, for words that must lie on bright light. */
export function plated(label, frame) {
  const { left, right, top, bottom } = textBox(label);
  const ends = [left + 3, right - 3].map((x) => [x, label.y]);
  const plate = { stroke: frame.colors.ground, strokeWidth: bottom - top, strokeOpacity: 0.9 };
  return [polyline(ends, plate), { ...label, halo: null }];
}

// In a path these can only be parts of NaN, Infinity, and 1e+21 or more.
const isSoundPath = (d) => !d.includes("N") && !d.includes("n") && !d.includes("+");

/**
 * Whether all of a shape's numbers are finite. Every way of showing shapes leaves out the others,
 * because Android's path parser throws on them, where no error boundary can catch it.
 */
export function isDrawable(shape) {
  if (shape.type === "image")
    return Number.isFinite(shape.x + shape.y + shape.width + shape.height);
  if (shape.type === "text") return Number.isFinite(shape.x + shape.y + shape.fontSize);
  const { d, strokeWidth = 0, strokeOpacity = 0, fillOpacity = 0, dash, matrix } = shape;
  const listed = (dash ? sumOf(dash) : 0) + (matrix ? sumOf(matrix) : 0);
  return isSoundPath(d) && Number.isFinite(strokeWidth + strokeOpacity + fillOpacity + listed);
}

export const boxesOverlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
