import { withLongTexts } from "../modules/text/index.js";

/** One of parts.js, by its name. */
export const loadPart = async (name) => (await import("./parts.js"))[name]();

export const loadGestures = () => loadPart("gestures");
export const loadStudio = () => loadPart("studio");
export const loadCourse = () => withLongTexts(["course", "puzzles"], loadPart("course"));
export const loadDesign = () => loadPart("design");
export const loadJobs = () => loadPart("jobs");
