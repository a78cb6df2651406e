import { useEffect, useState } from "react";

import { MOTION } from "../../theme.js";

const READING_MS = 2 * MOTION.noticeMs;

/** Why a piece was not put where it was wanted. The board is legal again, so it passes by itself. */
export function useBriefRefusal() {
  const [refusal, setRefusal] = useState(null);
  useEffect(() => {
    if (!refusal) return undefined;
    const timer = setTimeout(() => setRefusal(null), READING_MS);
    return () => clearTimeout(timer);
  }, [refusal]);
  return [refusal?.id ?? null, (id) => setRefusal(id && { id })];
}
