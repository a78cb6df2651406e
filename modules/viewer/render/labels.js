import { Vector3 } from "three";

import {
  boxesOverlap,
  clamp,
  createFrame,
  isOnScreen,
  shapesToSvg,
  text,
  textBox,
} from "../../drawing/index.js";

const EDGE_PT = 8;
const LINES_ASIDE = [0, -1, 1, -2, 2];

/** A scheme's labels as an SVG to lay over the picture. They keep inside it, and off each other. */
export function labelsSvg(labels, camera, size, textScale) {
  const frame = createFrame({ view: {}, ...size, textScale });
  const placed = [];
  for (const label of labels) {
    const { x, y, z } = new Vector3(...label.point).project(camera);
    const at = [((1 + x) * size.width) / 2, ((1 - y) * size.height) / 2];
    if (z > 1 || !isOnScreen(frame, at)) continue;
    const { left, right, top, bottom } = textBox(text(frame, at, label.text));
    const inset = Math.min(size.width / 2, (right - left) / 2 + EDGE_PT);
    const middle = clamp(at[0], inset, size.width - inset);
    const free = LINES_ASIDE.map((lines) =>
      text(frame, [middle, at[1] + lines * (bottom - top + 1)], label.text),
    ).find((shape) => !placed.some((other) => boxesOverlap(textBox(other), textBox(shape))));
    if (free) placed.push(free);
  }
  return shapesToSvg(placed, size);
}
