import { cosDeg, sinDeg } from "../../basics/index.js";
import { filmTint, PALETTES, tintSelected } from "../../drawing/index.js";
import { fromHex, TINTS } from "../palette.js";
import { around, disc, frameAt, hoop, pane } from "./forms.js";
import { edgeOf } from "./glass.js";
import { cradle, edgeClamp } from "./holders.js";

const WIRES = [-0.8, -0.6, -0.4, -0.2, 0.2, 0.4, 0.6, 0.8];

/** An arrow along the axis, and a line beside it at each of the `offsets`. */
function markAxis(kit, axisDeg, offsets) {
  const radius = kit.halfHeight;
  const [cos, sin] = [cosDeg(axisDeg), sinDeg(axisDeg)];
  const chord = (offset, half) =>
    around(half).map((at) => [
      0,
      radius * (at * cos - offset * sin),
      radius * (at * sin + offset * cos),
    ]);
  kit.arrow(chord(0, 0.9), [0, -sin, cos]);
  for (const offset of offsets) {
    kit.edge(chord(offset, Math.sqrt(1 - offset ** 2)), edgeOf(TINTS.smoke, 0.75));
  }
}

const passedColor = ({ passBandNm, invertBand }) =>
  tintSelected(passBandNm, invertBand, PALETTES.dark);

export function buildFilter(kit, { props }, { color = passedColor(props), clearTint } = {}) {
  const half = props.lengthMm / 2;
  const isClear = color === PALETTES.dark.smoke;
  const tint = (isClear && clearTint) || fromHex(color);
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
}

export const buildFilm = (kit, element) =>
  buildFilter(kit, element, { color: filmTint(element.props, PALETTES.dark) });

/** It is ruled along the axis that it passes. */
export function buildPolarizer(kit, element) {
  buildFilter(kit, element);
  markAxis(kit, element.props.axisDeg, WIRES);
}

/** It shows its fast axis. */
export function buildWavePlate(kit, element) {
  buildFilter(kit, element, { clearTint: TINTS.crystal });
  markAxis(kit, element.props.axisDeg, []);
}
