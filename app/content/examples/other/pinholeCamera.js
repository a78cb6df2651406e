import { headingDeg } from "../../../../modules/basics/index.js";
import { CYAN, GREEN, RED, screen, slit, source, YELLOW } from "../parts.js";

const lamp = (id, y, wavelengthsNm) =>
  source(id, {
    x: -150,
    y,
    angleDeg: headingDeg([-150, y], [0, 0]),
    wavelengthsNm,
    rayCount: 3,
    spreadDeg: 8,
  });

export default {
  id: "pinhole-camera",
  title: "Pinhole camera",
  idea: "Straight rays turn the picture over",
  topics: ["camera obscura", "rectilinear propagation"],
  elements: [
    lamp("red", 60, RED),
    lamp("yellow", 30, YELLOW),
    lamp("green", 0, GREEN),
    lamp("cyan", -30, CYAN),
    lamp("violet", -60, [420]),
    slit("pinhole", { widthMm: 3, lengthMm: 54 }),
    screen("screen", { x: 50, lengthMm: 90 }),
  ],
  upright: true,
  note: `
Hold a sheet of paper up to a window and no picture appears on it. That is not for lack of light
from the view. It is because every spot on the paper gets light from *all* of the view, and the
mixture is a blank.

A pinhole unmixes it by throwing nearly everything away. Each of these five lamps sends out a spray
of rays, and just one of them finds the hole. Each spot on the screen can now see only one lamp.
Since the rays are straight and all cross at the hole, the colours land in reverse order.

The size comes from similar triangles. The yellow lamp is 30 mm off the axis and 150 mm from the
hole. The screen is 50 mm behind it, a third as far, so the yellow spot falls at −10 mm. There is
nothing to focus: near and far are equally sharp, and equally dim.

The round dapples of light under a tree are pinhole pictures of the Sun, made by gaps between the
leaves. During a partial eclipse, they all turn into crescents. Watch them on the ground, and never
look at the Sun itself, even through a pinhole or during an eclipse.

## Bigger, or brighter?

- Pull the screen back to an **X** of 100 mm. The picture doubles in size and needs no refocusing.
- Get greedy, and widen the **Slit width** to 30 mm. About 7.5 times as much light comes in, and
  the colours trample on each other. A lens is the way to have both.
`,
};
