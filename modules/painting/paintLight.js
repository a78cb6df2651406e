import { phrase } from "../text/index.js";
import { paintGlow } from "./glow/paintGlow.js";
import { paintWaves } from "./waves/paintWaves.js";

const PAINTERS = { glow: paintGlow, waves: paintWaves };

/** @returns {Generator<undefined, import("../drawing/painted.js").PaintedLight>} */
export function* paintLight({ brightness = 0, ...request }) {
  const { frame, isDraft } = request;
  const { isCut, ...painted } = yield* PAINTERS[frame.light]({ brightness, ...request });
  if (isCut && !isDraft) painted.notes.push(phrase("light:notes.cut"));
  return { frame, ...painted };
}
