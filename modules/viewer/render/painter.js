import {
  BufferAttribute,
  BufferGeometry,
  DataTexture,
  Group,
  LinearFilter,
  LinearMipmapLinearFilter,
  Mesh,
  Sphere,
} from "three";

import { cosDeg, sinDeg } from "../../basics/index.js";
import { LYING } from "../plan/stance.js";
import { NumberList } from "./NumberList.js";

const NONE = [0, 0, 0];

const SURFACE = { position: 3, normal: 3, shade: 3, surface: 3 };
const RIBBON = { position: 3, tip: 3, shade: 3, corner: 4 };
const HAZE = { position: 3, normal: 3, shade: 3, cone: 4 };
const PICTURE = { position: 3, shade: 3, uv: 2 };

/** Each material's attributes, in drawing order. */
const LAYERS = {
  solid: SURFACE,
  facing: SURFACE,
  mirror: SURFACE,
  spectrum: HAZE,
  thread: RIBBON,
  glass: SURFACE,
  haze: HAZE,
  glow: RIBBON,
};

const emptyLayer = (attributes) => ({
  ...Object.fromEntries(
    Object.entries(attributes).map(([name, size]) => [name, new NumberList(Float32Array, size)]),
  ),
  triangles: new NumberList(Uint32Array, 3),
});

function addForms(layer, forms, shade, surface, { x, y, angleDeg }, { toRoom, turn }) {
  const [cos, sin] = [cosDeg(angleDeg), sinDeg(angleDeg)];
  for (const { attributes, index } of [forms].flat()) {
    const first = layer.position.length / 3;
    const { count, array: at } = attributes.position;
    const { array: n } = attributes.normal;
    for (let i = 0; i < 3 * count; i += 3) {
      const [u, v] = [at[i], at[i + 1]];
      layer.position.add(toRoom([x + cos * u - sin * v, y + sin * u + cos * v, at[i + 2]]));
      layer.normal.add(turn([cos * n[i] - sin * n[i + 1], sin * n[i] + cos * n[i + 1], n[i + 2]]));
      layer.shade.add(shade);
      layer.surface.add(surface);
    }
    const vertexAt = (i) => first + (index ? index.array[i] : i);
    for (let i = 0; i < (index?.count ?? count); i += 3) {
      layer.triangles.add([vertexAt(i), vertexAt(i + 1), vertexAt(i + 2)]);
    }
  }
}

function addRibbon(layer, stations, { radiusPt = 0, radiusMm = 0 }, { toRoom }) {
  for (let i = 1; i < stations.length; i++) {
    const first = layer.position.length / 3;
    for (let corner = 0; corner < 4; corner++) {
      const end = corner >> 1;
      layer.position.add(toRoom(stations[i - 1].point));
      layer.tip.add(toRoom(stations[i].point));
      layer.shade.add(stations[i - 1 + end].color);
      layer.corner.add([end, corner & 1 ? 1 : -1, radiusPt, radiusMm]);
    }
    layer.triangles.add([first, first + 1, first + 2]);
    layer.triangles.add([first + 2, first + 1, first + 3]);
  }
}

function addGrid(layer, rows, { toRoom, turn }) {
  const width = rows[0].length;
  rows.forEach((row, down) =>
    row.forEach(({ point, color, normal = NONE, axis = NONE, hollow = 0, uv }, across) => {
      const at = layer.position.length / 3;
      layer.position.add(toRoom(point));
      layer.shade.add(color);
      layer.normal?.add(turn(normal));
      layer.cone?.add([...turn(axis), hollow]);
      layer.uv?.add(uv);
      if (down === 0 || across === 0) return;
      layer.triangles.add([at, at - 1, at - width]);
      layer.triangles.add([at - width, at - 1, at - width - 1]);
    }),
  );
}

/** A mesh that is never culled. It is given bounds so that three.js does not work them out. */
export function alwaysDrawn(geometry, material, options) {
  geometry.boundingSphere = new Sphere();
  return Object.assign(new Mesh(geometry, material), { frustumCulled: false, ...options });
}

function meshOf(layer, attributes, material, options) {
  const geometry = new BufferGeometry().setIndex(new BufferAttribute(layer.triangles.filled(), 1));
  for (const [name, size] of Object.entries(attributes)) {
    geometry.setAttribute(name, new BufferAttribute(layer[name].filled(), size));
  }
  return alwaysDrawn(geometry, material, { visible: layer.triangles.length > 0, ...options });
}

/** Mipmaps even out fringes that are finer than the pixels, which would otherwise show false ones. */
const textureOf = ({ width, height, data }) =>
  Object.assign(new DataTexture(data, width, height), {
    magFilter: LinearFilter,
    minFilter: LinearMipmapLinearFilter,
    generateMipmaps: true,
    anisotropy: 4,
    needsUpdate: true,
  });

/** Adds a mesh to `group` for each picture, as each has a texture of its own. */
export const createPicturePainter = (stance, materials, group) => ({
  /** Light from RGBA `pixels`, on grids of stations that each add their `uv` among them. */
  picture(grids, pixels) {
    const layer = emptyLayer(PICTURE);
    for (const rows of grids) addGrid(layer, rows, stance);
    const texture = textureOf(pixels);
    const options = {
      name: "picture",
      renderOrder: Object.keys(LAYERS).length,
      texture,
      onBeforeRender() {
        materials.set({ picture: texture });
        materials.picture.uniformsNeedUpdate = true;
      },
    };
    group.add(meshOf(layer, PICTURE, materials.picture, options));
  },
});

/**
 * Gathers parts and light into one mesh for each material, and stands them in the room. A station
 * is `{point, color}`.
 */
export function createPainter(stance = LYING) {
  const layers = Object.fromEntries(
    Object.entries(LAYERS).map(([name, attributes]) => [name, emptyLayer(attributes)]),
  );
  const finished = (layer, standing) => (forms, finish, place) =>
    addForms(layer, forms, finish.color, finish.surface, place, standing);

  return {
    solid: finished(layers.solid, stance),
    solidInRoom: finished(layers.solid, LYING),
    facing: finished(layers.facing, stance),
    mirror: (forms, place) => addForms(layers.mirror, forms, NONE, NONE, place, stance),
    glass: (forms, { tint, body, opacity, polish = 1 }, place) =>
      addForms(layers.glass, forms, tint, [body, opacity, polish], place, stance),
    thread: (stations, radiusPt) => addRibbon(layers.thread, stations, { radiusPt }, stance),
    glow: (stations, size) => addRibbon(layers.glow, stations, size, stance),
    glint: (point, color, size) =>
      addRibbon(layers.glow, Array(2).fill({ point, color }), size, stance),
    haze: (rows) => addGrid(layers.haze, rows, stance),
    spectrum: (rows) => addGrid(layers.spectrum, rows, stance),
    toGroup(materials) {
      const meshes = Object.entries(LAYERS).map(([name, attributes], i) =>
        meshOf(layers[name], attributes, materials[name], { name, renderOrder: i + 1 }),
      );
      const group = new Group().add(...meshes);
      // Glass bends only the bench, so that is drawn first and everything else goes over it.
      const bending = { name: "refraction", material: materials.refraction, renderOrder: 0 };
      return group.add(Object.assign(group.getObjectByName("glass").clone(), bending));
    },
  };
}
