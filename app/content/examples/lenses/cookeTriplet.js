import { cookeTriplet } from "../../designs/index.js";
import { BLUE, GREEN, RED } from "../parts.js";
import { camera } from "./camera.js";

export default {
  id: "cooke-triplet",
  title: "Cooke triplet",
  idea: "Three lenses balance the main aberrations",
  topics: ["camera lens", "aberrations", "aperture stop"],
  elements: camera(cookeTriplet, {
    widthsMm: [22, 16, 19],
    stop: { widthMm: 11.9, lengthMm: 26 },
    sensorMm: 44,
    startX: -34,
    bundles: [
      { id: "centre", wavelengthsNm: GREEN, beamWidthMm: 14 },
      { id: "rising", wavelengthsNm: RED, beamWidthMm: 13, fieldDeg: 20, pupilX: 12 },
      { id: "falling", wavelengthsNm: BLUE, beamWidthMm: 13, fieldDeg: -20, pupilX: 12 },
    ],
  }),
  upright: true,
  note: `
Three distant lamps shine into a camera: a green one straight ahead, and a red and a blue one 20° to
either side. Each sends a bundle of parallel rays, and each bundle closes to its own point on the
flat sensor. That is all a photograph is, repeated for millions of directions at once.

One lens cannot do it well. Its rim focuses too soon, its colours focus apart, and its sharpest
image lies on a bowl. Such faults are called *aberrations*. A diverging lens has the same faults
with the opposite sign, so the triplet puts a strong one, of flint glass, between two converging
lenses.

Why doesn't it cancel the focusing too? Look at the green bundle: it has already narrowed by the
time it gets there. A lens bends a ray less the nearer it passes to the centre, so the middle lens
loses some of its grip. What remains is a focal length of 52.04 mm. With six curves and two gaps to
choose, a designer has just enough freedom to tame every main aberration, which is why you find
triplets in so many slide projectors and simple film cameras.

## Upset the balance

- **Switch off** Lens 2. The focal length collapses to 20.9 mm, so you can see how hard that thin
  piece was pushing back.
- Switch it back on, and close the **Slit width** to 6 mm. Fewer rays get through, but all three
  points stay where they were: a stop sets the brightness, not the framing.

> Prescription: Smith (1998), 52 mm f/3.5, from the LensLibrary collection.
`,
};
