import { aimedAt, BLUE, label, mirror, screen, source, YELLOW } from "../parts.js";

export default {
  id: "newtonian",
  title: "Newtonian",
  idea: "A flat mirror moves the focus and nothing else",
  topics: ["reflector", "parabolic mirror"],
  elements: [
    source("moon-top", {
      ...aimedAt([0, 0], -0.25, 640),
      wavelengthsNm: YELLOW,
      rayCount: 8,
      beamWidthMm: 280,
    }),
    source("moon-bottom", {
      ...aimedAt([0, 0], 0.25, 640),
      wavelengthsNm: BLUE,
      rayCount: 7,
      beamWidthMm: 240,
    }),
    mirror("primary", { lengthMm: 300, curvatureMm: -1500, conic: -1, opaqueBack: true }),
    mirror("flat", { x: -532, y: -8, angleDeg: -135, lengthMm: 130, opaqueBack: true }),
    screen("sensor", { x: -540, y: 210, angleDeg: 90, lengthMm: 60 }),
  ],
  annotations: [label("Parabola", [-30, 185]), label("Sensor", [-440, 210])],
  upright: true,
  note: `
A mirror has one great advantage over a lens: it treats all colours alike. It also has one great
drawback. It forms its image in front of itself, where your head would block the light.

The Newtonian's way out is a small flat mirror, set at 45°, that catches the converging light and
tips it out through the side of the tube. A flat has no focusing power at all. The light travels 540
mm from the big mirror to the flat and 210 mm from there to the sensor, and the total is still the
focal length, 750 mm.

The two colours here come from opposite edges of the Moon, 0.5° apart. That makes its image 6.5 mm
wide. Zoom in on the sensor and you will measure 6.6 mm, because the rim of such a deep mirror
smears each point outwards a little.

Some incoming rays die on the back of the flat. On this board that looks like a serious loss, but a
real mirror is a disc, and a shadow a third of its width takes only a ninth of its light. With just
one curved surface to make, this is the cheapest big telescope you can buy.

## What does the flat do?

- **Switch off** Mirror 2 to find out. The image forms out in front, and it is 6.6 mm wide as
  before.
- Bring it back and knock its **Angle** to −133°. A nudge of two degrees moves the Moon by 15 mm,
  which is why owners are forever realigning them.
`,
};
