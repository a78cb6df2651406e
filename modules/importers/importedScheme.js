import { traceRays } from "../engine/index.js";
import { fitView } from "../drawing/index.js";
import { asDocument, LIMITS, readScheme } from "../scheme/index.js";

const USUAL_BOARD = { width: 800, height: 500 };
const FITTING_BUDGET = 500;

/** A whole, framed scheme from its parts, checked as any file is. Without a name it takes its file's. */
export function importedScheme({ name, ...parts }, fileName) {
  const title =
    name.replace(/\uFFFD/g, "").trim() || fileName.replace(/^.*[\\/]|\.\w+$/g, "").trim();
  const named = title && { name: [...title].slice(0, LIMITS.nameLength).join("") };
  const { scheme } = readScheme(asDocument("scheme", { ...named, ...parts }));
  const rays = traceRays(scheme.elements, { budget: FITTING_BUDGET });
  const { zoom, cx, cy } = fitView(scheme, { ...USUAL_BOARD, rays });
  return { ...scheme, view: { zoom, cx, cy } };
}
