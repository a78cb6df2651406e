import { useState } from "react";

import { MOTION } from "../../theme.js";
import { useOnceSteady } from "../useOnceSteady.js";

const READING_MS = 2 * MOTION.noticeMs;

/** Why a piece was not put where it was wanted. The board is legal again, so it passes by itself. */
export function useBriefRefusal() {
  const [refusal, setRefusal] = useState(null);
  useOnceSteady(refusal, READING_MS, () => setRefusal(null));
  return [refusal?.id ?? null, (id) => setRefusal(id && { id })];
}
