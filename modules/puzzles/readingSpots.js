import { directionOf, distance, gapToRun, originOf, plus, times } from "../basics/index.js";
import { isFilter, shapeOf, worldOutlineOf } from "../kinds/index.js";
import { isInBox } from "./geometry.js";

const SIDES_DEG = [-90, 90, 0, 180];
const STAND_OFFS_MM = [7, 11, 15, 20];
// Half the width and half the height of a reading on a phone, with a little air.
const [HALF_WIDTH_MM, CLEARANCE_MM] = [5, 4.5];
const WINDOW_CLEARANCE_MM = 11;

/** For each target, the nearest spot where its share can be written clear of walls and targets. */
export function readingSpots({ board, bounds, targets }) {
  const sheets = board.filter((element) => !shapeOf(element).isBody).flatMap(worldOutlineOf);
  // Light comes in by a window, and a piece often stands right before it.
  const windows = board.filter(isFilter).flatMap(worldOutlineOf);
  const isClear = (point) =>
    isInBox(bounds, point) &&
    sheets.every((run) => gapToRun(point, run) > CLEARANCE_MM) &&
    windows.every((run) => gapToRun(point, run) > WINDOW_CLEARANCE_MM) &&
    targets.every((each) => distance(point, originOf(each)) > each.radiusMm + CLEARANCE_MM);
  const hasRoom = (spot) =>
    [-1, 0, 1].every((side) => isClear(plus(spot, [side * HALF_WIDTH_MM, 0])));

  return targets.map((target) => {
    const spots = STAND_OFFS_MM.flatMap((standOff) =>
      SIDES_DEG.map((side) =>
        plus(originOf(target), times(directionOf(side), target.radiusMm + standOff)),
      ),
    );
    return spots.find(hasRoom) ?? spots[0];
  });
}
