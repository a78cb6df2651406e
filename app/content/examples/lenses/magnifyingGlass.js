import { fanningFrom, label, lens, ruler, source, YELLOW } from "../parts.js";

export default {
  id: "magnifying-glass",
  title: "Magnifying glass",
  idea: "Inside the focal length, the image is virtual",
  topics: ["convex lens", "virtual image", "ray diagram", "magnifier"],
  elements: [
    source("tip", {
      ...fanningFrom([-41.6667, 24], [0, 0], [0, 48]),
      wavelengthsNm: YELLOW,
      rayCount: 5,
    }),
    lens("lens", { widthMm: 112, idealFocalMm: 50 }),
  ],
  annotations: [label("Eye", [50, -56]), ruler([-250, -72], [0, -72])],
  overlays: { axis: true, images: true, objectArrows: true },
  upright: true,
  note: `
To see something small, you bring it closer. That works until about 250 mm, the customary *near
point*. Any nearer and a typical adult eye struggles to focus. A magnifying glass is a way of
cheating that limit.

The little arrow stands 41.7 mm from a lens whose focal length is 50 mm. It is so close that its
rays are spreading too steeply for the lens to pull them back together. They leave still spreading,
only less so.

Your eye knows nothing about the bend. It assumes, as always, that light has come in straight lines,
and the dashed lines show where that assumption leads: to a big, upright arrow 250 mm from the lens,
comfortable to focus on and 6 times the size. No light has ever been there, and a screen in that
spot would show nothing, so the image is called *virtual*. Jewellers and stamp collectors spend
their days looking at such things.

## Slide the object

- Move the source to an **X** of −25 mm. Nearer the lens is worse: the magnification drops to 2.
- Take it out past the focal point, to an **X** of −75 mm. The rays now meet on your side of the
  lens, in a real image that hangs upside down. That is the flip you see when you lift a magnifier
  too far off the page.
`,
};
