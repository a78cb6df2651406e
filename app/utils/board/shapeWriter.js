import { shallowEqual } from "react-redux";

import {
  isDrawable,
  pathAttributes,
  SHEEN,
  svgName,
  textLayers,
} from "../../../modules/drawing/index.js";
import { writeContent } from "../writeText.js";

const SVG = "http://www.w3.org/2000/svg";
const NO_ATTRIBUTES = {};

let sheenCount = 0;

/** Whether one shape's nodes can show another, by a change of their attributes and text alone. */
function canShow(place, shape) {
  if (place.type !== shape.type) return false;
  if (shape.type === "text") return !place.halo === !shape.halo;
  return place.sheen ? shape.sheen && place.fill === shape.fill : !shape.sheen;
}

function writeAttributes(node, before, now) {
  for (const name in before) if (!(name in now)) node.removeAttribute(svgName(name));
  for (const name in now) {
    if (now[name] !== before[name]) node.setAttribute(svgName(name), now[name]);
  }
}

function createNode(name, attributes = NO_ATTRIBUTES) {
  const node = document.createElementNS(SVG, name);
  writeAttributes(node, NO_ATTRIBUTES, attributes);
  return node;
}

function createSheen(id, stopColor) {
  const gradient = createNode("linearGradient", { id, ...SHEEN.line });
  gradient.append(...SHEEN.stops.map((stop) => createNode("stop", { ...stop, stopColor })));
  return gradient;
}

/** The `nodes` for shapes like the `first`, which `show` one of them, or are blank for null. */
function createPlace(first) {
  const isText = first.type === "text";
  const sheenId = first.sheen && `live-sheen-${++sheenCount}`;
  const attributesOf = isText ? textLayers : (shape) => [pathAttributes(shape, sheenId)];
  const layers = Array.from({ length: first.halo ? 2 : 1 }, () => createNode(first.type));
  let written = layers.map(() => NO_ATTRIBUTES);
  let shown = first;
  let isBlank = true;

  function show(shape) {
    if (isBlank ? !shape : shape?.d === shown.d && shallowEqual(shape, shown)) return;
    isBlank = !shape;
    shown = shape ?? { ...shown, d: "", text: "" };
    const attributes = attributesOf(shown);
    for (let i = 0; i < layers.length; i++) {
      writeAttributes(layers[i], written[i], attributes[i]);
      if (isText) writeContent(layers[i], shown.text);
    }
    written = attributes;
  }
  return { first, show, nodes: sheenId ? [createSheen(sheenId, first.fill), ...layers] : layers };
}

/** A group in `parent`, with a function that shows shapes of one matrix in it, in as few new nodes as it can. */
function createGroup(parent) {
  const group = parent.appendChild(createNode("g"));
  const places = [];
  let matrix;

  return function show(shapes) {
    const wanted = shapes[0]?.matrix;
    if (!shallowEqual(wanted, matrix))
      group.setAttribute("transform", wanted ? `matrix(${wanted})` : "");
    matrix = wanted;

    let next = 0;
    for (const shape of shapes) {
      let found = next;
      while (found < places.length && !canShow(places[found].first, shape)) found++;
      if (found < places.length) while (next < found) places[next++].show(null);
      else {
        const place = createPlace(shape);
        for (const node of place.nodes) group.insertBefore(node, places[next]?.nodes[0] ?? null);
        places.splice(next, 0, place);
      }
      places[next++].show(shape);
    }
    while (next < places.length) places[next++].show(null);
  };
}

/**
 * A function that shows paths and text in a browser's empty `parent`. Neighbours with the same matrix
 * share a group, since each transform costs the browser far more than a path.
 */
export function createShapeWriter(parent) {
  const groups = [];
  return function write(shapes) {
    const runs = [];
    let run = null;
    for (const shape of shapes) {
      if (!isDrawable(shape)) continue;
      if (run && run[0].matrix === shape.matrix) run.push(shape);
      else runs.push((run = [shape]));
    }
    while (groups.length < runs.length) groups.push(createGroup(parent));
    groups.forEach((show, i) => show(runs[i] ?? []));
  };
}
