const LEVELS = 48;
// No splitter's light lies on the border of two levels, where rounding would choose its turn.
const BRIGHTEST = 1.37;

/** Beams that wait, to be taken brightest first to within a factor of two. */
export class BeamQueue {
  constructor() {
    this.levels = [];
    this.first = 0;
    this.size = 0;
  }

  push(beam, brightness) {
    const level = Math.max(0, Math.min(LEVELS, Math.floor(Math.log2(BRIGHTEST / brightness))));
    while (this.levels.length <= level) this.levels.push([]);
    this.levels[level].push(beam);
    this.first = Math.min(this.first, level);
    this.size += 1;
  }

  beams() {
    return this.levels.flat();
  }

  pop() {
    while (this.levels[this.first].length === 0) this.first += 1;
    this.size -= 1;
    return this.levels[this.first].pop();
  }
}
