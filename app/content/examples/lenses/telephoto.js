import { telephoto } from "../../designs/index.js";
import { aimedAt, GREEN, label, lens, RED, ruler, screen, source } from "../parts.js";
import { camera } from "./camera.js";

const CENTRE = { wavelengthsNm: GREEN, beamWidthMm: 21, rayCount: 4 };
const RISING = { wavelengthsNm: RED, beamWidthMm: 20, rayCount: 4 };

export default {
  id: "telephoto",
  title: "Telephoto",
  idea: "A lens shorter than its focal length",
  topics: ["camera lens", "focal length", "principal planes"],
  elements: [
    ...camera(telephoto, {
      widthsMm: [25, 25, 22, 24, 24],
      stop: { widthMm: 20.4, lengthMm: 30 },
      sensorMm: 42,
      startX: -42,
      bundles: [
        { id: "centre", ...CENTRE },
        { id: "rising", ...RISING, fieldDeg: 7, pupilX: 7.1 },
      ],
    }),
    source("plain-centre", { ...CENTRE, x: -42, y: -62 }),
    source("plain-rising", { ...RISING, ...aimedAt([-20.93, -62], 7, 21) }),
    lens("plain-lens", { x: -20.93, y: -62, widthMm: 30, idealFocalMm: 127.02 }),
    screen("plain-sensor", { x: 106.09, y: -62, lengthMm: 42 }),
  ],
  annotations: [
    label("Telephoto", [20, -21]),
    label("Single lens", [0, -42]),
    ruler([106.09, 27], [0, 27]),
    ruler([-20.93, -88], [106.09, -88]),
  ],
  upright: true,
  note: `
A distant bird makes a bigger image if the focal length is longer. With a single lens, that means a
longer camera: the glass has to stand a full focal length from the sensor. Wildlife photographers
would need very long bags.

The telephoto beside it takes the same picture. Its red and green points land 15.6 mm apart, just as
they do behind the single lens, so it must have the same focal length, 127.02 mm. But read the
rulers. From its front to the sensor is only 106.09 mm.

The front pair is much stronger than it needs to be, and starts the light converging steeply. Before
the rays can meet, the rear group, which diverges, eases them into a slimmer cone. All that the
sensor can tell is the angle of that final cone. Extend it backwards until it is as wide as the
incoming beam and you reach a spot in the empty air ahead of the glass, exactly level with the
single lens. Focal length is measured from that spot, the *principal plane*.

## Take it apart

- **Switch off** Lens 3, Lens 4 and Lens 5. On its own, the front pair has a focal length of just 71
  mm.
- Try shortening the simple camera instead: move Lens 6 to an **X** of 0 mm. Each point turns into a
  blur 3.5 mm wide.

> Prescription: M. Laikin, Lens Design, 4th edition (2007), page 91, as given in Optiland.
`,
};
