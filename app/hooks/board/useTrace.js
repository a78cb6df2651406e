import { useMemo } from "react";
import { Platform } from "react-native";

import { affordableSegments, traceDraft } from "../../../modules/drawing/index.js";
import { MOTION } from "../../theme.js";
import { useComputed } from "../compute/useComputed.js";

export const DEVICE = Platform.OS === "web" ? "browser" : "phone";

const COSTLY_UNDER_SEGMENTS = 800;

/** Whether elements have so many faces that a search for their images takes several frames. */
export const isCostly = (elements) => affordableSegments(elements, DEVICE) < COSTLY_UNDER_SEGMENTS;

/** As much of the light as can be traced within a frame. */
export const traceAtOnce = (elements) => traceDraft(elements, DEVICE);

/**
 * The light among `elements`, as `{rays}`. A heavy scene gets a draft at once
 * (`rays.isDraft`), and the full trace once it has come to rest. That keeps its `draft`, which the
 * board shows until it has drawn the rest.
 */
export function useTrace(elements, isHeld = false) {
  const draft = useMemo(() => traceAtOnce(elements), [elements]);
  const input = useMemo(() => (draft.isDraft ? { elements } : null), [draft, elements]);
  // A full trace that arrived in mid-drag would not be shown, and would hold up the next move.
  const restMs = isHeld ? Infinity : MOTION.sceneRestMs;
  const { value, isFinal } = useComputed("trace", input, { restMs });
  const full = isFinal ? value : null;

  return useMemo(
    () => ({ rays: full ? { ...full, elements, draft } : draft }),
    [draft, elements, full],
  );
}
