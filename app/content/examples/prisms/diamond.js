import { WHITE_LIGHT_NM } from "../../../../modules/materials/index.js";
import { label, madeOf, medium, source } from "../parts.js";

// A round brilliant in section: the crown slopes at 34.5° and the pavilion at 40.75°.
// prettier-ignore
const BRILLIANT = { shape: "polygon", vertices: [[0, -25.85], [30, 0], [15.9, 9.69], [-15.9, 9.69], [-30, 0]] };

const OVERHEAD = {
  y: 45,
  angleDeg: -90,
  wavelengthsNm: WHITE_LIGHT_NM,
  rayCount: 2,
  beamWidthMm: 10,
};

export default {
  id: "diamond",
  title: "Why diamonds sparkle",
  idea: "A high index traps light",
  topics: ["total internal reflection (TIR)", "critical angle", "refractive index"],
  elements: [
    source("right-lamp", { ...OVERHEAD, x: -8 }),
    source("left-lamp", { ...OVERHEAD, x: -78, wavelengthsNm: [460, 535, 635] }),
    medium("diamond", { ...BRILLIANT, ...madeOf("diamond") }),
    medium("fake", { ...BRILLIANT, x: -70 }),
  ],
  annotations: [label("Diamond", [0, -34]), label("Glass", [-84, -30])],
  overlays: { brightness: -0.5 },
  note: `
Two stones, cut to exactly the same shape, lie under the same kind of lamp. The glass one lets most
of the light fall out of its bottom. The diamond throws it back at you.

*Total internal reflection* needs two things: a lower refractive index beyond the surface, and an
angle of incidence, measured from the normal, above the *critical angle*. From glass into air that
limit is 41.8°. Diamond has an index of 2.42, one of the highest of any clear material, and its
limit is just 24.4°. The lower facets are cut so that light from above meets them at 41°. In glass
that is just inside the limit, and the light gets out. In diamond it is far beyond, so the facets
act as perfect mirrors.

Add up every ray on this flat board, and the diamond sends 88% of the light back upwards, against
35% for the glass. It leaves through the top at a slant, which splits it into the flashes of colour
that jewellers call *fire*. As you move, different facets take their turn to aim one at your eye.

## Spot the fake

- Set the **Material** of Medium 1 to Sapphire. Its index of 1.77 is still enough to trap the light,
  but the widest flash of colour narrows from 1.3° to 0.4°.
- Tip the glass stone, Medium 2, to an **Angle** of −6°. Suddenly it returns 96%. Glass can sparkle,
  but only from lucky directions.
`,
};
