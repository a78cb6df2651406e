import { madeOf, medium, ruler, source, YELLOW } from "../parts.js";

export default {
  id: "shallow-pool",
  title: "Shallow pool",
  idea: "Water is deeper than it looks",
  topics: ["refraction", "apparent depth", "virtual image"],
  elements: [
    source("coin", { y: -100, angleDeg: 90, wavelengthsNm: YELLOW, rayCount: 4, spreadDeg: 24 }),
    medium("pool", { y: -54, thicknessMm: 170, widthMm: 108, ...madeOf("water") }),
  ],
  annotations: [ruler([-38, 0], [-38, -100]), ruler([38, -75], [38, 0])],
  overlays: { images: true, brightness: -0.5 },
  upright: true,
  note: `
A coin lies under 100 mm of water. Reach for it, and your fingers will close on nothing, because it
looks only 75.0 mm down.

You judge distance by how quickly rays spread apart: the faster they spread, the nearer their source
must be. As the coin's light leaves the water, each ray bends away from the vertical, and the bundle
opens wider. Run the new directions backwards, along the dashed lines, and they meet well short of
the coin. That is where you see it.

For someone looking straight down, the depth is simply divided by the index of water, 1.333. Every
pool, stream and bath is a third deeper than it appears, which is worth remembering before you step
into one that seems to come up to your chest. The same lifting makes a straw look snapped where it
enters a drink. Herons, which hunt through the surface, have to allow for it at every strike.

## Look again

- View it from the side of the pool, by setting the source's **Angle** to 55° and its **Spread** to
  4°. Now the coin seems a mere 36 mm deep. That is why the far end of a swimming pool always looks
  like the shallow end.
- Start afresh, and fill the pool with something denser: a **Refractive index** of 2. The coin rises to about
  half its true depth.
`,
};
