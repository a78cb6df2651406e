import { clamp, distance } from "../../basics/index.js";
import { FINISHES } from "../palette.js";
import { around, block, pillar, scaled } from "./forms.js";

const CLEARANCE_GAUGES = 7;
const FOOT = 3.4;
const ARM_GAUGES = 4;

const radiusFor = (reach, gauge) => clamp(0.085 * reach, 0.5 * gauge, 0.95 * gauge);

/** A rod from a seat to the back of the bench, where it ends in a clamp. Returns the clamp's seat. */
function buildArm({ point: [x, y, z], reach }, gauge, solid) {
  const radius = radiusFor(reach, gauge);
  const back = y + ARM_GAUGES * gauge;
  const place = { x, y: 0, angleDeg: 0 };
  // prettier-ignore
  const [rod] = pillar([[0.7 * radius, y], [0.7 * radius, back]], 1);
  const clampForm = block(...Array(3).fill(around(1.5 * radius)));
  solid(rod.translate(0, 0, z), FINISHES.steel, place);
  solid(clampForm.translate(0, back, z), FINISHES.anodized, place);
  return { point: [x, back, z], reach };
}

/** One post for seats too close for two, such as those of cemented lenses. The first one gets it. */
function postsFor(seats, gauge) {
  const posts = [];
  for (const { point, reach } of seats) {
    const radius = radiusFor(reach, gauge);
    const isFree = posts.every(
      (post) => distance(post.point, point) > 1.2 * (post.radius + radius),
    );
    if (isFree) posts.push({ point, radius });
  }
  return posts;
}

// prettier-ignore
const THUMBSCREW = [[0.3, -1.5], [0.3, -2.1], [0.85, -2.1], [0.85, -2.7], [0.7, -2.85], [0, -2.85]];

const thumbscrew = (radius, z) =>
  pillar(scaled(THUMBSCREW, radius), 1).map((side) => side.translate(0, 0, z));

/** Stands each seat on a post, and returns the level of the bench that they all stand on. */
export function buildPosts(seats, lowestZ, gauge, solid) {
  const upward = [...seats].sort((a, b) => a.point[2] - b.point[2]);
  const benchZ = Math.min(lowestZ, upward[0]?.point[2] ?? 0) - CLEARANCE_GAUGES * gauge;
  const footTop = benchZ + 0.8 * gauge;
  // A post that reaches the highest of several arms carries them all.
  const ends = [
    ...upward.filter((seat) => !seat.isFromBehind),
    ...upward
      .filter((seat) => seat.isFromBehind)
      .reverse()
      .map((seat) => buildArm(seat, gauge, solid)),
  ];
  for (const { point, radius } of postsFor(ends, gauge)) {
    const top = benchZ + 0.62 * (point[2] - benchZ);
    const place = { x: point[0], y: point[1], angleDeg: 0 };
    const chamfer = 0.25 * radius;
    const [foot, sleeve] = [FOOT * radius, 1.75 * radius];
    // prettier-ignore
    const holder = [
      [foot, benchZ], [foot, footTop - chamfer], [foot - chamfer, footTop], [sleeve, footTop],
      [sleeve, top - chamfer], [sleeve - chamfer, top], [radius, top],
    ];
    solid(pillar(holder), FINISHES.anodized, place);
    // prettier-ignore
    solid(pillar([[radius, top], [radius, point[2] - radius], [radius / 2, point[2]]]), FINISHES.steel, place);
    solid(thumbscrew(radius, top - 1.3 * radius), FINISHES.brass, place);
  }
  return benchZ;
}
