import {
  Camera,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  PlaneGeometry,
  WebGLRenderTarget,
} from "three";

import { clamp, sumOf } from "../../basics/index.js";
import { TO_LAMP } from "./materials.js";
import { alwaysDrawn } from "./painter.js";

const SIZE = 512;
const TRIANGLE_BUDGET = 160_000;
const LAMP_RADIUS = 0.075;
const ROOM_RADIUS = 1.6;
const SHADOW_BY_LAYER = { solid: 1, facing: 0.6, mirror: 0.6, glass: 0.42 };
const GOLDEN_ANGLE = 2.39996;

/** Slopes spread evenly over a disc. */
const sunflower = (count, [x, y], radius) =>
  Array.from({ length: count }, (_, i) => {
    const out = radius * Math.sqrt((i + 0.5) / count);
    return [x + out * Math.cos(i * GOLDEN_ANGLE), y + out * Math.sin(i * GOLDEN_ANGLE)];
  });

function lightsFor(count) {
  const toLamp = [TO_LAMP[0] / TO_LAMP[2], TO_LAMP[1] / TO_LAMP[2]];
  const slopes = [
    ...sunflower(count, toLamp, LAMP_RADIUS),
    ...sunflower(count, [0, 0], ROOM_RADIUS),
  ];
  const values = slopes.flatMap((slope, i) => [...slope, i / slopes.length, i < count ? 0 : 1]);
  return new InstancedBufferAttribute(new Float32Array(values), 4);
}

/**
 * The soft shadows of a group's solids and glass on the bench, as a render target. Nothing on the
 * bench moves, so they are worked out once and cost nothing while the view turns.
 */
export function bakeShadows(renderer, materials, group) {
  const casters = Object.keys(SHADOW_BY_LAYER).map((name) => group.getObjectByName(name));
  const triangles = sumOf(casters, ({ geometry }) => geometry.index.count / 3);
  const count = clamp(Math.floor(TRIANGLE_BUDGET / triangles / 2), 2, 7);
  const sharp = new WebGLRenderTarget(SIZE, SIZE);
  const soft = new WebGLRenderTarget(SIZE, SIZE, { depthBuffer: false });

  function draw(geometry, material) {
    renderer.render(alwaysDrawn(geometry, material), new Camera());
    geometry.dispose();
  }

  renderer.setRenderTarget(sharp);
  casters.forEach(({ name, geometry: { index, attributes } }) => {
    const flattened = new InstancedBufferGeometry()
      .setIndex(index)
      .setAttribute("position", attributes.position)
      .setAttribute("light", lightsFor(count));
    flattened.instanceCount = name === "solid" ? 2 * count : count;
    materials.set({ weights: [SHADOW_BY_LAYER[name] / count, 1 / count] });
    renderer.clearDepth();
    draw(flattened, materials.shadow);
  });

  renderer.setRenderTarget(soft);
  materials.set({ picture: sharp.texture, reach: 1.1 / SIZE });
  draw(new PlaneGeometry(2, 2), materials.blur);
  renderer.setRenderTarget(null);
  sharp.dispose();
  return soft;
}
