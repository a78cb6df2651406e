import { field } from "../kinds/index.js";
import { phrase } from "../text/index.js";
import { LIMITS } from "./limits.js";

const optional = true;

/** How many [x, y] points each annotation has. A protractor's vertex is its middle point. */
export const ANNOTATION_POINTS = { label: 1, ruler: 2, protractor: 3, line: 2, arrow: 2 };

export const ANNOTATION_TEXT = field.text("text", "", {
  optional,
  mayBeBlank: true,
  maxLength: LIMITS.labelLength,
});

/** A label that has a height is lettered on the board, and grows with it. */
export const LETTERING_FIELDS = {
  heightMm: field.length("height", 10),
  anchor: field.choice("anchor", ["middle", "start", "end"], { optional }),
};

export const SCHEME_NAME = field.text("name", "Untitled", {
  optional,
  maxLength: LIMITS.nameLength,
});

/** The scheme's own fields. Files, links and the reader follow from this table. */
export const SCHEME_FIELDS = {
  name: SCHEME_NAME,
  upright: field.toggle("upright", false, { optional }),
};

export const OVERLAY_FIELDS = {
  axis: field.toggle("axisAndFoci", false, { optional }),
  arrows: field.toggle("directionArrows", false, { optional }),
  polarization: field.toggle("polarizationMarks", false, { optional }),
  images: field.toggle("imagePoints", false, { optional }),
  objectArrows: field.toggle("objectArrows", false, { optional }),
  normals: field.toggle("normals", false, { optional }),
  equation: field.toggle("equation", false, { optional }),
  stretch: field.number("stretch", null, {
    optional,
    min: 1,
    max: 100,
    nullLabel: phrase("kinds:nulls.automatic"),
  }),
  brightness: field.number("faintRays", 0, { optional, min: -1, max: 1, step: 0.1 }),
  light: field.choice("showLight", ["rays", "glow", "waves"], { optional }),
};
