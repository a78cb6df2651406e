import { CREST_UNIT } from "../../drawing/index.js";

const { abs, round } = Math;

// In points: ends this near are joined, and a corner that is this slight is left out.
const JOINED_WITHIN = 0.5;
const STRAIGHT_WITHIN = 0.06;

/** Joins the pieces of a crest into as few lines as will do, and adds them to a list of paths. */
export class CrestPen {
  constructor() {
    this.paths = null;
    this.phase = 0;
    this.text = "";
    /** The last point written, in CREST_UNITs, and the end of the line so far, in points. */
    this.writtenX = this.writtenY = 0;
    this.x = this.y = 0.5;
  }

  writeEnd() {
    const [x, y] = [round(this.x / CREST_UNIT), round(this.y / CREST_UNIT)];
    this.text += `l${x - this.writtenX} ${y - this.writtenY}`;
    this.writtenX = x;
    this.writtenY = y;
  }

  lift() {
    if (this.paths === null) return;
    this.writeEnd();
    this.paths[this.phase] += this.text;
    this.paths = null;
  }

  draw(paths, phase, { x1, y1, x2, y2 }) {
    const goesOn = paths === this.paths && abs(x1 - this.x) + abs(y1 - this.y) < JOINED_WITHIN;
    if (goesOn) {
      const [fromX, fromY] = [this.writtenX * CREST_UNIT, this.writtenY * CREST_UNIT];
      const aside = abs((x1 - fromX) * (y2 - fromY) - (y1 - fromY) * (x2 - fromX));
      if (aside > STRAIGHT_WITHIN * (abs(x2 - fromX) + abs(y2 - fromY))) this.writeEnd();
    } else {
      this.lift();
      this.paths = paths;
      this.phase = phase;
      this.writtenX = round(x1 / CREST_UNIT);
      this.writtenY = round(y1 / CREST_UNIT);
      this.text = `M${this.writtenX} ${this.writtenY}`;
    }
    this.x = x2;
    this.y = y2;
  }
}
