// Scenes of version 2 and before have other names for the same things.
import { isRecord } from "../../basics/index.js";

// Each type's present name, and that of its one value that was called "p".
// prettier-ignore
const TYPES = new Map(Object.entries({
  laser: ["SingleRay", "brightness"], parallel: ["Beam", "brightness"],
  radiant: ["PointSource", "brightness"], led: ["AngleSource", "emisAngle"],
  mirror: ["Mirror"], arcmirror: ["ArcMirror"], parabolicmirror: ["ParabolicMirror"],
  curvedmirror: ["CustomMirror", "eqn"], idealmirror: ["IdealMirror", "focalLength"],
  beamsplitter: ["BeamSplitter", "transRatio"], lens: ["IdealLens", "focalLength"],
  halfplane: ["PlaneGlass", "refIndex"], circlelens: ["CircleGlass", "refIndex"],
  refractor: ["Glass", "refIndex"], curvedglass: ["CustomGlass", "refIndex"],
  sphericallens: ["SphericalLens", "refIndex"],
  grin_circlelens: ["CircleGrinGlass"], grin_refractor: ["GrinGlass"],
  blackline: ["Blocker"], blackcircle: ["CircleBlocker"], aperture: ["Aperture"],
  diffractiongrating: ["DiffractionGrating"], power: ["Detector"],
  ruler: ["Ruler"], protractor: ["Protractor"], text: ["TextLabel", "text"],
  line: ["LineArrow"], drawing: ["Drawing"], handle: ["Handle"], cropbox: ["CropBox"],
}));

// prettier-ignore
const KEYS = new Map(Object.entries({
  divergence: "emisAngle", isDichroic: "filter", isDichroicFilter: "invert", cauchyCoeff: "cauchyB",
  definedBy: "defBy", p_tex: "refIndexFn", line_density: "lineDensity", slit_ratio: "slitRatio",
  fontAlignment: "alignment", fontAngle: "angle", arrow1: "arrow", arrow2: "backArrow", points: "strokes",
}));

function presentObject(object) {
  if (!isRecord(object) || !TYPES.has(object.type)) return object;
  const [type, main = "p"] = TYPES.get(object.type);
  const renamed = Object.entries(object).map(([key, value]) => [
    key === "p" ? main : (KEYS.get(key) ?? key),
    value,
  ]);
  return { ...Object.fromEntries(renamed), type };
}

export const withPresentNames = (scene) => ({
  ...scene,
  objs: scene.objs.map(presentObject),
  rayModeDensity: scene.rayDensity_light ?? scene.rayModeDensity,
  simulateColors: scene.colorMode === true || scene.simulateColors,
  mode: scene.mode === "light" ? "rays" : scene.mode,
});
