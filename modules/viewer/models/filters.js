import { cosDeg, sinDeg } from "../../basics/index.js";
import { PALETTES, tintInside } from "../../drawing/index.js";
import { fromHex, TINTS } from "../palette.js";
import { around, disc, frameAt, hoop, pane } from "./forms.js";
import { edgeOf } from "./glass.js";
import { cradle, edgeClamp } from "./holders.js";

const WIRES = [-0.8, -0.6, -0.4, -0.2, 0.2, 0.4, 0.6, 0.8];

/** A polarizer is ruled along the axis that it passes. A wave plate shows its fast axis. */
function markAxis(kit, { mode, axisDeg }, radius) {
  const [cos, sin] = [cosDeg(axisDeg), sinDeg(axisDeg)];
  const chord = (offset, half) =>
    around(half).map((at) => [
      0,
      radius * (at * cos - offset * sin),
      radius * (at * sin + offset * cos),
    ]);
  kit.arrow(chord(0, 0.9), [0, -sin, cos]);
  if (mode !== "polarizer") return;
  for (const offset of WIRES) {
    kit.edge(chord(offset, Math.sqrt(1 - offset ** 2)), edgeOf(TINTS.smoke, 0.75));
  }
}

export function buildFilter(kit, { props }) {
  const half = props.lengthMm / 2;
  const color = tintInside(props.passBandNm, PALETTES.dark);
  const isClear = color === PALETTES.dark.smoke;
  const tint = isClear && props.mode === "waveplate" ? TINTS.crystal : fromHex(color);
  const look = { tint, body: isClear ? 0.13 : 0.3, opacity: 0.3 - 0.1 * props.transmittance };

  if (kit.isRound) {
    kit.glass(disc(0, half), look);
    kit.edge(hoop(0, 0.99 * half), edgeOf(tint));
    cradle(kit, [0, 0], half, 2 * Math.PI);
  } else {
    kit.glass(pane(0, half, kit.halfHeight), look);
    kit.edge(frameAt(0, half, kit.halfHeight), edgeOf(tint));
    edgeClamp(kit, [0, 0], half, kit.halfHeight);
  }
  if (props.mode !== "band") markAxis(kit, props, kit.halfHeight);
}
