import { useEffect, useMemo, useState } from "react";
import { Platform } from "react-native";

import { DRAFT_BUDGET } from "../../modules/drawing/index.js";
import { traceInSlices, traceRays } from "../../modules/engine/index.js";
import { MOTION } from "../theme.js";
import { runInSlices } from "../utils/runInSlices.js";

const budget = Platform.OS === "web" ? DRAFT_BUDGET.browser : DRAFT_BUDGET.phone;
const SEGMENTS_PER_STEP = 500;

function traceAtOnce(elements) {
  const rays = traceRays(elements, { budget });
  const isDraft = rays.pruned || rays.thinned;
  return { rays: isDraft ? { ...rays, isDraft } : rays, settled: !isDraft };
}

/**
 * The light among `elements`, as `{rays, settled}`. A heavy scene gets a draft at once
 * (`rays.isDraft`), and the full trace once it has come to rest. That keeps its `draft`, which the
 * board shows until it has drawn the rest.
 */
export function useTrace(elements) {
  const first = useMemo(() => traceAtOnce(elements), [elements]);
  const [refined, setRefined] = useState(null);

  useEffect(() => {
    if (first.settled) return undefined;
    const finish = (rays) => setRefined({ rays: { ...rays, draft: first.rays }, settled: true });
    return runInSlices(traceInSlices(elements, SEGMENTS_PER_STEP), finish, MOTION.sceneRestMs);
  }, [elements, first]);

  return refined?.rays.draft === first.rays ? refined : first;
}
