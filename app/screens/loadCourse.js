import { withLongTexts } from "../../modules/text/index.js";
import { loadPart } from "./loadPart.js";

export const loadCourse = () => withLongTexts(["course", "puzzles"], loadPart("course"));
