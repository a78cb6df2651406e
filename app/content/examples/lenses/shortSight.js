import { GREEN, label, lens, medium, screen, source, YELLOW } from "../parts.js";

/** A round tank of water with a lens inside its front, which is at x = 0. It sees sharply at 500 mm. */
const modelEye = (name, y) => [
  medium(`${name}-eye`, { x: 50, y, shape: "disc", widthMm: 100, glass: { A: 1.333, B: 0 } }),
  lens(`${name}-lens`, {
    x: 14,
    y,
    widthMm: 44,
    thicknessMm: 10,
    r1Mm: 50,
    r2Mm: -111,
    glass: { A: 1.7, B: 0 },
    coated: true,
  }),
  screen(`${name}-retina`, { x: 97, y, lengthMm: 30 }),
];

const FAR_LIGHT = { x: -90, rayCount: 7, beamWidthMm: 30 };

export default {
  id: "short-sight",
  title: "Short sight and glasses",
  idea: "Glasses bring the horizon within reach",
  topics: ["the eye", "myopia or nearsightedness", "concave lens"],
  elements: [
    source("aided-light", { ...FAR_LIGHT, wavelengthsNm: GREEN }),
    source("bare-light", { ...FAR_LIGHT, y: 110, wavelengthsNm: YELLOW }),
    lens("glasses", { x: -13.5, widthMm: 76, thicknessMm: 3, r1Mm: null, r2Mm: 244, coated: true }),
    ...modelEye("aided", 0),
    ...modelEye("bare", 110),
  ],
  annotations: [label("Blurred", [130, 110]), label("Sharp", [130, 0])],
  overlays: { brightness: -0.6 },
  upright: true,
  note: `
These are two classroom models of the same eye, about four times life size: a round tank of water
with a lens in front and a retina behind. Both are looking at something far away.

The eye is slightly too long for its lens. The yellow light shows what follows. Its rays cross
before they reach the retina and have spread out again by the time they land, so every distant point
becomes a disc. Nearer things focus further back, and at 500 mm they come out sharp. That distance
is this eye's *far point*.

Glasses do nothing to the eye itself. They move the world. The diverging lens in the green beam
spreads parallel rays just enough that they seem to come from the far point, where the eye can
already see. It sits 12 mm in front, so it needs a focal length of −488 mm. An optician writes down
one over that length in metres: −2.05 *dioptres*. If you wear glasses for distance, you can work
backwards from your own prescription to find how far you can see without them.

## Be the optician

- Hand over the wrong pair: set the **Back radius** of Lens 1 to 120 mm. These are too strong, and
  the rays now hit the retina before they have met.
- Make the bare eye squint, by narrowing the **Beam width** of Source 2 to 8 mm. Its blur falls from
  4 mm to 1 mm, with no glasses at all.
`,
};
