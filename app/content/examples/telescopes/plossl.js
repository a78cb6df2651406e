import { designElements } from "../../designElements.js";
import { plossl } from "../../designs/index.js";
import { BLUE, GREEN, label, RED, slit, source } from "../parts.js";

const starImage = (y) => ({ x: 2.54, y, rayCount: 5, spreadDeg: 11 });

export default {
  id: "plossl",
  title: "Plössl eyepiece",
  idea: "Two doublets face each other",
  topics: ["eyepiece", "cemented doublet"],
  elements: [
    source("centre-star", { ...starImage(0), wavelengthsNm: GREEN }),
    source("upper-star", { ...starImage(8), wavelengthsNm: RED }),
    source("lower-star", { ...starImage(-8), wavelengthsNm: BLUE }),
    ...designElements(plossl, { widthsMm: [26, 26, 26, 26] }).lenses,
    slit("pupil", { x: 58, widthMm: 7, lengthMm: 22 }),
  ],
  annotations: [label("Your pupil", [58, 14])],
  upright: true,
  note: `
The three points on the left are stars, or rather the images of stars that a telescope has just
made. The eyepiece has two jobs to do with them.

The first is to turn each point into parallel rays, which a relaxed eye can focus. Any magnifying
glass could do that for the green one. The second is harder: to bend all the bundles through one
small opening, your pupil, without smearing the ones that pass near the rim of the glass. The red
and blue bundles each turn through 18°.

The Plössl does it with two identical cemented pairs, almost touching, belly to belly. Each pair
corrects its own colour fringes, and sharing the bend between them keeps it gentle. Together they
have a focal length of 25.40 mm. The bundles cross 17 mm behind the last surface, a distance called
the *eye relief*, and that is where your eye belongs. If you buy a first telescope, an eyepiece much
like this may well be in the box.

## Where to put your eye

- The slit plays the part of your pupil. Lean back, by setting its **X** to 78 mm. The outer stars
  are cut off, and only the middle of the view is left.
- Return, and shrink its **Slit width** to 3 mm, as daylight would. All three stars dim together, but
  none disappears.

> Prescription: MIL-HDBK-141, Optical Design (1962), table 14.5.
`,
};
