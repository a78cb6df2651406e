import { directionOf, distance, headingDeg, plus, times } from "../../basics/index.js";
import { entryFor, isBlock, isOpaque, standsOnEdge, takesReadings } from "../../kinds/index.js";
import { exitPoints, reachOf } from "./extent.js";
import { groupsOf } from "./rays.js";

const MOST_RUNS = 400;
const RUNS_APART_DEG = 15;
const MOST_FACES = 12;
const PITCH_DEG = { cones: 28, round: 32, low: 40, upright: 17 };
const TALL_FRAME_PITCH_DEG = { lying: 46, upright: 26 };
// From behind, these look like any mirror.
const SHOWN_FROM_THE_FRONT = { "mirror.rough": true, "mirror.grating": true };
const CAPTION_HEIGHT_GAUGES = 4;

/** The lenses and sheets, each with a normal toward the light if that is on one side. */
const facesOf = ({ elements, box, sizes }) =>
  elements
    .filter(standsOnEdge)
    .slice(0, MOST_FACES)
    .map((element) => ({
      element,
      isOpaque: isOpaque(element),
      mustShow: entryFor(SHOWN_FROM_THE_FRONT, element),
      // Where the light ends up matters most, however small it is.
      weight: Math.sqrt(takesReadings(element) ? box.span / 3 : sizes.halfHeightOf(element)),
      halfHeight: sizes.halfHeightOf(element),
      point: [element.x, element.y, 0],
      normal: [...times(directionOf(element.angleDeg), -sizes.darkSideOf(element)), 0],
    }));

/** Cones look best from the side. What light does in a prism shows only from above. */
function pitchFor({ elements, cones, sizes, stance }) {
  if (stance.isUpright) return PITCH_DEG.upright;
  if (cones.parts.size > 1) return PITCH_DEG.cones;
  const isLow = elements.some(isBlock) || !elements.some(sizes.isRound);
  return isLow ? PITCH_DEG.low : PITCH_DEG.round;
}

/** The paths of the light, summed into one [x, y, z] for each direction that it takes. */
function runsOf({ rays, box, stance }) {
  const bearingOf = ({ heading }) => Math.round(headingDeg([0, 0], heading) / RUNS_APART_DEG);
  return groupsOf(rays.slice(0, MOST_RUNS), bearingOf).map((alike) =>
    stance.turn([
      ...alike.map((ray) => times(ray.heading, ray.share * reachOf(ray, box).length)).reduce(plus),
      0,
    ]),
  );
}

function markedPoints({ marks, box, sizes, stance }) {
  function inRoom({ point, kind, isPinned = kind === "image" }) {
    const [x, y, z] = stance.toRoom([point[0], point[1], point[2] ?? 0]);
    return [x, y, isPinned ? z + CAPTION_HEIGHT_GAUGES * sizes.gauge : z];
  }
  return [...marks.landmarks, ...marks.captions]
    .filter(({ point }) => distance(point, box.centre) < 0.52 * box.span)
    .map(inRoom);
}

/**
 * What the camera should show: the `points` of the room to keep in the frame, the `runs` of the rays
 * there, and the `faces` on the board that they fall on. `corners` are those of elements and mounts.
 */
export function subjectOf(plan, corners) {
  const { rays, box, stance } = plan;
  const bareBench = [-0.5, 0.5].map((side) => [box.centre[0] + side * box.span, box.centre[1], 0]);
  return {
    points: [
      ...(corners.length > 0 ? corners : bareBench.map(stance.toRoom)),
      ...exitPoints(rays.slice(0, MOST_RUNS), box).map(stance.toRoom),
      ...markedPoints(plan),
    ],
    pitchDeg: pitchFor(plan),
    tallFramePitchDeg: TALL_FRAME_PITCH_DEG[stance.isUpright ? "upright" : "lying"],
    hasPictures: plan.marks.hasPictures,
    faces: facesOf(plan),
    runs: runsOf(plan),
    toBoard: stance.toBoard,
  };
}
