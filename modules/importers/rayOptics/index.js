// Scenes of Ray Optics Simulation (phydemo.app/ray-optics), as files and as links.
export { readLink } from "./link.js";
export { readScene } from "./readScene.js";
