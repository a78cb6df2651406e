import { aimedAt, BLUE, label, lens, RED, ruler, screen, source } from "../parts.js";

const STARLIGHT = { rayCount: 4, beamWidthMm: 50 };

/** An objective at height `y`, pointed at two stars whose images would be 12 mm apart. */
const telescope = (name, y) => [
  source(`${name}-centre`, { ...STARLIGHT, x: -24, y, wavelengthsNm: BLUE }),
  source(`${name}-edge`, { ...STARLIGHT, ...aimedAt([0, y], 4.574, 24), wavelengthsNm: RED }),
  lens(`${name}-objective`, { y, widthMm: 64, idealFocalMm: 150 }),
];

export default {
  id: "barlow",
  title: "Barlow lens",
  idea: "A diverging lens stretches the focus",
  topics: ["concave lens", "focal length"],
  elements: [
    ...telescope("long", 0),
    lens("barlow", { x: 100, widthMm: 46, idealFocalMm: -100 }),
    screen("long-sensor", { x: 200, y: 8, lengthMm: 60 }),
    ...telescope("plain", 84),
    screen("plain-sensor", { x: 150, y: 92, lengthMm: 60 }),
  ],
  annotations: [
    label("Barlow", [100, -38]),
    ruler([162, 84], [162, 96]),
    ruler([212, 0], [212, 24]),
  ],
  upright: true,
  note: `
Two identical telescopes are pointed at the same pair of stars. On one sensor the stars land 12 mm
apart. On the other they land 24 mm apart, thanks to one extra lens. Oddly, it is a diverging lens,
the kind that usually makes things look smaller.

What matters is where it stands. Light is already converging when it gets there, 50 mm short of its
focus. The Barlow, with a focal length of −100 mm, is too weak to stop that, so it only delays it,
and the rays now take 100 mm to meet. All that while the red bundle is drifting away from the blue
one. Twice the distance gives twice the drift.

Stargazers like it because it slips in ahead of any eyepiece and doubles the magnification, so three
eyepieces do the work of six. Photographers call the same thing a teleconverter. Neither gets
something for nothing: no extra light has come in, and in 3D a picture twice as wide is spread over
four times the area.

## One lens, many magnifications

The figure printed on a Barlow's barrel is true at only one spacing.

- Slide Lens 2 forward to an **X** of 90 mm. The focus runs out to 150 mm behind it, and the gain
  rises to 2.5.
- Slide it back to an **X** of 130 mm. So near the focus it has little left to work on, and the gain
  is 1.25.
`,
};
