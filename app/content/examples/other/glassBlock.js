import { medium, RED, ruler, screen, source } from "../parts.js";

export default {
  id: "glass-block",
  title: "Glass block",
  idea: "The ray steps sideways without turning",
  topics: ["refraction", "Snell's law", "lateral displacement"],
  elements: [
    source("laser", { x: -40, wavelengthsNm: RED }),
    medium("block", { y: 3, angleDeg: 45, widthMm: 56 }),
    screen("screen", { x: 44, y: 3, lengthMm: 36 }),
  ],
  annotations: [ruler([49, 0], [49, 6.58])],
  overlays: { axis: true },
  note: `
This is the first experiment in most optics courses, and it rewards a second look. The ray meets the
block at 45° and bends towards the square-on direction, crossing the glass at 28.1°. At the far face
it bends back by exactly as much, because that face is parallel to the first.

So the ray has not been turned at all. It has been moved over. After 20 mm of glass it is running
6.58 mm to one side of its old track.

Picture a line of people marching at a slant from a road onto sand. Those who reach the sand first
slow down first, and the line swings round. On the other side they are also the first to speed up,
and it swings back.

Every window does this to the whole view. You never notice, as all the directions are kept, and a
tree shifted by a millimetre looks like the same tree. Look through the corner of a thick glass
shelf, though, and an edge behind it seems to be broken. The faint rays leaving sideways are
reflections, one from each face, which is why a window at night shows a lamp twice.

## Widen the step

- Double the block's **Thickness** to 40 mm. The step doubles with it, to 13.2 mm.
- Undo that, and push the **Refractive index** up to 3. You get only 10.7 mm. However dense the block, the ray
  can do no more than cross it squarely.
`,
};
