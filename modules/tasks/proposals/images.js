// The image that the first lens or mirror forms of an object, or its focus if the light is parallel.
import { directionOf, originOf, plus, times } from "../../basics/index.js";
import { isLens, isMirror, isObject, takesReadings } from "../../kinds/index.js";
import { phrase } from "../../text/index.js";
import { choiceAmong, parameter, readOne, setting, stagesOf, tidyPoint } from "./topics.js";

const SAME_SIZE = 0.005;

function slideOf(source, objectMm, focalMm) {
  const sizes = [objectMm, 2 * Math.abs(focalMm ?? objectMm / 2)];
  return {
    of: [source.id],
    set: "distance",
    about: tidyPoint(plus(originOf(source), times(directionOf(source.angleDeg), objectMm))),
    range: [Math.floor(Math.min(...sizes) / 4), Math.ceil(1.5 * Math.max(...sizes))],
  };
}

/** Four options, which a small phone shows together. */
function natureOf(of, size, focalMm) {
  const [isCurved, converges] = [Boolean(focalMm), focalMm > 0];
  const [larger, smaller, same] = [
    [">", size, 1 + SAME_SIZE],
    ["<", size, 1 - SAME_SIZE],
    ["near", size, 1, SAME_SIZE],
  ];
  return choiceAmong({
    realLarger: isCurved && ["and", of("isReal"), larger],
    realSame: (converges || !isCurved) && ["and", of("isReal"), same],
    realSmaller: isCurved && ["and", of("isReal"), smaller],
    virtualLarger: ["and", of("isVirtual"), larger],
    virtualSame: !isCurved && ["and", of("isVirtual"), same],
    virtualSmaller: !converges && ["and", of("isVirtual"), smaller],
  });
}

/** @returns {?import("./topics.js").Topic} */
export function imageTopic({ source, elements }) {
  const chain = stagesOf(source, elements);
  const optic = elements.find(({ id }) => id === chain[0]?.elementId);
  if (!optic || !(isLens(optic) || isMirror(optic))) return null;
  const of = (name) => [name, optic.id];
  const [objectMm, focalMm, isVirtual] = ["objectDistance", "focalLength", "isVirtual"].map(
    (name) => readOne(of(name), elements),
  );
  const power = isLens(optic) && {
    power: { value: of("power"), from: ["focalLength"], law: (f) => 1000 / f },
  };
  if (!(objectMm > 0)) {
    const focus = { id: "focus", kind: "point", at: [of("imageX"), of("imageY")] };
    return chain.length > 1
      ? null
      : {
          facts: {
            focalLength: { ...setting(optic, "focalLength"), value: of("focalLength") },
            ...power,
          },
          questions: {
            principalFocus: focalMm && { kind: "draw", needs: ["focalLength"], parts: [focus] },
          },
        };
  }

  const sizeOf = (name) => ({
    value: ["abs", of(name)],
    label: phrase(`quantities:names.${name}`),
  });
  const magnification = sizeOf("magnification");
  const needs = focalMm ? ["objectDistance", "focalLength"] : ["objectDistance"];
  // A plane mirror has no focal length, which is the same as an infinite one.
  const imageMm = (u, f = Infinity) => 1 / (1 / f - 1 / u);
  const image = { id: "image", kind: "image", of: optic.id };
  const rays = (kind, aims) =>
    aims.map((aim) => ({ id: `${kind}-${aim}`, kind, of: source.id, aim }));
  const continued = isVirtual
    ? rays("extension", isLens(optic) ? ["parallel"] : ["parallel", "centre"])
    : [];
  return {
    about: optic,
    // A screen would tell where the image is, and later optics would stop a drawn ray short of it.
    without: [
      ...elements.filter(takesReadings).map(({ id }) => id),
      ...chain.map(({ elementId }) => elementId),
    ].filter((id) => id !== optic.id),
    mover: slideOf(source, objectMm, focalMm),
    overlays: { axis: true, arrows: true, images: true, objectArrows: true },
    facts: {
      objectDistance: { value: of("objectDistance"), control: slideOf(source, objectMm, focalMm) },
      focalLength: {
        ...setting(optic, "focalLength"),
        value: of("focalLength"),
        isSigned: true,
        from: ["objectDistance", "imageDistance"],
        law: (u, v) => 1 / (1 / u + 1 / v),
      },
      imageDistance: { value: of("imageDistance"), isSigned: true, from: needs, law: imageMm },
      magnification: { ...magnification, from: needs, law: (u, f) => Math.abs(imageMm(u, f) / u) },
      objectHeight: {
        value: parameter(source, "height"),
        label: phrase("tasks:labels.objectHeight"),
      },
      imageHeight: {
        ...sizeOf("imageHeight"),
        from: ["objectHeight", ...needs],
        law: (mm, u, f) => Math.abs((mm * imageMm(u, f)) / u),
      },
      ...power,
    },
    questions: {
      nature: { needs, ...natureOf(of, magnification.value, focalMm) },
      rayDiagram: focalMm &&
        isObject(source) && {
          kind: "draw",
          needs,
          parts: [...rays("ray", ["parallel", "centre"]), ...continued, image],
        },
      image: !focalMm && { kind: "draw", needs, parts: [image] },
      sameSize: focalMm > 0 && {
        kind: "reach",
        until: ["and", of("isReal"), ["near", magnification.value, 1, 0.05]],
      },
      virtual: focalMm > 0 && { kind: "reach", until: of("isVirtual") },
    },
  };
}
