import { JOINT_MM } from "../constants.js";

const { abs, ceil, max, sqrt } = Math;

const CLEAR_MM = 10 * JOINT_MM;

/** A logged segment of a parallel beam, and how its two ends shift from one ray to the next. */
export class Strand {
  /** Its start shifts as the end of the one `before` it does. */
  constructor({ x1Of, y1Of, x2Of, y2Of, surfaceOf }, i, surfaces, before) {
    const { endShiftX: shiftX, endShiftY: shiftY } = before;
    const toX = x2Of[i] - x1Of[i];
    const toY = y2Of[i] - y1Of[i];
    const length = sqrt(toX * toX + toY * toY);
    const dx = toX / length;
    const dy = toY / length;
    const end = surfaceOf[i] < 0 ? null : surfaces[surfaceOf[i]];
    const longer = end ? -(shiftX * end.ux + shiftY * end.uy) / (dx * end.ux + dy * end.uy) : 0;
    this.x = x1Of[i];
    this.y = y1Of[i];
    this.dx = dx;
    this.dy = dy;
    this.length = end ? length : Infinity;
    this.startShiftX = shiftX;
    this.startShiftY = shiftY;
    this.endShiftX = shiftX + longer * dx;
    this.endShiftY = shiftY + longer * dy;
  }

  /** How many of up to `most` further rays have this segment, before a corner is in its way. */
  repeatsAmong(surfaces, most) {
    const { x, y, dx, dy, length } = this;
    const gap = this.startShiftY * dx - this.startShiftX * dy;
    if (!(abs(gap) > CLEAR_MM)) return 0;
    const margin = CLEAR_MM / abs(gap);
    const startGain = this.startShiftX * dx + this.startShiftY * dy;
    const endGain = this.endShiftX * dx + this.endShiftY * dy;
    // Most surfaces lie wholly to one side of the band that those rays would fill.
    const bandMiddle = y * dx - x * dy + (gap * most) / 2;
    const halfBand = (abs(gap) * most) / 2 + CLEAR_MM;
    let repeats = most;
    for (let i = 0; i < surfaces.length; i++) {
      const { middleX, middleY, maxV } = surfaces[i];
      if (abs(middleY * dx - middleX * dy - bandMiddle) > halfBand + maxV) continue;
      const { ux, uy } = surfaces[i];
      for (let side = -1; side <= 1; side += 2) {
        const toX = middleX - side * maxV * uy - x;
        const toY = middleY + side * maxV * ux - y;
        const steps = (toY * dx - toX * dy) / gap;
        if (steps < -margin || steps > repeats + margin) continue;
        const ahead = toX * dx + toY * dy;
        if (ahead > steps * startGain - CLEAR_MM && ahead < length + steps * endGain + CLEAR_MM)
          repeats = max(0, ceil(steps - margin) - 1);
      }
    }
    return repeats;
  }
}
