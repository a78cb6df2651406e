import { paintGlow } from "./glow/paintGlow.js";
import { paintWaves } from "./waves/paintWaves.js";

const PAINTERS = { glow: paintGlow, waves: paintWaves };

/** @returns {Generator<undefined, import("../drawing/painted.js").PaintedLight>} */
export function* paintLight({ brightness = 0, ...request }) {
  const { frame } = request;
  return { frame, ...(yield* PAINTERS[frame.light]({ brightness, ...request })) };
}
