import { BufferGeometry, Float32BufferAttribute, Group, Mesh, Sphere } from "three";

import { cosDeg, sinDeg } from "../../basics/index.js";

const NONE = [0, 0, 0];

const SURFACE = { position: 3, normal: 3, shade: 3, surface: 3 };
const RIBBON = { position: 3, tip: 3, shade: 3, corner: 4 };
const HAZE = { position: 3, normal: 3, shade: 3, cone: 3 };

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

const emptyLayer = (attributes) =>
  Object.fromEntries([...Object.keys(attributes), "index"].map((name) => [name, []]));

function addForms(layer, forms, shade, surface, { x, y, angleDeg }) {
  const [cos, sin] = [cosDeg(angleDeg), sinDeg(angleDeg)];
  for (const { attributes, index } of [forms].flat()) {
    const first = layer.position.length / 3;
    const { count, array: at } = attributes.position;
    const { array: n } = attributes.normal;
    for (let i = 0; i < 3 * count; i += 3) {
      layer.position.push(
        x + cos * at[i] - sin * at[i + 1],
        y + sin * at[i] + cos * at[i + 1],
        at[i + 2],
      );
      layer.normal.push(cos * n[i] - sin * n[i + 1], sin * n[i] + cos * n[i + 1], n[i + 2]);
      layer.shade.push(shade[0], shade[1], shade[2]);
      layer.surface.push(surface[0], surface[1], surface[2]);
    }
    for (let i = 0; i < (index?.count ?? count); i++) {
      layer.index.push(first + (index ? index.array[i] : i));
    }
  }
}

function addRibbon(layer, stations, { radiusPt = 0, radiusMm = 0 }) {
  for (let i = 1; i < stations.length; i++) {
    const first = layer.position.length / 3;
    for (let corner = 0; corner < 4; corner++) {
      const end = corner >> 1;
      layer.position.push(...stations[i - 1].point);
      layer.tip.push(...stations[i].point);
      layer.shade.push(...stations[i - 1 + end].color);
      layer.corner.push(end, corner & 1 ? 1 : -1, radiusPt, radiusMm);
    }
    layer.index.push(first, first + 1, first + 2, first + 2, first + 1, first + 3);
  }
}

function addGrid(layer, rows) {
  const width = rows[0].length;
  rows.forEach((row, down) =>
    row.forEach(({ point, color, normal = NONE, cone = NONE }, across) => {
      const at = layer.position.length / 3;
      layer.position.push(...point);
      layer.normal.push(...normal);
      layer.shade.push(...color);
      layer.cone.push(...cone);
      if (down === 0 || across === 0) return;
      layer.index.push(at, at - 1, at - width, at - width, at - 1, at - width - 1);
    }),
  );
}

/** A mesh that is never culled. It is given bounds so that three.js does not work them out. */
export function alwaysDrawn(geometry, material, options) {
  geometry.boundingSphere = new Sphere();
  return Object.assign(new Mesh(geometry, material), { frustumCulled: false, ...options });
}

/** Gathers parts and light into one mesh for each material. A station is `{point, color}`. */
export function createPainter() {
  const layers = Object.fromEntries(
    Object.entries(LAYERS).map(([name, attributes]) => [name, emptyLayer(attributes)]),
  );

  function meshOf(name, material, renderOrder) {
    const geometry = new BufferGeometry().setIndex(layers[name].index);
    for (const [attribute, size] of Object.entries(LAYERS[name])) {
      geometry.setAttribute(attribute, new Float32BufferAttribute(layers[name][attribute], size));
    }
    return alwaysDrawn(geometry, material, {
      name,
      renderOrder,
      visible: layers[name].index.length > 0,
    });
  }

  return {
    solid: (forms, finish, place) =>
      addForms(layers.solid, forms, finish.color, finish.surface, place),
    facing: (forms, finish, place) =>
      addForms(layers.facing, forms, finish.color, finish.surface, place),
    mirror: (forms, place) => addForms(layers.mirror, forms, NONE, NONE, place),
    glass: (forms, { tint, body, opacity, polish = 1 }, place) =>
      addForms(layers.glass, forms, tint, [body, opacity, polish], place),
    thread: (stations, radiusPt) => addRibbon(layers.thread, stations, { radiusPt }),
    glow: (stations, size) => addRibbon(layers.glow, stations, size),
    glint: (point, color, size) => addRibbon(layers.glow, Array(2).fill({ point, color }), size),
    haze: (rows) => addGrid(layers.haze, rows),
    spectrum: (rows) => addGrid(layers.spectrum, rows),
    toGroup(materials) {
      const meshes = Object.keys(LAYERS).map((name, i) => meshOf(name, materials[name], i + 1));
      const group = new Group().add(...meshes);
      // Glass bends only the bench, so that is drawn first and everything else goes over it.
      const bending = { name: "refraction", material: materials.refraction, renderOrder: 0 };
      return group.add(Object.assign(group.getObjectByName("glass").clone(), bending));
    },
  };
}
