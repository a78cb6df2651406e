import { shallowEqual } from "react-redux";

import { pathAttributes, svgName, textLayers } from "../../../modules/drawing/index.js";

/** Whether one shape's nodes can show another, by a change of their attributes and text alone. */
function canShow(place, shape) {
  if (place.type !== shape.type) return false;
  if (shape.type === "text")
    return place.fontSize === shape.fontSize && !place.halo === !shape.halo;
  return place.sheen ? shape.sheen && place.fill === shape.fill : !shape.sheen;
}

const blank = (shape) => (shape.d || shape.text ? { ...shape, d: "", text: "" } : shape);

/**
 * Lays `shapes` over `places` in order, and blanks the places that are left over. The result is
 * longer than `places` if a shape found none.
 */
export function layOver(places, shapes) {
  const laid = [];
  let next = 0;
  for (const shape of shapes) {
    let found = next;
    while (found < places.length && !canShow(places[found], shape)) found++;
    if (found < places.length) {
      while (next < found) laid.push(blank(places[next++]));
      next++;
    }
    laid.push(shape);
  }
  return laid.concat(places.slice(next).map(blank));
}

/** The attributes of each node that shows a shape. */
const nodesFor = (shape) => (shape.type === "text" ? textLayers(shape) : [pathAttributes(shape)]);

function writeAttributes(node, before, now) {
  for (const name in before) if (!(name in now)) node.removeAttribute(svgName(name));
  for (const name in now) {
    if (now[name] === before[name]) continue;
    node.setAttribute(svgName(name), name === "transform" ? `matrix(${now[name]})` : now[name]);
  }
}

/**
 * Takes over the nodes in a browser's `group`, which show the shapes `mounted`. Its function shows
 * other shapes in them, or returns a longer list to mount if they do not fit.
 */
export function createShapeWriter(group, mounted) {
  const unclaimed = Array.from(group.querySelectorAll("path, text"));
  const written = mounted.map(nodesFor);
  const nodes = written.map(({ length }) => unclaimed.splice(0, length));
  let shown = mounted;

  return function write(shapes) {
    const laid = layOver(shown, shapes);
    if (laid.length > shown.length) return laid;
    laid.forEach((shape, i) => {
      if (shape.d === shown[i].d && shallowEqual(shape, shown[i])) return;
      const attributes = nodesFor(shape);
      nodes[i].forEach((node, layer) => {
        writeAttributes(node, written[i][layer], attributes[layer]);
        if (shape.type === "text" && shape.text !== shown[i].text) node.textContent = shape.text;
      });
      written[i] = attributes;
    });
    shown = laid;
    return null;
  };
}
