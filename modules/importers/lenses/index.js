// Lens design files. They need the glass catalogues, so they are loaded apart from the other formats.
export { readOpticalBench } from "./readOpticalBench.js";
export { readZemax } from "./readZemax.js";
export { writeZemax } from "./writeZemax.js";
