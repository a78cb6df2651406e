import { CYAN, fanningFrom, lens, source } from "../parts.js";

export default {
  id: "diverging-lens",
  title: "Diverging lens",
  idea: "The image is always upright and smaller",
  topics: ["concave lens", "virtual image", "ray diagram"],
  elements: [
    source("tip", {
      ...fanningFrom([-200, 90], [0, 0], [0, 90]),
      wavelengthsNm: CYAN,
      rayCount: 4,
    }),
    lens("lens", { widthMm: 200, idealFocalMm: -100 }),
  ],
  overlays: { axis: true, images: true, objectArrows: true },
  upright: true,
  note: `
Borrow the glasses of a short-sighted friend and hold them at arm's length. Everything you see
through them is small, sharp and the right way up, however near or far it is. Those lenses are
thinnest in the middle, and they push rays apart.

Two rays tell the whole story. One goes through the centre of the lens and carries straight on. The
outermost arrives parallel to the axis and is kicked outwards, as if it had come from the focal
point, F. Follow the pair backwards and they cross at the tip of the dashed arrow. So do all the
others.

A focal length of −100 mm and an object 200 mm away put that virtual image 66.7 mm from the lens, on
the object's own side, at a third of the height. The whole world, from the glass out to the horizon,
gets squeezed into the short stretch between the lens and F. That is how the spyhole in a front door
fits an entire visitor into a view the size of a coin.

## Can you make it magnify?

You cannot, but it is worth failing for yourself.

- Drag the lens towards the arrow, until its **X** is −150 mm. The image grows, but only to 0.67 of
  life size.
- Put it back and strengthen it, with a **Focal length** of −25 mm. The image shrinks to 0.11, and
  you have the spyhole.
`,
};
