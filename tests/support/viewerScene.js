import { PerspectiveCamera, Raycaster, Vector3 } from "three";

import { clamp, runToEnd } from "../../modules/basics/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import { halfFieldOf } from "../../modules/viewer/plan/fit.js";
import { openingView } from "../../modules/viewer/plan/framing.js";
import { assemble, lightScreens } from "../../modules/viewer/render/assemble.js";
import { createMaterials } from "../../modules/viewer/render/materials.js";
import { degrees } from "./optics.js";

/** Everything that the 3D page works out before it needs a GPU. */
export function sceneOf(parts, notation) {
  const materials = createMaterials();
  const scene = runToEnd(assemble(createScheme(parts), notation, materials));
  runToEnd(lightScreens(scene, materials));
  return scene;
}

/** The [x, y, z] of every vertex in one layer of a group, or another of their attributes. */
export function verticesOf(group, layer, attribute = "position") {
  const { count, array } = group.getObjectByName(layer).geometry.attributes[attribute];
  return Array.from({ length: count }, (_, i) => [...array.subarray(3 * i, 3 * i + 3)]);
}

export const partsOf = (...elements) => sceneOf({ elements }).elements;

/** The vertices of a layer that are bright in one channel of red, green and blue. */
export function brightVertices(group, layer, channel, least) {
  const shades = verticesOf(group, layer, "shade");
  return verticesOf(group, layer).filter((_, i) => shades[i][channel] > least);
}

/** The opening `camera`, and how far ahead its `focus` lies. */
export function openingCamera(subject, size) {
  const { position, target } = openingView(subject, size);
  const fov = 2 * degrees(Math.atan(halfFieldOf(size)[1]));
  const camera = new PerspectiveCamera(fov, size.width / size.height);
  camera.up.set(0, 0, 1);
  camera.position.set(...position);
  camera.lookAt(...target);
  camera.updateMatrixWorld();
  return { camera, focus: camera.position.distanceTo(new Vector3(...target)) };
}

/** The [r, g, b] that patterns and pictures give a face across x, at one of its points. */
export function lightAt(group, [x, y, z]) {
  const sight = new Raycaster(new Vector3(x - 1, y, z), new Vector3(1, 0, 0), 0, 1);
  const sum = [0, 0, 0];
  for (const mesh of group.getObjectsByProperty("name", "picture")) {
    mesh.geometry.computeBoundingSphere();
    const [hit] = sight.intersectObject(mesh);
    if (!hit) continue;
    const { width, height, data } = mesh.texture.image;
    const place = (part, count) => clamp(Math.floor(part * count), 0, count - 1);
    const at = 4 * (place(hit.uv.y, height) * width + place(hit.uv.x, width));
    const { a, b, c } = hit.face;
    const shades = new Vector3(...[a, b, c].map((i) => mesh.geometry.attributes.shade.getX(i)));
    sum.forEach(
      (_, channel) => (sum[channel] += (shades.dot(hit.barycoord) * data[at + channel]) / 255),
    );
  }
  return sum;
}
