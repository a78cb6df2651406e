import { directionOf, distance, times } from "../../editing/index.js";
import { exitPoints, reachOf } from "./extent.js";

const MOST_RUNS = 400;
const MOST_FACES = 12;
const PITCH_DEG = { cones: 28, sheets: 32, blocks: 43 };
const CAPTION_HEIGHT_GAUGES = 4;

/** Screens, detectors, mirrors and lenses, each with a normal toward the light if that is on one side. */
const facesOf = ({ elements, sizes }) =>
  elements
    .filter(({ kind }) => ["screen", "detector", "mirror", "lens"].includes(kind))
    .slice(0, MOST_FACES)
    .map((element) => ({
      element,
      isOpaque: element.kind === "mirror",
      halfHeight: sizes.halfHeightOf(element),
      point: [element.x, element.y, 0],
      normal: [...times(directionOf(element.angleDeg), -sizes.darkSideOf(element)), 0],
    }));

/** Cones look best from the side. What light does in a prism shows only from above. */
function pitchFor({ elements, cones, sizes }) {
  if (cones.parts.size > 1) return PITCH_DEG.cones;
  return elements.some(sizes.isBlock) ? PITCH_DEG.blocks : PITCH_DEG.sheets;
}

function markedPoints({ marks, box, sizes }) {
  const lift = ({ point: [x, y, z], isPinned }) => [
    x,
    y,
    z + isPinned * CAPTION_HEIGHT_GAUGES * sizes.gauge,
  ];
  return [...marks.lines.flatMap(({ points }) => points), ...marks.captions.map(lift)].filter(
    (point) => distance(point, box.centre) < 0.51 * box.span,
  );
}

/**
 * What the camera should show: the `points` to keep in the frame, the `faces` that the light falls
 * on, and the `runs` of its rays as [x, y]. `corners` are points of the elements and their mounts.
 */
export function subjectOf(plan, corners) {
  const { rays, box } = plan;
  const bareBench = [-0.5, 0.5].map((side) => [box.centre[0] + side * box.span, box.centre[1], 0]);
  return {
    points: [
      ...(corners.length > 0 ? corners : bareBench),
      ...exitPoints(rays.slice(0, MOST_RUNS), box),
      ...markedPoints(plan),
    ],
    pitchDeg: pitchFor(plan),
    faces: facesOf(plan),
    runs: rays
      .slice(0, MOST_RUNS)
      .map((ray) => times(ray.heading, ray.share * reachOf(ray, box).length)),
  };
}
