import { findPupil, walkPupil } from "./rays/Pupil.js";
import { alteredCourse, forwardPath } from "./routes/course.js";
import { pilotHeight, startAt } from "./scenes.js";

/** Aims light from any point of a Scene along one of its courses. */
export class Field {
  /** Null if nothing on the course closes round the light. A screen is no stop. */
  static along(scene, course) {
    const path = forwardPath(course);
    const height = pilotHeight(scene, course);
    const start = startAt(scene, course, height, 0);
    const tuning = path.tunedTo(course.last.wavelengthNm);
    const known = findPupil(path, tuning, start, 0, (edge) => !edge.isSquare);
    return known && new Field(scene, course, known, height);
  }

  constructor(scene, course, known, knownHeight) {
    this.scene = scene;
    this.course = course;
    this.path = known.path;
    /** For the wavelength at which the route was found. */
    this.tuning = known.path.tunedTo(course.last.wavelengthNm);
    this.known = known;
    this.knownHeight = knownHeight;
  }

  /** The Pupil of the point at a height `v` and `z` out of the board, or null if it has none. */
  pupilAt(v, z = 0, tuning = this.tuning) {
    const { scene, course, knownHeight } = this;
    return walkPupil(this.known, tuning, (part) =>
      startAt(scene, course, knownHeight + part * (v - knownHeight), part * z),
    );
  }

  /** The same with only real edges to stop the light, and not its source's own width; or null. */
  opened() {
    const open = (surface) => (surface.elementId ? surface : { ...surface, outerMm: Infinity });
    return Field.along(this.scene, alteredCourse(this.course, open));
  }

  /** The same route and the same glasses, with `change(surface)` in place of each surface. */
  altered(change) {
    const course = alteredCourse(this.course, change);
    const path = Object.assign(forwardPath(course), { tunings: this.path.tunings });
    return new Field(
      this.scene,
      course,
      this.known.moved(this.known.start, 0, 0, path),
      this.knownHeight,
    );
  }
}
