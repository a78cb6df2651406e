import { mixedRgb } from "../../drawing/index.js";
import { dimmed, FINISHES, fromBytes, luminous } from "../palette.js";
import { around, block, pillar } from "./forms.js";

/** The arrow of a ray diagram, unless a picture stands in its place. One at infinity has no body. */
export function buildObject(kit, { props: { heightMm, atInfinity, wavelengthsNm } }) {
  if (atInfinity) return;
  const color = fromBytes(mixedRgb(wavelengthsNm));
  kit.glint([0, heightMm, 0], dimmed(color, 0.7), { radiusMm: 3 * kit.gauge });
  if (kit.hasPicture) return;

  const head = Math.min(4 * kit.gauge, 0.4 * Math.abs(heightMm));
  const neck = heightMm - Math.sign(heightMm) * head;
  const shaft = 0.16 * head;
  // prettier-ignore
  const arrow = [[0, 0], [shaft, 0], [shaft, neck], [0.42 * head, neck], [0, heightMm]];
  if (head > 0) kit.solid(pillar(arrow, 1), luminous(color));

  const lowest = -Math.max(0, kit.grip * heightMm);
  const foot = block(around(kit.gauge), around(kit.gauge), [lowest - kit.gauge, lowest]);
  kit.mount(foot, FINISHES.anodized);
  kit.seat([0, 0, lowest - kit.gauge / 2], 0);
}
