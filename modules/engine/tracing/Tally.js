/** A log that only counts its segments. A checkpoint lets a run take back those that follow it. */
export class Tally {
  constructor() {
    this.count = 0;
  }

  add() {
    return this.count++;
  }

  noteEnd() {}

  noteTruncation() {}

  checkpoint() {
    return this.count;
  }

  restore(count) {
    this.count = count;
  }

  close() {
    return { count: this.count };
  }
}
