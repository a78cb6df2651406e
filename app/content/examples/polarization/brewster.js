import {
  aimedAt,
  along,
  detector,
  GREEN,
  label,
  medium,
  past,
  protractor,
  RED,
  source,
} from "../parts.js";

const INCIDENCE_DEG = 56.31;

/** A polarized ray aimed at a point of the surface, and a detector for its reflection. */
const rayAt = (name, point, light) => [
  source(name, { ...aimedAt(point, INCIDENCE_DEG - 90, 62), polarization: "linear", ...light }),
  detector(`${name}-detector`, { ...past(point, 90 - INCIDENCE_DEG, 62), lengthMm: 14 }),
];

export default {
  id: "brewster",
  title: "Brewster's angle",
  idea: "One polarization does not reflect at all",
  topics: ["polarization by reflection", "Fresnel equations"],
  elements: [
    ...rayAt("in-plane", [-24, 0], { wavelengthsNm: RED }),
    ...rayAt("out-of-plane", [24, 0], { wavelengthsNm: GREEN, polAngleDeg: 90 }),
    medium("smoked-glass", { y: -20, thicknessMm: 130, absorptionPerMm: 0.08 }),
  ],
  annotations: [
    label("Dark", [27, 48]),
    protractor([-24, 26], [-24, 0], along([-24, 0], 90 + INCIDENCE_DEG, 26)),
  ],
  overlays: { brightness: 0.4 },
  note: `
Two rays strike the same slab of smoked glass at the same angle. The green one does what you would
expect: 14.8% of it glances off. The red one does not reflect at all, and the detector waiting for
it stays dark.

Colour has nothing to do with it. The green light vibrates parallel to the surface, out of the
board, while the red vibrates in the plane of the board.

A reflection is made by electrons in the glass, which the entering light sets shaking like tiny
aerials. An aerial sends nothing along its own length. At one special angle the reflected ray would
have to leave at a right angle to the ray inside the glass, and for the red light that is exactly
the direction in which the electrons are shaking. This is *Brewster's angle*. Its tangent equals the
index, which here makes it 56.31°.

Glare from a lake or a wet road comes off at about this slant, so it is mostly of the green ray's
kind, vibrating horizontally. Polarizing sunglasses block that one direction, and an angler can see
the fish.

## Bring the red back

- Set the **Polarization angle** of Source 1 to 90°. Now it reflects just as strongly as the green.
- Undo that, and change the slab's **Material** to Diamond. Its special angle is 67°, so at this one
  3% of the red returns.
`,
};
