import { blend, TINTS } from "../palette.js";
import { edgeOf } from "./glass.js";

/** A fine frame round each subject's picture. Returns the seats that the frames stand on. */
export function buildSubjectFrames({ pictures, stance }, paint) {
  return pictures
    .filter(({ sourceIds }) => sourceIds)
    .map(({ corners: [topLeft, topRight, bottomLeft] }) => {
      const bottomRight = bottomLeft.map((value, i) => value + topRight[i] - topLeft[i]);
      const frame = [topLeft, topRight, bottomRight, bottomLeft, topLeft];
      paint.thread(
        frame.map((point) => ({ point, color: edgeOf(TINTS.smoke) })),
        1,
      );
      const [lowest] = frame
        .slice(1)
        .map((corner, i) => stance.toRoom(blend(frame[i], corner, 0.5)))
        .sort((a, b) => a[2] - b[2]);
      return { point: lowest, reach: 0 };
    });
}
