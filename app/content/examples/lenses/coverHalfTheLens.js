import { BLUE, fanningFrom, GREEN, label, lens, RED, screen, source, wall } from "../parts.js";

const lampAt = (y) => ({ ...fanningFrom([-100, y], [0, -36], [0, 36]), rayCount: 6 });

export default {
  id: "cover-half-the-lens",
  title: "Cover half the lens",
  idea: "The image dims but stays whole",
  topics: ["convex lens", "real image", "aperture"],
  elements: [
    source("middle", { ...lampAt(0), wavelengthsNm: GREEN }),
    source("top", { ...lampAt(36), wavelengthsNm: RED }),
    source("bottom", { ...lampAt(-36), wavelengthsNm: BLUE }),
    wall("card", { x: -5, y: 26, lengthMm: 52 }),
    lens("lens", { widthMm: 90, idealFocalMm: 50 }),
    screen("screen", { x: 100, lengthMm: 100 }),
  ],
  annotations: [label("Card", [-5, 61])],
  upright: true,
  note: `
Here is a question that catches out most people, including some with physics degrees. A lens throws
a picture onto a screen, and you cover the top half of the lens with a card. Which half of the
picture disappears?

Neither. The red, green and blue lamps stand for the top, middle and bottom of an object, and all
three still reach the screen, each in its usual place. The trap is to imagine that the top of the
lens looks after one part of the picture and the bottom after another. In fact every lamp shines on
the whole lens, and every patch of the lens makes a complete image by itself. The images lie on top
of each other and add up.

So the card removes rays, not places. The screen receives 0.50 of the light that it would get
without it, and the picture is merely dimmer. For the same reason, a crumb on the front of a big
camera lens leaves no crumb-shaped hole in the photograph, and the world does not shrink when your
pupils do.

## Test it harder

- Set the card's **Y** to 0 mm, so that it hides the middle of the lens. Two rays from each lamp
  slip past, and they are enough.
- Undo that, and slide the card up against the screen, to an **X** of 95 mm. There the rays have
  been sorted by lamp, and the blue one vanishes completely.
`,
};
