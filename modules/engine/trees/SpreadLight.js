/** Light that leaves a segment in many directions, from a Streak or a Patch. */
export class SpreadLight {
  /** `room` is a Ray to work in. */
  constructor(origin, segment, room) {
    this.cause = origin.cause;
    this.power = origin.share;
    this.wavelengthNm = origin.wavelengthNm;
    this.origin = origin;
    this.segment = segment;
    this.room = room;
  }

  /** A ray of it to launch. Equal steps of `along` and `turn`, each 0 to 1, hold equal power. */
  start(along, turn) {
    const { origin, room, wavelengthNm, cause } = this;
    origin.emit(room, along, turn);
    const { x, y, dx, dy, s1, s2, s3, medium, surface } = room;
    const after = surface === null ? null : this.segment;
    return { x, y, dx, dy, wavelengthNm, s1, s2, s3, medium: medium.index, after, began: cause };
  }
}
