import { test } from "node:test";

import { designElements } from "../../app/content/designElements.js";
import * as designs from "../../app/content/designs/index.js";
import { toLocal } from "../../modules/basics/index.js";
import { LINE_NM } from "../../modules/materials/index.js";
import { assertNear, axisCrossingOf, carried, FRAMES, laser, mainPath } from "../support/optics.js";

const PARAXIAL_HEIGHT_MM = 0.002;

/** The last segment of a ray that enters parallel to the axis, in the bench's own frame. */
function emerging(lenses, frame, heightMm, wavelengthNm) {
  const bench = [laser({ y: heightMm, wavelengthsNm: [wavelengthNm] }), ...lenses];
  const last = mainPath(carried(bench, frame)).at(-1);
  const [x1, y1] = toLocal(frame, [last.x1, last.y1]);
  const [x2, y2] = toLocal(frame, [last.x2, last.y2]);
  return { x1, y1, x2, y2 };
}

for (const design of Object.values(designs)) {
  test(`${design.title} has its focal length and axis crossings at any angle`, () => {
    FRAMES.forEach((frame, i) => {
      const { lenses, lastVertexX } = designElements(design, { coated: i % 2 === 0 });
      const paraxial = emerging(lenses, frame, PARAXIAL_HEIGHT_MM, LINE_NM.d);
      const slope = (paraxial.y2 - paraxial.y1) / (paraxial.x2 - paraxial.x1);
      assertNear(-PARAXIAL_HEIGHT_MM / slope, design.eflMm, 0.001);
      assertNear(axisCrossingOf(paraxial) - lastVertexX, design.bflMm, 0.001);
      for (const { heightMm, wavelengthNm, crossingMm } of design.exactRays) {
        const exact = emerging(lenses, frame, heightMm, wavelengthNm);
        assertNear(axisCrossingOf(exact) - lastVertexX, crossingMm, 0.001);
      }
    });
  });
}
