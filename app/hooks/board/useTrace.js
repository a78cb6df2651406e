import { useEffect, useMemo, useState } from "react";
import { Platform } from "react-native";

import { draftBudget } from "../../../modules/drawing/index.js";
import { traceInSlices, traceRays } from "../../../modules/engine/index.js";
import { MOTION } from "../../theme.js";
import { runInSlices } from "../../utils/runInSlices.js";

const DEVICE = Platform.OS === "web" ? "browser" : "phone";
const SEGMENTS_PER_STEP = 500;

function traceAtOnce(elements) {
  const rays = traceRays(elements, { budget: draftBudget(elements, DEVICE) });
  const isDraft = rays.pruned || rays.thinned;
  return { rays: isDraft ? { ...rays, isDraft } : rays, settled: !isDraft };
}

/**
 * The light among `elements`, as `{rays, settled}`. A heavy scene gets a draft at once
 * (`rays.isDraft`), and the full trace once it has come to rest. That keeps its `draft`, which the
 * board shows until it has drawn the rest.
 */
export function useTrace(elements, isHeld = false) {
  const first = useMemo(() => traceAtOnce(elements), [elements]);
  const [refined, setRefined] = useState(null);
  const isRefined = refined?.rays.draft === first.rays;

  useEffect(() => {
    if (first.settled || isRefined) return undefined;
    const finish = (rays) => setRefined({ rays: { ...rays, draft: first.rays }, settled: true });
    // A finger often pauses, and a full trace begun then would only delay its next move.
    const restMs = isHeld ? MOTION.readingRestMs : MOTION.sceneRestMs;
    return runInSlices(traceInSlices(elements, SEGMENTS_PER_STEP), finish, restMs);
  }, [elements, first, isHeld, isRefined]);

  return isRefined ? refined : first;
}
