import { clamp } from "../../basics/index.js";
import { isScreen, takesReadings } from "../../kinds/index.js";
import { followLight } from "../../light/index.js";
import { hitOn, NO_READINGS } from "./hits.js";
import {
  CELLS_PER_FRINGE,
  fringesPerCell,
  litRange,
  patternIn,
  smoothPattern,
} from "./patterns.js";
import { withWholeSpectra } from "./spectra.js";

const MOST_PATTERNS = 12;
const SKIRT = 0.002;
const CELLS = { survey: 16, fewest: 160, most: 1200, mostInDraft: 400 };

function* patternOn(screen, light, mostCells) {
  const range = yield* litRange(light, screen, SKIRT);
  const survey = yield* patternIn(light, screen.id, range, CELLS.survey);
  const fringes = CELLS.survey * (fringesPerCell(survey).at(-1) ?? 0);
  const cells = clamp(Math.ceil((CELLS_PER_FRINGE + 1) * fringes), CELLS.fewest, mostCells);
  return yield* smoothPattern(light, screen.id, range, cells);
}

/** Yields every few milliseconds, and returns the Readings of whole elements. */
export function* readScreensInSlices({ elements, isDraft, hasDetectorPatterns }) {
  if (!elements.some(takesReadings)) return NO_READINGS;
  const light = yield* followLight(elements, { isDraft });
  const showsPattern = hasDetectorPatterns ? takesReadings : isScreen;
  const lit = elements.filter((it) => showsPattern(it) && hitOn(it, light).intensity > 0);
  const patterns = [];
  for (const screen of lit.slice(0, MOST_PATTERNS)) {
    const pattern = yield* patternOn(screen, light, isDraft ? CELLS.mostInDraft : CELLS.most);
    patterns.push(yield* withWholeSpectra(pattern, elements));
  }
  return { hits: light.hits, patterns };
}
