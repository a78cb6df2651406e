import { SphereGeometry } from "three";

import { mixedRgb } from "../../drawing/index.js";
import { blend, dimmed, FINISHES, fromBytes, lit, TINTS } from "../palette.js";
import { around, band, block, disc, hoop, pillar, scaled, turnSharp } from "./forms.js";
import { cradle } from "./holders.js";

const LASER_BORE_GAUGES = 3.2;

const glowing = (color) => lit(color.map((value) => value ** 2));

function laser(kit, color, half) {
  const radius = Math.max(1.7 * kit.gauge, 1.7 * half);
  // prettier-ignore
  const barrel = [[-5.4, 0], [-5.4, 0.85], [-5.25, 1], [-1, 1]];
  // prettier-ignore
  const nose = [[-1, 1], [-0.25, 1], [0, 0.8], [0, 0.62], [-0.1, 0.62]];
  kit.solid(turnSharp(scaled(barrel, radius)), FINISHES.anodized);
  kit.solid(turnSharp(scaled(nose, radius)), FINISHES.steel);
  kit.solid(band([-1.3 * radius, -1.12 * radius], radius, 1.03 * radius), glowing(color));
  kit.solid(disc(-0.1 * radius, 0.62 * radius), glowing(color));
  kit.glint([0, 0, 0], dimmed(color, 0.6), { radiusMm: 2.6 * radius });
  cradle(kit, [-3.7 * radius, -2.7 * radius], radius, 2 * Math.PI);
}

function bulb(kit, color) {
  const { gauge } = kit;
  kit.solid(new SphereGeometry(0.6 * gauge, 16, 10), glowing(blend(color, TINTS.white, 0.6)));
  kit.glint([0, 0, 0], color, { radiusMm: 4.5 * gauge });
  if (kit.isNested || kit.hasPicture) return;
  // prettier-ignore
  const socket = [[0, -0.5], [0.4, -0.5], [0.4, -1.1], [0.7, -1.3], [0.7, -2.6], [0, -2.6]];
  kit.mount(pillar(scaled(socket, gauge)), FINISHES.brass);
  kit.seat([0, 0, -2.2 * gauge], 0);
}

/** A wide round beam leaves an open ring of light, which hides nothing behind it. */
function ringLamp(kit, color, half) {
  const radius = 1.06 * half;
  kit.glass(disc(0, radius), { tint: color, body: 0.07, opacity: 0, polish: 0 });
  kit.edge(hoop(0, 1.01 * half), color);
  cradle(kit, [0, 0], radius, 2 * Math.PI);
}

/** A wide flat beam leaves a slot in a slim bar. */
function barLamp(kit, color, half) {
  const { gauge } = kit;
  const depth = [-1.6 * gauge, -0.2 * gauge];
  kit.solid(block(depth, around(half + 0.6 * gauge), around(0.7 * gauge)), FINISHES.anodized);
  kit.solid(
    block([-0.4 * gauge, 0], around(half + 0.2 * gauge), around(0.75 * gauge)),
    glowing(color),
  );
  kit.seat([-0.9 * gauge, 0, -0.5 * gauge - Math.abs(kit.grip) * half], 0);
}

export function buildSource(kit, { props }) {
  const color = fromBytes(mixedRgb(props.wavelengthsNm));
  const half = props.beamWidthMm / 2;
  const isFan = props.spreadDeg > 0 && props.rayCount > 1;
  if (props.beamWidthMm > LASER_BORE_GAUGES * kit.gauge) {
    (kit.isRound ? ringLamp : barLamp)(kit, color, half);
  } else if ((isFan && half < kit.gauge / 2) || kit.isNested) bulb(kit, color);
  else laser(kit, color, half);
}
